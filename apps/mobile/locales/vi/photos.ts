import type { photos as en } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof en> = {
  take: 'Chụp ảnh',
  library: 'Chọn ảnh có sẵn',
  camera: 'Máy ảnh',
  shutter: 'Nút chụp',
  switchCamera: 'Đổi máy ảnh trước/sau',
  taken: 'Đã chụp {{taken}}/{{limit}}',
  cameraFailed: 'Máy ảnh không chụp được. Hãy thử lại hoặc chọn ảnh có sẵn.',
  viewer: 'Ảnh',
  position: 'Ảnh {{number}}/{{total}}',
  previous: 'Ảnh trước',
  next: 'Ảnh sau',
  numbered: 'Ảnh {{number}}',
  arrange: 'Sắp xếp ảnh {{number}}',
  remove: 'Xóa ảnh {{number}}',
  retry: 'Thử lại ảnh {{number}}',
  uploading: 'Đang tải ảnh {{number}} lên',
  failed: 'Ảnh {{number}}: {{reason}}',
  unavailable: 'Không tải được ảnh này',
  cover: 'Ảnh bìa',
  makeCover: 'Đặt làm ảnh bìa',
  moveEarlier: 'Chuyển lên trước',
  moveLater: 'Chuyển ra sau',
  onlyFirst_other: 'Chỉ còn chỗ cho {{count}} ảnh đầu tiên.',
  openSettings: 'Mở Cài đặt',
  cameraDenied: {
    title: 'Không dùng được máy ảnh',
    message: 'Bạn có thể chọn ảnh trong thư viện, hoặc cho phép dùng máy ảnh trong Cài đặt.',
  },
  bothDenied: {
    title: 'Chưa có quyền dùng máy ảnh và thư viện ảnh',
    message: 'Hãy mở Cài đặt, chọn Chợ Việt, cho phép Máy ảnh hoặc Ảnh rồi quay lại đây.',
  },
  unreadable: {
    title: 'Không mở được tệp này dưới dạng ảnh',
    message: 'Hãy chỉ chọn ảnh JPEG, PNG, WebP, AVIF hoặc HEIC.',
  },
};
