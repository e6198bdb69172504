import { createProcessLocks } from './createProcessLocks';
import type { Locks } from './locks.types';

const webLocks: Locks = {
  runExclusive: async (name, callback) => await navigator.locks.request(name, callback),
  tryAcquire: (name) =>
    new Promise((resolve, reject) => {
      // The browser holds the lock until the promise that the callback returns settles.
      navigator.locks
        .request(name, { ifAvailable: true }, (lock) =>
          lock ? new Promise<void>((release) => resolve(release)) : resolve(null),
        )
        .catch(reject);
    }),
};

// Browsers offer Web Locks only on HTTPS and localhost.
export const locks: Locks = 'locks' in navigator ? webLocks : createProcessLocks();
