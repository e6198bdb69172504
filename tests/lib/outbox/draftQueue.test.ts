import { createProcessLocks } from '@/lib/device/createProcessLocks';
import { AppError } from '@/lib/domain/errors';
import { createTarget, listVisibleDrafts, saveMoment } from './support/drafts';
import { createMemoryDisk } from './support/memoryDisk';
import { createOfflineBackend, FIXATION, openOutbox } from './support/openOutbox';

const HOUR_MS = 3_600_000;

let backend;
let outbox;
beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  backend = createOfflineBackend();
  outbox = await openOutbox(createMemoryDisk(), { backend });
});

function recordAttemptSeconds() {
  const startedAt = Date.now();
  const attemptSeconds = [];
  backend.writeMoment.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startedAt) / 1000);
    throw new AppError('unreachable');
  });
  return attemptSeconds;
}

test('the retry delay doubles from 2 seconds up to a minute', async () => {
  const attemptSeconds = recordAttemptSeconds();
  await saveMoment(outbox, createTarget(FIXATION), 'Ferry');

  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('a flush resets the retry delay', async () => {
  await saveMoment(outbox, createTarget(FIXATION), 'Ferry');
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  const attemptSeconds = recordAttemptSeconds();

  await outbox.flush();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(attemptSeconds).toEqual([0, 2]);
});

test('a blocked draft is kept and not retried', async () => {
  backend.writeMoment.mockRejectedValue(new AppError('viewer-cannot-log'));
  await saveMoment(outbox, createTarget(FIXATION), 'Ferry');

  await jest.advanceTimersByTimeAsync(HOUR_MS);
  await outbox.flush();

  expect(backend.writeMoment).toHaveBeenCalledTimes(1);
  expect(listVisibleDrafts(outbox)).toMatchObject([
    { submission: { blockedBy: 'viewer-cannot-log' } },
  ]);
});

test('drafts that always time out do not starve a later one', async () => {
  for (let index = 0; index < 5; index += 1)
    await saveMoment(outbox, createTarget(FIXATION), 'Slow');
  const lastTarget = createTarget(FIXATION);
  await saveMoment(outbox, lastTarget, 'Ferry');
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  backend.writeMoment.mockImplementation(async ({ id }) => {
    if (id !== lastTarget.id) throw new AppError('unreachable');
    return true;
  });
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listVisibleDrafts(outbox).map(({ id }) => id)).not.toContain(lastTarget.id);
});

test('a draft that is retried while its send lock is being released is sent', async () => {
  const processLocks = createProcessLocks();
  const releaseDelayMs = 10;
  const locks = {
    runExclusive: async (name, callback) => {
      const result = await processLocks.runExclusive(name, callback);
      if (name.startsWith('send:'))
        await new Promise((resolve) => setTimeout(resolve, releaseDelayMs));
      return result;
    },
  };
  outbox = await openOutbox(createMemoryDisk(), { backend, locks });
  backend.writeMoment.mockResolvedValue(true).mockRejectedValueOnce(new AppError('archived'));
  const target = createTarget(FIXATION);
  await saveMoment(outbox, target, 'Ferry');
  await jest.advanceTimersByTimeAsync(releaseDelayMs / 2);

  await outbox.retryDraft(target.id);
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(listVisibleDrafts(outbox)).toEqual([]);
});

test('a closed outbox sends nothing more', async () => {
  await saveMoment(outbox, createTarget(FIXATION), 'Ferry');
  await outbox.flush();
  backend.writeMoment.mockClear();

  outbox.close();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(backend.writeMoment).not.toHaveBeenCalled();
});
