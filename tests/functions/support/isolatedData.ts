import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@/lib/domain/days';
import { createLogType } from '@/lib/domain/logTypes';
import {
  buildMomentDocument,
  seedAccount,
  seedFixation,
  seedMember,
} from '../../../dev/seed/builders';
import { changePlan } from '../../../functions/src/accounts/plans';
import { callOperation, server } from './isolatedServer';
import { uploadPhoto } from './mediaFiles';

/** An Auth account whose sign-up is not complete. */
export async function createLogin() {
  return { id: (await server.auth.createUser({})).uid };
}

export async function createUser(displayName = 'Ada', timeZone = 'UTC') {
  const email = `${randomUUID()}@example.com`;
  const account = { email, password: 'correct horse', displayName, timeZone };
  return { ...account, id: await seedAccount(server, account) };
}

export function setPlan(user, plan, renewsAt = Date.now() + 30 * DAY_MS) {
  return changePlan(server, user.id, plan, renewsAt);
}

export async function repeatInSequence(count, action) {
  const results = [];
  while (results.length < count) results.push(await action(results.length));
  return results;
}

export function buildLogTypes(count) {
  return Array.from({ length: count }, (_, index) =>
    createLogType(`note-${index}`, 'note', 'Note'),
  );
}

export function buildFixationInput(logTypes = buildLogTypes(1)) {
  return { fixationId: randomUUID(), name: 'Walks', templateKey: null, logTypes };
}

export function buildInviteInput(fixation, role = 'editor') {
  return { fixationId: fixation.id, requestId: randomUUID(), role };
}

export function createFixation(owner, overrides = {}) {
  return seedFixation(server, owner.id, 'food-spots', overrides);
}

export function deleteFixation({ id, ownerId, name }) {
  return callOperation({ id: ownerId }, 'deleteFixation', { fixationId: id, typedName: name });
}

/** Resolves to `{ token }`. */
export function createInvite(fixation, role = 'editor') {
  return callOperation({ id: fixation.ownerId }, 'createInvite', buildInviteInput(fixation, role));
}

export function addMember(fixation, user, role = 'editor') {
  return seedMember(server, fixation, user.id, role);
}

export async function createMember(fixation, role = 'editor', displayName = 'Ben') {
  const user = await createUser(displayName);
  await addMember(fixation, user, role);
  return user;
}

/** Creates or replaces a moment, and resolves to its id. */
export async function writeMoment(fixation, author, { id = randomUUID(), ...seed } = {}) {
  const moment = buildMomentDocument(fixation, {
    authorId: author.id,
    values: { note: 'A note' },
    ...seed,
  });
  await server.firestore.doc(`moments/${id}`).set({ ...moment, createdAt: new Date() });
  return id;
}

export async function writePhotoMoment(fixation, author, { values = {}, ...seed } = {}) {
  const id = randomUUID();
  const photo = await uploadPhoto(server, author, fixation.id, { kind: 'moment', id });
  await writeMoment(fixation, author, { id, values: { ...values, photos: [photo] }, ...seed });
  return { id, photo };
}

export async function writeComment(fixation, author, momentId, text = 'A comment') {
  const id = randomUUID();
  await server.firestore
    .doc(`comments/${id}`)
    .set({ fixationId: fixation.id, momentId, authorId: author.id, text, createdAt: new Date() });
  return id;
}

export async function writeReaction(fixation, user, momentId, emoji = '🔥') {
  const id = `${momentId}_${user.id}`;
  await server.firestore
    .doc(`reactions/${id}`)
    .set({ fixationId: fixation.id, momentId, userId: user.id, emoji });
  return id;
}

export async function writeMessage(fixation, author, { id = randomUUID(), ...overrides } = {}) {
  await server.firestore.doc(`messages/${id}`).set({
    fixationId: fixation.id,
    authorId: author.id,
    text: 'A message',
    imageId: null,
    sentAt: new Date(),
    ...overrides,
  });
  return id;
}

export async function writePhotoMessage(fixation, author, text = '') {
  const id = randomUUID();
  const photo = await uploadPhoto(server, author, fixation.id, { kind: 'message', id });
  await writeMessage(fixation, author, { id, text, imageId: photo.id });
  return { id, photo };
}

/** Writes one of everything that a member can, each holding `text`, with two photos in all. */
export async function writeAllContentKinds(fixation, author, text = 'Some text') {
  const moment = await writePhotoMoment(fixation, author, {
    values: { note: text, rating: 4 },
    tags: [text],
  });
  const message = await writePhotoMessage(fixation, author, text);
  await writeComment(fixation, author, moment.id, text);
  await writeReaction(fixation, author, moment.id);
  await server.firestore.doc(`reviews/${moment.id}_${author.id}`).set({
    userId: author.id,
    fixationId: fixation.id,
    momentId: moment.id,
    schedules: {},
    nextDueAt: new Date(),
  });
  return { momentId: moment.id, photos: [moment.photo, message.photo] };
}
