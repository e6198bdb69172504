import { serverTimestamp, where } from 'firebase/firestore';
import { INVITE_TOKEN, SEEDED_DOCUMENTS } from './documents';

const filterByFixation = () => where('fixationId', '==', 'shared');
const filterByAuthor = () => where('userId', '==', 'author');

/**
 * The most permissible request of each kind, by collection. `id` names the seeded document and
 * `buildFilter` selects it. `changes` is a valid update, and holds every field that a client may
 * change. `getNewId` and `newFields` turn a copy of the seeded document into an actor's own.
 */
export const REQUESTS = {
  users: {
    id: 'author',
    buildFilter: () => where('referralCode', '==', 'author'),
    getNewId: (actor) => actor,
    changes: {
      displayName: 'New name',
      avatarId: 'portrait',
      timeZone: 'Asia/Tokyo',
      notificationSettings: {
        ...SEEDED_DOCUMENTS['users/author'].notificationSettings,
        chat: false,
      },
    },
  },
  fixations: {
    id: 'shared',
    buildFilter: (actor) => where('memberIds', 'array-contains', actor),
    changes: { name: 'New name', coverId: 'cover', archived: true },
  },
  memberships: {
    id: 'shared_author',
    buildFilter: filterByFixation,
    getNewId: (actor) => `shared_${actor}`,
    changes: { momentsReadAt: new Date(), chatReadAt: new Date(), muted: true },
  },
  formerMembers: {
    id: 'shared_removedMember',
    buildFilter: filterByFixation,
    getNewId: (actor) => `shared_${actor}`,
  },
  invites: { id: INVITE_TOKEN, buildFilter: filterByFixation, getNewId: () => INVITE_TOKEN },
  moments: {
    id: 'moment',
    buildFilter: filterByFixation,
    newFields: { createdAt: serverTimestamp() },
    changes: {
      occurredAt: new Date('2026-08-01T12:00:00Z'),
      day: '2026-08-01',
      timeZone: 'Asia/Tokyo',
      values: { rating: 5 },
      tags: ['Café'],
      mediaIds: ['photo'],
      searchTerms: ['cafe'],
      revision: 'second',
      editedAt: serverTimestamp(),
    },
  },
  media: { id: 'photo', buildFilter: filterByFixation },
  reactions: {
    id: 'moment_author',
    buildFilter: filterByFixation,
    getNewId: (actor) => `moment_${actor}`,
    changes: { emoji: '👏' },
  },
  comments: {
    id: 'comment',
    buildFilter: filterByFixation,
    newFields: { createdAt: serverTimestamp() },
  },
  messages: {
    id: 'message',
    buildFilter: filterByFixation,
    newFields: { sentAt: serverTimestamp() },
  },
  highlights: {
    id: 'author_2026-08',
    buildFilter: filterByAuthor,
    getNewId: (actor) => `${actor}_2026-08`,
  },
  trees: { id: 'author', buildFilter: filterByAuthor, getNewId: (actor) => actor },
  notices: {
    id: 'shared_stranger',
    buildFilter: () => where('userId', '==', 'owner'),
    changes: { dismissed: true },
  },
  reviews: {
    id: 'moment_author',
    buildFilter: filterByAuthor,
    getNewId: (actor) => `moment_${actor}`,
    changes: { schedules: {}, nextDueAt: new Date() },
  },
  fixationSummaries: { id: 'shared_2026', buildFilter: filterByFixation },
  userSummaries: {
    id: 'author_2026',
    buildFilter: filterByAuthor,
    getNewId: (actor) => `${actor}_2026`,
  },
  tagSummaries: { id: 'shared_hash', buildFilter: filterByFixation },
  momentRecords: {
    id: 'moment',
    buildFilter: () => where('contribution.fixationId', '==', 'shared'),
  },
  deliveries: { id: 'hash', buildFilter: () => where('expiresAt', '<', new Date()) },
  jobs: { id: 'account_author', buildFilter: () => where('target.userId', '==', 'author') },
};

const OWNER_FIELDS = ['userId', 'authorId', 'ownerId', 'createdBy'];

export function getSeededPath(collectionName) {
  return `${collectionName}/${REQUESTS[collectionName].id}`;
}

/** A copy of the seeded document in the name of `actor`. */
export function buildNewDocument(collectionName, actor) {
  const { getNewId = () => 'new', newFields } = REQUESTS[collectionName];
  const data = { ...SEEDED_DOCUMENTS[getSeededPath(collectionName)], ...newFields };
  for (const field of OWNER_FIELDS.filter((name) => name in data)) data[field] = actor;
  return { id: getNewId(actor), ...data };
}
