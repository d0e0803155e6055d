import type { payments as en } from '../en/payments';
import type { Translation } from '../translation';

export const payments: Translation<typeof en> = {
  payInCash: '{{days}}日以内に現金でお支払い',
  payByTransfer: '{{days}}日以内にATMやアプリで振込',
  chains: {
    seven_eleven: 'セブン-イレブン',
    lawson: 'ローソン',
    family_mart: 'ファミリーマート',
    ministop: 'ミニストップ',
    seicomart: 'セイコーマート',
    daily_yamazaki: 'デイリーヤマザキ',
  },
  amount: '金額',
  preparing: 'お支払い情報を準備しています。まもなくここに表示されます。',
  online: {
    timeLeft: 'お支払い期限まで',
    timeUp: '期限を過ぎました。お支払いの有無を確認しています。',
    pay: '{{amount}}を支払う',
    failed: 'お支払いが完了しませんでした。もう一度お試しいただくか、別の方法をお選びください。',
    cancelled: 'お支払いが中止されました。商品は引き続き確保されています。',
    updates: 'お支払いが済むと、この画面は自動で更新されます。',
  },
  konbini: {
    title: '{{chain}}でのお支払い',
    numbers: {
      slip_number: '払込票番号',
      reception_number: '受付番号',
      customer_number: 'お客様番号',
      confirmation_number: '確認番号',
      company_code: '企業コード',
      order_number: '注文番号',
      online_payment_number: 'オンライン決済番号',
      phone: '電話番号',
    },
    atTill: 'レジで下のボタンの画面を見せるか、番号をお伝えください。',
    atKiosk: '店内の{{kiosk}}で上の番号を入力し、申込券を受け取ります。',
    slipToTill: '30分以内に申込券をレジへお持ちください。',
    payCash: '現金で{{amount}}を支払い、領収書を保管してください。',
    kiosks: { loppi: 'Loppi', copier: 'マルチコピー機' },
    showClerk: '店員に見せる画面',
    clerkMeaning: 'この画面をそのまま店員にお見せください。',
  },
  bank: {
    title: 'お振込先',
    bank: '銀行名',
    branch: '支店名',
    number: '口座番号',
    holder: '口座名義',
    reference: '照合番号',
    whereTitle: 'お名前の前に照合番号を入力してください',
    where:
      'ATMや銀行アプリで振込依頼人名を変更し、先頭に照合番号を付けてください。この番号でご注文を特定します。',
    picture: '振込依頼人名の欄に、{{reference}}、お名前の順で入力した例',
    yourName: 'お名前',
    partPaid:
      '{{received}}の入金を確認しました。不足分の{{missing}}を同じ照合番号でお振り込みください。',
    delay: '振込手数料は別途ご負担ください。運営が入金明細を確認した時点で、ここに反映されます。',
  },
  sandbox: {
    lead: 'テスト環境では実際のお金は動きません。ここでお支払いを試せます。',
    till: 'レジで支払ったことにする',
    transfer: '振り込んだことにする',
  },
  refunds: {
    title: '返金',
    reasons: {
      order_refunded: '注文の返金',
      part_payment: '一部入金の返金',
      excess: '過入金の返金',
      not_payable: '期限後・重複入金の返金',
    },
    statuses: {
      needs_details: '口座の登録待ち',
      needs_approval: '確認中',
      due: '返金手続き中',
      sent: '返金済み',
      failed: '振込エラー',
    },
    routes: {
      provider: 'お支払いと同じ方法で返金します。',
      transfer: '銀行振込で返金します。',
    },
    sentOn: '{{day}}に返金しました。',
    giveAccount: '返金先の口座を登録',
    fixAccount: '返金先の口座を修正',
  },
};
