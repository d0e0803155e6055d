import type { Refusals } from '../common';

export const reviewRefusals = {
  stars_required: [400, 'Choose from 1 to 5 stars.'],
  already_reviewed: [409, 'This order has already been reviewed.'],
} as const satisfies Refusals;
