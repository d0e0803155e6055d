import type { shipping as en } from '../en/shipping';
import type { Translation } from '../translation';

export const shipping: Translation<typeof en> = {
  title: 'Đơn cần gửi',
  waiting_other: '{{count}} đơn hàng cần gửi',
  bannerHint: 'Địa chỉ, phiếu giao hàng và mã vận đơn trên một trang',
  allShipped: 'Bạn đã gửi hết hàng',
  emptyHint: 'Đơn hàng sẽ hiện ở đây ngay khi được thanh toán.',
  how: 'Nhập hoặc quét từng mã vận đơn rồi nhấn Enter. Người mua sẽ được báo và con trỏ chuyển sang đơn tiếp theo.',
  printSlips: 'In tất cả phiếu giao hàng',
  addresses: 'Tải địa chỉ (CSV)',
  firstOnly: 'Mỗi tệp gồm {{number}} đơn cũ nhất.',
  chooseCarrier: 'Hãy chọn hãng vận chuyển ở trên trước.',
  numberUsed: 'Mã này đã dùng cho đơn hàng {{number}}, gửi đến địa chỉ khác.',
  late: 'Quá hạn: người mua có thể hủy',
};
