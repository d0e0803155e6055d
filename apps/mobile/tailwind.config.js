const defaults = require('tailwindcss/defaultTheme');
const { colors, columnWidths, radii } = require('./constants/theme');

const each = (sizes, convert) =>
  Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, convert(size)]));

const pixels = (sizes) => each(sizes, (size) => `${size}px`);

// Only text follows the browser's text size, as on a phone. In rem, every margin would double too.
const fixed = (sizes) =>
  each(sizes, (size) => size.replace(/([\d.]+)rem/, (_, rem) => `${rem * 16}px`));

module.exports = {
  content: { relative: true, files: ['./{components,screens,navigation}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    spacing: fixed(defaults.spacing),
    borderRadius: { ...fixed(defaults.borderRadius), ...pixels(radii) },
    maxWidth: (tools) => ({ ...fixed(defaults.maxWidth(tools)), ...pixels(columnWidths) }),
    extend: { colors },
  },
};
