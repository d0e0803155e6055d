import { defineNotice } from '../notifications/notices';

interface Params {
  permitNo: string;
  count: number;
}

const listingsInEnglish = (count: number) => (count === 1 ? '1 listing' : `${count} listings`);

export const notifyBadgeGiven = defineNotice<Params>('import_approved', 'listings', {
  vi: ({ permitNo, count }) => [
    'Đã duyệt nhập khẩu chính ngạch',
    `${count} tin đăng theo giấy phép ${permitNo} đã được gắn huy hiệu.`,
  ],
  ja: ({ permitNo, count }) => [
    '正規輸入が承認されました',
    `輸入許可番号 ${permitNo} の商品${count}件にバッジが付きました。`,
  ],
  en: ({ permitNo, count }) => [
    'Official import approved',
    `The badge now shows on ${listingsInEnglish(count)} under permit ${permitNo}.`,
  ],
});

export const notifyBadgeRefused = defineNotice<Params>('import_rejected', 'listings', {
  vi: ({ permitNo, count }) => [
    'Chưa duyệt nhập khẩu chính ngạch',
    `${count} tin đăng theo giấy phép ${permitNo} chưa được gắn huy hiệu. Hãy mở ứng dụng để xem lý do.`,
  ],
  ja: ({ permitNo, count }) => [
    '正規輸入を承認できませんでした',
    `輸入許可番号 ${permitNo} の商品${count}件は承認されませんでした。アプリで理由をご確認ください。`,
  ],
  en: ({ permitNo, count }) => [
    'Official import not approved',
    `The badge was refused for ${listingsInEnglish(count)} under permit ${permitNo}. Open the app to see why.`,
  ],
});
