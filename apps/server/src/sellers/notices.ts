import { defineNotice } from '../notifications/notices';

export const notifyApproved = defineNotice('verification_approved', 'listings', {
  vi: () => ['Bạn đã được xác minh', 'Hồ sơ của bạn đã được duyệt. Bạn có thể đăng bán ngay.'],
  ja: () => ['本人確認が完了しました', '申請が承認されました。すぐに出品できます。'],
  en: () => ['You are verified', 'Your application was approved. You can list items now.'],
});

// The reason stays in the app: mail is no place for what an ID says.
export const notifyRejected = defineNotice('verification_rejected', 'listings', {
  vi: () => ['Hồ sơ xác minh chưa được duyệt', 'Hãy mở ứng dụng để xem lý do và gửi lại.'],
  ja: () => ['本人確認を承認できませんでした', 'アプリで理由をご確認のうえ、再申請してください。'],
  en: () => ['We could not verify you yet', 'Open the app to see why, and to resubmit.'],
});

export const notifySuspended = defineNotice<{ reason: string }>('seller_suspended', 'money', {
  vi: ({ reason }) => [
    'Bạn bị tạm ngưng bán hàng',
    `Tin đăng của bạn bị ẩn và tiền bán hàng tạm giữ lại. Hãy tiếp tục xử lý các đơn đang mở. Lý do: ${reason}`,
  ],
  ja: ({ reason }) => [
    '出品を停止しました',
    `商品は非表示となり、振込は保留されます。進行中の注文は引き続きご対応ください。理由：${reason}`,
  ],
  en: ({ reason }) => [
    'Your selling is suspended',
    `Your listings have left the shop and payouts will wait. Please see your open orders through. Reason: ${reason}`,
  ],
});

export const notifyReinstated = defineNotice('seller_reinstated', 'money', {
  vi: () => [
    'Bạn đã có thể bán hàng trở lại',
    'Tin đăng đã hiển thị lại và tiền bán hàng sẽ được chuyển như thường lệ.',
  ],
  ja: () => ['出品の停止を解除しました', '商品が再び表示され、振込も再開されます。'],
  en: () => ['You can sell again', 'Your listings are back in the shop, and payouts resume.'],
});
