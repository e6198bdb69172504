import { defineConfig } from '@playwright/test';
import { PORTS } from './dev/addresses';
import { getLaunchOptions } from './tests/support/chromium';

export default defineConfig({
  testDir: 'tests/e2e',
  outputDir: '.test-output/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  // Generous, because the emulator starts a process for a function's first call.
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PORTS.app}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Tests of the service worker opt in. Elsewhere it would precache the app once per test.
    serviceWorkers: 'block',
    launchOptions: getLaunchOptions(),
  },
  webServer: { command: 'node --import tsx dev/serveDevBuild.ts', port: PORTS.app },
});
