import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** The ref of a scroll view that goes to its end whenever the latest message is a new one. */
export function useFollowEnd(latestId: string | undefined) {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (!latestId) return;
    // The new message is laid out a frame later.
    const frame = requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [latestId]);
  return scrollRef;
}
