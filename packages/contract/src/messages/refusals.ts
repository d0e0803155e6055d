import type { Refusals } from '../common';

export const messageRefusals = {} as const satisfies Refusals;
