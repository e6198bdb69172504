import {
  createPreparedPhoto,
  createTarget,
  listVisibleDrafts,
  saveMoment,
} from '../../lib/outbox/support/drafts';
import { readData } from '../../support/testData';

/** Edits and deletions go to the latest few moments, so that they collide often. */
export const CONTENDED_MOMENT_COUNT = 2;
const NEW_PHOTO_COUNTS = [0, 0, 0, 1, 2];
const SEND_METHODS = ['reserveMedia', 'upload', 'writeMoment', 'writeMoment'];
const SEND_FAULTS = [null, null, 'killed', 'connection lost', 'reply lost', 'reply lost'];

function findDeviceDraft(device, draftId) {
  return listVisibleDrafts(device.outbox).find(({ id }) => id === draftId);
}

/** In the model's order, because the outbox's order depends on timing and a seed must replay. */
function listDeviceDrafts({ user, device }) {
  return [...user.drafts.keys()].map((id) => findDeviceDraft(device, id));
}

function listDraftsBlockedBy(context, errorCode) {
  return listDeviceDrafts(context).filter(({ submission }) => submission.blockedBy === errorCode);
}

/** Saves a new note, keeps some of `previousValues.photos`, adds some, and may inject a fault. */
async function saveWithRandomFault(context, target, previousValues = {}) {
  const { model, user, device, pickRandom, stepIndex } = context;
  const note = `Note of step ${stepIndex}`;
  const keptRefs = (previousValues.photos ?? []).filter(() => pickRandom([true, true, false]));
  const newPhotos = Array.from({ length: pickRandom(NEW_PHOTO_COUNTS) }, createPreparedPhoto);
  const newMediaIds = newPhotos.map(({ ref }) => ref.id);
  const mediaIds = [...keptRefs.map(({ id }) => id), ...newMediaIds];
  model.saveDraft(user, {
    id: target.id,
    note,
    baseNote: previousValues.note ?? null,
    mediaIds,
    newMediaIds,
  });

  const fault = pickRandom(SEND_FAULTS);
  const methodName = pickRandom(SEND_METHODS);
  device.injectFault(fault, methodName);
  await saveMoment(device.outbox, target, note, { newPhotos, keptRefs });
  await device.flushOutbox();
  device.injectFault(null);
  if (device.isKilled) await device.restartApp();

  const draft = user.drafts.get(target.id);
  const isWriteUnacknowledged =
    !user.isOffline && fault === 'reply lost' && methodName === 'writeMoment';
  if (isWriteUnacknowledged && model.listBlockingErrorCodes(user, draft).length === 0)
    model.storeMoment(user, draft);
  user.isOffline = device.isOffline;
}

export const DRAFT_COMMANDS = [
  {
    name: 'log a moment',
    weight: 3,
    listSubjects: ({ fixation }) => [fixation],
    run: (context, fixation) => saveWithRandomFault(context, createTarget(fixation)),
  },
  {
    name: 'edit a cached moment',
    weight: 5,
    listSubjects: ({ user, cache }) =>
      cache.moments
        .filter(({ id, authorId }) => authorId === user.id && !user.drafts.has(id))
        .slice(-CONTENDED_MOMENT_COUNT),
    run: (context, moment) =>
      saveWithRandomFault(context, createTarget(context.fixation, moment), moment.values),
  },
  {
    name: 'edit a draft',
    weight: 3,
    listSubjects: listDeviceDrafts,
    run: (context, draft) => saveWithRandomFault(context, draft, draft.submission.content.values),
  },
  {
    name: 'discard a draft',
    weight: 2,
    listSubjects: listDeviceDrafts,
    run: async ({ user, device }, { id }) => {
      user.drafts.delete(id);
      await device.outbox.discardDraft(id);
    },
  },
  {
    name: 'retry a draft',
    weight: 2,
    listSubjects: listDeviceDrafts,
    run: async ({ user, device }, { id }) => {
      user.drafts.get(id).blockingErrorCodes = [];
      await device.outbox.retryDraft(id);
    },
  },
  {
    name: 'keep the own version of a conflict',
    weight: 6,
    listSubjects: (context) =>
      listDraftsBlockedBy(context, 'moment-conflict').filter(({ id }) =>
        context.model.moments.has(id),
      ),
    run: async ({ user, device }, { id }) => {
      const { revision, values } = await readData(`moments/${id}`);
      user.drafts.get(id).blockingErrorCodes = [];
      user.drafts.get(id).replaceableNotes.push(values.note);
      await device.outbox.retryDraft(id, revision);
    },
  },
  {
    name: 'save as a new moment',
    weight: 6,
    listSubjects: (context) => listDraftsBlockedBy(context, 'moment-deleted'),
    run: async ({ model, user, device }, draft) => {
      const { note, mediaIds, localMediaIds } = user.drafts.get(draft.id);
      const knownFileCount = device.disk.savedFileIds.size;
      await device.outbox.submitAsNewMoment(draft);

      const copiedIds = [...device.disk.savedFileIds]
        .slice(knownFileCount)
        .filter((id) => !id.endsWith('-thumb'));
      expect(copiedIds).toHaveLength(mediaIds.filter((id) => localMediaIds.includes(id)).length);
      user.drafts.delete(draft.id);
      model.saveDraft(user, {
        id: draft.submission.revision,
        note,
        baseNote: null,
        mediaIds: copiedIds,
        newMediaIds: copiedIds,
      });
    },
  },
];
