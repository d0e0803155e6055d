import type { ImageProps } from 'expo-image';

/** What stands in for a card's photo until it arrives. */
export const coverPlaceholder = (thumbhash: string): ImageProps => ({
  placeholder: { thumbhash },
  placeholderContentFit: 'cover',
});
