import type { Language } from '@marketplace/contract';

export const farewell: Record<Language, { subject: string; text: string }> = {
  vi: {
    subject: 'Tài khoản Chợ Việt của bạn đã được xóa',
    text: 'Chúng tôi đã xóa tài khoản, tin đăng và dữ liệu cá nhân của bạn. Nếu bạn còn tiền bán hàng, khoản đó sẽ được chuyển vào kỳ thanh toán tới. Bạn có thể dùng địa chỉ email này để đăng ký lại bất cứ lúc nào.',
  },
  ja: {
    subject: 'Chợ Việt のアカウントを削除しました',
    text: 'アカウント、出品、個人情報を削除しました。未払いの売上金がある場合は、次回の振込でお支払いします。このメールアドレスで、いつでも新しく登録できます。',
  },
  en: {
    subject: 'Your Chợ Việt account has been deleted',
    text: 'We have deleted your account, your listings and your personal data. Any earnings still owed to you are sent in the next payout. You can join again with this address at any time.',
  },
};
