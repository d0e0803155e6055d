import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Image } from '@/components/ui';
import { thumbnailUrl } from '@/lib/api';
import { PhotoViewer } from './PhotoViewer';
import { PrivatePhoto } from './PrivatePhoto';

/** Thumbnails that open the viewer. */
export function PhotoStrip({
  urls,
  label,
  isPrivate,
  large,
}: {
  urls: string[];
  label: string;
  isPrivate?: boolean;
  large?: boolean;
}) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number>();
  return (
    <View className="flex-row flex-wrap gap-2">
      {urls.map((url, index) => (
        <Pressable
          key={url}
          role="button"
          aria-label={`${label}: ${t('photos.position', { number: index + 1, total: urls.length })}`}
          onPress={() => setOpened(index)}
          className={`overflow-hidden rounded-card border border-line bg-fill active:opacity-70 ${large ? 'h-36 w-36 lg:h-52 lg:w-52' : 'h-20 w-20'}`}
        >
          {isPrivate ? (
            <PrivatePhoto url={url} label="" className="h-full w-full" />
          ) : (
            <Image alt="" source={thumbnailUrl(url)} className="h-full w-full" />
          )}
        </Pressable>
      ))}
      {opened !== undefined && (
        <PhotoViewer
          urls={urls}
          index={opened}
          isPrivate={isPrivate}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}
