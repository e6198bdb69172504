import { createLogType } from '@/lib/domain/logTypes';
import { buildSearchTerms } from '@/lib/domain/search';
import {
  applyToFixationSummary,
  applyToUserSummary,
  computeContribution,
} from '@/lib/domain/summaries';
import { writeDocument } from './fakeFirestore';

/** Noon on Wednesday 17 June 2026, in New York, which is the zone of the preset's device. */
export const NOW = Date.parse('2026-06-17T12:00:00-04:00');
const MOMENT_TIME = Date.parse('2026-06-16T18:30:00Z');

export const LOG_TYPES = [
  createLogType('media', 'media', 'Photos'),
  createLogType('note', 'note', 'Story'),
  createLogType('rating', 'rating', 'Views'),
  createLogType('timer', 'timer', 'Walking'),
  createLogType('count', 'count', 'Summits', { unit: 'peaks' }),
  createLogType('flashcard', 'flashcard', 'Words'),
  createLogType('checklist', 'checklist', 'Packing', { presetItems: ['Map'] }),
  createLogType('choice', 'choice', 'Weather', {
    options: [
      { id: 'sun', label: 'Sunny', removed: false },
      { id: 'rain', label: 'Rainy', removed: false },
    ],
  }),
  createLogType('date', 'date', 'Next hike'),
  createLogType('number', 'number', 'Distance', { unit: 'km' }),
];

function createMediaRef(id: string, kind: string, durationSec: number | null) {
  const size = { width: 2560, height: 1920 };
  return { ...size, id, thumbnailId: `${id}-thumb`, kind, durationSec, placeholder: null };
}

const MOMENT = {
  id: 'ridge',
  fixationId: 'hikes',
  authorId: 'ada',
  occurredAt: MOMENT_TIME,
  day: '2026-06-16',
  timeZone: 'UTC',
  values: {
    media: [createMediaRef('summit', 'photo', null), createMediaRef('stream', 'video', 12)],
    note: 'Up the **ridge** at dawn, by [this route](https://example.com/route)',
    rating: 4,
    timer: 5_400,
    count: 2,
    flashcard: [{ id: 'card', front: 'Gipfel', back: 'Summit' }],
    checklist: [{ text: 'Map', checked: true }],
    choice: ['sun'],
    date: '2026-07-04',
    number: 12.5,
  },
  tags: ['alps'],
  mediaIds: ['summit', 'stream'],
  revision: 'first',
  createdAt: MOMENT_TIME,
  editedAt: null,
  reactionCounts: {},
  commentCount: 1,
};

export function seedAccount() {
  const topics = ['moments', 'comments', 'reactions', 'chat', 'invites', 'highlights'];
  writeDocument('trees/ada', { userId: 'ada', totalLogs: 0, stage: 'sprout', lastLogAt: null });
  writeDocument('users/ada', {
    displayName: 'Ada',
    avatarId: null,
    timeZone: 'America/New_York',
    notificationSettings: Object.fromEntries(topics.map((topic) => [topic, true])),
    plan: 'free',
    planRenewsAt: null,
    storageUsedBytes: 500_000_000,
    exceededLimits: [],
    referralCode: 'K7M2QX9P',
    referredBy: null,
    nextHighlightAt: NOW,
    highlightMonths: [],
    createdAt: 0,
  });
}

function seedMembership(fixationId: string, userId: string, displayName: string, role: string) {
  writeDocument(`memberships/${fixationId}_${userId}`, {
    fixationId,
    userId,
    displayName,
    role,
    avatarId: null,
    joinedAt: 0,
    momentsReadAt: NOW,
    chatReadAt: NOW,
    muted: false,
  });
}

export function seedFixation(fixationId: string, name: string, logTypes = LOG_TYPES) {
  seedMembership(fixationId, 'ada', 'Ada', 'owner');
  seedMembership(fixationId, 'ben', 'Ben', 'editor');
  writeDocument(`fixations/${fixationId}`, {
    name,
    logTypes,
    ownerId: 'ada',
    memberIds: ['ada', 'ben'],
    coverId: null,
    templateKey: 'trips',
    archived: false,
    createdAt: 0,
    lastLogAt: null,
    lastMessageAt: null,
    lastMessageAuthorId: null,
  });
}

/** Ada and Ben share "Hikes". It has all ten kinds of log type, and a moment that uses them all. */
export function seedJournal() {
  const contribution = computeContribution(LOG_TYPES, MOMENT);
  const post = { fixationId: 'hikes', authorId: 'ben' };
  seedAccount();
  seedFixation('hikes', 'Hikes');
  Object.entries({
    'fixations/hikes': { lastLogAt: MOMENT_TIME },
    'trees/ada': { totalLogs: 12, stage: 'sapling', lastLogAt: MOMENT_TIME },
    'moments/ridge': { ...MOMENT, searchTerms: buildSearchTerms(LOG_TYPES, MOMENT) },
    'fixationSummaries/hikes_2026': applyToFixationSummary(null, contribution, 1),
    'userSummaries/ada_2026': applyToUserSummary(null, contribution, 1),
    'tagSummaries/alps': { fixationId: 'hikes', label: 'alps', count: 1 },
    'comments/first': { ...post, momentId: 'ridge', text: 'What a day', createdAt: MOMENT_TIME },
    'messages/first': { ...post, text: 'Saturday at six?', imageId: null, sentAt: MOMENT_TIME },
    'highlights/ada_2026-05': {
      userId: 'ada',
      month: '2026-05',
      photoIds: ['summit'],
      stats: { logs: 11, fixations: 1, streak: 3, topTag: 'alps' },
    },
  }).forEach(([path, fields]) => writeDocument(path, fields));
}
