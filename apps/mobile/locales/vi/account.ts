import type { account as en } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof en> = {
  language: {
    label: 'Ngôn ngữ',
    headingStart: 'Chọn ',
    headingEnd: 'ngôn ngữ của bạn',
    lead: 'Hàng Việt Nam, giao tận nơi tại Nhật. Bạn có thể đổi ngôn ngữ sau trong Cài đặt.',
  },
  signIn: {
    title: 'Đăng nhập hoặc đăng ký',
    lead: 'Chúng tôi sẽ gửi mã qua email. Không cần mật khẩu.',
    expiredTitle: 'Đăng nhập lại',
    expiredLead: 'Phiên đăng nhập đã hết hạn. Hãy đăng nhập để tiếp tục việc đang làm.',
    email: 'Địa chỉ email',
    sendCode: 'Gửi mã',
    codeTitle: 'Nhập mã xác nhận',
  },
  inbox: {
    title: 'Thông báo',
  },
  errors: {},
};
