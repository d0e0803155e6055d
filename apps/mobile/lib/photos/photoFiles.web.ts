import { del, delMany, get, keys, set } from 'idb-keyval';
import { JPEG_QUALITY, shrunkSize } from './localPhoto';

const readBlob = async (uri: string) => (await fetch(uri)).blob();

// expo-image-manipulator resamples pixel by pixel in script, which freezes the page as one types.
export async function shrinkToJpeg(uri: string): Promise<string> {
  const bitmap = await createImageBitmap(await readBlob(uri));
  const { width, height } = shrunkSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no canvas to spare');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
  );
}

export const fileSize = async (uri: string): Promise<number> => (await readBlob(uri)).size;

export const discardCopy = (uri: string): void => URL.revokeObjectURL(uri);

const prefix = (accountId: string) => `draft-photos/${accountId}/`;

export async function keepPhoto(accountId: string, key: string, uri: string): Promise<void> {
  await set(prefix(accountId) + key, await readBlob(uri));
}

export async function keptPhotoUri(accountId: string, key: string): Promise<string | undefined> {
  const blob = await get<Blob>(prefix(accountId) + key);
  return blob && URL.createObjectURL(blob);
}

export const forgetPhoto = (accountId: string, key: string): Promise<void> =>
  del(prefix(accountId) + key);

export async function forgetAllPhotos(accountId: string): Promise<void> {
  await delMany((await keys<string>()).filter((key) => key.startsWith(prefix(accountId))));
}
