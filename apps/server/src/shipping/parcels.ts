import type { PageQuery } from '@marketplace/contract';
import { and, desc, eq, gt, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { listings } from '../listings/tables';
import { orders } from '../orders/tables';
import { shipBy } from '../orders/timing';
import type { Context } from '../platform/context';
import { readCursor, toPage } from '../platform/paging';

/** `sellersTurn` follows from the status, and is named so that its index is used. */
const salesOf = (sellerId: string, sellersTurn: boolean) =>
  and(eq(orders.sellerId, sellerId), eq(orders.sellersTurn, sellersTurn));

const unshipped = (sellerId: string) => and(salesOf(sellerId, true), eq(orders.status, 'paid'));

export const unshippedSales = ({ db }: Context, sellerId: string, limit: number, after = 0) =>
  db
    .select({ order: orders, productCode: listings.productCode, buyersLanguage: users.language })
    .from(orders)
    .innerJoin(listings, eq(listings.id, orders.listingId))
    .innerJoin(users, eq(users.id, orders.buyerId))
    .where(and(unshipped(sellerId), gt(orders.number, after)))
    .orderBy(orders.number)
    .limit(limit);

export async function listParcels(context: Context, sellerId: string, { page, limit }: PageQuery) {
  const { db, clock } = context;
  const [sales, count, [latest]] = await Promise.all([
    unshippedSales(context, sellerId, limit + 1, readCursor(z.int(), page)),
    db.$count(orders, unshipped(sellerId)),
    db
      .select({ carrier: orders.carrier })
      .from(orders)
      .where(and(salesOf(sellerId, false), isNotNull(orders.carrier)))
      .orderBy(desc(orders.number))
      .limit(1),
  ]);
  const parcels = sales.map(({ order, productCode }) => ({
    ...order,
    productCode,
    coverUrl: order.listingSnapshot.photoUrls[0] ?? null,
    shipBy: shipBy(order),
    late: shipBy(order) <= clock.now(),
  }));
  return {
    ...toPage(parcels, limit, ({ number }) => number),
    count,
    usualCarrier: latest?.carrier ?? null,
  };
}
