import { deleteField } from 'firebase/firestore';
import { DAY_MS } from '@/lib/domain/days';
import { COLLECTION_SCHEMAS } from '@/lib/schemas/collections';
import { idSchema } from '@/lib/schemas/common';
import { LIMITS } from '@/lib/schemas/limits';
import { emojiSchema } from '@/lib/schemas/reaction';
import { canCreate, canUpdateWith, setUpRulesTests } from './support/attempts';
import { PAST_DATE, SEEDED_DOCUMENTS } from './support/documents';
import { buildNewDocument, getSeededPath, REQUESTS } from './support/requests';

const OWNER_COLLECTIONS = ['fixations', 'invites', 'notices'];
const CREATABLE_COLLECTIONS = ['moments', 'reactions', 'comments', 'messages', 'reviews'];

/** Values that the field's schema accepts, so that only the field's protection can deny them. */
const FORGED_VALUES = {
  plan: 'pro',
  planRenewsAt: new Date(),
  role: 'owner',
  fixationId: 'personal',
  momentId: 'other-moment',
  reactionCounts: { '🔥': 99 },
  commentCount: 99,
};

const getDocumentOwner = (collectionName) =>
  OWNER_COLLECTIONS.includes(collectionName) ? 'owner' : 'author';
const tryCreate = (collectionName, overrides) => canCreate('author', collectionName, overrides);
const tryUpdate = (collectionName, overrides) =>
  canUpdateWith(getDocumentOwner(collectionName), collectionName, overrides);

function forgeValue(field, storedValue) {
  if (field in FORGED_VALUES) return FORGED_VALUES[field];
  if (storedValue instanceof Date) return new Date();
  if (Array.isArray(storedValue)) return [...storedValue, 'stranger'];
  if (typeof storedValue === 'number') return storedValue - 1;
  return storedValue && typeof storedValue === 'object' ? { forged: 1 } : 'editor';
}

setUpRulesTests();

test('the seeded documents match their schemas', () => {
  const malformedPaths = Object.keys(SEEDED_DOCUMENTS).filter((path) => {
    const [collectionName, id] = path.split('/');
    const entries = Object.entries({ ...SEEDED_DOCUMENTS[path], id }).map(([field, value]) => [
      field,
      value instanceof Date ? value.getTime() : value,
    ]);
    return !COLLECTION_SCHEMAS[collectionName].safeParse(Object.fromEntries(entries)).success;
  });
  expect(malformedPaths).toEqual([]);
});

describe.each(Object.keys(COLLECTION_SCHEMAS))("in %s, the document's owner", (collectionName) => {
  const storedData = SEEDED_DOCUMENTS[getSeededPath(collectionName)];
  const clientFields = ['id', ...Object.keys(REQUESTS[collectionName].changes ?? {})];
  const serverFields = Object.keys(COLLECTION_SCHEMAS[collectionName].shape).filter(
    (field) => !clientFields.includes(field),
  );

  test.each([...serverFields, 'unknownField'])('cannot write %s', async (field) => {
    const overrides = { [field]: forgeValue(field, storedData[field]) };
    expect(await tryUpdate(collectionName, overrides)).toBe(false);
  });
});

describe.each(CREATABLE_COLLECTIONS)('a new document in %s', (collectionName) => {
  test("cannot be in another member's name", async () => {
    expect(await tryCreate(collectionName, buildNewDocument(collectionName, 'editor'))).toBe(false);
  });

  test('cannot hold an unknown field', async () => {
    expect(await tryCreate(collectionName, { unknownField: true })).toBe(false);
  });

  test.each(Object.keys(SEEDED_DOCUMENTS[getSeededPath(collectionName)]))(
    'cannot omit %s',
    async (field) => {
      expect(await tryCreate(collectionName, { [field]: undefined })).toBe(false);
    },
  );
});

describe.each(['comments', 'reactions', 'reviews'])('%s', (collectionName) => {
  const buildOverrides = (momentId) => ({
    momentId,
    id: collectionName === 'comments' ? 'new' : `${momentId}_author`,
  });

  test("cannot be on another fixation's moment", async () => {
    expect(await tryCreate(collectionName, buildOverrides('other-moment'))).toBe(false);
  });

  test("cannot name a fixation other than their moment's", async () => {
    expect(await tryCreate(collectionName, { fixationId: 'personal' })).toBe(false);
  });

  test('cannot be on a deleted moment', async () => {
    expect(await tryCreate(collectionName, buildOverrides('deleted-moment'))).toBe(false);
  });
});

