import type { ImageProps } from 'expo-image';
import { thumbHashToAverageRGBA } from 'thumbhash';

/** The photo's average colour. A browser would decode the blur on its main thread, for each card. */
export function coverPlaceholder(thumbhash: string): ImageProps {
  const bytes = Uint8Array.from(atob(thumbhash), (character) => character.charCodeAt(0));
  const { r, g, b } = thumbHashToAverageRGBA(bytes);
  return { style: { backgroundColor: `rgb(${[r, g, b].map((part) => Math.round(part * 255))})` } };
}
