import type { Refusals } from '../common';

export const statementRefusals = {} as const satisfies Refusals;
