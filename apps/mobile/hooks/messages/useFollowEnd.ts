import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** The ref of a scroll view that goes to its end whenever something new stands there. */
export function useFollowEnd(latest: string | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (!latest) return;
    // It is laid out a frame later.
    const frame = requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [latest]);
  return scrollRef;
}
