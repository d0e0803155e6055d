import { PixelRatio } from 'react-native';

/** A size of text. A phone applies its own font scale to it, up to `maxFontSizeMultiplier`. */
export const scalable = (points: number, _largestScale?: number | null): number => points;

/** A style for text in a wrapping row, which takes a line of its own once its words need one. */
export const textColumn = (points: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: points * PixelRatio.getFontScale(),
});
