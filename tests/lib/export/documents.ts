import { createLogType } from '@/lib/domain/logTypes';
import { createJournal } from '@/lib/export/journal';

export const NOON = Date.parse('2026-08-31T12:00:00Z');

export function buildMoment(overrides = {}) {
  return {
    id: 'moment-1',
    fixationId: 'trips',
    authorId: 'ada',
    occurredAt: NOON,
    day: '2026-08-31',
    timeZone: 'UTC',
    values: {},
    tags: [],
    mediaIds: [],
    revision: 'revision-1',
    createdAt: NOON,
    editedAt: null,
    reactionCounts: {},
    commentCount: 0,
    ...overrides,
  };
}

export function buildMediaRef(id, kind = 'photo') {
  const durationSec = kind === 'video' ? 12 : null;
  return {
    id,
    thumbnailId: `${id}-thumb`,
    kind,
    width: 4,
    height: 3,
    durationSec,
    placeholder: null,
  };
}

export function buildDocuments({
  id = 'trips',
  name = 'Trips',
  coverId = null,
  logTypes = [createLogType('photos', 'media', 'Photos'), createLogType('note', 'note', 'Note')],
  ...overrides
} = {}) {
  return {
    fixation: { id, name, coverId, logTypes, ownerId: 'ada', createdAt: NOON },
    members: [{ userId: 'ada', displayName: 'Ada', role: 'owner', joinedAt: NOON, muted: true }],
    formerMembers: [],
    moments: [],
    reactions: [],
    comments: [],
    messages: [],
    media: [],
    ...overrides,
  };
}

export function buildJournal(overrides) {
  return createJournal(buildDocuments(overrides));
}

/** A fixation with one moment that holds a photo for each entry of `contentsById`. */
export function buildPhotoDocuments(contentsById) {
  const mediaIds = Object.keys(contentsById);
  return buildDocuments({
    moments: [
      buildMoment({ mediaIds, values: { photos: mediaIds.map((id) => buildMediaRef(id)) } }),
    ],
    media: mediaIds.map((id) => ({
      id,
      contentType: 'image/jpeg',
      bytes: contentsById[id].length,
    })),
  });
}

export function getPhotoPath(id) {
  return `Trips/media/2026-08-31-${id}.jpg`;
}
