import { readFileSync } from 'node:fs';
import { where } from 'firebase/firestore';
import { MAX_FIXATIONS_PER_QUERY } from '@/lib/data/documents';
import { COLLECTION_SCHEMAS } from '@/lib/schemas/collections';
import {
  canCreate,
  canGetPath,
  canList,
  canUpdate,
  measureAccess,
  overrideDocument,
  setUpRulesTests,
} from './support/attempts';
import { ACTORS } from './support/documents';

const NO_ACCESS = '-----';

/**
 * Who may get, list, create, update and delete. A create is in the actor's own name. The other four
 * act on a seeded document of the author's, or of the owner's for fixations, invites and notices.
 */
// prettier-ignore
const ACCESS_TABLE = {
  //                  signed            other    removed
  //                  out      stranger owner    member   viewer   editor   author   owner
  users:             ['-----', '-----', '-----', '-----', '-----', '-----', 'g--u-', '-----'],
  fixations:         ['-----', '-----', '-----', '-----', 'gl---', 'gl---', 'gl---', 'gl-u-'],
  memberships:       ['-----', '-----', '-----', '-----', 'gl---', 'gl---', 'gl-u-', 'gl---'],
  formerMembers:     ['-----', '-----', '-----', '-----', 'gl---', 'gl---', 'gl---', 'gl---'],
  invites:           ['-----', '-----', '-----', '-----', '-----', '-----', '-----', 'gl---'],
  moments:           ['-----', '-----', '-----', '-----', 'gl---', 'glc--', 'glcud', 'glc--'],
  media:             ['-----', '-----', '-----', '-----', 'gl---', 'gl---', 'gl---', 'gl---'],
  reactions:         ['-----', '-----', '-----', '-----', 'glc--', 'glc--', 'glcud', 'glc--'],
  comments:          ['-----', '-----', '-----', '-----', 'glc--', 'glc--', 'glc-d', 'glc--'],
  messages:          ['-----', '-----', '-----', '-----', 'glc--', 'glc--', 'glc-d', 'glc--'],
  highlights:        ['-----', '-----', '-----', '-----', '-----', '-----', 'gl--d', '-----'],
  trees:             ['-----', '-----', '-----', '-----', '-----', '-----', 'g----', '-----'],
  notices:           ['-----', '-----', '-----', '-----', '-----', '-----', '-----', 'gl-u-'],
  reviews:           ['-----', '-----', '-----', '-----', '--c--', '--c--', 'glcu-', '--c--'],
  fixationSummaries: ['-----', '-----', '-----', '-----', 'gl---', 'gl---', 'gl---', 'gl---'],
  userSummaries:     ['-----', '-----', '-----', '-----', '-----', '-----', 'gl---', '-----'],
  tagSummaries:      ['-----', '-----', '-----', '-----', 'gl---', 'gl---', 'gl---', 'gl---'],
  momentRecords:     ['-----', '-----', '-----', '-----', '-----', '-----', '-----', '-----'],
  deliveries:        ['-----', '-----', '-----', '-----', '-----', '-----', '-----', '-----'],
  jobs:              ['-----', '-----', '-----', '-----', '-----', '-----', '-----', '-----'],
};
const COLLECTION_NAMES = Object.keys(ACCESS_TABLE);

/** The author's access, by collection, where it differs from `getBaseline`. */
async function measureAuthorDifferences(getBaseline, collectionNames) {
  const differences = {};
  for (const collectionName of collectionNames) {
    const access = await measureAccess('author', collectionName);
    if (access !== getBaseline(collectionName)) differences[collectionName] = access;
  }
  return differences;
}

function measureRemainingAccess() {
  return measureAuthorDifferences(() => NO_ACCESS, COLLECTION_NAMES);
}

/** Covers the collections that the table lets the author write. */
function measureChangedAccess() {
  const getTableAccess = (collectionName) => ACCESS_TABLE[collectionName][ACTORS.indexOf('author')];
  const writableNames = COLLECTION_NAMES.filter((name) => /[cud]/.test(getTableAccess(name)));
  return measureAuthorDifferences(getTableAccess, writableNames);
}

setUpRulesTests();

describe('the access table', () => {
  test('lists every collection that has a schema or a rule', () => {
    const matches = readFileSync('firestore.rules', 'utf8').matchAll(/match \/([^/\s]+)/g);
    const ruleNames = [...matches].map(([, name]) => name).filter((name) => name !== 'databases');
    const expectedNames = new Set([...Object.keys(COLLECTION_SCHEMAS), ...ruleNames]);
    expect(new Set(COLLECTION_NAMES)).toEqual(expectedNames);
  });

  test.each(COLLECTION_NAMES)('holds for %s', async (collectionName) => {
    const actualRow = {};
    const expectedRow = {};
    for (const [index, actor] of ACTORS.entries()) {
      actualRow[actor] = await measureAccess(actor, collectionName);
      expectedRow[actor] = ACCESS_TABLE[collectionName][index];
    }
    expect(actualRow).toEqual(expectedRow);
  });
});

