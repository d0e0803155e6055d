import type { Answer, Call, Sent } from '@marketplace/contract';
import { randomUUID } from 'node:crypto';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface Extras {
  file?: TestFile;
  idempotencyKey?: string;
}

interface AnyInput extends Extras {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  upload?: Record<string, unknown>;
}

/** Makes a call of the contract, and throws if it is refused. A download answers its bytes. */
export type Api = <C extends Call>(
  call: C,
  input?: Partial<Sent<C>> & Extras,
) => Promise<C extends { download: true } ? Buffer : Answer<C>>;

const texts = (fields: Record<string, unknown> = {}) =>
  Object.entries(fields).flatMap(([name, value]): [string, string][] =>
    value === undefined ? [] : [[name, String(value)]],
  );

function multipart({ upload, file }: AnyInput): FormData {
  const form = new FormData();
  for (const [name, value] of texts(upload)) form.append(name, value);
  if (file)
    form.append(
      'file',
      new Blob([new Uint8Array(file.buffer)], { type: file.mimeType }),
      file.name,
    );
  return form;
}

export function createApi(origin: string, token?: string): Api;
export function createApi(origin: string, token?: string): unknown {
  return async (call: Call, input: AnyInput = {}) => {
    const path = call.path.replace(/:(\w+)/g, (_, name) =>
      encodeURIComponent(String(input.params?.[name])),
    );
    const response = await fetch(
      `${origin}/api${path}?${new URLSearchParams(texts(input.query))}`,
      {
        method: call.method,
        body: call.upload ? multipart(input) : JSON.stringify(input.body),
        headers: texts({
          authorization: token && `Bearer ${token}`,
          'content-type': input.body === undefined ? undefined : 'application/json',
          'idempotency-key': call.idempotencyKey && (input.idempotencyKey ?? randomUUID()),
        }),
      },
    );
    if (!response.ok) {
      throw new Error(
        `${call.method} ${path} answered ${response.status}: ${await response.text()}`,
      );
    }
    if (call.download) return Buffer.from(await response.arrayBuffer());
    return call.answer && response.json();
  };
}
