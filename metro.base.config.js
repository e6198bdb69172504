const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The settings that the release project and the dev project share. */
function createMetroConfig(projectDirectory, overrides) {
  const config = { ...getDefaultConfig(projectDirectory), ...overrides };
  // With inline requires, a module runs when it is first used instead of at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.ts'),
    disableTypeScriptGeneration: true,
    // A browser's default. NativeWind would use 14 on phones.
    inlineRem: 16,
  });
}

module.exports = { createMetroConfig };
