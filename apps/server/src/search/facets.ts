import { conditions, listingLimits, type SearchFilters } from '@marketplace/contract';
import { allOf, anyOf, token } from './tsquery';

/*
 * Filters are tokens too, so that one index answers words and filters together. So are bands of
 * each sort order, which let a search read its matches a slice at a time instead of all at once.
 */

export const SERIAL_BAND = '@s';
export const PRICE_BAND = '@p';
export const SERIALS_IN_BAND = 16_384;
const PRICE_BAND_RATIO = 1.2;

export const priceBand = (priceJpy: number): number =>
  Math.floor(
    Math.log(Math.max(1, priceJpy / listingLimits.minPriceJpy)) / Math.log(PRICE_BAND_RATIO),
  );

/** One listing in so many is marked, so that matches can be estimated without reading them. */
export const SAMPLE = { token: '@sample', oneIn: 128 };

const SPAN_WIDTHS = [1_000_000, 100_000, 10_000, 1000, 100, 10, 1];
const priceSpan = (priceJpy: number, width: number) => `@${width}x${Math.floor(priceJpy / width)}`;

const OFFICIAL_IMPORT = '@import';
const facet = (name: string, value: string) => `@${name}:${value}`;

export interface Facets {
  serial: number;
  priceJpy: number;
  category: string;
  condition: string;
  sellerId: string;
  sellerType: string;
  importStatus: string;
}

export const facetTokens = (listing: Facets): string[] => [
  SERIAL_BAND + Math.floor(listing.serial / SERIALS_IN_BAND),
  PRICE_BAND + priceBand(listing.priceJpy),
  ...(listing.serial % SAMPLE.oneIn === 0 ? [SAMPLE.token] : []),
  ...SPAN_WIDTHS.map((width) => priceSpan(listing.priceJpy, width)),
  facet('category', listing.category),
  facet('condition', listing.condition),
  facet('seller', listing.sellerId),
  facet('sellerType', listing.sellerType),
  ...(listing.importStatus === 'approved' ? [OFFICIAL_IMPORT] : []),
];

export type Filters = SearchFilters & { sellerId?: string };

/** The fewest spans that make up a price range exactly. */
function priceSpans({ minPriceJpy = 0, maxPriceJpy = listingLimits.maxPriceJpy }: Filters) {
  const spans: string[] = [];
  if (minPriceJpy === 0 && maxPriceJpy === listingLimits.maxPriceJpy) return spans;
  for (let from = minPriceJpy; from <= maxPriceJpy;) {
    const width =
      SPAN_WIDTHS.find((each) => from % each === 0 && from + each - 1 <= maxPriceJpy) ?? 1;
    spans.push(priceSpan(from, width));
    from += width;
  }
  return spans;
}

export function facetQuery(filters: Filters): string {
  const { category, condition, sellerId, sellerType, officialImport } = filters;
  const grades = conditions.filter(
    (grade) => grade === condition || (condition === 'used' && grade !== 'new'),
  );
  const choices = [
    category ? [facet('category', category)] : [],
    grades.map((grade) => facet('condition', grade)),
    sellerId ? [facet('seller', sellerId.toLowerCase())] : [],
    sellerType ? [facet('sellerType', sellerType)] : [],
    officialImport ? [OFFICIAL_IMPORT] : [],
    priceSpans(filters),
  ];
  return allOf(choices.map((choice) => anyOf(choice.map(token))));
}
