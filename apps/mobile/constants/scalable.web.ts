const USUAL_TEXT_SIZE = 16;

/** Follows the browser's text size, as a phone's text follows its font scale. */
export function scalable(pixels: number, largestScale?: number | null): string {
  const size = `${pixels / USUAL_TEXT_SIZE}rem`;
  return largestScale ? `min(${size}, ${pixels * largestScale}px)` : size;
}

export const textColumn = (pixels: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: scalable(pixels),
});
