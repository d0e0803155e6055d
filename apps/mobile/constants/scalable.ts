/** A size of text. A phone applies its own font scale to it, up to `maxFontSizeMultiplier`. */
export const scalable = (points: number, _largestScale?: number | null): number => points;
