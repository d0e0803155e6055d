/** The design tokens. Tailwind reads them too: `colors.brand.soft` is `bg-brand-soft`. */
export const colors = {
  brand: { DEFAULT: '#C62828', pressed: '#AD2831', deep: '#7B2A2A', soft: '#FDECEC' },
  header: { from: '#B13239', to: '#4D0812' },
  page: '#FFF5F6',
  surface: '#FFFFFF',
  fill: '#F3F2F2',
  line: { DEFAULT: '#E8E3E3', strong: '#8F8889' },
  ink: { DEFAULT: '#211B1C', muted: '#655D5E' },
  gold: { DEFAULT: '#C7A66A', soft: '#FFD966', ink: '#4A3608' },
  success: { DEFAULT: '#1B7339', soft: '#E6F4EA' },
  warning: { DEFAULT: '#855200', soft: '#FFF3D6' },
  info: { DEFAULT: '#1A569B', soft: '#E7F0FB' },
};

export const radii = { card: 12, panel: 16, header: 24 };

export const columnWidths = { column: 720, wide: 1200 };

/** The colours of text and icons. */
export const tones = {
  ink: colors.ink.DEFAULT,
  muted: colors.ink.muted,
  inverse: colors.surface,
  brand: colors.brand.DEFAULT,
  danger: colors.brand.pressed,
  success: colors.success.DEFAULT,
  warning: colors.warning.DEFAULT,
  info: colors.info.DEFAULT,
  gold: colors.gold.ink,
};
export type Tone = keyof typeof tones;

/** The grounds of chips and notices, each readable under the tone of the same name. */
export const tints = {
  muted: colors.fill,
  brand: colors.brand.soft,
  danger: colors.brand.soft,
  success: colors.success.soft,
  warning: colors.warning.soft,
  info: colors.info.soft,
  gold: colors.gold.soft,
} satisfies Partial<Record<Tone, string>>;
export type Tint = keyof typeof tints;

/**
 * Lines are at least 1.4 times the size, so that stacked Vietnamese marks are never clipped. Text
 * follows the reader's size up to `largestScale`: what is already large grows less, as on the phones.
 */
export const textStyles = {
  display: { fontSize: 28, lineHeight: 40, weight: 'bold', largestScale: 1.5 },
  title: { fontSize: 21, lineHeight: 30, weight: 'bold', largestScale: 1.7 },
  heading: { fontSize: 17, lineHeight: 25, weight: 'semibold', largestScale: 2 },
  body: { fontSize: 15, lineHeight: 23, weight: 'regular', largestScale: 2 },
  label: { fontSize: 14, lineHeight: 21, weight: 'semibold', largestScale: 2 },
  small: { fontSize: 13, lineHeight: 20, weight: 'regular', largestScale: 2 },
  caption: { fontSize: 12, lineHeight: 18, weight: 'regular', largestScale: 2 },
} as const;
export type TextVariant = keyof typeof textStyles;
