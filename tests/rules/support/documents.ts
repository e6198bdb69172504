/** The user id of each actor is its name. All but `signedOut` have a `users` document. */
export const ACTORS = [
  'signedOut',
  'stranger',
  'otherOwner',
  'removedMember',
  'viewer',
  'editor',
  'author',
  'owner',
];

export const INVITE_TOKEN = 'A'.repeat(21);
export const PAST_DATE = new Date('2026-08-15T12:00:00Z');

const ROLES = { owner: 'owner', author: 'editor', editor: 'editor', viewer: 'viewer' };
const TOPICS = ['moments', 'comments', 'reactions', 'chat', 'invites', 'highlights'];

function buildUser(userId) {
  return {
    displayName: userId,
    avatarId: null,
    timeZone: 'UTC',
    notificationSettings: Object.fromEntries(TOPICS.map((topic) => [topic, true])),
    plan: 'free',
    planRenewsAt: null,
    storageUsedBytes: 100,
    exceededLimits: [],
    referralCode: userId,
    referredBy: null,
    nextHighlightAt: PAST_DATE,
    highlightMonths: [],
    createdAt: PAST_DATE,
  };
}

function buildFixation(ownerId, memberIds) {
  return {
    ownerId,
    name: 'Date nights',
    coverId: null,
    templateKey: null,
    logTypes: [],
    memberIds,
    archived: false,
    createdAt: PAST_DATE,
    lastLogAt: null,
    lastMessageAt: null,
    lastMessageAuthorId: null,
  };
}

function buildMembership(fixationId, userId, role) {
  return {
    fixationId,
    userId,
    role,
    displayName: userId,
    avatarId: null,
    joinedAt: PAST_DATE,
    momentsReadAt: PAST_DATE,
    chatReadAt: PAST_DATE,
    muted: false,
  };
}

function buildMoment(fixationId, authorId) {
  return {
    fixationId,
    authorId,
    occurredAt: PAST_DATE,
    day: '2026-08-15',
    timeZone: 'UTC',
    values: { note: 'A note' },
    tags: [],
    mediaIds: [],
    searchTerms: [],
    revision: 'first',
    createdAt: PAST_DATE,
    editedAt: null,
  };
}

const IN_SHARED = { fixationId: 'shared' };
const ON_MOMENT = { ...IN_SHARED, momentId: 'moment' };

/** By path. The actors' roles refer to the fixation `shared`. The author also owns `personal`. */
export const SEEDED_DOCUMENTS = {
  ...Object.fromEntries(ACTORS.slice(1).map((actor) => [`users/${actor}`, buildUser(actor)])),
  'fixations/shared': buildFixation('owner', Object.keys(ROLES)),
  'fixations/other': buildFixation('otherOwner', ['otherOwner']),
  'fixations/personal': buildFixation('author', ['author']),
  ...Object.fromEntries(
    Object.entries(ROLES).map(([actor, role]) => [
      `memberships/shared_${actor}`,
      buildMembership('shared', actor, role),
    ]),
  ),
  'memberships/other_otherOwner': buildMembership('other', 'otherOwner', 'owner'),
  'memberships/personal_author': buildMembership('personal', 'author', 'owner'),
  'formerMembers/shared_removedMember': {
    ...IN_SHARED,
    fixationName: 'Date nights',
    userId: 'removedMember',
    displayName: 'Rae',
    leftAt: PAST_DATE,
  },
  [`invites/${INVITE_TOKEN}`]: {
    ...IN_SHARED,
    token: INVITE_TOKEN,
    requestId: 'request',
    role: 'viewer',
    createdBy: 'owner',
    expiresAt: PAST_DATE,
    status: 'open',
  },
  'moments/moment': buildMoment('shared', 'author'),
  'moments/other-moment': buildMoment('other', 'otherOwner'),
  'media/photo': {
    ...IN_SHARED,
    ownerId: 'author',
    parent: { kind: 'moment', id: 'moment' },
    kind: 'photo',
    contentType: 'image/jpeg',
    path: 'media/photo',
    bytes: 100,
    width: 40,
    height: 30,
    durationSec: null,
    status: 'ready',
    createdAt: PAST_DATE,
  },
  'reactions/moment_author': { ...ON_MOMENT, userId: 'author', emoji: '🔥' },
  'comments/comment': { ...ON_MOMENT, authorId: 'author', text: 'Hello', createdAt: PAST_DATE },
  'messages/message': {
    ...IN_SHARED,
    authorId: 'author',
    text: 'Hello',
    imageId: null,
    sentAt: PAST_DATE,
  },
  'highlights/author_2026-08': {
    userId: 'author',
    month: '2026-08',
    photoIds: [],
    stats: { logs: 1, fixations: 1, streak: 1, topTag: null },
  },
  'trees/author': { userId: 'author', totalLogs: 1, stage: 'sprout', lastLogAt: PAST_DATE },
  'notices/shared_stranger': {
    ...IN_SHARED,
    userId: 'owner',
    guestId: 'stranger',
    guestName: 'Sid',
    dismissed: false,
    createdAt: PAST_DATE,
  },
  'reviews/moment_author': { ...ON_MOMENT, userId: 'author', schedules: {}, nextDueAt: PAST_DATE },
  'fixationSummaries/shared_2026': { ...IN_SHARED, year: 2026, dayCounts: {}, tallies: {} },
  'userSummaries/author_2026': { userId: 'author', year: 2026, dayCountsByFixation: {} },
  'tagSummaries/shared_hash': { ...IN_SHARED, label: 'Café', count: 1 },
  'momentRecords/moment': {
    contribution: { ...IN_SHARED, authorId: 'author', day: '2026-08-15', tallies: {}, tags: [] },
  },
  'momentRecords/deleted-moment': { contribution: null },
  'deliveries/hash': { expiresAt: PAST_DATE },
  'jobs/account_author': { target: { kind: 'account', userId: 'author' }, createdAt: PAST_DATE },
};
