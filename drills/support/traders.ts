import {
  type Listing,
  type Order,
  orderCalls,
  type OrderStatus,
  statementCalls,
} from '@marketplace/contract';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Api, createApi } from '../../e2e/support/api';
import type { Deployment } from './deployment';
import { eventually } from './processes';
import { buy, publish, SHIPMENT, statementPaying, upload } from './trade';

export const STOCK = 9999;

/** Users who retry as the app does, each time on the next server, and note what was acknowledged. */
export async function createTraders({ signUp, payPay }: Deployment, origins: string[]) {
  const sellers = await signUp(3, { sellerType: 'individual' });
  const buyers = await signUp(8);
  const [operator] = await signUp(1, { role: 'operator' });

  const acknowledged = {
    uploads: [] as string[],
    listings: [] as { listing: Listing; seller: string }[],
    orders: new Map<string, OrderStatus>(),
    payments: 0,
    requests: 0,
    failedRequests: 0,
  };

  const nextOrigin = () => origins[acknowledged.requests++ % origins.length] ?? '';

  const as = <T>(
    token: string | undefined,
    what: string,
    act: (api: Api, origin: string) => Promise<T | undefined | false>,
  ) =>
    eventually(what, () => {
      const origin = nextOrigin();
      return act(createApi(origin, token), origin).catch((error: unknown) => {
        acknowledged.failedRequests++;
        throw error;
      });
    });

  async function list(seller: string) {
    const url = await as(seller, 'an upload', (api) => upload(api));
    acknowledged.uploads.push(url);
    const key = randomUUID();
    acknowledged.listings.push({
      seller,
      listing: await as(seller, 'a listing', (api) => publish(api, STOCK, url, key)),
    });
  }

  async function payWithPayPay(buyer: string, { id }: Order) {
    const url = await as(buyer, "PayPay's page", async (api, origin) => {
      const { payment } = await api(orderCalls.retryPayment, {
        params: { id },
        body: { paymentMethod: 'paypay' },
      });
      return (
        (await fetch(origin + payment?.pageUrl, { redirect: 'manual' })).headers.get('location') ??
        undefined
      );
    });
    // Sent once, so the webhook is often lost.
    await fetch(`${nextOrigin()}/pay/events/paypay`, { method: 'POST', ...payPay.pay(url) }).catch(
      () => {},
    );
  }

  function payByTransfer(order: Order) {
    const file = {
      name: 'statement.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(statementPaying(order)),
    };
    return as(operator, 'a statement', (api) => api(statementCalls.upload, { file }));
  }

  async function trade(buyer: string, turn: number) {
    const { listing, seller } = await eventually(
      'a listing',
      () => acknowledged.listings[turn % acknowledged.listings.length],
    );
    const key = randomUUID();
    const method = turn % 2 ? 'paypay' : 'bank_transfer';
    const order = await as(buyer, 'an order', (api) => buy(api, listing, method, key));
    const params = { id: order.id };

    /** A move whose answer was lost has happened all the same, so the order is read first. */
    async function reach(status: OrderStatus, token: string, move?: (api: Api) => Promise<Order>) {
      await as(token, `order ${order.number} to be ${status}`, async (api) => {
        const now = await api(orderCalls.get, { params });
        return (now.status === status ? now : await move?.(api))?.status === status;
      });
      acknowledged.orders.set(order.id, status);
    }

    if (turn % 7 === 0)
      return reach('cancelled', buyer, (api) => api(orderCalls.cancel, { params }));
    await (method === 'paypay' ? payWithPayPay(buyer, order) : payByTransfer(order));
    acknowledged.payments++;
    await reach('paid', buyer);
    if (turn % 5 === 0)
      return reach('refunded', seller, (api) => api(orderCalls.cancel, { params }));
    await reach('shipped', seller, (api) => api(orderCalls.ship, { params, body: SHIPMENT }));
    await reach('completed', buyer, (api) => api(orderCalls.confirm, { params }));
  }

  /** Trades until `signal` aborts, and then finishes what was begun. */
  async function run(signal: AbortSignal) {
    let turn = 0;
    async function repeat(pause: number, act: () => Promise<void>) {
      do await act().then(() => sleep(pause));
      while (!signal.aborted);
    }
    await Promise.all([
      ...sellers.map((seller) => repeat(1500, () => list(seller))),
      ...buyers.map((buyer) => repeat(300, () => trade(buyer, ++turn))),
    ]);
  }

  return { acknowledged, run };
}
