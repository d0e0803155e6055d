import type { Refusals } from '../common';

export const sheetRefusals = {} as const satisfies Refusals;
