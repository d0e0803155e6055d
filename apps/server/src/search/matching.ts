import { listingLimits, type ListingSort } from '@marketplace/contract';
import { type SQL, sql } from 'drizzle-orm';
import {
  facetQuery,
  type Filters,
  PRICE_BAND,
  priceBand,
  SERIAL_BAND,
  SERIALS_IN_BAND,
} from './facets';
import { searchIndex } from './tables';
import { allOf } from './tsquery';

/** A listing's place in every sort order. */
export interface Position {
  priceJpy: number;
  serial: number;
}

/** How many rows of the sort order are tried before the token index is asked. */
export const WALK = 1000;

const literal = (number: number) => sql.raw(String(number));

// Inside a subquery a value is hidden from the planner, which then plans the statement only once.
const value = (name: keyof ReturnType<typeof matchingValues>, type: string) =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

const price = value('priceJpy', 'bigint');
const serial = value('serial', 'bigint');
const lowest = value('minPriceJpy', 'bigint');
const highest = value('maxPriceJpy', 'bigint');
const bandSize = literal(SERIALS_IN_BAND);
const priceBands = (step: number) =>
  sql`generate_series(${value('firstBand', 'int')}, ${value('lastBand', 'int')}, ${literal(step)})`;

const orders: Record<ListingSort, { by: SQL; ahead: SQL; band: string; bands: SQL }> = {
  newest: {
    by: sql`serial desc`,
    ahead: sql`serial < ${serial}`,
    band: SERIAL_BAND,
    bands: sql`generate_series(
      least(${serial}, (select max(serial) from ${searchIndex})) / ${bandSize}, 0, -1)`,
  },
  price_asc: {
    by: sql`price_jpy, serial`,
    ahead: sql`(price_jpy, serial) > (${price}, ${serial}) and price_jpy <= ${highest}`,
    band: PRICE_BAND,
    bands: priceBands(1),
  },
  price_desc: {
    by: sql`price_jpy desc, serial desc`,
    ahead: sql`(price_jpy, serial) < (${price}, ${serial}) and price_jpy >= ${lowest}`,
    band: PRICE_BAND,
    bands: priceBands(-1),
  },
};

/**
 * A query for the serials of the next matches, in order. It first walks the sort order, where
 * anything common fills a page at once. Failing that, it asks the token index band by band until
 * the page is full. Left to choose, the planner walks a million rows for a rare word, or sorts
 * all the matches of a common one.
 */
export function matchingSerials(sort: ListingSort, inCategory: boolean): SQL {
  const { by, ahead, band, bands } = orders[sort];
  const limit = value('limit', 'int');
  const tsquery = value('tsquery', 'tsquery');
  const inPriceRange = sql`price_jpy between ${lowest} and ${highest}`;
  const rest = sql`from ${searchIndex} where ${ahead}
    ${inCategory ? sql`and category = ${value('category', 'text')}` : undefined} order by ${by}`;
  const bandToken = sql`(${sql.raw(`'${band}'`)} || band)::tsquery`;

  return sql`
    with walked as materialized (
      select serial from (select serial, price_jpy, tokens ${rest} limit ${literal(WALK)}) as near
      where ${inPriceRange} and (${tsquery} is null or tokens @@ ${tsquery})
      limit ${limit}
    ), walk as materialized (
      select (select count(*) from walked) = ${limit}
        or not exists (select serial ${rest} offset ${literal(WALK)} limit 1) as sufficed
    )
    select serial from walked where (select sufficed from walk)
    union all (
      select serial from ${bands} as band, lateral (
        select serial from (
          select serial, price_jpy from ${searchIndex}
          where tokens @@ coalesce(${tsquery} && ${bandToken}, ${bandToken})
          offset 0
        ) as found
        where ${ahead} and ${inPriceRange} order by ${by} limit ${limit}
      ) as slice
      where not (select sufficed from walk)
      limit ${limit}
    )`;
}

export interface Matching {
  filters: Filters;
  /** A `tsquery` for the text, or empty for none. */
  words: string;
  sort: ListingSort;
  after?: Position;
  limit: number;
}

/** The values of the placeholders in `matchingSerials`. */
export function matchingValues({ filters, words, sort, after, limit }: Matching) {
  const { category, minPriceJpy = 0, maxPriceJpy = listingLimits.maxPriceJpy } = filters;
  const ascending = sort === 'price_asc';
  const { priceJpy, serial } =
    after ??
    (ascending
      ? { priceJpy: minPriceJpy, serial: 0 }
      : { priceJpy: maxPriceJpy, serial: Number.MAX_SAFE_INTEGER });
  return {
    tsquery: allOf([words, facetQuery(filters)]) || null,
    category,
    minPriceJpy,
    maxPriceJpy,
    priceJpy,
    serial,
    firstBand: priceBand(priceJpy),
    lastBand: priceBand(ascending ? maxPriceJpy : minPriceJpy),
    limit,
  };
}
