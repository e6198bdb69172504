import { callOperation } from '@/lib/data/operations';
import { createOutboxBackend } from '@/lib/data/outboxBackend';
import { createForm } from '@/lib/domain/momentForm';
import { PLANS } from '@/lib/domain/plans';
import {
  createPreparedPhoto,
  createTarget,
  listVisibleDrafts,
  saveMoment,
} from '../lib/outbox/support/drafts';
import { server } from '../support/testData';
import {
  expectNoOrphanFiles,
  expectSingleMoment,
  expectSummaryCount,
  expectTotalLogs,
  listMoments,
} from './support/serverState';
import { withJournal } from './support/withJournal';

/** Saves a moment with one photo, and injects `fault` at `methodName`. Resolves to the photo's ref. */
async function saveWithFault({ device, target }, fault, methodName) {
  const photo = createPreparedPhoto();
  device.injectFault(fault, methodName);
  await saveMoment(device.outbox, target, 'First', { newPhotos: [photo] });
  await device.flushOutbox();
  return photo.ref;
}

function deleteMoment({ device, target }) {
  return callOperation('deleteContent', { collection: 'moments', id: target.id }, device.client);
}

test(
  'a draft edited after a lost reply goes out as an edit',
  withJournal(async (journal) => {
    const { device, target } = journal;
    await saveWithFault(journal, 'reply lost', 'writeMoment');
    const otherPhoto = createPreparedPhoto();

    await saveMoment(device.outbox, target, 'Second', { newPhotos: [otherPhoto] });
    await device.recoverAndFlush();

    await expectSingleMoment(journal, 'Second', [otherPhoto.ref]);
  }),
);

describe.each([0, 1])('a moment with %i photos that is deleted before the retry', (photoCount) => {
  test(
    'stays deleted, and its draft is kept',
    withJournal(async (journal) => {
      const { device, fixation, target } = journal;
      const newPhotos = Array.from({ length: photoCount }, createPreparedPhoto);
      device.injectFault('reply lost', 'writeMoment');
      await saveMoment(device.outbox, target, 'First', { newPhotos });
      await device.flushOutbox();

      await deleteMoment(journal);
      await device.recoverAndFlush();

      expect(await listMoments(fixation)).toEqual([]);
      expect(listVisibleDrafts(device.outbox)).toMatchObject([
        { submission: { blockedBy: 'moment-deleted' } },
      ]);
      await expectTotalLogs(device.account, 1);
      await expectSummaryCount(fixation, 0);
    }),
  );
});

test(
  'saving the draft of a deleted moment as a new moment keeps its photo',
  withJournal(async (journal) => {
    const { device, fixation } = journal;
    await saveWithFault(journal, 'reply lost', 'writeMoment');
    await deleteMoment(journal);
    await device.recoverAndFlush();

    await device.outbox.submitAsNewMoment(listVisibleDrafts(device.outbox)[0]);
    await device.flushOutbox();

    const moments = await listMoments(fixation);
    expect(moments).toMatchObject([{ values: { note: 'First' }, mediaIds: [expect.any(String)] }]);
    await expectNoOrphanFiles(device, moments[0].mediaIds);
  }),
);

test(
  'a draft whose only content was deleted with its moment is not saved as an empty moment',
  withJournal(async (journal) => {
    const { device, fixation, target } = journal;
    const photo = createPreparedPhoto();
    await saveMoment(device.outbox, target, 'First', { newPhotos: [photo] });
    await device.flushOutbox();
    const [storedMoment] = await listMoments(fixation);
    await deleteMoment(journal);
    await saveMoment(device.outbox, createTarget(fixation, storedMoment), '', {
      keptRefs: [photo.ref],
    });
    await device.flushOutbox();

    const copying = device.outbox.submitAsNewMoment(listVisibleDrafts(device.outbox)[0]);

    await expect(copying).rejects.toMatchObject({ code: 'moment-empty' });
  }),
);

