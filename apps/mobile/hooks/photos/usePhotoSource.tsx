import { Camera } from 'expo-camera';
import { getMediaLibraryPermissionsAsync, PermissionStatus } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraLayer, type CameraOptions } from '@/components/photos/CameraLayer';
import { PhotoProblemDialog, type PhotoProblem } from '@/components/photos/PhotoProblemDialog';
import { toast } from '@/components/ui';
import { pickPhotos } from '@/lib/photos/pickPhotos';

interface Options extends CameraOptions {
  /** Told as the system's picker opens and closes, since the app may be killed in between. */
  onPicking?: (open: boolean) => unknown;
}

/** Gets photos from the camera or the library. Render `overlay`. */
export function usePhotoSource({ onPicking, ...options }: Options) {
  const { t } = useTranslation();
  const [shown, setShown] = useState<'camera' | PhotoProblem>();
  const { limit, onPhotos } = options;
  const close = () => setShown(undefined);

  async function openLibrary() {
    onPicking?.(true);
    // A dialog stays until the picker is done: iOS cannot present from one that is closing.
    const photos = await pickPhotos(limit).catch(() => undefined);
    onPicking?.(false);
    setShown(photos ? undefined : 'unreadable');
    if (!photos?.length) return;
    if (photos.length > limit) toast(t('photos.onlyFirst', { count: limit }));
    onPhotos(photos.slice(0, limit));
  }

  async function openCamera() {
    if ((await Camera.requestCameraPermissionsAsync()).granted) return setShown('camera');
    const library = await getMediaLibraryPermissionsAsync();
    setShown(library.status === PermissionStatus.DENIED ? 'bothDenied' : 'cameraDenied');
  }

  const overlay =
    shown === 'camera' ? (
      <CameraLayer {...options} onClose={close} onLibrary={openLibrary} />
    ) : (
      shown && <PhotoProblemDialog problem={shown} onClose={close} onLibrary={openLibrary} />
    );

  return { openCamera, openLibrary, overlay };
}
