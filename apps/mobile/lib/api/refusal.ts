import { isErrorCode, type ErrorCode, type RefusalBody } from '@marketplace/contract';

type RefusalCode = ErrorCode | 'offline';

/** Why a call failed. `offline` means that no answer came, so the server may still have acted. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly fields: Record<string, string>;
  readonly details: Record<string, unknown>;

  constructor({ code, message, fields = {}, details = {} }: RefusalBody) {
    super(message);
    this.code = code === 'offline' || isErrorCode(code) ? code : 'server_error';
    this.fields = fields;
    this.details = details;
  }
}

export const isRefusal = (error: unknown, ...codes: RefusalCode[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Refusal;
  }
}
