import { listingLimits, type ListingSort } from '@marketplace/contract';
import { type SQL, sql } from 'drizzle-orm';
import {
  facetQuery,
  type Filters,
  PRICE_BAND,
  priceBand,
  SAMPLE,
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
const WALK = 1000;

const literal = (number: number) => sql.raw(String(number));
const quoted = (constant: string) => sql.raw(`'${constant}'`);

// Inside a subquery a value is hidden from the planner, which then plans the statement only once.
// It takes a hidden limit for a tenth of the rows, and so prefers an index to sorting a table.
const value = (name: keyof ReturnType<typeof matchingValues>, type: string) =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;

const price = value('priceJpy', 'bigint');
const serial = value('serial', 'bigint');
const lowest = value('minPriceJpy', 'bigint');
const highest = value('maxPriceJpy', 'bigint');
const bandSize = literal(SERIALS_IN_BAND);
const priceBands = (step: number) =>
  sql`generate_series(${value('firstBand', 'int')}, ${value('lastBand', 'int')}, ${literal(step)})`;

interface Order {
  by: SQL;
  /** The rows after the cursor. */
  ahead: SQL;
  band: string;
  /** Read through an array: the planner expects 1,000 rows of a bare series, and starts its JIT. */
  bands: SQL;
  /** Up to this many matches are sooner sorted than read by band. */
  few: number;
}

const orders: Record<ListingSort, Order> = {
  newest: {
    by: sql`serial desc`,
    ahead: sql`serial < ${serial}`,
    band: SERIAL_BAND,
    bands: sql`generate_series(
      least(${serial}, (select max(serial) from ${searchIndex})) / ${bandSize}, 0, -1)`,
    few: 2000,
  },
  price_asc: {
    by: sql`price_jpy, serial`,
    ahead: sql`(price_jpy, serial) > (${price}, ${serial}) and price_jpy <= ${highest}`,
    band: PRICE_BAND,
    bands: priceBands(1),
    few: 8000,
  },
  price_desc: {
    by: sql`price_jpy desc, serial desc`,
    ahead: sql`(price_jpy, serial) < (${price}, ${serial}) and price_jpy >= ${lowest}`,
    band: PRICE_BAND,
    bands: priceBands(-1),
    few: 8000,
  },
};

/**
 * A query for the serials of the next matches. Left to choose, the planner walks a million rows
 * for a rare word, or sorts every match of a common one. So there are three ways, and each runs
 * only if the one before did not do:
 *
 * 1. Walk the sort order, where anything common fills a page at once.
 * 2. Ask the token index for all the matches, if a sample says that they are few.
 * 3. Ask it band by band, in the sort order, until the page is full.
 */
export function matchingSerials(sort: ListingSort, inCategory: boolean): SQL {
  const { by, ahead, band, bands, few } = orders[sort];
  const limit = value('limit', 'int');
  const tsquery = value('tsquery', 'tsquery');
  const walk = literal(WALK);
  const inPriceRange = sql`price_jpy between ${lowest} and ${highest}`;
  const inOrder = sql`from ${searchIndex} where ${ahead}
    ${inCategory ? sql`and category = ${value('category', 'text')}` : undefined} order by ${by}`;
  // Behind `offset 0`, the token index is the only one that the planner can use.
  const matches = (condition: SQL) =>
    sql`(select serial, price_jpy from ${searchIndex} where tokens @@ ${condition} offset 0)`;
  const matchesWith = (token: SQL) => matches(sql`(${tsquery} && (${token})::tsquery)`);
  const firstOf = (rows: SQL) => sql`(select serial from ${rows} as found
    where ${ahead} and ${inPriceRange} order by ${by} limit ${limit})`;

  return sql`
    with walked as materialized (
      select serial from (select serial, price_jpy, tokens ${inOrder} limit (select ${walk})) as near
      where ${inPriceRange} and (${tsquery} is null or tokens @@ ${tsquery})
      limit ${limit}
    ),
    sampled as materialized ${matchesWith(quoted(SAMPLE.token))},
    way as materialized (
      select case
        when ${tsquery} is null or (select count(*) from walked) = ${limit} then 1
        when not exists (select serial ${inOrder} offset ${walk} limit 1) then 1
        when not exists (select from sampled offset ${literal(Math.floor(few / SAMPLE.oneIn))} limit 1) then 2
        else 3 end as number
    )
    select serial from walked where (select number from way) = 1
    union all
    select serial from ${firstOf(matches(tsquery))} as page where (select number from way) = 2
    union all (
      select serial
      from unnest(array(select ${bands})) as band,
        lateral ${firstOf(matchesWith(sql`${quoted(band)} || band`))} as slice
      where (select number from way) = 3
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
