import type { ListingSort, Received, searchCalls } from '@marketplace/contract';
import { asc, desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import { listings } from '../listings/tables';
import type { Context } from '../platform/context';
import { prepared } from '../platform/database';
import { readCursor, toPage } from '../platform/paging';
import { currentGlossary } from '../search/glossary/additions';
import { matchingSerials, matchingValues } from '../search/matching';
import { type Strictness, textQuery, type TextQuery } from '../search/textQuery';
import { cardsOf, rowVersion } from './cards';

const sortOrders = {
  newest: [desc(listings.serial)],
  price_asc: [asc(listings.priceJpy), asc(listings.serial)],
  price_desc: [desc(listings.priceJpy), desc(listings.serial)],
};

const selectMatches = (sort: ListingSort, inCategory: boolean) =>
  prepared((db) =>
    db
      .select({ serial: listings.serial, priceJpy: listings.priceJpy, rowVersion })
      .from(listings)
      .where(sql`${listings.serial} = any(array(${matchingSerials(sort, inCategory)}))`)
      .orderBy(...sortOrders[sort]),
  );

const forEachSort = (inCategory: boolean) => ({
  newest: selectMatches('newest', inCategory),
  price_asc: selectMatches('price_asc', inCategory),
  price_desc: selectMatches('price_desc', inCategory),
});
const wholeShop = forEachSort(false);
const oneCategory = forEachSort(true);

// A search stays as strict as its first page was, whatever is published meanwhile.
const cursor = z.object({
  priceJpy: z.int(),
  serial: z.int(),
  strictness: z.enum(['strict', 'loose']),
});

const NO_TEXT: TextQuery = { tsquery: '', alsoSearched: [], accentsIgnored: false };

export async function browse(
  context: Context,
  query: Received<typeof searchCalls.listings>['query'],
) {
  const { q, sort, page, limit, ...filters } = query;
  const after = readCursor(cursor, page);

  async function find({ tsquery: words, ...remarks }: TextQuery, strictness: Strictness) {
    const select = (filters.category ? oneCategory : wholeShop)[sort];
    const values = matchingValues({ filters, words, sort, after, limit: limit + 1 });
    const rows = q && !words ? [] : await select(context, values);
    const cursorOf = ({ priceJpy, serial }: (typeof rows)[number]) => ({
      priceJpy,
      serial,
      strictness,
    });
    const { items, nextPage } = toPage(rows, limit, cursorOf);
    return { items: await cardsOf(context, items), nextPage, ...remarks };
  }

  if (!q) return find(NO_TEXT, 'strict');
  const glossary = await currentGlossary(context);
  const strictness = after?.strictness ?? 'strict';
  const text = textQuery(q, glossary, strictness);
  const results = await find(text, strictness);
  if (after || results.items.length > 0) return results;

  const looser = textQuery(q, glossary, 'loose');
  if (looser.tsquery === text.tsquery) return results;
  const looseResults = await find(looser, 'loose');
  return looseResults.items.length > 0 ? looseResults : results;
}
