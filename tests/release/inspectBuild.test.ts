import { build } from 'esbuild';
import { DEV_MARKERS, findDevSources, findMarkers } from './support/inspectBuild';

const BUILD_DIRECTORY = '.test-output/dev-bundles';

// The positive control: the checks that find nothing in a release must find dev/ where it is.
beforeAll(() =>
  build({
    entryPoints: ['dev/index.ts', 'dev/functions/index.ts', 'dev/seed/demoAccounts.ts'],
    outdir: BUILD_DIRECTORY,
    bundle: true,
    minify: true,
    sourcemap: true,
    platform: 'node',
    packages: 'external',
    external: ['@/*'],
  }),
);

test('findMarkers finds every marker in a bundle of the dev entries', () => {
  expect(findMarkers(BUILD_DIRECTORY, DEV_MARKERS)).toEqual(DEV_MARKERS);
});

test('findDevSources finds the stand-ins in a bundle of the dev entries', () => {
  expect(findDevSources(BUILD_DIRECTORY)).toContainEqual(
    expect.stringContaining('dev/stand-ins/localMediaStore.ts'),
  );
});
