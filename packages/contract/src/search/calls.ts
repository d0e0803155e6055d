import { z } from 'zod';
import { sellerType } from '../accounts';
import { defineCall, flag, id, line, pageOf, pageQuery, wholeNumber } from '../common';
import { category, conditions, listingCard, listingLimits } from '../listings';

export const MAX_SEARCH_LENGTH = 200;
export const listingSorts = ['newest', 'price_asc', 'price_desc'] as const;

const priceBound = wholeNumber(0, listingLimits.maxPriceJpy);

export const searchFilters = z
  .object({
    category,
    condition: z.enum([...conditions, 'used']),
    minPriceJpy: priceBound,
    maxPriceJpy: priceBound,
    officialImport: flag,
    sellerType,
  })
  .partial();

export const searchCalls = {
  listings: defineCall({
    method: 'GET',
    path: '/listings',
    summary: 'Browse and search the listings on sale',
    access: 'anyone',
    query: pageQuery.extend({
      ...searchFilters.shape,
      q: line(0, MAX_SEARCH_LENGTH).optional(),
      sellerId: id.optional(),
      sort: z.enum(listingSorts).default('newest'),
    }),
    answer: pageOf(listingCard),
  }),
};
