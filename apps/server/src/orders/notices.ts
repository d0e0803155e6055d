import { formatDeadline, formatYen } from '@marketplace/contract';
import { missing, orderNotice, payout, total } from './orderNotice';

export const notifyAwaitingPayment = orderNotice(
  'buyer',
  total,
  'order.awaiting_payment',
  'money',
  {
    vi: (p) => [
      'Đơn hàng đang chờ thanh toán',
      `Hãy thanh toán ${formatYen(p.amountJpy, 'vi')} cho “${p.title}” trước ${formatDeadline(p.deadline, 'vi')}. Hướng dẫn có trong đơn hàng.`,
    ],
    ja: (p) => [
      'お支払いをお待ちしています',
      `「${p.title}」の代金${formatYen(p.amountJpy, 'ja')}を${formatDeadline(p.deadline, 'ja')}までにお支払いください。手順は注文画面でご確認いただけます。`,
    ],
    en: (p) => [
      'Your order is waiting for payment',
      `Pay ${formatYen(p.amountJpy, 'en')} for “${p.title}” before ${formatDeadline(p.deadline, 'en')}. The order shows how.`,
    ],
  },
);

export const notifyUnderpaid = orderNotice('buyer', missing, 'order.underpaid', 'money', {
  vi: (p) => [
    'Số tiền chuyển khoản chưa đủ',
    `Đơn “${p.title}” còn thiếu ${formatYen(p.amountJpy, 'vi')}. Hãy chuyển thêm với cùng mã tham chiếu trước ${formatDeadline(p.deadline, 'vi')}.`,
  ],
  ja: (p) => [
    'お振込金額が不足しています',
    `「${p.title}」の代金が${formatYen(p.amountJpy, 'ja')}不足しています。${formatDeadline(p.deadline, 'ja')}までに同じ照合番号でお振り込みください。`,
  ],
  en: (p) => [
    'Your transfer was too small',
    `${formatYen(p.amountJpy, 'en')} is still missing for “${p.title}”. Send it with the same reference code before ${formatDeadline(p.deadline, 'en')}.`,
  ],
});

const notifyShipSoon = orderNotice('seller', payout, 'order.ship_soon', 'orders', {
  vi: (p) => [
    'Sắp đến hạn gửi hàng',
    `Hãy gửi “${p.title}” ngay. Quá hạn gửi, người mua có thể hủy đơn.`,
  ],
  ja: (p) => [
    '発送期限が近づいています',
    `「${p.title}」をお早めに発送してください。期限を過ぎると、購入者が注文をキャンセルできるようになります。`,
  ],
  en: (p) => [
    'The shipping deadline is near',
    `Ship “${p.title}” now. After the deadline the buyer may cancel.`,
  ],
});

const notifyReleaseSoon = orderNotice('buyer', total, 'order.release_soon', 'money', {
  vi: (p) => [
    'Bảo vệ người mua sắp kết thúc',
    `Tiền của đơn “${p.title}” sẽ được chuyển cho người bán vào ${formatDeadline(p.deadline, 'vi')}. Nếu có vấn đề, hãy khiếu nại trước lúc đó.`,
  ],
  ja: (p) => [
    '購入者保護がまもなく終了します',
    `「${p.title}」の代金は${formatDeadline(p.deadline, 'ja')}に出品者へ支払われます。問題がある場合は、それまでに申し立ててください。`,
  ],
  en: (p) => [
    'Buyer protection ends soon',
    `The money for “${p.title}” goes to the seller on ${formatDeadline(p.deadline, 'en')}. If something is wrong, open a dispute before then.`,
  ],
});

export const notifyReminder = { ship_soon: notifyShipSoon, release_soon: notifyReleaseSoon };

export const notifyTrackingCorrected = orderNotice(
  'buyer',
  total,
  'order.tracking_corrected',
  'orders',
  {
    vi: (p) => [
      'Mã vận đơn đã được sửa',
      `Người bán đã sửa mã vận đơn của “${p.title}”. Mã mới có trong đơn hàng.`,
    ],
    ja: (p) => [
      '追跡番号が修正されました',
      `出品者が「${p.title}」の追跡番号を修正しました。新しい番号は注文画面でご確認いただけます。`,
    ],
    en: (p) => [
      'The tracking number was corrected',
      `The seller has corrected the tracking number of “${p.title}”. The order shows the new one.`,
    ],
  },
);
