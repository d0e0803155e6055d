import { priceBound, searchFilters, type SearchFilters } from '@marketplace/contract';
import { z } from 'zod';

export const hasFilters = (filters: SearchFilters): boolean =>
  Object.values(filters).some((value) => value !== undefined && value !== false);

const typedBound = z
  .string()
  .transform((text): string | number | undefined => text.trim() || undefined)
  .pipe(priceBound.optional());

/** The filter sheet's fields, with prices as they were typed. */
export const filterForm = searchFilters
  .extend({ minPriceJpy: typedBound, maxPriceJpy: typedBound })
  .refine(({ minPriceJpy = 0, maxPriceJpy = Infinity }) => minPriceJpy <= maxPriceJpy, {
    path: ['maxPriceJpy'],
    error: 'price_range_reversed',
  });

export const filterFields = (filters: SearchFilters): z.input<typeof filterForm> => ({
  ...filters,
  minPriceJpy: String(filters.minPriceJpy ?? ''),
  maxPriceJpy: String(filters.maxPriceJpy ?? ''),
});
