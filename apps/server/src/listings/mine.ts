import {
  type ListingSummary,
  type ListingTab,
  LOW_STOCK,
  type PageQuery,
  statusesOfTab,
} from '@marketplace/contract';
import { and, count, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { loadUser } from '../accounts/users';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/paging';
import { listings } from './tables';
import { asOwnListing } from './views';

export async function listOwnListings(
  context: Context,
  sellerId: string,
  { tab, page, limit }: PageQuery & { tab: ListingTab },
) {
  const before = readCursor(z.int(), page);
  // One walk of the index for each status: `in (…)` would sort all of a large shop's listings.
  const walks = statusesOfTab[tab].map((status) =>
    context.db
      .select()
      .from(listings)
      .where(
        and(
          eq(listings.sellerId, sellerId),
          eq(listings.status, status),
          before === undefined ? undefined : lt(listings.serial, before),
        ),
      )
      .orderBy(desc(listings.serial))
      .limit(limit + 1),
  );
  const rows = (await Promise.all(walks)).flat().sort((a, b) => b.serial - a.serial);
  const { items, nextPage } = toPage(rows, limit, ({ serial }) => serial);
  const seller = await loadUser(context, sellerId);
  return { items: items.map((listing) => asOwnListing(listing, seller)), nextPage };
}

const isLow = and(
  eq(listings.status, 'active'),
  eq(listings.everOrdered, true),
  sql`${listings.stock} <= ${LOW_STOCK}`,
);

export async function summariseListings(
  { db }: Context,
  sellerId: string,
): Promise<ListingSummary> {
  const own = eq(listings.sellerId, sellerId);
  const { id, title, stock, version, status, priceJpy, serial } = listings;
  const groups = await db
    .select({
      status,
      count: count(),
      low: sql`count(*) filter (where ${isLow})`.mapWith(Number),
      units: sql`sum(${stock})`.mapWith(Number),
      valueJpy: sql`sum(${stock} * ${priceJpy})`.mapWith(Number),
      newest: sql`max(${serial})`.mapWith(Number),
    })
    .from(listings)
    .where(own)
    .groupBy(status);

  const lowest = await db
    .select({ id, title, stock, version })
    .from(listings)
    .where(and(own, isLow))
    .orderBy(stock, serial)
    .limit(3);

  const [last = null] = await db
    .select({
      shipFromPrefecture: listings.shipFromPrefecture,
      shippingFeeJpy: listings.shippingFeeJpy,
    })
    .from(listings)
    .where(eq(serial, Math.max(0, ...groups.map(({ newest }) => newest))));

  const countOf = (tab: ListingTab) =>
    groups
      .filter((group) => statusesOfTab[tab].includes(group.status))
      .reduce((sum, group) => sum + group.count, 0);
  const {
    low = 0,
    units = 0,
    valueJpy = 0,
  } = groups.find((group) => group.status === 'active') ?? {};

  return {
    counts: {
      active: countOf('active'),
      draft: countOf('draft'),
      sold_out: countOf('sold_out'),
      hidden: countOf('hidden'),
    },
    onSale: { units, valueJpy },
    lowStock: { count: low, items: lowest },
    last,
  };
}
