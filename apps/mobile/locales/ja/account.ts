import type { account as en } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof en> = {
  language: {
    label: '言語',
    headingStart: '表示する',
    headingEnd: '言語を選択',
    lead: 'ベトナムの品を、日本のご自宅へ。言語はあとから設定で変更できます。',
  },
  signIn: {
    title: 'ログイン・新規登録',
    lead: 'メールで確認コードをお送りします。パスワードは不要です。',
    expiredTitle: 'もう一度ログイン',
    expiredLead: 'ログインの有効期限が切れました。ログインすると、続きから再開できます。',
    email: 'メールアドレス',
    sendCode: 'コードを送信',
    codeTitle: '確認コードを入力',
  },
  inbox: {
    title: 'お知らせ',
  },
  errors: {},
};
