module.exports = {
  content: ['./{components,screens,navigation}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
};
