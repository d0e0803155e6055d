import { cardPhotoUrl } from '@marketplace/contract';
import { View } from 'react-native';
import { Image } from '@/components/ui';
import { serverUrl } from '@/lib/api';

/** A listing's first photo, beside its title in a row. */
export function Cover({ url }: { url: string | null }) {
  return (
    <View aria-hidden className="h-14 w-14 overflow-hidden rounded-card bg-fill">
      {url ? <Image source={serverUrl(cardPhotoUrl(url))} className="h-14 w-14" /> : null}
    </View>
  );
}
