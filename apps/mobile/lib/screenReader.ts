import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Says what has just appeared. iOS has no live regions, and gives `role="alert"` no meaning. */
export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

/** Moves the reader to what has replaced the content that it was on. */
export const readFrom = (view: HostInstance): void =>
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

/** Answers a function that gives the focus back. A phone does that itself as a modal closes. */
export const rememberFocus = (): (() => void) => () => undefined;

/** A phone does not tell where a screen reader's focus is. */
export const focusedControl = (): unknown => undefined;
