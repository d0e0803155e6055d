import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon, Image, Text } from '@/components/ui';
import { tones } from '@/constants/theme';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { serverUrl } from '@/lib/api';
import { canRetry, type PhotoUpload } from '@/lib/photos/uploadQueue';
import { PrivatePhoto } from './PrivatePhoto';

interface Props {
  photos: PhotoUploads;
  photo: PhotoUpload;
  number: number;
  isCover: boolean;
  onPress?: () => void;
}

function Picture({ photos: { purpose }, photo: { uri, url } }: Pick<Props, 'photos' | 'photo'>) {
  const className = 'h-full w-full';
  if (uri) return <Image alt="" source={uri} cachePolicy="none" className={className} />;
  if (!url) return <ActivityIndicator aria-hidden color={tones.muted} />;
  if (purpose === 'listing' || purpose === 'avatar') {
    return <Image alt="" source={serverUrl(url)} className={className} />;
  }
  return <PrivatePhoto url={url} label="" className={className} />;
}

export function PhotoTile({ photos, photo, number, isCover, onPress }: Props) {
  const { t } = useTranslation();
  const percent = Math.round(photo.progress * 100);
  const failed = photo.status === 'failed';

  return (
    <View className="aspect-square overflow-hidden rounded-card border border-line bg-fill">
      <View
        accessible={!onPress}
        aria-hidden={Boolean(onPress)}
        role="img"
        aria-label={t('photos.numbered', { number })}
        className="flex-1 justify-center"
      >
        {!(failed && !canRetry(photo)) && <Picture photos={photos} photo={photo} />}
      </View>
      {onPress && (
        <Pressable
          role="button"
          aria-label={t('photos.arrange', { number })}
          onPress={onPress}
          className="absolute inset-0 active:bg-surface/30"
        />
      )}
      {isCover && photo.status === 'done' && (
        <View className="absolute inset-x-0 bottom-0 bg-brand" style={{ pointerEvents: 'none' }}>
          <Text
            variant="caption"
            weight="semibold"
            tone="inverse"
            maxFontSizeMultiplier={1.3}
            className="text-center"
          >
            {t('photos.cover')}
          </Text>
        </View>
      )}
      {photo.status === 'uploading' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading', { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="absolute inset-x-2 bottom-2 h-2 overflow-hidden rounded-full bg-surface"
        >
          <View className="h-full bg-brand" style={{ width: `${Math.max(percent, 6)}%` }} />
        </View>
      )}
      {canRetry(photo) && (
        <Pressable
          role="button"
          aria-label={t('photos.retry', { number })}
          onPress={() => photos.retry(photo.key)}
          className="absolute inset-0 items-center justify-center bg-black/60 pt-4 active:opacity-70"
        >
          <Icon name="refresh" size={24} tone="inverse" />
          <Text variant="caption" weight="semibold" tone="inverse" maxFontSizeMultiplier={1.3}>
            {t('common.retry')}
          </Text>
        </Pressable>
      )}
      {failed && !canRetry(photo) && (
        <View className="absolute inset-0 items-center justify-center bg-brand-soft">
          <Icon name="alert-circle" size={28} tone="danger" />
        </View>
      )}
      <Pressable
        role="button"
        aria-label={t('photos.remove', { number })}
        onPress={() => photos.remove(photo.key)}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-60"
      >
        <View className="rounded-full bg-black/70 p-1">
          <Icon name="close" size={16} tone="inverse" />
        </View>
      </Pressable>
    </View>
  );
}
