import type { Refusals } from '../common';

export const reportRefusals = {
  report_own_listing: [403, 'A seller cannot report their own listing.'],
} as const satisfies Refusals;
