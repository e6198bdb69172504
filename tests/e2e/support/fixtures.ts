import { test as baseTest, expect } from '@playwright/test';
import { trackFirestoreListeners } from './firestoreListeners';

/**
 * Chromium itself logs every refused or failed request, also one that the app handles. That includes
 * the connectivity probe of the Firestore SDK, which the content security policy blocks.
 */
const NETWORK_LOG_PATTERN = /^Failed to load resource|images\/cleardot\.gif/;

function collectErrors(context, errors) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      errors.push(message.text());
  });
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack ?? webError.error().message),
  );
}

export const test = baseTest.extend({
  context: async ({ context }, provide) => {
    const removeListeners = trackFirestoreListeners(context);
    await provide(context);
    await context.close();
    await removeListeners();
  },

  /** Every test fails when the app logs an error or throws. */
  consoleErrors: [
    async ({ context }, provide) => {
      const errors = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens a page in a separate browser profile, as on another person's device. */
  openDevice: async ({ browser, consoleErrors }, provide) => {
    const devices = [];
    await provide(async (contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      devices.push({ context, removeListeners: trackFirestoreListeners(context) });
      collectErrors(context, consoleErrors);
      return context.newPage();
    });
    for (const { context, removeListeners } of devices) {
      await context.close();
      await removeListeners();
    }
  },
});

export { expect };
