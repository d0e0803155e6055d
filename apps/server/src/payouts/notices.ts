import { type BankFailure, formatYen, type Language } from '@marketplace/contract';
import { defineNotice } from '../notifications/notices';

type Words<Params> = Record<Language, (params: Params) => [title: string, text: string]>;

const whatToFix: Record<BankFailure, Record<Language, string>> = {
  wrong_account: {
    vi: 'Ngân hàng không tìm thấy tài khoản. Hãy đối chiếu chi nhánh, loại và số tài khoản với sổ ngân hàng rồi lưu lại.',
    ja: '該当する口座がありませんでした。通帳で支店・種別・口座番号を確認し、もう一度ご登録ください。',
    en: 'The bank found no such account. Check the branch, type and number against your passbook, and save the account again.',
  },
  name_mismatch: {
    vi: 'Tên chủ tài khoản khác với tên ở ngân hàng. Hãy nhập đúng như trên sổ ngân hàng rồi lưu lại.',
    ja: '口座名義が銀行の登録と異なります。通帳の表記どおりに、もう一度ご登録ください。',
    en: "The holder's name differs from the bank's. Enter it exactly as your passbook spells it, and save the account again.",
  },
  account_closed: {
    vi: 'Tài khoản đã đóng hoặc bị khóa. Hãy đăng ký tài khoản khác.',
    ja: '口座が解約または凍結されています。別の口座をご登録ください。',
    en: 'The account is closed or frozen. Give another account.',
  },
  not_processed: {
    vi: 'Ngân hàng chưa xử lý lệnh chuyển. Bạn không cần sửa gì, chúng tôi sẽ chuyển lại.',
    ja: '銀行で処理されませんでした。お手続きは不要です。改めてお振り込みします。',
    en: 'The bank did not process the transfer. You need fix nothing: we will send it again.',
  },
};

type Failed = { amountJpy: number; failure: BankFailure };

const failedWords = (titles: Record<Language, string>): Words<Failed> => ({
  vi: ({ amountJpy, failure }) => [
    titles.vi,
    `${formatYen(amountJpy, 'vi')} vẫn là của bạn. ${whatToFix[failure].vi}`,
  ],
  ja: ({ amountJpy, failure }) => [
    titles.ja,
    `${formatYen(amountJpy, 'ja')}は引き続きお預かりしています。${whatToFix[failure].ja}`,
  ],
  en: ({ amountJpy, failure }) => [
    titles.en,
    `The ${formatYen(amountJpy, 'en')} is still yours. ${whatToFix[failure].en}`,
  ],
});

export const payoutFailedWords = failedWords({
  vi: 'Không chuyển được tiền bán hàng',
  ja: '売上金をお振り込みできませんでした',
  en: 'Your payout failed',
});

export const contactAdvice: Record<Language, string> = {
  vi: 'Vì tài khoản Chợ Việt của bạn đã bị xóa, hãy trả lời email này để quản trị viên sửa giúp.',
  ja: '退会済みのため、修正が必要な場合はこのメールにご返信ください。運営が対応します。',
  en: 'As your Chợ Việt account is deleted, reply to this email and an operator will make any correction.',
};

export const payoutSentWords: Words<{ amountJpy: number }> = {
  vi: ({ amountJpy }) => [
    'Đã chuyển tiền bán hàng',
    `Chúng tôi đã chuyển ${formatYen(amountJpy, 'vi')} vào tài khoản ngân hàng của bạn.`,
  ],
  ja: ({ amountJpy }) => [
    '売上金をお振り込みしました',
    `${formatYen(amountJpy, 'ja')}をご登録の口座へお振り込みしました。`,
  ],
  en: ({ amountJpy }) => [
    'Your payout has been sent',
    `We have sent ${formatYen(amountJpy, 'en')} to your bank account.`,
  ],
};

export const notifyPayoutSent = defineNotice('payout.sent', 'money', payoutSentWords);

export const notifyPayoutFailed = defineNotice('payout.failed', 'money', payoutFailedWords);

export const notifyRefundFailed = defineNotice(
  'refund.failed',
  'money',
  failedWords({
    vi: 'Không chuyển được khoản hoàn tiền',
    ja: '返金をお振り込みできませんでした',
    en: 'Your refund could not be transferred',
  }),
);

export const notifyRefundAccountRejected = defineNotice<{ reason: string }>(
  'refund.account_rejected',
  'money',
  {
    vi: ({ reason }) => ['Vui lòng dùng tài khoản khác để nhận hoàn tiền', `Lý do: ${reason}`],
    ja: ({ reason }) => ['返金先に別の口座をご登録ください', `理由：${reason}`],
    en: ({ reason }) => ['Please give another account for your refund', `Reason: ${reason}`],
  },
);

const accountSetWords = (titles: Record<Language, string>): Words<{ number: string }> => ({
  vi: ({ number }) => [
    titles.vi,
    `Tiền sẽ được chuyển vào tài khoản ${number}. Nếu không phải bạn, hãy đổi lại ngay và bảo vệ email của mình.`,
  ],
  ja: ({ number }) => [
    titles.ja,
    `口座番号 ${number} へお振り込みします。お心当たりがない場合は、すぐに口座を変更し、メールアカウントを保護してください。`,
  ],
  en: ({ number }) => [
    titles.en,
    `The money will go to the account ${number}. If this was not you, change it at once and secure your email.`,
  ],
});

export const notifyPayoutAccountSet = defineNotice(
  'payout.account_set',
  'security',
  accountSetWords({
    vi: 'Đã lưu tài khoản nhận tiền',
    ja: '振込先口座を登録しました',
    en: 'Your payout account was set',
  }),
);

export const notifyRefundAccountSet = defineNotice(
  'refund.account_set',
  'security',
  accountSetWords({
    vi: 'Đã lưu tài khoản nhận hoàn tiền',
    ja: '返金先の口座を登録しました',
    en: 'Your refund account was set',
  }),
);
