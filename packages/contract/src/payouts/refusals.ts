import type { Refusals } from '../common';

export const payoutRefusals = {} as const satisfies Refusals;
