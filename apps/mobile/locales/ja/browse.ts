import type { browse as en } from '../en/browse';
import type { Translation } from '../translation';

export const browse: Translation<typeof en> = {
  "keepBrowsing": "商品を見る",
  "home": {
    "protection": "受取まで代金をお預かり",
    "officialImport": "輸入書類を運営が確認",
    "tiles": {
      "agriculture": "農産物",
      "daily": "日用品",
      "handicraft": "工芸品",
      "fashion": "衣料品",
      "regional": "特産品"
    },
    "newListings": "新着商品",
    "empty": "まだ出品がありません",
    "sellFirst": "最初に出品する"
  },
  "card": {
    "officialImport": "正規輸入",
    "freeShipping": "送料無料",
    "shipping": "送料 {{fee}}"
  },
  "sort": {
    "newest": "新着順",
    "price_asc": "安い順",
    "price_desc": "高い順"
  },
  "category": {
    "search": "このカテゴリーから探す",
    "empty": "このカテゴリーにはまだ出品がありません"
  },
  "search": {
    "prompt": "コーヒー、アオザイなど",
    "suggestions": "検索候補",
    "oftenListed": "出品の多い商品",
    "alsoSearched": "他の言語でも検索しました：{{words}}",
    "accentsIgnored": "「{{query}}」に一致する商品がないため、声調記号を区別せずに検索しました。",
    "noMatch": "該当する商品がありません",
    "tryFewerFilters": "絞り込み条件を減らしてみてください。",
    "tryOtherWords": "キーワードを減らすか、別の呼び方をお試しください。",
    "resetFilters": "条件をリセット"
  },
  "filters": {
    "title": "絞り込み",
    "titleWithCount": "絞り込み（{{total}}件設定中）",
    "category": "カテゴリー",
    "condition": "商品の状態",
    "sellerType": "出品者",
    "officialImportOnly": "正規輸入品のみ",
    "minPriceJpy": "最低価格",
    "maxPriceJpy": "最高価格",
    "between": "{{min}}〜{{max}}",
    "from": "{{min}}以上",
    "upTo": "{{max}}以下",
    "remove": "条件を解除：{{label}}",
    "reset": "リセット",
    "apply": "この条件で探す"
  },
  "history": {
    "title": "検索履歴",
    "empty": "検索履歴はありません",
    "clear": "すべて削除",
    "delete": "履歴から削除：{{query}}"
  },
  "favourites": {
    "title": "お気に入り",
    "one": "お気に入り",
    "named": "お気に入り：{{title}}",
    "empty": "お気に入りはまだありません",
    "emptyHint": "商品のハートをタップすると、ここに保存されます。"
  },
  "glossary": {
    "title": "検索用語集",
    "explanation": "一緒に登録した表記は、出品済みの商品も含め、すぐに同じ言葉として検索されます。複数ある場合はカンマで区切ります。",
    "added": "用語集に追加しました",
    "empty": "標準の用語集に追加された言葉はありません",
    "remove": "「{{name}}」を削除",
    "removeWarning": "これらの表記は同じ言葉として検索されなくなります。"
  },
  "errors": {
    "price_range_reversed": "最低価格以上の金額を入力してください。",
    "two_spellings_needed": "同じ意味の表記を2つ以上入力してください。",
    "too_many_spellings": "表記は1言語につき8つまでです。",
    "glossary_full": "追加できるのは5,000件までです。不要なものを削除してください。",
    "too_many_favourites": "お気に入りは1,000件までです。不要なものを解除してください。"
  }
};
