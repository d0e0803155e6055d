import type { ImageProps } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Image } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { serverUrl } from '@/lib/api';
import { authHeaders } from '@/lib/session';
import { sessionStore } from '@/lib/session/session';
import { useStore } from '@/lib/store';

interface Props extends Pick<ImageProps, 'contentFit' | 'onLoad' | 'allowDownscaling'> {
  url: string;
  label: string;
  /** Gives the photo its size. */
  className: string;
}

/** A photo fetched with the session and never cached. A failed one tries again on reconnecting. */
export function PrivatePhoto(props: Props) {
  const session = useStore(sessionStore);
  const online = useOnline();
  const [failedAt, setFailedAt] = useState<string>();
  const attempt = [props.url, online, session?.token].join();

  if (failedAt === attempt) return <Unavailable className={props.className} />;
  return <Fetched {...props} onError={() => setFailedAt(attempt)} />;
}

function Fetched({ url, label, ...image }: Props & Pick<ImageProps, 'onError'>) {
  // A browser fetches again for every new `source`, and each view of an ID photo is logged.
  const source = useMemo(() => ({ uri: serverUrl(url), headers: authHeaders() }), [url]);
  return <Image {...image} accessibilityLabel={label} source={source} cachePolicy="none" />;
}

function Unavailable({ className }: { className: string }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('photos.unavailable')}
      className={`items-center justify-center bg-fill ${className}`}
    >
      <Icon name="eye-off-outline" size={28} tone="muted" />
    </View>
  );
}
