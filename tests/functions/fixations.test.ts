import {
  buildFixationInput,
  buildInviteInput,
  createFixation,
  createInvite,
  createMember,
  createUser,
  deleteFixation,
  writeAllContentKinds,
  writeMessage,
  writeMoment,
} from './support/isolatedData';
import {
  callOperation,
  collectEvents,
  deliverEvents,
  expectNoWrites,
  expectRefusal,
  listIds,
  readData,
  resetServer,
  runTriggers,
  sentNotifications,
  server,
  updateData,
} from './support/isolatedServer';
import {
  buildReservation,
  listPhotoFileIds,
  listStoredFileIds,
  PHOTO_BYTES,
  uploadPhoto,
} from './support/mediaFiles';
import { findDocumentsContaining } from './support/projects';

let owner;
let editor;
let fixation;

const buildReusedIdInput = () => ({ ...buildFixationInput(), fixationId: fixation.id });

beforeEach(async () => {
  await resetServer();
  owner = await createUser();
  fixation = await createFixation(owner);
  editor = await createMember(fixation);
});

describe('a new fixation', () => {
  test('has only its owner as a member', async () => {
    const { id } = await createFixation(owner);
    expect((await readData(`fixations/${id}`)).memberIds).toEqual([owner.id]);
    expect((await readData(`memberships/${id}_${owner.id}`)).role).toBe('owner');
  });

  test('is created once when the request is retried', async () => {
    const input = buildFixationInput();
    await callOperation(owner, 'createFixation', input);
    await expectNoWrites(() => callOperation(owner, 'createFixation', input));
  });

  test("cannot take the id of another user's fixation", () =>
    expectRefusal(editor, 'createFixation', buildReusedIdInput(), 'no-access'));

  test('cannot take the id of a fixation that is being deleted', async () => {
    await deleteFixation(fixation);
    await expectRefusal(editor, 'createFixation', buildReusedIdInput(), 'no-access');
  });
});

test.each([
  ['updateLogTypes', () => ({ fixationId: fixation.id, logTypes: fixation.logTypes })],
  ['createInvite', () => buildInviteInput(fixation)],
  ['reserveMedia', () => buildReservation(fixation)],
  [
    'deleteContent',
    async () => ({ collection: 'moments', id: await writeMoment(fixation, owner) }),
  ],
])('an archived fixation refuses %s', async (operation, buildInput) => {
  await updateData(`fixations/${fixation.id}`, { archived: true });
  await expectRefusal(owner, operation, await buildInput(), 'archived');
});

describe('deleting a fixation', () => {
  test('requires its name', () => {
    const input = { fixationId: fixation.id, typedName: 'Another name' };
    return expectRefusal(owner, 'deleteFixation', input, 'name-mismatch');
  });

  test('ends access before the job runs', async () => {
    await deleteFixation(fixation);
    await expectRefusal(editor, 'reserveMedia', buildReservation(fixation), 'no-access');
  });

  test("removes its documents and files only, and returns each uploader's bytes", async () => {
    const otherFixation = await createFixation(editor);
    const otherContent = await writeAllContentKinds(otherFixation, editor);
    await writeAllContentKinds(fixation, owner);
    await writeAllContentKinds(fixation, editor);
    await uploadPhoto(server, editor, fixation.id, { kind: 'moment', id: 'unsent-draft' });
    const cover = await uploadPhoto(server, owner, fixation.id, { kind: 'cover', id: fixation.id });
    await updateData(`fixations/${fixation.id}`, { coverId: cover.id });
    await createInvite(fixation);
    await callOperation(editor, 'leaveFixation', { fixationId: fixation.id });
    await runTriggers();
    const otherPaths = await findDocumentsContaining(server.firestore, [otherFixation.id]);

    await deleteFixation(fixation);
    await runTriggers();

    expect(await findDocumentsContaining(server.firestore, [fixation.id])).toEqual([]);
    expect(await findDocumentsContaining(server.firestore, [otherFixation.id])).toEqual(otherPaths);
    expect(listStoredFileIds()).toEqual(listPhotoFileIds(...otherContent.photos));
    expect((await readData(`users/${owner.id}`)).storageUsedBytes).toBe(0);
    expect((await readData(`users/${editor.id}`)).storageUsedBytes).toBe(2 * PHOTO_BYTES);
    expect((await readData(`trees/${editor.id}`)).totalLogs).toBe(2);
  });

  test('removes more documents than one page holds', async () => {
    const message = await readData(`messages/${await writeMessage(fixation, editor)}`);
    const batch = server.firestore.batch();
    for (let index = 0; index < 250; index += 1)
      batch.set(server.firestore.doc(`messages/${index}`), message);
    await batch.commit();
    await collectEvents();

    await deleteFixation(fixation);
    await deliverEvents(await collectEvents());

    expect(await listIds('messages')).toEqual([]);
  });

  test('is not undone by events that arrive after the job', async () => {
    await writeAllContentKinds(fixation, editor);
    const lateEvents = await collectEvents();
    await deleteFixation(fixation);
    await runTriggers();

    await deliverEvents(lateEvents);

    expect(await findDocumentsContaining(server.firestore, [fixation.id])).toEqual([]);
    expect(sentNotifications).toEqual([]);
  });
});
