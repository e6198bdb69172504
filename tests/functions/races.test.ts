import { GrpcStatus, Transaction } from 'firebase-admin/firestore';
import { PLANS } from '@/lib/domain/plans';
import {
  buildFixationInput,
  createFixation,
  createInvite,
  createMember,
  createUser,
  repeatInSequence,
  writeMoment,
} from './support/isolatedData';
import {
  callOperation,
  collectEvents,
  deliverEvents,
  getOutcome,
  listData,
  listIds,
  readData,
  resetServer,
  sentNotifications,
  updateData,
} from './support/isolatedServer';
import { buildFile, buildReservation } from './support/mediaFiles';

const CALL_COUNT = 10;

let owner;
let fixation;

function countValues(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

async function countConcurrentOutcomes(startCall) {
  const calls = Array.from({ length: CALL_COUNT }, (_, index) => startCall(index));
  return countValues(await Promise.all(calls));
}

async function acceptInvite(guest, invite) {
  return (await callOperation(guest, 'acceptInvite', invite)).outcome;
}

beforeEach(async () => {
  await resetServer();
  owner = await createUser();
  fixation = await createFixation(owner);
});

test('ten people who accept one token at once yield one member', async () => {
  const guests = await repeatInSequence(CALL_COUNT, () => createUser());
  const invite = await createInvite(fixation);

  const outcomes = await countConcurrentOutcomes((index) => acceptInvite(guests[index], invite));

  expect(outcomes).toEqual({ joined: 1, invalid: 9 });
  expect((await readData(`fixations/${fixation.id}`)).memberIds).toHaveLength(2);
  expect(await listIds('memberships')).toHaveLength(2);
});

test('ten people who accept invites for the last seat at once yield one member', async () => {
  await repeatInSequence(3, () => createMember(fixation));
  const guests = await repeatInSequence(CALL_COUNT, () => createUser());
  const invites = await repeatInSequence(CALL_COUNT, () => createInvite(fixation));

  const outcomes = await countConcurrentOutcomes((index) =>
    acceptInvite(guests[index], invites[index]),
  );

  expect(outcomes).toEqual({ joined: 1, full: 9 });
  expect((await readData(`fixations/${fixation.id}`)).memberIds).toHaveLength(5);
  expect(await listIds('memberships')).toHaveLength(5);
  const statuses = (await listData('invites')).map(({ status }) => status);
  expect(countValues(statuses)).toEqual({ accepted: 4, open: 9 });
});

test('ten creations at once by the owner of four fixations yield one', async () => {
  await repeatInSequence(3, () => createFixation(owner));

  const outcomes = await countConcurrentOutcomes(() =>
    getOutcome(callOperation(owner, 'createFixation', buildFixationInput())),
  );

  expect(outcomes).toEqual({ ok: 1, 'fixation-limit': 9 });
  expect(await listIds('fixations')).toHaveLength(5);
  expect(await listIds('memberships')).toHaveLength(5);
});

test('parallel reservations do not exceed the quota', async () => {
  const quota = PLANS.free.limits.storage;
  await updateData(`users/${owner.id}`, { storageUsedBytes: quota - 150 });

  const outcomes = await countConcurrentOutcomes(() => {
    const reservation = buildReservation(fixation, [buildFile({ bytes: 100 })]);
    return getOutcome(callOperation(owner, 'reserveMedia', reservation));
  });

  expect(outcomes).toEqual({ ok: 1, 'storage-limit': 9 });
  expect((await readData(`users/${owner.id}`)).storageUsedBytes).toBe(quota - 50);
  expect(await listIds('media')).toHaveLength(1);
});

test('one event delivered twice at once grows the tree and notifies once', async () => {
  await createMember(fixation);
  await collectEvents();
  await writeMoment(fixation, owner);
  const events = await collectEvents();

  await Promise.all([deliverEvents(events), deliverEvents(events)]);

  expect((await readData(`trees/${owner.id}`)).totalLogs).toBe(1);
  expect(sentNotifications).toHaveLength(1);
});

test('an operation is retried when contention has closed its transaction', async () => {
  const error = Object.assign(new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'), {
    code: GrpcStatus.INVALID_ARGUMENT,
  });
  jest.spyOn(Transaction.prototype, 'get').mockRejectedValueOnce(error);

  await createFixation(owner);

  expect(await listIds('fixations')).toHaveLength(2);
});
