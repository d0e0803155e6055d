import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '@/constants/theme';
import { useScreenInView } from '@/hooks/useScreenInView';

/** The dark red header, drawn under the status bar. `className` lays out what is inside it. */
export function GradientHeader({
  className = 'px-4 pb-4 pt-3',
  children,
}: {
  className?: string;
  children: ReactNode;
}) {
  const { top } = useSafeAreaInsets();
  const underStatusBar = useScreenInView() && top > 0;
  return (
    <LinearGradient
      colors={[colors.header.from, colors.header.to]}
      style={{
        paddingTop: top,
        borderBottomLeftRadius: radii.header,
        borderBottomRightRadius: radii.header,
      }}
    >
      {underStatusBar && <StatusBar style="light" />}
      <View className={className}>{children}</View>
    </LinearGradient>
  );
}
