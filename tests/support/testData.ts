import { randomUUID } from 'node:crypto';
import { getServerContext } from '../../dev/backend/serverContext';
import {
  buildMomentDocument,
  seedAccount,
  seedFixation,
  seedMember,
} from '../../dev/seed/builders';

/** Admin access to the emulators. Tests share one backend, so each makes its own accounts. */
export const server = getServerContext();

export async function createAccount(displayName = 'Ada', timeZone = 'UTC') {
  const account = {
    email: `${randomUUID()}@example.com`,
    password: 'correct horse',
    displayName,
    timeZone,
  };
  return { ...account, id: await seedAccount(server, account) };
}

export function createFixation(owner, templateKey = 'date-nights', overrides = {}) {
  return seedFixation(server, owner.id, templateKey, overrides);
}

export async function createMember(fixation, role = 'editor', displayName = 'Ben') {
  const account = await createAccount(displayName);
  await seedMember(server, fixation, account.id, role);
  return account;
}

/** Writes a moment as the app would, which fires the emulator's trigger. Resolves to its id. */
export async function createMoment(
  fixation,
  { authorId = fixation.ownerId, values = { note: 'A note' }, ...seed } = {},
) {
  const id = randomUUID();
  await server.firestore
    .doc(`moments/${id}`)
    .create(buildMomentDocument(fixation, { authorId, values, ...seed }));
  return id;
}

export async function readData(path) {
  return (await server.firestore.doc(path).get()).data();
}

export async function queryData(collectionName, field, value) {
  const { docs } = await server.firestore
    .collection(collectionName)
    .where(field, '==', value)
    .get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}
