import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import type { LocalPhoto } from './localPhoto';

const toPhotos = (assets: ImagePickerAsset[] | null): LocalPhoto[] =>
  (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? 'photo.jpg' }));

/**
 * Opens the system's picker, which needs no permission. A browser ignores `limit`, so it may answer
 * with more, and it rejects a pick that holds a file that is not a photo.
 */
export async function pickPhotos(limit: number): Promise<LocalPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: Number.isFinite(limit) ? limit : 0,
    orderedSelection: true,
  });
  return toPhotos(assets);
}

/** What was picked while Android had the app killed behind the picker. It is given out once. */
export async function recoverPickedPhotos(): Promise<LocalPhoto[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? toPhotos(result.assets) : [];
}