const futureDate = new Date(Date.now() + 2 * DAY_MS);

test.each([
  ['moments', 'the id of a deleted moment', { id: 'deleted-moment' }],
  ['moments', 'reactionCounts', { reactionCounts: { '🔥': 99 } }],
  ['moments', 'commentCount', { commentCount: 99 }],
  ['moments', "the client's own createdAt", { createdAt: PAST_DATE }],
  [
    'moments',
    'a future date',
    { occurredAt: futureDate, day: futureDate.toISOString().slice(0, 10) },
  ],
  ['moments', 'a day that is years from its instant', { day: '2031-08-15' }],
  ['moments', 'a malformed day', { day: '15 August' }],
  ['moments', 'values that are not a map', { values: 'text' }],
  ['reactions', 'a second id for the same moment', { id: 'second' }],
  ['reactions', "another member's id", { id: 'moment_editor' }],
  ['reactions', 'an emoji outside the set', { emoji: '👎' }],
  ['comments', 'blank text', { text: '  ' }],
  ['comments', "the client's own createdAt", { createdAt: PAST_DATE }],
  ['messages', 'neither text nor an image', { text: '' }],
  ['messages', "the client's own sentAt", { sentAt: futureDate }],
])('a create in %s with %s is denied', async (collectionName, _description, overrides) => {
  expect(await tryCreate(collectionName, overrides)).toBe(false);
});

test.each([
  ['moments', "moves it to another of the author's fixations", { fixationId: 'personal' }],
  ['moments', 'keeps the revision', { revision: 'first' }],
  ['moments', "sets the client's own editedAt", { editedAt: PAST_DATE }],
  ['users', 'deletes exceededLimits', { exceededLimits: deleteField() }],
  ['users', 'sets a blank name', { displayName: ' ' }],
  ['users', 'omits notification topics', { notificationSettings: { chat: true } }],
  ['fixations', 'sets a blank name', { name: '' }],
  ['memberships', 'sets a read marker that is not a timestamp', { chatReadAt: 'now' }],
])('an update in %s that %s is denied', async (collectionName, _description, overrides) => {
  expect(await tryUpdate(collectionName, overrides)).toBe(false);
});

test('a message can be an image without text', async () => {
  expect(await tryCreate('messages', { text: '', imageId: 'photo' })).toBe(true);
});

test.each(emojiSchema.options)('the reaction %s is allowed', async (emoji) => {
  expect(await tryCreate('reactions', { emoji })).toBe(true);
});

describe('the limit in the rules equals LIMITS', () => {
  const buildText = (length) => 'é'.repeat(length);
  const buildEmojiText = (length) => '🌳'.repeat(length);
  const buildList = (length) => Array.from({ length }, (_, index) => `item-${index}`);

  test.each([
    ['users', 'displayName', LIMITS.nameLength, buildText, tryUpdate],
    ['fixations', 'name', LIMITS.nameLength, buildText, tryUpdate],
    ['users', 'displayName', LIMITS.nameLength, buildEmojiText, tryUpdate],
    ['fixations', 'name', LIMITS.nameLength, buildEmojiText, tryUpdate],
    ['comments', 'text', LIMITS.commentLength, buildText, tryCreate],
    ['messages', 'text', LIMITS.messageLength, buildText, tryCreate],
    ['moments', 'tags', LIMITS.tagsPerMoment, buildList, tryCreate],
    ['moments', 'mediaIds', LIMITS.mediaPerMoment, buildList, tryUpdate],
    ['moments', 'searchTerms', LIMITS.searchTermsPerMoment, buildList, tryCreate],
  ])('for %s.%s (%d)', async (collectionName, field, limit, buildValue, tryWrite) => {
    expect(await tryWrite(collectionName, { [field]: buildValue(limit) })).toBe(true);
    expect(await tryWrite(collectionName, { [field]: buildValue(limit + 1) })).toBe(false);
  });
});

test.each([
  'Ab-1',
  'a_b',
  '',
  'a'.repeat(128),
  'a'.repeat(129),
  ...Object.getOwnPropertyNames(Object.prototype),
])('the rules and idSchema agree on the id %p', async (id) => {
  expect(await tryUpdate('fixations', { coverId: id })).toBe(idSchema.safeParse(id).success);
});
