import { formatYen } from '@marketplace/contract';
import { defineNotice } from '../notifications/notices';
import type { OrderRow } from '../orders/tables';

interface Params {
  title: string;
  amountJpy: number;
}

export const toSeller = (order: OrderRow, reversalId: string, amountJpy: number) => ({
  userId: order.sellerId,
  cause: reversalId,
  link: `/orders/${order.id}`,
  params: { title: order.titleSnapshot, amountJpy },
});

export const notifyHeld = defineNotice<Params>('reversal.held', 'money', {
  vi: ({ title, amountJpy }) => [
    'Khoản thanh toán đã bị thu hồi',
    `Tiền thanh toán cho “${title}” đã bị thu hồi. Chúng tôi tạm giữ ${formatYen(amountJpy, 'vi')} tiền bán hàng của bạn trong khi xem xét. Nếu chưa gửi hàng, bạn có thể hủy đơn.`,
  ],
  ja: ({ title, amountJpy }) => [
    'お支払いが取り消されました',
    `「${title}」のお支払いが取り消されました。確認が終わるまで、売上金${formatYen(amountJpy, 'ja')}を保留します。未発送の場合は注文をキャンセルできます。`,
  ],
  en: ({ title, amountJpy }) => [
    'A payment was taken back',
    `The payment for “${title}” was reversed. We are holding ${formatYen(amountJpy, 'en')} of your payouts while we look into it. If you have not shipped, you can cancel the order.`,
  ],
});

export const notifyReleased = defineNotice<Params>('reversal.released', 'money', {
  vi: ({ title, amountJpy }) => [
    'Đã bỏ tạm giữ tiền bán hàng',
    `${formatYen(amountJpy, 'vi')} của “${title}” không còn bị tạm giữ.`,
  ],
  ja: ({ title, amountJpy }) => [
    '売上金の保留を解除しました',
    `「${title}」の売上金${formatYen(amountJpy, 'ja')}の保留を解除しました。`,
  ],
  en: ({ title, amountJpy }) => [
    'The hold on your payout is lifted',
    `${formatYen(amountJpy, 'en')} for “${title}” is no longer held.`,
  ],
});

export const notifyBorne = defineNotice<Params & { reason: string }>('reversal.borne', 'money', {
  vi: ({ title, amountJpy, reason }) => [
    'Khoản tạm giữ sẽ không được chi trả',
    `${formatYen(amountJpy, 'vi')} của “${title}” sẽ không được chi trả. Lý do: ${reason}`,
  ],
  ja: ({ title, amountJpy, reason }) => [
    '保留中の売上金はお支払いできません',
    `「${title}」の売上金${formatYen(amountJpy, 'ja')}はお支払いできません。理由：${reason}`,
  ],
  en: ({ title, amountJpy, reason }) => [
    'The held money will not be paid out',
    `${formatYen(amountJpy, 'en')} for “${title}” will not be paid out. Reason: ${reason}`,
  ],
});
