const { colors, columnWidths, radii } = require('./constants/theme');

const pixels = (sizes) =>
  Object.fromEntries(Object.entries(sizes).map(([name, size]) => [name, `${size}px`]));

module.exports = {
  content: { relative: true, files: ['./{components,screens,navigation}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors, borderRadius: pixels(radii), maxWidth: pixels(columnWidths) } },
};
