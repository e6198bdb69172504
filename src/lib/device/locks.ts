import { createProcessLocks } from './createProcessLocks';
import type { Locks } from './locks.types';

export const locks: Locks = createProcessLocks();
