import { execFileSync } from 'node:child_process';
import { bundleFunctions } from './bundleFunctions';
import { copyPublicDirectory } from './copyPublicDirectory';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { generateServiceWorker } from './generateServiceWorker';
import { loadReleaseSettings } from './loadReleaseSettings';
import { writeAppLinkFiles } from './writeAppLinkFiles';

const [targetName = '', ...extraArgs] = process.argv.slice(2);

/** Overrides `.env`, so that the web release is bundled like the build that the browser tests run. */
const WITHOUT_TREE_SHAKING = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '0',
  EXPO_UNSTABLE_TREE_SHAKING: '0',
};

function exportProject(projectDirectory: string, args: string[], variables = {}): void {
  execFileSync('npx', ['expo', 'export', ...args, ...extraArgs, projectDirectory], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...variables },
  });
}

const TARGETS: Record<string, () => void | Promise<void>> = {
  web: async () => {
    loadReleaseSettings();
    exportProject('.', ['-p', 'web', '--output-dir', 'dist/web'], WITHOUT_TREE_SHAKING);
    await generateServiceWorker('dist/web');
    writeAppLinkFiles('dist/web');
  },
  phones: () => {
    loadReleaseSettings();
    // With source maps, Hermes leaves its debug tables out of the bytecode.
    const outputArgs = ['--source-maps', '--output-dir', 'dist/phones'];
    exportProject('.', ['-p', 'android', '-p', 'ios', ...outputArgs]);
  },
  functions: () => bundleFunctions('functions/src/index.ts', 'functions/dist'),
  'dev-web': async () => {
    copyPublicDirectory();
    exportProject('dev', ['-p', 'web', '--output-dir', 'dist']);
    await generateServiceWorker('dev/dist');
  },
};

const buildTarget = TARGETS[targetName];
if (!buildTarget)
  throw new Error(`target must be one of ${Object.keys(TARGETS).join(', ')}, not "${targetName}"`);
void buildTarget();
