import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../../dev/addresses';
import { connectToIsolatedProject, ISOLATED_PROJECT_ID } from '../../functions/support/projects';
import { ACTORS, SEEDED_DOCUMENTS } from './documents';
import { buildNewDocument, getSeededPath, REQUESTS } from './requests';

const { firestore: adminFirestore } = connectToIsolatedProject();
const clientsByActor = {};
const changedPaths = new Set();

function restoreDocuments(paths) {
  const batch = adminFirestore.batch();
  for (const path of paths) {
    if (path in SEEDED_DOCUMENTS) batch.set(adminFirestore.doc(path), SEEDED_DOCUMENTS[path]);
    else batch.delete(adminFirestore.doc(path));
  }
  return batch.commit();
}

/** Registers the hooks that load the rules and give every test the seeded documents. */
export function setUpRulesTests() {
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId: ISOLATED_PROJECT_ID,
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
    });
    for (const actor of ACTORS) {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor);
      clientsByActor[actor] = context.firestore();
    }
    await environment.clearFirestore();
    await restoreDocuments(Object.keys(SEEDED_DOCUMENTS));
  });

  afterEach(async () => {
    if (changedPaths.size > 0) await restoreDocuments(changedPaths);
    changedPaths.clear();
  });

  afterAll(() => environment.cleanup());
}

/** Merges `changes` as the server, until the end of the test. Null deletes the document. */
export function overrideDocument(path, changes) {
  changedPaths.add(path);
  const reference = adminFirestore.doc(path);
  return changes ? reference.set(changes, { merge: true }) : reference.delete();
}

function convertDenialToFalse(error) {
  if (error.code !== 'permission-denied') throw error;
  return false;
}

/** Asserts that a denied write changed nothing, and undoes an allowed one. */
async function canWrite(actor, path, write) {
  const before = await adminFirestore.doc(path).get();
  const isAllowed = await write(doc(clientsByActor[actor], path)).then(
    () => true,
    convertDenialToFalse,
  );
  if (isAllowed) await (before.exists ? before.ref.set(before.data()) : before.ref.delete());
  else expect((await before.ref.get()).updateTime).toEqual(before.updateTime);
  return isAllowed;
}

export function canGetPath(actor, path) {
  return getDocFromServer(doc(clientsByActor[actor], path)).then(() => true, convertDenialToFalse);
}

function canGet(actor, collectionName) {
  return canGetPath(actor, getSeededPath(collectionName));
}

/** Whether the query returns the seeded document. */
export function canList(
  actor,
  collectionName,
  filters = [REQUESTS[collectionName].buildFilter(actor)],
) {
  return getDocsFromServer(
    query(collection(clientsByActor[actor], collectionName), ...filters),
  ).then(
    ({ docs }) => docs.some(({ id }) => id === REQUESTS[collectionName].id),
    convertDenialToFalse,
  );
}

/** `overrides` may hold `id`. A field that is set to undefined is left out. */
export async function canCreate(actor, collectionName, overrides = {}) {
  const { id, ...fields } = { ...buildNewDocument(collectionName, actor), ...overrides };
  const data = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
  const path = `${collectionName}/${id}`;
  // Rules would treat a write to an existing document as an update.
  const isPathInUse = path in SEEDED_DOCUMENTS && !changedPaths.has(path);
  if (isPathInUse) await adminFirestore.doc(path).delete();
  const isAllowed = await canWrite(actor, path, (reference) => setDoc(reference, data));
  if (isPathInUse) await restoreDocuments([path]);
  return isAllowed;
}

/** For a collection with no valid update, the default `changes` repeat the stored fields. */
export function canUpdate(actor, collectionName, changes = REQUESTS[collectionName].changes) {
  const path = getSeededPath(collectionName);
  return canWrite(actor, path, (reference) =>
    updateDoc(reference, changes ?? SEEDED_DOCUMENTS[path]),
  );
}

/** Tries the collection's valid update together with `overrides`. */
export function canUpdateWith(actor, collectionName, overrides) {
  return canUpdate(actor, collectionName, { ...REQUESTS[collectionName].changes, ...overrides });
}

function canDelete(actor, collectionName) {
  return canWrite(actor, getSeededPath(collectionName), deleteDoc);
}

const ATTEMPTS_BY_LETTER = { g: canGet, l: canList, c: canCreate, u: canUpdate, d: canDelete };

/** Tries get, list, create, update and delete. Resolves to their letters, with `-` for a denial. */
export async function measureAccess(actor, collectionName) {
  let access = '';
  for (const [letter, attempt] of Object.entries(ATTEMPTS_BY_LETTER))
    access += (await attempt(actor, collectionName)) ? letter : '-';
  return access;
}
