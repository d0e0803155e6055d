import type { account as en } from '../en/account';

export const account: typeof en = {
  newcomer: 'ユーザー',
  codeNames: {
    sign_in: 'Chợ Việt ログインコード',
    confirm: 'Chợ Việt 確認コード',
  },
  codeAdvice:
    'このコードの有効期限は10分です。運営を名乗る相手であっても、コードは教えないでください。お心当たりがない場合は、このメールを破棄してください。',
  farewell: {
    subject: 'Chợ Việtのアカウントを削除しました',
    text: 'アカウント、出品、個人情報を削除しました。未払いの売上金がある場合は、次回の振込でお支払いします。このメールアドレスで、いつでも新しく登録できます。',
  },
  departedAdvice:
    '退会済みのため、修正が必要な場合はこのメールにご返信ください。運営が対応します。',
};
