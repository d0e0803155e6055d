import { View } from 'react-native';
import { thumbnailUrl } from '@/lib/api';
import { Icon } from './Icon';
import { Image } from './Image';

/** A listing's first photo, beside its title in a row. */
export function Thumbnail({ url, size = 80 }: { url: string | null | undefined; size?: number }) {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-card bg-fill"
      style={{ width: size, height: size }}
    >
      {url ? (
        <Image alt="" recyclingKey={url} source={thumbnailUrl(url)} className="h-full w-full" />
      ) : (
        <Icon name="image-outline" size={28} tone="muted" />
      )}
    </View>
  );
}
