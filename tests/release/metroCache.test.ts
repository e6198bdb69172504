import { runWithSettings } from './support/runBuild';

test("Metro's cache key holds the settings that Babel inlines", async () => {
  const output = await runWithSettings('node', ['-p', "require('./metro.config').cacheVersion"], {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'second-project',
  });

  expect(output).toContain('second-project');
});
