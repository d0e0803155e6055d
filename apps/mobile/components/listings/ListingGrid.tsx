import type { ListingCard as Card } from '@marketplace/contract';
import { View } from 'react-native';
import { PagedList, Skeleton, type PagedListProps } from '@/components/ui';
import { ListingCard } from './ListingCard';

const skeleton = (
  <View className="gap-3">
    {[0, 1, 2].map((row) => (
      <View key={row} className="flex-row gap-3">
        <Skeleton className="aspect-[2/3] flex-1 rounded-card" />
        <Skeleton className="aspect-[2/3] flex-1 rounded-card" />
      </View>
    ))}
  </View>
);

export function ListingGrid(props: Pick<PagedListProps<Card>, 'query' | 'header' | 'empty'>) {
  return (
    <PagedList
      {...props}
      numColumns={2}
      skeleton={skeleton}
      keyExtractor={({ id }) => id}
      renderItem={(listing) => <ListingCard listing={listing} />}
    />
  );
}
