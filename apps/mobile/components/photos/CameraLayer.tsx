import { CameraView, type CameraType } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button, IconButton, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useScreenReader';
import { haptics } from '@/lib/haptics';
import type { LocalPhoto } from '@/lib/photos/localPhoto';
import { DarkLayer } from './DarkLayer';

export interface CameraOptions {
  /** How many more photos there is room for. The camera stays open until they are taken. */
  limit: number;
  /** Given each shot as it is taken. */
  onPhotos: (photos: LocalPhoto[]) => void;
  facing?: CameraType;
  /** Laid over the picture, such as the outline of a card. */
  guide?: ReactNode;
}

interface Props extends CameraOptions {
  onClose: () => void;
  onLibrary: () => void;
}

export function CameraLayer({ onPhotos, guide, onClose, onLibrary, ...initial }: Props) {
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const [limit] = useState(initial.limit);
  const [facing, setFacing] = useState(initial.facing ?? 'back');
  const [state, setState] = useState<'busy' | 'ready' | 'failed'>('busy');
  const [taken, setTaken] = useState(0);
  useAnnouncement(state === 'failed' && t('photos.cameraFailed'));

  async function shoot() {
    setState('busy');
    const picture = await camera.current?.takePictureAsync().catch(() => undefined);
    setState(picture ? 'ready' : 'failed');
    if (!picture) return;
    haptics.tap();
    setTaken(taken + 1);
    onPhotos([{ uri: picture.uri, name: `camera.${picture.format}` }]);
    if (taken + 1 >= limit) onClose();
  }

  return (
    <DarkLayer
      label={t('photos.camera')}
      caption={taken > 0 ? t('photos.taken', { taken, limit }) : undefined}
      onClose={onClose}
      action={
        <IconButton
          icon="camera-reverse-outline"
          tone="inverse"
          label={t('photos.switchCamera')}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      }
    >
      <View className="flex-1 overflow-hidden">
        <CameraView
          ref={camera}
          facing={facing}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setState('ready')}
          onMountError={() => setState('failed')}
        />
        <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>{guide}</View>
      </View>
      {state === 'failed' && (
        <Text role="alert" tone="inverse" className="px-6 pt-3 text-center">
          {t('photos.cameraFailed')}
        </Text>
      )}
      <View className="flex-row items-center px-6 py-5">
        <View className="flex-1">
          <IconButton
            icon="images-outline"
            tone="inverse"
            label={t('photos.library')}
            onPress={onLibrary}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t('photos.shutter')}
          disabled={state === 'busy'}
          onPress={shoot}
          className="h-20 w-20 rounded-full border-4 border-surface p-1 active:opacity-60"
        >
          <View
            className={`flex-1 rounded-full ${state === 'busy' ? 'bg-line-strong' : 'bg-surface'}`}
          />
        </Pressable>
        <View className="flex-1 items-end">
          {taken > 0 && <Button size="small" label={t('common.done')} onPress={onClose} />}
        </View>
      </View>
    </DarkLayer>
  );
}
