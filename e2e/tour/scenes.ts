import { orderCalls, searchCalls, type OrderStatus } from '@marketplace/contract';
import type { Actor, Shop } from '../support/Shop';

export function found<Item>(item: Item | undefined): Item {
  if (item === undefined) throw new Error('The demo shop lacks something that the tour shows.');
  return item;
}

export async function importedCoffee(shop: Shop) {
  const query = { q: 'coffee', officialImport: true };
  return found((await shop.api(searchCalls.listings, { query })).items[0]);
}

export async function purchase(buyer: Actor, status: OrderStatus) {
  const { items } = await buyer.api(orderCalls.list);
  return found(items.find((order) => order.status === status));
}

/** A konbini order that was paid and then cancelled, so its refund needs a bank account. */
export async function konbiniRefund(shop: Shop, buyer: Actor) {
  const operator = await shop.user('operator');
  const order = await shop.order(buyer, await importedCoffee(shop), { paymentMethod: 'konbini' });
  const params = { id: order.id };
  await shop.pay(order);
  await operator.api(orderCalls.cancel, { params, body: { reason: 'The seller asked.' } });
  return { order, refund: found((await buyer.api(orderCalls.get, { params })).refunds[0]) };
}

/** A refusal that any call may answer, and that trying again can cure. */
export const TOO_MANY_TRIES = { status: 429, json: { code: 'rate_limited', message: '' } };
