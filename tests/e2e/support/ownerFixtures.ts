import { createAccount, createFixation } from '../../support/testData';
import { test as baseTest } from './fixtures';

/** Adds Ada's account and her "Date nights" fixation. Each is created only if a test names it. */
export const test = baseTest.extend({
  owner: async ({ timezoneId }, provide) => provide(await createAccount('Ada', timezoneId)),
  fixation: async ({ owner }, provide) => provide(await createFixation(owner)),
});

export { expect } from './fixtures';
