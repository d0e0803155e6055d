import { orderCalls, paymentMethods, sandboxCalls } from '@marketplace/contract';
import type { Chapter } from './chapter';
import { importedCoffee, konbiniRefund, purchase } from './scenes';

export const paying: Chapter = async ({ shop, visit, newcomer, words }) => {
  const { checkout, common, orders, payments } = words;
  const as = await newcomer('buyer');
  const buyer = await visit(`/checkout/${(await importedCoffee(shop)).id}`, { as });
  await buyer.press(checkout.changeAddress);
  await buyer.seeAndClose('checkout-addresses');
  await buyer.pressRow(common.paymentMethod.konbini, 'radio');
  await buyer.see('checkout-konbini');
  await buyer.pressRow(`${checkout.chain}: `);
  await buyer.seeAndClose('checkout-chains');

  const seller = await shop.user('individual');
  for (const paymentMethod of paymentMethods) {
    const { id } = await shop.order(as, await shop.publish(seller), { paymentMethod });
    await buyer.go(`/orders/${id}`);
    await buyer.see(`order-pay-${paymentMethod}`);
    if (paymentMethod === 'konbini') {
      await buyer.press(payments.konbini.showClerk);
      await buyer.seeAndClose('order-pay-konbini-clerk');
    }
    if (paymentMethod === 'card') {
      const body = { outcome: 'failed' } as const;
      await shop.api(sandboxCalls.payment, { params: { orderId: id }, body });
      await buyer.go(`/orders/${id}`);
      await buyer.see('order-pay-declined');
      await buyer.press(orders.actions.cancel);
      await buyer.seeAndClose('order-cancel');
      await as.api(orderCalls.cancel, { params: { id }, body: {} });
      await buyer.go(`/orders/${id}`);
      await buyer.see('order-cancelled');
    }
  }

  const { order } = await konbiniRefund(shop, as);
  await buyer.go(`/orders/${order.id}`);
  await buyer.see('order-refund');
};

export const followingOrders: Chapter = async ({ shop, visit, demo, newcomer, words }) => {
  const { actions } = words.orders;
  const demoBuyer = await demo('buyer');
  const buyer = await visit('/', { as: demoBuyer });
  for (const status of ['paid', 'completed', 'disputed'] as const) {
    await buyer.go(`/orders/${(await purchase(demoBuyer, status)).id}`);
    await buyer.see(`order-${status}`);
  }
  await buyer.go(`/orders/${(await purchase(demoBuyer, 'shipped')).id}`);
  await buyer.press(actions.confirm);
  await buyer.seeAndClose('order-confirm');

  const sale = await shop.sale('paid', { seller: await newcomer('individual') });
  const params = { id: sale.order.id };
  const seller = await visit('/orders?role=seller', { as: sale.seller });
  await seller.see('orders-sales');
  await seller.go(`/orders/${params.id}`);
  await seller.see('sale-paid');
  await seller.press(actions.ship);
  await seller.seeAndClose('sale-ship');
  await shop.ship(sale.seller, sale.order);
  await sale.buyer.api(orderCalls.deliver, { params, body: {} });
  await seller.go(`/orders/${params.id}`);
  await seller.see('sale-delivered');
  await sale.buyer.api(orderCalls.confirm, { params });
  await seller.go(`/orders/${params.id}`);
  await seller.see('sale-completed');
};
