const { createMetroConfig } = require('./metro.base.config');

// Babel inlines EXPO_PUBLIC_* values, which the default cache key omits.
const publicSettings = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);

module.exports = createMetroConfig(__dirname, {
  cacheVersion: JSON.stringify(publicSettings.sort()),
});
