import { MAX_PHOTO_BYTES, mediaCalls, refusals, type MediaPurpose } from '@marketplace/contract';
import { api, Refusal } from '@/lib/api';
import type { LocalPhoto } from './localPhoto';
import { discardCopy, fileSize, shrinkToJpeg } from './photoFiles';

type OnProgress = (done: number) => void;

/** What the device cannot decode, such as HEIC in a browser, is left for the server to judge. */
export const shrinkIfPossible = (uri: string): Promise<string> =>
  shrinkToJpeg(uri).catch(() => uri);

export async function sendPhoto(uri: string, purpose: MediaPurpose, onProgress?: OnProgress) {
  if ((await fileSize(uri)) > MAX_PHOTO_BYTES) {
    throw new Refusal({ code: 'image_too_large', message: refusals.image_too_large[1] });
  }
  const file = { uri, name: 'photo.jpg', type: 'image/jpeg' };
  const { url } = await api(mediaCalls.upload, { upload: { purpose }, file, onProgress });
  return url;
}

/** Shrinks a photo and uploads it, and answers with its URL. After a failure, call it again. */
export async function uploadPhoto(
  photo: LocalPhoto,
  purpose: MediaPurpose,
  onProgress?: OnProgress,
): Promise<string> {
  const uri = await shrinkIfPossible(photo.uri);
  try {
    return await sendPhoto(uri, purpose, onProgress);
  } finally {
    if (uri !== photo.uri) discardCopy(uri);
  }
}
