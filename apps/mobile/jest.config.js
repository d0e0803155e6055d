// Packages that ship only as ES modules or as source.
const UNCOMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|@gorhom|@shopify';

const SCRIPTS = '\\.[jt]sx?$';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = preset.transform[SCRIPTS];
  return {
    ...preset,
    transform: {
      ...preset.transform,
      [SCRIPTS]: ['babel-jest', { ...babelOptions, plugins: ['dynamic-import-node'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/dist'],
    setupFiles: [...preset.setupFiles, '<rootDir>/testing/phone.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
