import { searchCalls } from '@marketplace/contract';
import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { listings } from '../listings/tables';
import { asCard } from '../listings/views';
import { readCursor, toPage } from '../platform/paging';
import { type Module, route } from '../platform/route';
import { searchIndex } from '../search/tables';

export const catalogueModule: Module = {
  routes: [
    route(searchCalls.listings, async ({ db }, { query }) => {
      const before = readCursor(z.int(), query.page);
      const rows = await db
        .select(getTableColumns(listings))
        .from(searchIndex)
        .innerJoin(listings, eq(listings.serial, searchIndex.serial))
        .where(
          and(
            sql`strpos(${searchIndex.text}, ${query.q?.toLowerCase() ?? ''}) > 0`,
            query.category && eq(listings.category, query.category),
            query.sellerId ? eq(listings.sellerId, query.sellerId) : undefined,
            before ? lt(listings.serial, before) : undefined,
          ),
        )
        .orderBy(desc(listings.serial))
        .limit(query.limit + 1);
      return toPage(rows.map(asCard), query.limit, ({ serial }) => serial);
    }),
  ],
};
