import { useLayoutEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

/** Fades in over 250 ms when mounted. Give it a step's number as `key` to fade between steps. */
export function FadeIn({ fill, children }: { fill?: boolean; children: ReactNode }) {
  const [opacity] = useState(() => new Animated.Value(0));

  // The native driver throws on a view that has gone. Only a layout effect is cleaned up with it.
  useLayoutEffect(() => {
    let mounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (!mounted) return;
      Animated.timing(opacity, {
        toValue: 1,
        duration: reduced ? 0 : 250,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => {
      mounted = false;
      opacity.stopAnimation();
    };
  }, [opacity]);

  return <Animated.View style={[{ opacity }, fill && { flex: 1 }]}>{children}</Animated.View>;
}
