const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// These are written into the bundle, and Metro's cache does not notice when they change.
config.cacheVersion = [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SANDBOX_KEY].join();

// NativeWind's default of 14 makes a phone's layout smaller than the browser's.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
