import type { browse as en } from '../en/browse';
import type { Translation } from '../translation';

export const browse: Translation<typeof en> = {
  "keepBrowsing": "Xem thêm sản phẩm",
  "home": {
    "protection": "Giữ tiền đến khi bạn nhận hàng",
    "officialImport": "Giấy tờ nhập khẩu đã kiểm tra",
    "tiles": {
      "agriculture": "Nông sản",
      "daily": "Thiết yếu",
      "handicraft": "Thủ công",
      "fashion": "Thời trang",
      "regional": "Đặc sản"
    },
    "newListings": "Tin đăng mới",
    "empty": "Chưa có sản phẩm nào được bán",
    "sellFirst": "Đăng bán đầu tiên"
  },
  "card": {
    "officialImport": "Chính ngạch",
    "freeShipping": "Miễn phí ship",
    "shipping": "Ship {{fee}}"
  },
  "sort": {
    "newest": "Mới nhất",
    "price_asc": "Giá thấp nhất",
    "price_desc": "Giá cao nhất"
  },
  "category": {
    "search": "Tìm trong danh mục này",
    "empty": "Danh mục này chưa có sản phẩm nào"
  },
  "search": {
    "prompt": "Tìm cà phê, áo dài, bánh tráng…",
    "suggestions": "Gợi ý",
    "oftenListed": "Đang bán nhiều",
    "alsoSearched": "Gồm cả ngôn ngữ khác: {{words}}",
    "accentsIgnored": "Không có kết quả đúng với “{{query}}”, nên đây là kết quả không xét dấu.",
    "noMatch": "Không có sản phẩm phù hợp",
    "tryFewerFilters": "Bạn hãy thử bỏ bớt bộ lọc.",
    "tryOtherWords": "Bạn hãy thử ít từ hơn, hoặc tên khác bằng tiếng Việt, Nhật hay Anh.",
    "resetFilters": "Đặt lại bộ lọc"
  },
  "filters": {
    "title": "Bộ lọc",
    "titleWithCount": "Bộ lọc, đang dùng {{total}}",
    "category": "Danh mục",
    "condition": "Tình trạng",
    "sellerType": "Người bán",
    "officialImportOnly": "Chỉ hàng nhập khẩu chính ngạch",
    "minPriceJpy": "Giá từ",
    "maxPriceJpy": "Giá đến",
    "between": "{{min}} – {{max}}",
    "from": "Từ {{min}}",
    "upTo": "Đến {{max}}",
    "remove": "Bỏ bộ lọc: {{label}}",
    "reset": "Đặt lại",
    "apply": "Áp dụng"
  },
  "history": {
    "title": "Tìm kiếm gần đây",
    "empty": "Chưa có tìm kiếm nào gần đây",
    "clear": "Xóa tất cả",
    "delete": "Xóa tìm kiếm: {{query}}"
  },
  "favourites": {
    "title": "Yêu thích",
    "one": "Yêu thích",
    "named": "Yêu thích: {{title}}",
    "empty": "Chưa có sản phẩm yêu thích",
    "emptyHint": "Chạm vào trái tim trên tin đăng để lưu vào đây."
  },
  "glossary": {
    "title": "Từ điển tìm kiếm",
    "explanation": "Các cách viết được thêm cùng nhau sẽ tìm ra nhau ngay, kể cả trong tin đã đăng. Ngăn cách bằng dấu phẩy.",
    "added": "Đã thêm vào từ điển",
    "empty": "Chưa có từ nào được thêm vào từ điển có sẵn",
    "remove": "Xóa “{{name}}”",
    "removeWarning": "Các cách viết này sẽ không còn tìm ra nhau."
  },
  "errors": {
    "price_range_reversed": "Giá này thấp hơn giá tối thiểu.",
    "two_spellings_needed": "Hãy nhập ít nhất hai cách viết cùng nghĩa.",
    "too_many_spellings": "Mỗi ngôn ngữ có tối đa 8 cách viết.",
    "glossary_full": "Từ điển chỉ nhận tối đa 5.000 mục thêm. Hãy xóa bớt trước.",
    "too_many_favourites": "Bạn đã có 1.000 sản phẩm yêu thích. Hãy bỏ bớt trước."
  }
};
