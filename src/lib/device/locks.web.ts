import type { Locks } from './locks.types';

export const locks: Locks = {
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
