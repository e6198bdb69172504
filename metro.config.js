const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Babel inlines EXPO_PUBLIC_* values, which the default cache key omits.
const publicSettings = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), cacheVersion: JSON.stringify(publicSettings.sort()) },
  { input: './src/theme/global.css' },
);
