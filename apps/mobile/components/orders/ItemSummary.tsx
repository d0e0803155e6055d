import { cardPhotoUrl } from '@marketplace/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Image, Text } from '@/components/ui';
import { serverUrl } from '@/lib/api';

interface ItemSummaryProps {
  title: string;
  coverUrl?: string | null;
  /** Cuts a long title short, as in a list. */
  titleLines?: number;
  children: ReactNode;
}

export function ItemSummary({ title, coverUrl, titleLines, children }: ItemSummaryProps) {
  return (
    <View className="flex-row gap-3">
      <View className="h-20 w-20 overflow-hidden rounded-card bg-line">
        {coverUrl ? (
          <Image alt="" source={serverUrl(cardPhotoUrl(coverUrl))} className="h-full w-full" />
        ) : null}
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={titleLines}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}
