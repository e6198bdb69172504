import { randomUUID } from 'node:crypto';
import { doc, initializeFirestore, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { callOperation } from '@/lib/data/operations';
import { getFunctionsUrl, LOOPBACK_HOST, PORTS } from '../../dev/addresses';
import { NOTIFICATIONS_COLLECTION } from '../../dev/functions/services';
import {
  createAccount,
  createFixation,
  createMember,
  createMoment,
  queryData,
  readData,
  server,
} from '../support/testData';
import { waitUntilPassing } from '../support/waitUntilPassing';
import { closeClients, createClientAuth } from './support/clients';
import { listStoredFileIds, uploadPhoto } from './support/mediaFiles';
import { findDocumentsContaining } from './support/projects';

/** The emulator starts a process for each function at its first event. */
const TRIGGER_TIMEOUT_MS = 120_000;
const waitForTriggers = (runAssertions) => waitUntilPassing(runAssertions, TRIGGER_TIMEOUT_MS);

jest.setTimeout(2 * TRIGGER_TIMEOUT_MS);

let owner;
let editor;
let fixation;
let ownerClient;

async function createClient(account) {
  const { app } = await createClientAuth(account);
  return {
    firestore: initializeFirestore(app, {
      host: `${LOOPBACK_HOST}:${PORTS.firestore}`,
      ssl: false,
    }),
    functions: getFunctions(app, getFunctionsUrl()),
  };
}

function sendOwnerMessage() {
  return setDoc(doc(ownerClient.firestore, 'messages', randomUUID()), {
    fixationId: fixation.id,
    authorId: owner.id,
    text: 'Hello',
    imageId: null,
    sentAt: serverTimestamp(),
  });
}

function registerOwnerDevice() {
  const callDevServices = httpsCallable(ownerClient.functions, 'devServices');
  return callDevServices({ action: 'registerDevice', deviceToken: 'owner-device' });
}

async function listNotifiedTopics(account) {
  const notifications = await queryData(NOTIFICATIONS_COLLECTION, 'userId', account.id);
  return notifications.map(({ payload }) => payload.topic).sort();
}

beforeAll(() => setLogLevel('silent'));

beforeEach(async () => {
  owner = await createAccount(`Owner ${randomUUID()}`);
  fixation = await createFixation(owner);
  editor = await createMember(fixation);
  ownerClient = await createClient(owner);
});

afterEach(closeClients);

describe('the callable', () => {
  test('returns the results of operations', async () => {
    const input = { fixationId: fixation.id, requestId: randomUUID(), role: 'viewer' };
    const invite = await callOperation('createInvite', input, ownerClient);
    const guestClient = await createClient(await createAccount());

    const result = await callOperation('acceptInvite', invite, guestClient);

    expect(result).toEqual({ outcome: 'joined', fixationId: fixation.id });
  });

  test.each([
    ['signed-out', 'unauthenticated', () => null, {}],
    ['no-access', 'permission-denied', () => editor, {}],
    ['invalid-input', 'invalid-argument', () => owner, { typedName: 7 }],
    ['name-mismatch', 'failed-precondition', () => owner, { typedName: 'Another name' }],
  ])('reports %s as %s', async (code, status, getAccount, overrides) => {
    const input = { fixationId: fixation.id, typedName: fixation.name, ...overrides };

    const call = callOperation('deleteFixation', input, await createClient(getAccount()));

    await expect(call).rejects.toMatchObject({ code: `functions/${status}`, details: { code } });
    expect(await readData(`fixations/${fixation.id}`)).toBeDefined();
  });
});

test('triggers update the totals and notify the other member', async () => {
  const momentId = await createMoment(fixation, { authorId: editor.id });
  const onMoment = { fixationId: fixation.id, momentId };
  await setDoc(doc(ownerClient.firestore, 'reactions', `${momentId}_${owner.id}`), {
    ...onMoment,
    userId: owner.id,
    emoji: '🔥',
  });
  await setDoc(doc(ownerClient.firestore, 'comments', randomUUID()), {
    ...onMoment,
    authorId: owner.id,
    text: 'Lovely',
    createdAt: serverTimestamp(),
  });
  await sendOwnerMessage();

  await waitForTriggers(async () => {
    expect((await readData(`trees/${editor.id}`)).totalLogs).toBe(1);
    expect(await readData(`moments/${momentId}`)).toMatchObject({
      reactionCounts: { '🔥': 1 },
      commentCount: 1,
    });
    expect(await listNotifiedTopics(owner)).toEqual(['moments']);
    expect(await listNotifiedTopics(editor)).toEqual(['chat', 'comments', 'reactions']);
  });
});

test('a deleted account leaves nothing, and its old ID token can write nothing', async () => {
  const findOwnerDocuments = () =>
    findDocumentsContaining(server.firestore, [owner.id, owner.displayName, owner.email]);
  const avatar = await uploadPhoto(server, owner, null, { kind: 'avatar', id: owner.id });
  await createMoment(fixation);
  await sendOwnerMessage();
  await registerOwnerDevice();
  await waitForTriggers(async () => expect(await listNotifiedTopics(editor)).toHaveLength(2));

  await callOperation('deleteAccount', {}, ownerClient);

  await waitForTriggers(async () => expect(await findOwnerDocuments()).toEqual([]));
  expect(listStoredFileIds().filter((id) => id.startsWith(avatar.id))).toEqual([]);
  expect((await readData(`fixations/${fixation.id}`)).ownerId).toBe(editor.id);

  const profile = { displayName: owner.displayName, timeZone: 'UTC', referralCode: '' };
  await expect(callOperation('completeSignUp', profile, ownerClient)).rejects.toMatchObject({
    details: { code: 'account-deleted' },
  });
  await expect(sendOwnerMessage()).rejects.toMatchObject({ code: 'permission-denied' });
  await registerOwnerDevice();
  expect(await findOwnerDocuments()).toEqual([]);
});
