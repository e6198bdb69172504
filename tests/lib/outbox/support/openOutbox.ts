import { randomUUID } from 'node:crypto';
import { createProcessLocks } from '@/lib/device/createProcessLocks';
import { AppError } from '@/lib/domain/errors';
import { createTemplateLogTypes } from '@/lib/domain/logTypes';
import { createOutbox } from '@/lib/outbox/createOutbox';

export const FIXATION = { id: 'fixation-1', logTypes: createTemplateLogTypes('date-nights') };

/** Every call rejects as it does offline, until a test gives it another implementation. */
export function createOfflineBackend() {
  const methodNames = ['reserveMedia', 'releaseMedia', 'writeMoment', 'writePost', 'isPostStored'];
  const requests = methodNames.map((name) => [
    name,
    jest.fn().mockRejectedValue(new AppError('unreachable')),
  ]);
  return { ...Object.fromEntries(requests), retractPost: jest.fn() };
}

export async function openOutbox({ storage, fileStore }, overrides = {}) {
  const outbox = createOutbox({
    userId: 'user-1',
    storage,
    fileStore,
    locks: createProcessLocks(),
    backend: createOfflineBackend(),
    mediaStore: { upload: jest.fn() },
    createId: randomUUID,
    ...overrides,
  });
  await outbox.loaded;
  return outbox;
}
