const { execFile } = require('node:child_process');
const { mkdir, writeFile } = require('node:fs/promises');
const { promisify } = require('node:util');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const OUTPUT_DIRECTORY = '.test-output/phone-styles';

async function compilePlatformStyles(platform) {
  const { stdout: css } = await promisify(execFile)(
    'npx',
    ['tailwindcss', '--input', 'src/theme/global.css'],
    { env: { ...process.env, NATIVEWIND_OS: platform, BROWSERSLIST: 'last 1 version' } },
  );
  const styles = cssToReactNativeRuntime(css, { inlineRem: 14 });
  await writeFile(`${OUTPUT_DIRECTORY}/${platform}.json`, JSON.stringify(styles));
}

/** Does what NativeWind's Metro plugin does in a build. */
module.exports = async function compileStyles() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(['ios', 'android'].map(compilePlatformStyles));
};
