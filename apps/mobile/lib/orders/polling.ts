import { finalStatuses, MINUTE, SECOND, type Order } from '@marketplace/contract';

/** Asks every 2 seconds at first, then ever less often, and never once nothing can change. */
export function pollDelay(order: Order | undefined, watchedFor: number): number | false {
  if (!order) return false;
  const ended = finalStatuses.some((status) => status === order.status);
  if (ended && order.refunds.every(({ status }) => status === 'sent')) return false;
  return Math.min(Math.max(watchedFor / 10, 2 * SECOND), MINUTE);
}
