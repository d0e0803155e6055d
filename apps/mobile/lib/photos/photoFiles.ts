import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, shrunkSize } from './localPhoto';

/** Makes an upright JPEG of upload size, and rejects if the device cannot decode the photo. */
export async function shrinkToJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const shrunk = await context.resize(shrunkSize(original)).renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, shrunk]) nativeObject.release();
  return saved.uri;
}

export const fileSize = async (uri: string): Promise<number> => new File(uri).size;

/** Deletes a passing copy made by the picker, the camera or `shrinkToJpeg`, and nothing else. */
export function discardCopy(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

// iOS moves an app's folder at every update, so drafts store keys and never paths.
const folder = (accountId: string) => new Directory(Paths.document, 'draft-photos', accountId);
const keptFile = (accountId: string, key: string) => new File(folder(accountId), `${key}.jpg`);

/** Copies a draft's photo to where the system does not clear it. */
export async function keepPhoto(accountId: string, key: string, uri: string): Promise<void> {
  folder(accountId).create({ intermediates: true, idempotent: true });
  await new File(uri).copy(keptFile(accountId, key), { overwrite: true });
}

export async function keptPhotoUri(accountId: string, key: string): Promise<string | undefined> {
  const file = keptFile(accountId, key);
  return file.exists ? file.uri : undefined;
}

export async function forgetPhoto(accountId: string, key: string): Promise<void> {
  const file = keptFile(accountId, key);
  if (file.exists) file.delete();
}

export async function forgetAllPhotos(accountId: string): Promise<void> {
  const kept = folder(accountId);
  if (kept.exists) kept.delete();
}