describe.each(['removeFiles', 'removeItem'])('an edit after a kill at %s', (methodName) => {
  test(
    'keeps the photo without a second upload',
    withJournal(async (journal) => {
      const { device, fixation } = journal;
      const mediaRef = await saveWithFault(journal, 'killed', methodName);
      const [storedMoment] = await listMoments(fixation);
      await device.restartApp();
      device.writeLog = [];

      await saveMoment(device.outbox, createTarget(fixation, storedMoment), 'Second', {
        keptRefs: [mediaRef],
      });
      await device.flushOutbox();

      await expectSingleMoment(journal, 'Second', [mediaRef]);
      expect(device.writeLog).not.toContain('upload');
    }),
  );
});

test(
  'unsaved changes to a queued moment stay on the device when it is sent',
  withJournal(async (journal) => {
    const { device, fixation, target } = journal;
    await saveWithFault(journal, 'connection lost', 'upload');
    const form = { ...createForm(), inputs: { note: 'Half a sent' } };

    await device.outbox.saveForm(target, form);
    await device.recoverAndFlush();

    expect(await listMoments(fixation)).toMatchObject([{ values: { note: 'First' } }]);
    expect(listVisibleDrafts(device.outbox)).toMatchObject([{ form, submission: null }]);
  }),
);

test(
  'discarding a half-uploaded draft returns its bytes',
  withJournal(async (journal) => {
    const { device, fixation, target } = journal;
    await saveWithFault(journal, 'reply lost', 'upload');

    await device.outbox.discardDraft(target.id);
    await device.recoverAndFlush();

    expect(await listMoments(fixation)).toEqual([]);
    await expectNoOrphanFiles(device, []);
  }),
);

test(
  'discarding a draft whose moment has arrived leaves that moment its photo',
  withJournal(async (journal) => {
    const { device, target } = journal;
    const mediaRef = await saveWithFault(journal, 'reply lost', 'writeMoment');

    await device.outbox.discardDraft(target.id);
    await device.recoverAndFlush();

    await expectSingleMoment(journal, 'First', [mediaRef]);
  }),
);

test(
  'a submission that is discarded during the transaction is not written',
  withJournal(async (journal) => {
    const { device, fixation } = journal;
    await saveWithFault(journal, 'connection lost', 'writeMoment');
    const [draft] = listVisibleDrafts(device.outbox);

    const isStored = await createOutboxBackend(device.client).writeMoment(draft, async () => false);

    expect(isStored).toBe(false);
    expect(await listMoments(fixation)).toEqual([]);
  }),
);

test(
  'a draft over the quota is kept and blocks no other',
  withJournal(async ({ device, fixation, target }) => {
    await server.firestore
      .doc(`users/${device.account.id}`)
      .update({ storageUsedBytes: PLANS.free.limits.storage });

    await saveMoment(device.outbox, target, 'With a photo', { newPhotos: [createPreparedPhoto()] });
    await saveMoment(device.outbox, createTarget(fixation), 'Text only');
    await device.flushOutbox();

    expect(await listMoments(fixation)).toMatchObject([{ values: { note: 'Text only' } }]);
    expect(listVisibleDrafts(device.outbox)).toMatchObject([
      { id: target.id, submission: { blockedBy: 'storage-limit' } },
    ]);
  }),
);

test(
  'a retry succeeds when the earlier attempt commits between its read and its commit',
  withJournal(async (journal) => {
    const { device, fixation } = journal;
    await saveWithFault(journal, 'connection lost', 'writeMoment');
    const [draft] = listVisibleDrafts(device.outbox);
    const { writeMoment } = createOutboxBackend(device.client);
    const commitEarlierAttempt = () => writeMoment(draft, async () => true);

    // The callback runs after the transaction's read.
    await expect(writeMoment(draft, commitEarlierAttempt)).resolves.toBe(true);

    expect(await listMoments(fixation)).toMatchObject([{ editedAt: null }]);
  }),
);
