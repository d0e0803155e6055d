import { SECOND } from '@marketplace/contract';
import { useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';
import { announce, focusedControl, readFrom } from '@/lib/screenReader';

// After the first paint, which moving the focus would hold up.
const FOCUS_DELAY = 0.3 * SECOND;

/** Has a screen reader say this as it appears or changes. */
export function useAnnouncement(text: string | false | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}

/** A ref for where a screen reader starts on each new `page`. Give the view `tabIndex={-1}`. */
export function useReadingStart<Start extends HostInstance>(page: string | false) {
  const start = useRef<Start>(null);
  useEffect(() => {
    if (!page) return;
    const before = focusedControl();
    const timer = setTimeout(() => {
      // Someone who has already gone to a control of the new page stays there.
      const moved = (focusedControl() ?? before) !== before;
      if (start.current && !moved) readFrom(start.current);
    }, FOCUS_DELAY);
    return () => clearTimeout(timer);
  }, [page]);
  return start;
}
