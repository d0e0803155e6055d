import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Text } from '@/components/ui';
import { tones } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { DarkLayer } from './DarkLayer';
import type ZoomGallery from './ZoomGallery';

interface Props {
  urls: string[];
  index?: number;
  isPrivate?: boolean;
  onClose: () => void;
}

/** Photos at full screen, to swipe, pinch and double-tap. Mount it to open it. */
export function PhotoViewer({ urls, index: initialIndex = 0, isPrivate, onClose }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const [index, setIndex] = useState(initialIndex);
  const [gallery, setGallery] = useState<{ default: typeof ZoomGallery } | 'failed'>();

  // Fetched on demand, to keep the gesture and animation libraries out of the web's first load.
  useEffect(() => {
    import('./ZoomGallery').then(setGallery, () => setGallery('failed'));
  }, [online]);

  return (
    <DarkLayer
      label={t('photos.viewer')}
      caption={t('photos.position', { number: index + 1, total: urls.length })}
      onClose={onClose}
    >
      {gallery === 'failed' ? (
        <Text role="alert" tone="inverse" className="m-auto">
          {t('photos.unavailable')}
        </Text>
      ) : gallery ? (
        <gallery.default urls={urls} index={index} isPrivate={isPrivate} onIndexChange={setIndex} />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={tones.inverse}
          className="flex-1"
        />
      )}
    </DarkLayer>
  );
}
