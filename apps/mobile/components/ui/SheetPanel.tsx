import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columnWidths, radii } from '@/constants/theme';

export interface SheetPanelProps {
  header: ReactNode;
  footer: ReactNode;
  tall: boolean;
  onClose: () => void;
  children: ReactNode;
}

const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);

export function SheetPanel({ header, footer, tall, onClose, children }: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <BottomSheet
        accessible={false}
        enablePanDownToClose
        enableDynamicSizing={!tall}
        snapPoints={tall ? ['90%'] : undefined}
        topInset={insets.top + 24}
        backdropComponent={Backdrop}
        backgroundStyle={{ borderRadius: radii.header }}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
          <View>{header}</View>
          <View
            style={{ paddingBottom: insets.bottom, maxWidth: columnWidths.column }}
            className="w-full self-center"
          >
            {children}
            {footer}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
