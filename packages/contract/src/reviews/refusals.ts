import type { Refusals } from '../common';

export const reviewRefusals = {} as const satisfies Refusals;
