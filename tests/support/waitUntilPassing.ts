import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Repeats `runAssertions` until it resolves. After `timeoutMs`, its error is thrown. */
export async function waitUntilPassing(runAssertions, timeoutMs) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    try {
      return await runAssertions();
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  return runAssertions();
}
