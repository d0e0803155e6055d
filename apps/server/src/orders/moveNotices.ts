import {
  formatDeadline,
  formatYen,
  type OrderActor,
  type OrderStatus,
} from '@marketplace/contract';
import type { Transaction } from '../platform/context';
import { orderNotice, payout, total } from './orderNotice';
import type { OrderRow } from './tables';

const notifyPaymentHeld = orderNotice('buyer', total, 'order.payment_held', 'money', {
  vi: (p) => [
    'Đã nhận thanh toán',
    `Chúng tôi giữ ${formatYen(p.amountJpy, 'vi')} cho “${p.title}” đến khi bạn nhận được hàng.`,
  ],
  ja: (p) => [
    'お支払いを確認しました',
    `「${p.title}」の代金${formatYen(p.amountJpy, 'ja')}は、商品が届くまで運営がお預かりします。`,
  ],
  en: (p) => [
    'Payment received',
    `We hold your ${formatYen(p.amountJpy, 'en')} for “${p.title}” until it reaches you.`,
  ],
});

const notifySold = orderNotice('seller', payout, 'order.sold', 'orders', {
  vi: (p) => [
    'Bạn có đơn hàng mới',
    `“${p.title}” đã được thanh toán. Hãy gửi hàng trước ${formatDeadline(p.deadline, 'vi')}.`,
  ],
  ja: (p) => [
    '商品が売れました',
    `「${p.title}」の支払いが完了しました。${formatDeadline(p.deadline, 'ja')}までに発送してください。`,
  ],
  en: (p) => [
    'You have a sale',
    `“${p.title}” is paid for. Ship it before ${formatDeadline(p.deadline, 'en')}.`,
  ],
});

const notifyShipped = orderNotice('buyer', total, 'order.shipped', 'orders', {
  vi: (p) => [
    'Hàng đã được gửi',
    `“${p.title}” đang trên đường tới bạn. Mã vận đơn có trong đơn hàng.`,
  ],
  ja: (p) => [
    '商品が発送されました',
    `「${p.title}」が発送されました。追跡番号は注文画面でご確認いただけます。`,
  ],
  en: (p) => [
    'Your order has shipped',
    `“${p.title}” is on its way. The order shows its tracking number.`,
  ],
});

const notifyDelivered = orderNotice('seller', payout, 'order.delivered', 'orders', {
  vi: (p) => [
    'Hàng đã tới nơi',
    `“${p.title}” đã tới nơi. Nếu không có khiếu nại, tiền sẽ là của bạn muộn nhất vào ${formatDeadline(p.deadline, 'vi')}.`,
  ],
  ja: (p) => [
    '商品が届きました',
    `「${p.title}」が届きました。問題の申し立てがなければ、${formatDeadline(p.deadline, 'ja')}までに売上金が確定します。`,
  ],
  en: (p) => [
    'Your parcel has arrived',
    `“${p.title}” has arrived. Unless there is a dispute, the money is yours by ${formatDeadline(p.deadline, 'en')}.`,
  ],
});

const notifyEarned = orderNotice('seller', payout, 'order.earned', 'money', {
  vi: (p) => [
    'Đơn hàng đã hoàn tất',
    `${formatYen(p.amountJpy, 'vi')} từ “${p.title}” đã được cộng vào tiền bán hàng của bạn.`,
  ],
  ja: (p) => [
    '取引が完了しました',
    `「${p.title}」の売上金${formatYen(p.amountJpy, 'ja')}が確定しました。`,
  ],
  en: (p) => [
    'Order completed',
    `${formatYen(p.amountJpy, 'en')} from “${p.title}” has been added to your earnings.`,
  ],
});

const notifyReleased = orderNotice('buyer', total, 'order.released', 'money', {
  vi: (p) => ['Đơn hàng đã hoàn tất', `Tiền của đơn “${p.title}” đã được chuyển cho người bán.`],
  ja: (p) => ['取引が完了しました', `「${p.title}」の代金が出品者に支払われました。`],
  en: (p) => ['Order completed', `The money for “${p.title}” has been released to the seller.`],
});

const notifyDisputed = orderNotice('seller', payout, 'order.disputed', 'money', {
  vi: (p) => [
    'Người mua đã khiếu nại',
    `Tiền của đơn “${p.title}” được giữ lại đến khi quản trị viên quyết định. Hãy phản hồi trong mục khiếu nại.`,
  ],
  ja: (p) => [
    '購入者から問題の申し立てがありました',
    `「${p.title}」の代金は、運営が判断するまでお預かりします。申し立ての画面からご返信ください。`,
  ],
  en: (p) => [
    'The buyer has opened a dispute',
    `The money for “${p.title}” stays held until an operator decides. Please reply in the dispute.`,
  ],
});

