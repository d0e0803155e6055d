import type { ImageLoadEventData } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, Gallery, type GalleryRefType, type Size } from 'react-native-zoom-toolkit';
import { IconButton, Image } from '@/components/ui';
import { serverUrl } from '@/lib/api';
import { PrivatePhoto } from './PrivatePhoto';

interface FittedProps {
  url: string;
  label: string;
  frame: Size<number>;
  isPrivate?: boolean;
}

/** Takes the photo's own shape, so that panning stops at its edges. */
function FittedPhoto({ url, label, frame, isPrivate }: FittedProps) {
  const [ratio, setRatio] = useState<number>();
  const image = {
    className: 'h-full w-full',
    contentFit: 'contain',
    allowDownscaling: false,
    onLoad: ({ source }: ImageLoadEventData) => setRatio(source.width / source.height),
  } as const;
  return (
    <View style={ratio ? fitContainer(ratio, frame) : frame}>
      {isPrivate ? (
        <PrivatePhoto {...image} url={url} label={label} />
      ) : (
        <Image {...image} source={serverUrl(url)} accessibilityLabel={label} />
      )}
    </View>
  );
}

interface Props {
  urls: string[];
  index: number;
  isPrivate?: boolean;
  onIndexChange: (index: number) => void;
}

export default function ZoomGallery({ urls, index, isPrivate, onIndexChange }: Props) {
  const { t } = useTranslation();
  const gallery = useRef<GalleryRefType>(null);
  const [frame, setFrame] = useState<Size<number>>();
  const position = (at: number) => t('photos.position', { number: at + 1, total: urls.length });

  return (
    <>
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
      >
        <GestureHandlerRootView>
          {frame && (
            <Gallery
              ref={gallery}
              data={urls}
              initialIndex={index}
              windowSize={3}
              onIndexChange={onIndexChange}
              renderItem={(url, at) => (
                <FittedPhoto url={url} label={position(at)} frame={frame} isPrivate={isPrivate} />
              )}
            />
          )}
        </GestureHandlerRootView>
      </View>
      {urls.length > 1 && (
        <View className="flex-row justify-center gap-12 py-3">
          <IconButton
            icon="chevron-back"
            tone="inverse"
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => gallery.current?.setIndex(index - 1)}
          />
          <IconButton
            icon="chevron-forward"
            tone="inverse"
            label={t('photos.next')}
            disabled={index === urls.length - 1}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </View>
      )}
    </>
  );
}
