import { formatYen } from '@marketplace/contract';
import { defineNotice } from '../notifications/notices';

export const notifyReordered = defineNotice<{ title: string }>('transfer.reordered', 'money', {
  vi: ({ title }) => [
    'Đã nhận được tiền chuyển khoản của bạn',
    `Bạn đã chuyển tiền đúng hạn, nhưng chúng tôi chỉ thấy sau khi đơn “${title}” hết hạn. Chúng tôi đã tạo đơn hàng mới với cùng điều kiện và ghi nhận đã thanh toán.`,
  ],
  ja: ({ title }) => [
    'お振込を確認しました',
    `期限内にお振込いただきましたが、確認が「${title}」の注文の期限後になりました。同じ条件で新しい注文を作成し、お支払い済みとしました。`,
  ],
  en: ({ title }) => [
    'We have found your transfer',
    `You paid in time, but we saw it only after your order for “${title}” expired. It has paid a new order on the same terms.`,
  ],
});

export const notifyTakenBack = defineNotice<{ title: string; amountJpy: number }>(
  'transfer.taken_back',
  'money',
  {
    vi: ({ title, amountJpy }) => [
      'Khoản chuyển khoản đã bị hủy ghi nhận',
      `Khoản ${formatYen(amountJpy, 'vi')} cho “${title}” đã bị hủy ghi nhận do sao kê ngân hàng được đính chính. Hãy mở đơn hàng để xem còn cần trả gì không.`,
    ],
    ja: ({ title, amountJpy }) => [
      '入金の記録を取り消しました',
      `銀行の明細の訂正により、「${title}」への入金${formatYen(amountJpy, 'ja')}を取り消しました。注文画面で状況をご確認ください。`,
    ],
    en: ({ title, amountJpy }) => [
      'A transfer no longer counts',
      `The bank's statement was corrected, so ${formatYen(amountJpy, 'en')} no longer counts towards “${title}”. Open the order to see whether anything is due.`,
    ],
  },
);
