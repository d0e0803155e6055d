import {
  formatYen,
  type Language,
  listingLimits,
  type SheetColumn,
  sheetColumns,
  sheetHeadings,
} from '@marketplace/contract';
import { REQUIRED_FIELDS } from './saveDrafts';
import {
  allergenWords,
  categoryWords,
  conditionWords,
  languageWords,
  storageWords,
  type Vocabulary,
  yesOrNoWords,
} from './words';

type Note = Record<Language, string>;

const inEach = (note: (language: Language) => string): Note => ({
  vi: note('vi'),
  ja: note('ja'),
  en: note('en'),
});
const oneOf = (words: Pick<Vocabulary<string>, 'list'>) =>
  inEach((language) => words.list(language).join(' / '));
const between = (least: number, most: number) =>
  inEach((language) => `${formatYen(least, language)} – ${formatYen(most, language)}`);
const upTo = (length: number): Note => ({
  vi: `Tối đa ${length} ký tự`,
  ja: `${length}文字まで`,
  en: `Up to ${length} characters`,
});

const translation: Note = {
  vi: 'Bản dịch của chính bạn',
  ja: 'ご自身による翻訳',
  en: 'Your own translation',
};
const exported: Note = {
  vi: 'Có sẵn trong tệp xuất. Đừng sửa; để trống với sản phẩm mới.',
  ja: 'エクスポート時に入ります。変更せず、新しい商品では空欄にします。',
  en: 'Filled in by an export. Leave it as it is, or blank for a new product.',
};

const notes: Record<SheetColumn, Note> = {
  productCode: {
    vi: 'Mã riêng của bạn, ví dụ CF-001. Tải lại cùng mã sẽ cập nhật sản phẩm; ô trống giữ nguyên giá trị cũ.',
    ja: '任意のコード（例：CF-001）。同じコードで再アップロードすると更新され、空欄の項目は変わりません。',
    en: 'Your own code, such as CF-001. Uploading it again updates the product; blank cells change nothing.',
  },
  title: upTo(listingLimits.titleLength),
  description: upTo(listingLimits.descriptionLength),
  category: oneOf(categoryWords),
  condition: oneOf(conditionWords),
  priceJpy: between(listingLimits.minPriceJpy, listingLimits.maxPriceJpy),
  shippingFeeJpy: between(0, listingLimits.maxShippingFeeJpy),
  stock: inEach(() => `0 – ${listingLimits.maxStock}`),
  shipFromPrefecture: {
    vi: 'Ví dụ: Tokyo, 東京都 hoặc 13',
    ja: '例：東京都、Tokyo、13',
    en: 'Such as Tokyo, 東京都 or 13',
  },
  photoUrls: {
    vi: 'Tên tệp, ảnh bìa trước: truoc.jpg; sau.jpg. Nếu để trống, hãy đặt tên ảnh theo mã sản phẩm.',
    ja: 'ファイル名を表紙から順に：front.jpg; back.jpg。空欄なら、商品コードと同じ名前の写真を使います。',
    en: 'File names, cover first: front.jpg; back.jpg. If blank, name the photo after the product code.',
  },
  language: oneOf(languageWords),
  officialImport: oneOf(yesOrNoWords),
  bestBefore: {
    vi: 'Năm-tháng-ngày: 2030-03-31',
    ja: '例：2030-03-31',
    en: 'Year first: 2030-03-31',
  },
  storage: oneOf(storageWords),
  netAmount: { vi: 'Ví dụ: 500 g', ja: '例：500 g', en: 'Such as 500 g' },
  allergens: inEach((language) => allergenWords.list(language).join(', ')),
  originProvince: { vi: 'Ví dụ: Lâm Đồng', ja: '例：ラムドン省', en: 'Such as Lâm Đồng' },
  titleVi: translation,
  descriptionVi: translation,
  titleJa: translation,
  descriptionJa: translation,
  titleEn: translation,
  descriptionEn: translation,
  id: exported,
  version: exported,
};

export const guideWords = {
  vi: { listings: 'Sản phẩm', guide: 'Hướng dẫn', required: 'Bắt buộc' },
  ja: { listings: '商品', guide: '入力ガイド', required: '必須' },
  en: { listings: 'Listings', guide: 'Guide', required: 'Required' },
};

export const isRequired = (column: SheetColumn): boolean =>
  REQUIRED_FIELDS.some((name) => name === column);

/** The workbook's second tab. Examples stand here, where they cannot be published by mistake. */
export const guideRows = (language: Language): string[][] =>
  sheetColumns.map((column) => [
    sheetHeadings[column][language],
    isRequired(column) ? guideWords[language].required : '',
    notes[column][language],
  ]);
