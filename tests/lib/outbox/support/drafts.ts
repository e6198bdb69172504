import { randomBytes, randomUUID } from 'node:crypto';
import { getThumbnailId } from '@/lib/domain/documentIds';
import { isFinished } from '@/lib/domain/drafts';
import { createForm } from '@/lib/domain/momentForm';
import { createOccurrence } from '@/lib/domain/timeZones';

const PHOTO_BYTES = 2_000;
const THUMBNAIL_BYTES = 300;
export const BYTES_PER_PHOTO = PHOTO_BYTES + THUMBNAIL_BYTES;

/** What `prepareMedia` returns. Neither the outbox nor the media server decodes the bytes. */
export function createPreparedPhoto() {
  const id = randomUUID();
  const properties = { kind: 'photo', width: 40, height: 30, durationSec: null };
  const createFile = (fileId, bytes) => ({
    file: { ...properties, id: fileId, contentType: 'image/jpeg', bytes },
    source: randomBytes(bytes),
  });
  return {
    ref: { ...properties, id, thumbnailId: getThumbnailId(id), placeholder: null },
    files: [createFile(id, PHOTO_BYTES), createFile(getThumbnailId(id), THUMBNAIL_BYTES)],
    captureTime: null,
  };
}

/** The target of an editor that is opened on `storedMoment`, or on a new moment without it. */
export function createTarget(fixation, storedMoment = null) {
  return {
    id: storedMoment?.id ?? randomUUID(),
    fixationId: fixation.id,
    logTypes: fixation.logTypes,
    baseRevision: storedMoment?.revision ?? null,
    supersededRevisions: [],
  };
}

export function createContent(note, mediaRefs = []) {
  return {
    ...createOccurrence(Date.now(), 'UTC'),
    values: { ...(note && { note }), ...(mediaRefs.length > 0 && { photos: mediaRefs }) },
    tags: [],
  };
}

/** Makes the outbox calls of an editor in which the user adds `newPhotos` and presses Save. */
export async function saveMoment(outbox, target, note, { newPhotos = [], keptRefs = [] } = {}) {
  for (const { files } of newPhotos) await outbox.saveFiles(target, createForm(), files);
  const mediaRefs = [...keptRefs, ...newPhotos.map(({ ref }) => ref)];
  await outbox.submitDraft(target, createContent(note, mediaRefs));
}

/** The drafts that the unsent screen lists. */
export function listVisibleDrafts(outbox) {
  return outbox.drafts.getState().items.filter((draft) => !isFinished(draft));
}
