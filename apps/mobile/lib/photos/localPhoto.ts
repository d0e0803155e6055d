/** A photo on this device. `name` is its file name, which a listing sheet refers to. */
export interface LocalPhoto {
  uri: string;
  name: string;
}

/** The longest side that is sent. It still shows the small print of a label or a permit. */
const LONGEST_SIDE = 2048;

export const JPEG_QUALITY = 0.85;

export function shrunkSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
