import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { FlatListProps } from 'react-native';

type Shared =
  | 'keyExtractor'
  | 'extraData'
  | 'contentContainerStyle'
  | 'refreshing'
  | 'onRefresh'
  | 'onEndReached'
  | 'onEndReachedThreshold'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent';

export type LongListProps<Item> = Pick<FlashListProps<Item> & FlatListProps<Item>, Shared> & {
  data: Item[];
  numColumns?: number;
  renderItem: (cell: { item: Item; index: number }) => ReactElement;
};

/** A list that mounts only the rows near the screen. */
export function LongList<Item>(props: LongListProps<Item>) {
  return (
    <FlashList
      {...props}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
