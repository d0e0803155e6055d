import type { ListingRow } from '../listings/tables';
import { defineNotice } from '../notifications/notices';
import type { Transaction } from '../platform/context';

type Wording = Parameters<typeof defineNotice<{ title: string }>>[2];

function sellerNotice(kind: string, wording: Wording) {
  const notify = defineNotice(kind, 'listings', wording);
  return (tx: Transaction, { id, sellerId, title }: ListingRow, cause: string) =>
    notify(tx, { userId: sellerId, cause, link: `/listings/${id}`, params: { title } });
}

export const notifyHiddenByReports = sellerNotice('listing_reported', {
  vi: ({ title }) => [
    'Tin đăng tạm bị ẩn',
    `“${title}” bị nhiều người báo cáo và tạm ẩn trong lúc quản trị viên xem xét.`,
  ],
  ja: ({ title }) => [
    '商品を一時的に非表示にしました',
    `「${title}」に複数の報告があったため、運営が確認するまで非表示になります。`,
  ],
  en: ({ title }) => [
    'A listing is hidden for now',
    `Several people reported “${title}”. It is hidden until an operator has looked.`,
  ],
});

export const notifyHidden = sellerNotice('listing_hidden', {
  vi: ({ title }) => [
    'Quản trị viên đã ẩn tin đăng',
    `“${title}” không còn hiển thị. Hãy mở tin đăng để xem lý do.`,
  ],
  ja: ({ title }) => [
    '運営が商品を非表示にしました',
    `「${title}」は非表示になりました。商品ページで理由をご確認ください。`,
  ],
  en: ({ title }) => [
    'An operator hid a listing',
    `“${title}” has left the shop. Open it to see why.`,
  ],
});

export const notifyRestored = sellerNotice('listing_restored', {
  vi: ({ title }) => [
    'Tin đăng đã được khôi phục',
    `Quản trị viên đã xem xét và bỏ ẩn “${title}”.`,
  ],
  ja: ({ title }) => [
    '商品の非表示を解除しました',
    `運営が確認し、「${title}」の非表示を解除しました。`,
  ],
  en: ({ title }) => [
    'A listing is restored',
    `An operator has looked at “${title}”, and it is no longer hidden.`,
  ],
});
