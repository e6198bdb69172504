import pLimit, { type LimitFunction } from 'p-limit';
import type { Locks } from './locks.types';

export function createProcessLocks(): Locks {
  const queuesByName = new Map<string, LimitFunction>();
  const heldNames = new Set<string>();
  return {
    runExclusive: (name, callback) => {
      const enqueue = queuesByName.get(name) ?? pLimit(1);
      queuesByName.set(name, enqueue);
      return enqueue(callback);
    },
    tryAcquire: async (name) => {
      if (heldNames.has(name)) return null;
      heldNames.add(name);
      return () => void heldNames.delete(name);
    },
  };
}