const notifyRefunding = orderNotice('buyer', total, 'order.refunding', 'money', {
  vi: (p) => [
    'Bạn sẽ được hoàn tiền',
    `Chúng tôi sẽ hoàn lại ${formatYen(p.amountJpy, 'vi')} cho đơn “${p.title}”.`,
  ],
  ja: (p) => [
    '返金が決まりました',
    `「${p.title}」の代金${formatYen(p.amountJpy, 'ja')}を返金します。`,
  ],
  en: (p) => [
    'You will be refunded',
    `We are returning ${formatYen(p.amountJpy, 'en')} for “${p.title}”.`,
  ],
});

const notifySaleRefunded = orderNotice('seller', payout, 'order.sale_refunded', 'money', {
  vi: (p) => [
    'Đơn hàng đã được hoàn tiền',
    `Đơn “${p.title}” đã kết thúc và người mua được hoàn tiền. Nếu chưa gửi hàng, bạn đừng gửi nữa.`,
  ],
  ja: (p) => [
    '注文が返金されました',
    `「${p.title}」の取引は終了し、購入者に返金されます。未発送の場合は発送しないでください。`,
  ],
  en: (p) => [
    'An order was refunded',
    `The buyer of “${p.title}” is being refunded. If you have not shipped it, do not.`,
  ],
});

const notifyExpired = orderNotice('buyer', total, 'order.expired', 'money', {
  vi: (p) => [
    'Đơn hàng đã bị hủy',
    `Đơn “${p.title}” đã bị hủy vì quá hạn thanh toán. Bạn đừng thanh toán cho đơn này nữa.`,
  ],
  ja: (p) => [
    '注文がキャンセルされました',
    `お支払い期限を過ぎたため、「${p.title}」の注文をキャンセルしました。この注文へのお支払いは不要です。`,
  ],
  en: (p) => [
    'Your order was cancelled',
    `“${p.title}” was not paid for in time. Please do not pay for this order now.`,
  ],
});

const notifyPaymentUndone = orderNotice('buyer', total, 'order.payment_undone', 'money', {
  vi: (p) => [
    'Khoản thanh toán đã bị thu hồi',
    `Khoản chuyển cho “${p.title}” không còn được ghi nhận. Hãy mở đơn hàng để xem tình trạng.`,
  ],
  ja: (p) => [
    '入金が取り消されました',
    `「${p.title}」のお振込の記録が取り消されました。注文画面で状況をご確認ください。`,
  ],
  en: (p) => [
    'A payment was reversed',
    `The transfer for “${p.title}” no longer counts. Open the order to see where it stands.`,
  ],
});

const notifyDoNotShip = orderNotice('seller', payout, 'order.do_not_ship', 'money', {
  vi: (p) => [
    'Đừng gửi hàng vội',
    `Khoản thanh toán cho “${p.title}” đã bị thu hồi. Chúng tôi sẽ báo khi đơn được thanh toán.`,
  ],
  ja: (p) => [
    '発送をお待ちください',
    `「${p.title}」の入金が取り消されました。支払いが確認できましたら改めてお知らせします。`,
  ],
  en: (p) => [
    'Do not ship yet',
    `The payment for “${p.title}” was reversed. We will tell you if it is paid again.`,
  ],
});

const toldOnArrival: Partial<
  Record<OrderStatus, Partial<Record<'buyer' | 'seller', typeof notifySold>>>
> = {
  pending_payment: { buyer: notifyPaymentUndone, seller: notifyDoNotShip },
  paid: { buyer: notifyPaymentHeld, seller: notifySold },
  shipped: { buyer: notifyShipped },
  delivered: { seller: notifyDelivered },
  completed: { buyer: notifyReleased, seller: notifyEarned },
  disputed: { seller: notifyDisputed },
  refunded: { buyer: notifyRefunding, seller: notifySaleRefunded },
  cancelled: { buyer: notifyExpired },
};

/** Tells each side of a move, unless they made it themselves. */
export async function notifyOfMove(
  tx: Transaction,
  order: OrderRow,
  actor: OrderActor,
): Promise<void> {
  for (const [side, notify] of Object.entries(toldOnArrival[order.status] ?? {})) {
    if (side !== actor) await notify(tx, order);
  }
}
