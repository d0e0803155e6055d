import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ErrorText, Labelled, RoundIcon, Text, type IconName } from '@/components/ui';
import type { LabelledProps } from '@/components/ui/Field';
import { textColumn } from '@/constants/scalable';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { useErrorText } from '@/hooks/useErrorText';
import { ArrangeSheet } from './ArrangeSheet';
import type { CameraOptions } from './CameraLayer';
import { PhotoTile } from './PhotoTile';

interface SourceProps {
  icon: IconName;
  label: string;
  roomy: boolean;
  onPress: () => void;
}

function SourceButton({ icon, label, roomy, onPress }: SourceProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`items-center gap-2 rounded-card px-2 active:bg-line ${roomy ? 'flex-col py-6' : 'flex-row justify-center py-2'}`}
      style={textColumn(roomy ? 60 : 110)}
    >
      <RoundIcon name={icon} tone="brand" size={roomy ? 52 : 36} />
      <Text variant="label" className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface Props extends LabelledProps, Pick<CameraOptions, 'facing' | 'guide'> {
  photos: PhotoUploads;
  /** Marks the first photo as the cover, and lets a tap on any photo move it. */
  ordered?: boolean;
  onPicking?: (open: boolean) => unknown;
}

/** The dashed upload area, and each photo with its progress, retry and removal. */
export function PhotosField({ photos, facing, guide, ordered, onPicking, ...labelled }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [arranging, setArranging] = useState<string>();
  const { items, limit } = photos;
  const room = limit === 1 ? 1 : limit - items.length;
  const source = usePhotoSource({ limit: room, onPhotos: photos.add, facing, guide, onPicking });
  const roomy = items.length === 0;

  const counter = limit > 1 && (
    <Text variant="caption" tone="muted">
      {items.length}/{limit}
    </Text>
  );

  return (
    <Labelled {...labelled} corner={counter}>
      {items.length > 0 && (
        <View className="-mx-1 flex-row flex-wrap">
          {items.map((photo, index) => (
            <View
              key={photo.key}
              className={`p-1 ${limit === 1 ? 'w-1/2 max-w-56' : 'w-1/3 sm:w-1/5'}`}
            >
              <PhotoTile
                photos={photos}
                photo={photo}
                number={index + 1}
                isCover={Boolean(ordered) && index === 0}
                onPress={ordered && items.length > 1 ? () => setArranging(photo.key) : undefined}
              />
            </View>
          ))}
        </View>
      )}
      {items.map(({ key, error }, index) => (
        <ErrorText
          key={key}
          error={error && t('photos.failed', { number: index + 1, reason: errorText(error) })}
        />
      ))}
      {room > 0 && (
        <View
          className={`flex-row flex-wrap rounded-card border border-dashed bg-surface ${labelled.error ? 'border-brand' : 'border-line-strong'}`}
        >
          <SourceButton
            icon="camera"
            label={t('photos.take')}
            roomy={roomy}
            onPress={source.openCamera}
          />
          <SourceButton
            icon="images"
            label={t('photos.library')}
            roomy={roomy}
            onPress={source.openLibrary}
          />
        </View>
      )}
      {source.overlay}
      {arranging && (
        <ArrangeSheet
          photos={photos}
          photoKey={arranging}
          onClose={() => setArranging(undefined)}
        />
      )}
    </Labelled>
  );
}
