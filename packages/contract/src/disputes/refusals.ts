import type { Refusals } from '../common';

export const disputeRefusals = {} as const satisfies Refusals;
