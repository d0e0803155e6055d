import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, columnWidths, radii } from '@/constants/theme';

export interface SheetPanelProps {
  header: ReactNode;
  footer: ReactNode;
  tall: boolean;
  /** Answers false if the sheet is to stay. */
  onDismiss: () => Promise<boolean>;
  children: ReactNode;
}

// The library's own three parts each stop a screen reader, with a label in English.
const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
);

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, { backgroundColor: colors.surface, borderRadius: radii.header }]} />
);

const Handle = () => (
  <View className="items-center py-2.5">
    <View className="h-1 w-9 rounded-full bg-line-strong" />
  </View>
);

export function SheetPanel({ header, footer, tall, onDismiss, children }: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);

  async function onSwipedAway() {
    if (!(await onDismiss())) sheet.current?.expand();
  }

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableDynamicSizing={!tall}
        snapPoints={tall ? ['90%'] : undefined}
        topInset={insets.top + 24}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onSwipedAway}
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
