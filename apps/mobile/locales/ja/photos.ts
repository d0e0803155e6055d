import type { photos as en } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof en> = {
  take: '撮影する',
  library: '写真を選ぶ',
  camera: 'カメラ',
  shutter: 'シャッター',
  switchCamera: 'カメラを切り替える',
  taken: '{{taken}}/{{limit}}枚 撮影済み',
  cameraFailed: '撮影できませんでした。もう一度試すか、写真を選んでください。',
  viewer: '写真',
  position: '写真 {{number}}/{{total}}',
  previous: '前の写真',
  next: '次の写真',
  numbered: '写真{{number}}',
  arrange: '写真{{number}}を並べ替える',
  remove: '写真{{number}}を削除',
  retry: '写真{{number}}を再送信',
  uploading: '写真{{number}}をアップロード中',
  failed: '写真{{number}}：{{reason}}',
  unavailable: 'この写真を読み込めませんでした',
  cover: 'メイン',
  makeCover: 'メイン写真にする',
  moveEarlier: '前へ移動',
  moveLater: '後ろへ移動',
  onlyFirst_other: '上限のため、最初の{{count}}枚のみ追加しました。',
  openSettings: '設定を開く',
  cameraDenied: {
    title: 'カメラを使用できません',
    message: 'ライブラリから写真を選ぶか、設定でカメラへのアクセスを許可してください。',
  },
  bothDenied: {
    title: 'カメラと写真へのアクセスがオフです',
    message:
      '設定で「Chợ Việt」を選び、カメラまたは写真へのアクセスを許可してから、この画面に戻ってください。',
  },
  unreadable: {
    title: '写真として開けませんでした',
    message: 'JPEG、PNG、WebP、AVIF、HEICの写真だけを選んでください。',
  },
};
