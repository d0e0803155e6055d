import {
  type allergens,
  type Category,
  type Condition,
  type Language,
  prefectures,
  type SheetColumn,
  sheetColumns,
  sheetHeadings,
  type storages,
} from '@marketplace/contract';

/** The words that a sheet is written with, then others that it may be read with. */
type Words = readonly [vi: string, ja: string, en: string, ...others: string[]];

/** The same whatever the case, width, accents, spaces or punctuation. */
const wordKey = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[đð]/g, 'd')
    .replace(/[^\p{L}\p{N}\u3099\u309a○◯〇×✓]/gu, '');

export interface Vocabulary<T extends string> {
  read(text: string): T | undefined;
  write(value: T, language: Language): string;
  list(language: Language): string[];
}

const POSITION = { vi: 0, ja: 1, en: 2 } as const;

function vocabulary<T extends string>(words: Record<T, Words>): Vocabulary<T> {
  const values = Object.keys(words).filter((value): value is T => value in words);
  const meanings = new Map(
    values.flatMap((value) => [value, ...words[value]].map((word) => [wordKey(word), value])),
  );
  const write = (value: T, language: Language) => words[value][POSITION[language]];
  return {
    read: (text) => meanings.get(wordKey(text)),
    write,
    list: (language) => values.map((value) => write(value, language)),
  };
}

export const categoryWords = vocabulary<Category>({
  agriculture: [
    'Nông sản',
    '農産物',
    'Farm produce',
    '農産品',
    'agricultural products',
    'produce',
    'nông nghiệp',
  ],
  daily: [
    'Hàng thiết yếu',
    '日用品',
    'Daily essentials',
    '生活必需品',
    '生活用品',
    'thiết yếu',
    'nhu yếu phẩm',
    'đồ dùng hằng ngày',
    'đồ dùng hàng ngày',
    'hàng tiêu dùng',
    'essentials',
  ],
  handicraft: [
    'Thủ công mỹ nghệ',
    '伝統工芸品',
    'Handicrafts',
    '工芸品',
    '手工芸品',
    '伝統工芸',
    'thủ công',
    'đồ thủ công',
    'thủ công truyền thống',
    'crafts',
    'traditional handicrafts',
  ],
  fashion: ['Thời trang', 'ファッション', 'Fashion', '衣類', '衣料品', 'fashion items'],
  regional: [
    'Đặc sản vùng miền',
    'ご当地名産品',
    'Regional specialities',
    '地方の特産品',
    '特産品',
    '地域特産品',
    '名産品',
    'đặc sản',
    'regional specialties',
    'specialities',
    'specialties',
  ],
});

export const conditionWords = vocabulary<Condition>({
  new: ['Mới', '新品', 'New', '新品・未使用', '未使用', 'hàng mới'],
  used_like_new: ['Như mới', '未使用に近い', 'Like new', 'ほぼ新品', '新品同様'],
  used_good: ['Còn tốt', '目立った傷や汚れなし', 'Good', '良好', 'tốt'],
  used_fair: [
    'Có hao mòn',
    '傷や汚れあり',
    'Fair',
    'やや傷や汚れあり',
    '使用感あり',
    '可',
    'khá',
    'tạm được',
  ],
});

export const languageWords = vocabulary<Language>({
  vi: ['Tiếng Việt', 'ベトナム語', 'Vietnamese', 'vn'],
  ja: ['Tiếng Nhật', '日本語', 'Japanese', 'jp'],
  en: ['Tiếng Anh', '英語', 'English'],
});

export const yesOrNoWords = vocabulary({
  yes: ['Có', 'はい', 'Yes', 'true', 'y', '1', 'あり', '○', '◯', '〇', '✓'],
  no: ['Không', 'いいえ', 'No', 'false', 'n', '0', 'なし', '×'],
});

export const storageWords = vocabulary<(typeof storages)[number]>({
  room: ['Nhiệt độ thường', '常温', 'Room temperature', 'nhiệt độ phòng', '常温保存'],
  chilled: ['Ngăn mát', '冷蔵', 'Chilled', 'bảo quản lạnh', 'mát', '要冷蔵', 'refrigerated'],
  frozen: ['Đông lạnh', '冷凍', 'Frozen', 'ngăn đá', '要冷凍'],
});

export const allergenWords = vocabulary<(typeof allergens)[number] | 'none'>({
  shrimp: ['Tôm', 'えび', 'Shrimp', 'エビ', '海老', 'prawn'],
  crab: ['Cua', 'かに', 'Crab', 'カニ', '蟹'],
  walnut: ['Óc chó', 'くるみ', 'Walnut', 'hạt óc chó', 'クルミ', 'walnuts'],
  wheat: ['Lúa mì', '小麦', 'Wheat', 'bột mì'],
  buckwheat: ['Kiều mạch', 'そば', 'Buckwheat', '蕎麦'],
  egg: ['Trứng', '卵', 'Egg', 'たまご', 'eggs'],
  milk: ['Sữa', '乳', 'Milk', '乳成分', '牛乳'],
  peanut: ['Đậu phộng', '落花生', 'Peanut', 'lạc', 'ピーナッツ', 'peanuts'],
  cashew: ['Hạt điều', 'カシューナッツ', 'Cashew', 'điều', 'cashews'],
  none: ['Không có', 'なし', 'None', 'không'],
});

const prefectureCodes = new Map(
  prefectures.flatMap(({ code, japanese, latin }) =>
    [
      code,
      String(Number(code)),
      `JP-${code}`,
      japanese,
      japanese.replace(/[都府県]$/, ''),
      latin,
      `tỉnh ${latin}`,
      ...['prefecture', 'to', 'fu', 'ken'].map((kind) => latin + kind),
    ].map((word) => [wordKey(word), code]),
  ),
);

export const readPrefecture = (text: string): string | undefined =>
  prefectureCodes.get(wordKey(text));

const otherHeadings: Partial<Record<SheetColumn, string[]>> = {
  productCode: ['SKU', 'mã hàng', 'mã SP', '品番', '商品番号', '商品管理番号'],
  title: ['name', 'product name', 'tên sản phẩm', 'tên hàng', 'タイトル', '品名'],
  description: ['mô tả sản phẩm', '説明', '商品の説明'],
  category: ['カテゴリ'],
  condition: ['状態'],
  priceJpy: ['giá bán', '販売価格', '値段'],
  shippingFeeJpy: ['shipping', 'phí ship', 'phí gửi hàng'],
  stock: ['quantity', 'số lượng', '在庫', '数量'],
  shipFromPrefecture: ['prefecture', 'gửi từ', '発送元の地域', '都道府県'],
  photoUrls: ['photo', 'images', 'hình ảnh', '画像'],
};

/** Notes that people add to a heading. Any other, such as "(VND)", makes it a different heading. */
const HEADING_NOTES = /(?:yen|jpy|円|税込み?|必須|任意|required|optional|batbuoc)+$/;

const headingKey = (text: string) => wordKey(text.slice(0, 80)).replace(HEADING_NOTES, '');

const columnsByHeading = new Map(
  sheetColumns.flatMap((column) =>
    [column, ...Object.values(sheetHeadings[column]), ...(otherHeadings[column] ?? [])].map(
      (heading) => [headingKey(heading), column],
    ),
  ),
);

export const readHeading = (text: string): SheetColumn | undefined =>
  columnsByHeading.get(headingKey(text));
