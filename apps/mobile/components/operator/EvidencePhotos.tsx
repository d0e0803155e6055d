import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { PrivatePhoto } from '@/components/photos/PrivatePhoto';
import { Text } from '@/components/ui';

/** Private photos, whole and large enough to read. Each opens in the viewer, to be zoomed. */
export function EvidencePhotos({ photos }: { photos: { url: string; label: string }[] }) {
  const [opened, setOpened] = useState<number>();
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {photos.map(({ url, label }, index) => (
        <Pressable
          key={index}
          role="button"
          onPress={() => setOpened(index)}
          className={`w-full gap-1 p-1.5 active:opacity-70 ${photos.length > 1 ? 'sm:w-1/2' : ''}`}
        >
          <Text variant="label">{label}</Text>
          <View className="aspect-[3/2] overflow-hidden rounded-card bg-fill">
            <PrivatePhoto url={url} label="" contentFit="contain" className="h-full w-full" />
          </View>
        </Pressable>
      ))}
      {opened !== undefined && (
        <PhotoViewer
          isPrivate
          urls={photos.map(({ url }) => url)}
          index={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}
