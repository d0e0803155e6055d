import type { Refusals } from '../common';

export const disputeRefusals = {
  return_not_requested: [409, 'The operator has not asked for a return.'],
} as const satisfies Refusals;
