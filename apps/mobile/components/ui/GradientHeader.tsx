import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/constants/theme';
import { useScreenInView } from '@/hooks/useScreenInView';

/** The dark red header, drawn under the status bar. `className` lays out what is inside it. */
export function GradientHeader({
  square = false,
  className = 'px-4 pb-4 pt-3',
  children,
}: {
  /** Without the round bottom corners. */
  square?: boolean;
  className?: string;
  children: ReactNode;
}) {
  const { top } = useSafeAreaInsets();
  const underStatusBar = useScreenInView() && top > 0;
  const corner = square ? 0 : radii.header;
  return (
    <LinearGradient
      colors={[colors.header.from, colors.header.to]}
      style={{
        paddingTop: top,
        borderBottomLeftRadius: corner,
        borderBottomRightRadius: corner,
      }}
    >
      {underStatusBar && <StatusBar style="light" />}
      <View className={className}>{children}</View>
    </LinearGradient>
  );
}
