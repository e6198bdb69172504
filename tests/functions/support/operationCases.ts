import { LIMITS } from '@/lib/schemas/limits';
import {
  buildFixationInput,
  buildInviteInput,
  buildLogTypes,
  createFixation,
  createInvite,
  createLogin,
  createMember,
  createUser,
  writeMoment,
} from './isolatedData';
import { callOperation, resetServer, runTriggers, server } from './isolatedServer';
import { buildFile, buildReservation, reserveFile } from './mediaFiles';
import { readAllSnapshots } from './projects';

const OUTSIDERS = ['stranger', 'otherOwner', 'removedMember'];
const NON_OWNERS = [...OUTSIDERS, 'viewer', 'editor', 'author'];
const [LOG_TYPE] = buildLogTypes(1);
const MALFORMED_FIXATION_IDS = [{ fixationId: 'a/b' }, { fixationId: '' }, { fixationId: 7 }];
const MALFORMED_TOKENS = [{ token: 'short' }, { token: '../users/aaaaaaaaaaaa' }, { token: null }];
const MALFORMED_LOG_TYPES = [
  { logTypes: [] },
  { logTypes: [LOG_TYPE, LOG_TYPE] },
  { logTypes: [{ ...LOG_TYPE, kind: 'location' }] },
  { logTypes: [{ ...LOG_TYPE, id: 'constructor' }] },
  { logTypes: [{ ...LOG_TYPE, kind: 'choice', config: { options: [] } }] },
];

/**
 * For each operation: a caller and an input that succeed, the signed-in callers who are refused
 * with that input, and the changes that make that input malformed.
 */
