import { randomUUID } from 'node:crypto';
import { readdirSync, writeFileSync } from 'node:fs';
import { getThumbnailId, listFileIds } from '@/lib/domain/documentIds';
import { getMediaDirectory, getMediaPath } from '../../../dev/media-server/mediaDirectory';
import { createCaller } from '../../../dev/seed/builders';
import { reserveMedia } from '../../../functions/src/media/reserveMedia';

const FILE_BYTES = 100;
/** A photo and its thumbnail. */
export const PHOTO_BYTES = 2 * FILE_BYTES;

const PHOTO_FIELDS = { kind: 'photo', width: 40, height: 30, durationSec: null };

export function buildFile(overrides = {}) {
  return {
    ...PHOTO_FIELDS,
    id: randomUUID(),
    contentType: 'image/jpeg',
    bytes: FILE_BYTES,
    ...overrides,
  };
}

/** The input of `reserveMedia` for a moment that does not exist yet. */
export function buildReservation(fixation, files = [buildFile()]) {
  return { fixationId: fixation.id, parent: { kind: 'moment', id: randomUUID() }, files };
}

/** Resolves to the id of a file that is reserved and not yet uploaded. */
export async function reserveFile(context, user, fixation, overrides = {}) {
  const file = buildFile(overrides);
  await reserveMedia(context, createCaller(user.id), buildReservation(fixation, [file]));
  return file.id;
}

/** Reserves and stores a photo and its thumbnail. Resolves to the value that a moment holds. */
export async function uploadPhoto(context, user, fixationId, parent) {
  const id = randomUUID();
  const files = listFileIds(id).map((fileId) => buildFile({ id: fileId }));
  await reserveMedia(context, createCaller(user.id), { fixationId, parent, files });
  for (const file of files) writeFileSync(getMediaPath(file.id), Buffer.alloc(file.bytes));
  return { ...PHOTO_FIELDS, id, thumbnailId: getThumbnailId(id), placeholder: null };
}

export function listPhotoFileIds(...photos) {
  return photos.flatMap(({ id }) => listFileIds(id)).sort();
}

export function listStoredFileIds() {
  return [...readdirSync(getMediaDirectory())].sort();
}
