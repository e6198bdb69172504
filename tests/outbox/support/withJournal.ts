import { createTarget } from '../../lib/outbox/support/drafts';
import { createAccount, createFixation } from '../../support/testData';
import { TestDevice } from './TestDevice';

/** Makes a test function that gets its own account, fixation, device and new moment. */
export function withJournal(runTest) {
  return async () => {
    const account = await createAccount();
    const fixation = await createFixation(account);
    const device = await TestDevice.open(account);
    try {
      await runTest({ device, fixation, target: createTarget(fixation) });
    } finally {
      await device.close();
    }
  };
}
