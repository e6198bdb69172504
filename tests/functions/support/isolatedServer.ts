import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { handleCall } from '../../../functions/src/handleCall';
import { TRIGGER_HANDLERS } from '../../../functions/src/triggers';
import {
  clearIsolatedProject,
  connectToIsolatedProject,
  ISOLATED_PROJECT_ID,
  readAllSnapshots,
} from './projects';

const MEDIA_DIRECTORY = path.resolve('.test-output/isolated-media', ISOLATED_PROJECT_ID);

export const sentNotifications = [];
let knownSnapshots = new Map();

/** The server, run in this process, so that a test controls the time and the order of triggers. */
export const server = {
  ...connectToIsolatedProject(),
  pushService: {
    notify: async (userId, payload) => void sentNotifications.push({ userId, ...payload }),
    removeUserData: async () => undefined,
  },
};

export async function resetServer() {
  jest.restoreAllMocks();
  sentNotifications.length = 0;
  knownSnapshots = new Map();
  process.env.MEDIA_DIRECTORY = MEDIA_DIRECTORY;
  rmSync(MEDIA_DIRECTORY, { recursive: true, force: true });
  mkdirSync(MEDIA_DIRECTORY, { recursive: true });
  await clearIsolatedProject();
}

/** A null `user` is signed out. */
export function buildRequest(user, operation, input = {}) {
  const authTime = (user?.authenticatedAt ?? Date.now()) / 1000;
  const auth = user ? { uid: user.id, token: { auth_time: authTime } } : undefined;
  return { auth, data: { operation, input } };
}

export function callOperation(user, operation, input = {}) {
  return handleCall(server, buildRequest(user, operation, input));
}

/** The app's error code for a rejected `call`, or `ok`. */
export function getOutcome(call) {
  return call.then(
    () => 'ok',
    (error) => error.details.code,
  );
}

export async function expectNoWrites(action) {
  const readUpdateTimes = async () =>
    (await readAllSnapshots(server.firestore)).map(
      ({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`,
    );
  const updateTimes = await readUpdateTimes();
  await action();
  expect(await readUpdateTimes()).toEqual(updateTimes);
}

export function expectRefusal(user, operation, input, errorCode) {
  return expectNoWrites(async () => {
    expect(await getOutcome(callOperation(user, operation, input))).toBe(errorCode);
  });
}

/** One trigger event for each document that has changed since the previous call. */
export async function collectEvents() {
  const results = await Promise.all(
    Object.keys(TRIGGER_HANDLERS).map((name) => server.firestore.collection(name).get()),
  );
  const previousSnapshots = knownSnapshots;
  const currentSnapshots = new Map(
    results.flatMap(({ docs }) => docs).map((snapshot) => [snapshot.ref.path, snapshot]),
  );
  knownSnapshots = currentSnapshots;

  return [...new Map([...previousSnapshots, ...currentSnapshots]).values()]
    .map(({ id, ref }) => {
      const missingSnapshot = { id, ref, exists: false, data: () => undefined };
      return {
        before: previousSnapshots.get(ref.path) ?? missingSnapshot,
        after: currentSnapshots.get(ref.path) ?? missingSnapshot,
      };
    })
    .filter(({ before, after }) => before.updateTime?.valueOf() !== after.updateTime?.valueOf());
}

export async function deliverEvents(events) {
  for (const event of events) await TRIGGER_HANDLERS[event.after.ref.parent.id](server, event);
}

/** Delivers the pending events, and the events that those cause, until none is left. */
export async function runTriggers() {
  const events = await collectEvents();
  if (events.length === 0) return;
  await deliverEvents(events);
  await runTriggers();
}

export async function readData(documentPath) {
  return (await server.firestore.doc(documentPath).get()).data();
}

export async function listData(collectionName) {
  const { docs } = await server.firestore.collection(collectionName).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function listIds(collectionName) {
  return (await server.firestore.collection(collectionName).get()).docs.map(({ id }) => id);
}

export function updateData(documentPath, changes) {
  return server.firestore.doc(documentPath).update(changes);
}

export function deleteData(documentPath) {
  return server.firestore.doc(documentPath).delete();
}
