import { FlatList, View } from 'react-native';
import type { LongListProps } from './LongList';

/**
 * Not FlashList, whose recycled rows stay in their old order for the Tab key and screen readers,
 * and whose measuring lays the page out again after every render.
 */
export function LongList<Item>({ numColumns = 1, renderItem, ...props }: LongListProps<Item>) {
  return (
    <View className="keeps-layout flex-1">
      <FlatList
        {...props}
        key={numColumns}
        numColumns={numColumns}
        renderItem={(cell) => (
          <View style={{ width: `${100 / numColumns}%` }}>{renderItem(cell)}</View>
        )}
        initialNumToRender={numColumns > 1 ? 2 : 8}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </View>
  );
}
