import type { PageQuery } from '@marketplace/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/paging';
import { orders } from './tables';
import { asOrderSummary } from './views';

const sides = {
  buyer: { party: 'buyerId', turn: 'buyersTurn' },
  seller: { party: 'sellerId', turn: 'sellersTurn' },
} as const;

const cursor = z.tuple([z.boolean(), z.int()]);

export async function listOrders(
  { db, clock }: Context,
  userId: string,
  role: keyof typeof sides,
  { page, limit }: PageQuery,
) {
  const { party, turn } = sides[role];
  const after = readCursor(cursor, page);
  const rows = await db
    .select()
    .from(orders)
    .where(
      and(
        eq(orders[party], userId),
        after && sql`(${orders[turn]}, ${orders.number}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(orders[turn]), desc(orders.number))
    .limit(limit + 1);
  const summaries = rows.map((order) => asOrderSummary(order, role, clock.now()));
  return toPage(summaries, limit, (order) => [order[turn], order.number]);
}