export const OPERATION_CASES = {
  completeSignUp: {
    caller: 'newLogin',
    buildInput: () => ({ displayName: 'Cy', referralCode: '', timeZone: 'UTC' }),
    malformedChanges: [
      { displayName: '  ' },
      { displayName: 'x'.repeat(LIMITS.nameLength + 1) },
      { timeZone: '' },
      { referralCode: 5 },
    ],
  },
  previewAccountDeletion: { caller: 'owner', buildInput: () => ({}) },
  deleteAccount: { caller: 'viewer', buildInput: () => ({}) },
  listRetainedContent: { caller: 'removedMember', buildInput: () => ({}) },
  removeRetainedContent: {
    caller: 'removedMember',
    refusedCallers: ['stranger', 'otherOwner', 'viewer', 'author', 'owner'],
    buildInput: ({ fixation }) => ({ fixationId: fixation.id }),
    malformedChanges: MALFORMED_FIXATION_IDS,
  },
  createFixation: {
    caller: 'stranger',
    buildInput: () => buildFixationInput(),
    malformedChanges: [
      ...MALFORMED_FIXATION_IDS,
      ...MALFORMED_LOG_TYPES,
      { name: '' },
      { name: 'x'.repeat(LIMITS.nameLength + 1) },
      { templateKey: 'unknown' },
    ],
  },
  updateLogTypes: {
    caller: 'owner',
    refusedCallers: NON_OWNERS,
    buildInput: ({ fixation }) => ({ fixationId: fixation.id, logTypes: [LOG_TYPE] }),
    malformedChanges: [...MALFORMED_LOG_TYPES, { logTypes: [{ ...LOG_TYPE, id: 'rating' }] }],
  },
  deleteFixation: {
    caller: 'owner',
    refusedCallers: NON_OWNERS,
    buildInput: ({ fixation }) => ({ fixationId: fixation.id, typedName: fixation.name }),
    malformedChanges: [...MALFORMED_FIXATION_IDS, { typedName: null }],
  },
  createInvite: {
    caller: 'owner',
    refusedCallers: NON_OWNERS,
    buildInput: ({ fixation }) => buildInviteInput(fixation),
    malformedChanges: [{ role: 'owner' }, { requestId: '' }],
  },
  revokeInvite: {
    caller: 'owner',
    refusedCallers: NON_OWNERS,
    buildInput: ({ invite }) => invite,
    malformedChanges: MALFORMED_TOKENS,
  },
  previewInvite: {
    caller: 'stranger',
    buildInput: ({ invite }) => invite,
    malformedChanges: MALFORMED_TOKENS,
  },
  acceptInvite: {
    caller: 'stranger',
    buildInput: ({ invite }) => invite,
    malformedChanges: [...MALFORMED_TOKENS, { role: 'owner' }],
  },
  changeRole: {
    caller: 'owner',
    refusedCallers: NON_OWNERS,
    buildInput: ({ fixation, users }) => ({
      fixationId: fixation.id,
      userId: users.viewer.id,
      role: 'editor',
    }),
    malformedChanges: [{ role: 'owner' }, { userId: 'a_b' }],
  },
  removeMember: {
    caller: 'owner',
    refusedCallers: NON_OWNERS,
    buildInput: ({ fixation, users }) => ({ fixationId: fixation.id, userId: users.viewer.id }),
    malformedChanges: [{ userId: null }],
  },
  leaveFixation: {
    caller: 'viewer',
    refusedCallers: [...OUTSIDERS, 'owner'],
    buildInput: ({ fixation }) => ({ fixationId: fixation.id }),
    malformedChanges: MALFORMED_FIXATION_IDS,
  },
  deleteContent: {
    caller: 'owner',
    refusedCallers: [...OUTSIDERS, 'viewer', 'editor'],
    buildInput: ({ momentId }) => ({ collection: 'moments', id: momentId }),
    malformedChanges: [{ collection: 'users' }, { id: 'a/b/c' }],
  },
  reserveMedia: {
    caller: 'author',
    refusedCallers: [...OUTSIDERS, 'viewer', 'editor', 'owner'],
    buildInput: ({ fixation, momentId }) => ({
      ...buildReservation(fixation),
      parent: { kind: 'moment', id: momentId },
    }),
    malformedChanges: [
      { files: [] },
      { files: [buildFile({ id: 'same' }), buildFile({ id: 'same' })] },
      { files: [buildFile({ id: '../file' })] },
      { files: [buildFile({ bytes: -1 })] },
      { files: [buildFile({ bytes: 0.5 })] },
      { files: [buildFile({ bytes: LIMITS.photoBytes + 1 })] },
      { files: [buildFile({ kind: 'video', bytes: LIMITS.videoBytes + 1 })] },
      { files: [buildFile({ kind: 'video', durationSec: LIMITS.videoSeconds + 1 })] },
      { files: [buildFile({ contentType: 'text/html' })] },
      { parent: { kind: 'highlight', id: 'a' } },
    ],
  },
  releaseMedia: {
    caller: 'author',
    buildInput: ({ fileId }) => ({ fileIds: [fileId] }),
    malformedChanges: [{ fileIds: [] }, { fileIds: ['../file'] }],
  },
};

/** Seeds the people and documents that `OPERATION_CASES` refers to. */
export async function seedScenario() {
  await resetServer();
  const owner = await createUser();
  const fixation = await createFixation(owner);
  const deletedAccount = await createMember(fixation);
  const removedMember = await createMember(fixation);
  await callOperation(deletedAccount, 'deleteAccount');
  await callOperation(owner, 'removeMember', { fixationId: fixation.id, userId: removedMember.id });
  const users = {
    signedOut: null,
    deletedAccount,
    newLogin: await createLogin(),
    stranger: await createUser(),
    otherOwner: await createUser(),
    removedMember,
    viewer: await createMember(fixation, 'viewer'),
    editor: await createMember(fixation),
    author: await createMember(fixation),
    owner,
  };
  await createFixation(users.otherOwner);
  const invite = await createInvite(fixation);
  const momentId = await writeMoment(fixation, users.author);
  const fileId = await reserveFile(server, users.author, fixation);
  await runTriggers();
  const snapshots = await readAllSnapshots(server.firestore);
  return { users, fixation, invite, momentId, fileId, snapshots };
}

export async function restoreScenario({ snapshots }) {
  await resetServer();
  const batch = server.firestore.batch();
  for (const snapshot of snapshots) batch.set(snapshot.ref, snapshot.data());
  await batch.commit();
}
