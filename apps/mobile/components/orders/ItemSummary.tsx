import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, Thumbnail } from '@/components/ui';

interface ItemSummaryProps {
  title: string;
  /** The seller's own title in the reader's language. */
  translatedTitle?: string;
  coverUrl?: string | null;
  /** Cuts a long title short, as in a list. */
  titleLines?: number;
  children: ReactNode;
}

export function ItemSummary({
  title,
  translatedTitle,
  coverUrl,
  titleLines,
  children,
}: ItemSummaryProps) {
  return (
    <View className="flex-row gap-3">
      <Thumbnail url={coverUrl} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={titleLines}>
          {title}
        </Text>
        {translatedTitle ? (
          <Text variant="small" numberOfLines={titleLines}>
            {translatedTitle}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}
