import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import { isOpen, orders } from '../orders/tables';
import { refunds } from '../payments/tables';
import type { Context } from '../platform/context';

const MOST_SHOWN = 20;

/** The purchases and sales that block deletion. One with an unsent refund is still open. */
export function findOpenOrders({ db }: Context, userId: string) {
  const awaitingRefund = db
    .select({ id: refunds.orderId })
    .from(refunds)
    .where(ne(refunds.status, 'sent'));
  return db
    .select({ id: orders.id, title: orders.titleSnapshot })
    .from(orders)
    .where(
      and(
        or(eq(orders.buyerId, userId), eq(orders.sellerId, userId)),
        or(sql`(${isOpen})`, inArray(orders.id, awaitingRefund)),
      ),
    )
    .orderBy(orders.number)
    .limit(MOST_SHOWN);
}
