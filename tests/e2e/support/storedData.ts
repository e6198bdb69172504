import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { getMediaPath } from '../../../dev/media-server/mediaDirectory';
import { seedPhoto } from '../../../dev/seed/seedPhoto';
import { buildMomentDocument } from '../../../dev/seed/builders';
import { createLogType } from '@/lib/domain/logTypes';
import { KIND_RULES } from '@/lib/domain/log-kinds/registry';
import { createPhoto } from '../../fixtures';
import { queryData, server } from '../../support/testData';

/** One log type for each of `kinds`, with the kind as its id and the kind's title as its label. */
export function createLogTypes(kinds = Object.keys(KIND_RULES)) {
  return kinds.map((kind) => createLogType(kind, kind, KIND_RULES[kind].title));
}

/** Resolves to the fixation's only moment, once the outbox has sent it. */
export async function waitForStoredMoment(fixation) {
  await expect.poll(() => queryData('moments', 'fixationId', fixation.id)).toHaveLength(1);
  return (await queryData('moments', 'fixationId', fixation.id))[0];
}

export function readStoredFile(fileId) {
  return readFile(getMediaPath(fileId));
}

/** Stores a moment with generated photos in its `photos` field. */
export async function createPhotoMoment(fixation, { photoCount = 1, values = {}, ...seed } = {}) {
  const reference = server.firestore.collection('moments').doc();
  const mediaScope = {
    ownerId: fixation.ownerId,
    fixationId: fixation.id,
    parent: { kind: 'moment', id: reference.id },
  };
  const { buffer } = await createPhoto();
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => seedPhoto(server, mediaScope, buffer)),
  );
  await reference.create(
    buildMomentDocument(fixation, {
      authorId: fixation.ownerId,
      values: { ...values, photos },
      ...seed,
    }),
  );
  return { id: reference.id, photos };
}