test.each(COLLECTION_NAMES)('%s cannot be listed without a filter', async (collectionName) => {
  expect(await canList('author', collectionName, [])).toBe(false);
  expect(await canList('owner', collectionName, [])).toBe(false);
});

describe('an author', () => {
  test('who is removed keeps access to their own records only', async () => {
    await overrideDocument('fixations/shared', { memberIds: ['owner'] });
    await overrideDocument('memberships/shared_author', null);
    expect(await measureRemainingAccess()).toEqual({
      users: 'g--u-',
      media: 'g----',
      highlights: 'gl--d',
      trees: 'g----',
      reviews: 'gl---',
      userSummaries: 'gl---',
    });
  });

  test('whose account is being deleted can write nothing', async () => {
    await overrideDocument('fixations/shared', { memberIds: ['owner'] });
    for (const path of ['memberships/shared_author', 'users/author', 'trees/author'])
      await overrideDocument(path, null);
    expect(Object.values(await measureRemainingAccess()).join()).not.toMatch(/[cud]/);
  });

  test('loses access as soon as the deletion of the fixation starts', async () => {
    await overrideDocument('fixations/shared', null);
    expect(await measureChangedAccess()).toEqual({
      memberships: NO_ACCESS,
      moments: NO_ACCESS,
      reactions: NO_ACCESS,
      comments: NO_ACCESS,
      messages: NO_ACCESS,
      reviews: 'gl---',
    });
  });

  test('who is over a plan limit loses only the creation of moments', async () => {
    await overrideDocument('users/author', { exceededLimits: ['storage'] });
    expect(await measureChangedAccess()).toEqual({ moments: 'gl-ud' });
  });

  test('is not blocked when the owner is over a plan limit', async () => {
    await overrideDocument('users/owner', { exceededLimits: ['people'] });
    expect(await canCreate('author', 'moments')).toBe(true);
  });

  test('who becomes a viewer loses only the creation of moments', async () => {
    await overrideDocument('memberships/shared_author', { role: 'viewer' });
    expect(await measureChangedAccess()).toEqual({ moments: 'gl-ud' });
  });
});

describe('an archived fixation', () => {
  beforeEach(() => overrideDocument('fixations/shared', { archived: true }));

  test('has read-only content', async () => {
    expect(await measureChangedAccess()).toEqual({
      moments: 'gl---',
      reactions: 'gl---',
      comments: 'gl---',
      messages: 'gl---',
    });
  });

  test('cannot be renamed', async () => {
    expect(await canUpdate('owner', 'fixations', { name: 'New name' })).toBe(false);
  });

  test('can be restored by its owner only', async () => {
    expect(await canUpdate('editor', 'fixations', { archived: false })).toBe(false);
    expect(await canUpdate('owner', 'fixations', { archived: false })).toBe(true);
  });
});

test.each(['moments/new', 'comments/new', 'messages/new', 'momentRecords/deleted-moment'])(
  'a retry can check %s, which holds no content, only when signed in',
  async (path) => {
    expect(await canGetPath('author', path)).toBe(true);
    expect(await canGetPath('signedOut', path)).toBe(false);
  },
);

describe('a query across fixations', () => {
  /** The emulator allows 20 look-ups per query, where production allows 10. */
  const EMULATOR_LIMIT_FACTOR = 2;

  async function buildFixationsFilter(fixationCount) {
    const extraIds = Array.from({ length: fixationCount - 1 }, (_, index) => `extra-${index}`);
    await Promise.all(
      extraIds.map((id) => overrideDocument(`fixations/${id}`, { memberIds: ['author'] })),
    );
    return where('fixationId', 'in', ['shared', ...extraIds]);
  }

  test.each(['moments', 'memberships', 'formerMembers', 'fixationSummaries', 'tagSummaries'])(
    "on %s stays within production's look-up limit",
    async (collectionName) => {
      const filter = await buildFixationsFilter(MAX_FIXATIONS_PER_QUERY * EMULATOR_LIMIT_FACTOR);
      expect(await canList('author', collectionName, [filter])).toBe(true);
    },
  );

  test("is denied beyond the emulator's look-up limit", async () => {
    expect(await canList('author', 'moments', [await buildFixationsFilter(21)])).toBe(false);
  });

  test("is denied when it includes another user's fixation", async () => {
    const filter = where('fixationId', 'in', ['shared', 'other']);
    expect(await canList('author', 'moments', [filter])).toBe(false);
  });
});
