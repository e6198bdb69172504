import { cpus } from 'node:os';
import { PROJECT_ID } from '../../dev/addresses';
import config from '../../firestore.indexes.json';
import { closeClients } from '../functions/support/clients';
import { getIsolatedProjectId } from '../functions/support/projects';
import {
  fetchUsedIndexes,
  findMissingIndexes,
  findUnindexedFields,
  formatIndex,
} from './support/missingIndexes';
import { runAppQueries, runServerQueries } from './support/runQueries';
import { parseQueryScopes, readQueryScopes } from './support/sourceQueries';

const MAX_WORKER_COUNT = Math.max(2, cpus().length);
const PROJECT_IDS = [
  PROJECT_ID,
  ...Array.from({ length: MAX_WORKER_COUNT }, (_, index) => getIsolatedProjectId(index + 1)),
];

const scopes = readQueryScopes();
/** Also holds the indexes used by every earlier suite on the same backend. */
let usedIndexes;

beforeAll(async () => {
  await Promise.all([runAppQueries(), runServerQueries()]);
  usedIndexes = (await Promise.all(PROJECT_IDS.map(fetchUsedIndexes))).flat();
});

afterAll(closeClients);

test('every composite index that a query needs is declared', () => {
  expect(findMissingIndexes(config, usedIndexes, scopes)).toEqual([]);
});

test('no query needs a single-field index that is exempted', () => {
  expect(findUnindexedFields(config, scopes)).toEqual([]);
});

test.each(config.indexes.map(formatIndex))('removing %s is detected', (removedIndex) => {
  const indexes = config.indexes.filter((index) => formatIndex(index) !== removedIndex);
  expect(findMissingIndexes({ ...config, indexes }, usedIndexes, scopes)).toContain(removedIndex);
});

test.each([
  ['moments.createdAt', "fetchDocuments('moments', [orderBy('createdAt')])"],
  ['moments.values.rating', "readDocuments(context, 'moments', { 'values.rating': 5 })"],
  ['messages.sentAt', "buildQuery(context, 'messages').where('sentAt', '<', cutoff)"],
])('a query on the exempted field %s is detected', (field, sourceText) => {
  expect(findUnindexedFields(config, parseQueryScopes(sourceText))).toEqual([field]);
});
