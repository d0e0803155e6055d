import type { Refusals } from '../common';

export const sellerRefusals = {} as const satisfies Refusals;
