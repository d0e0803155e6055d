import { defineNotice } from '../notifications/notices';
import type { Transaction } from '../platform/context';
import type { OrderRow } from './tables';
import { nextDeadline } from './timing';

/** `deadline` is the order's next one, and `amountJpy` the sum that matters to the reader. */
interface Params {
  title: string;
  amountJpy: number;
  deadline: string;
}

export function orderNotice(
  to: 'buyer' | 'seller',
  amountOf: (order: OrderRow) => number,
  ...definition: Parameters<typeof defineNotice<Params>>
) {
  const notify = defineNotice(...definition);
  return (tx: Transaction, order: OrderRow, occasion = `move ${order.timeline.length}`) =>
    notify(tx, {
      userId: to === 'buyer' ? order.buyerId : order.sellerId,
      cause: `${order.id}:${occasion}`,
      link: `/orders/${order.id}`,
      params: {
        title: order.titleSnapshot,
        amountJpy: amountOf(order),
        deadline: (nextDeadline(order, tx.now)?.at ?? tx.now).toISOString(),
      },
    });
}

export const total = (order: OrderRow) => order.totalJpy;
export const payout = (order: OrderRow) => order.payoutJpy;
export const missing = (order: OrderRow) => order.totalJpy - order.receivedJpy;
