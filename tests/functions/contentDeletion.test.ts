import { DAY_MS } from '@/lib/domain/days';
import { runScheduledJobs } from '../../functions/src/scheduledJobs';
import {
  addMember,
  createFixation,
  createMember,
  createUser,
  writeAllContentKinds,
  writeComment,
  writeMoment,
  writePhotoMessage,
  writePhotoMoment,
  writeReaction,
} from './support/isolatedData';
import {
  callOperation,
  expectRefusal,
  listData,
  listIds,
  readData,
  resetServer,
  runTriggers,
  server,
} from './support/isolatedServer';
import {
  listPhotoFileIds,
  listStoredFileIds,
  PHOTO_BYTES,
  uploadPhoto,
} from './support/mediaFiles';
import { findDocumentsContaining } from './support/projects';

let owner;
let editor;
let fixation;

const deleteContent = (user, collection, id) =>
  callOperation(user, 'deleteContent', { collection, id });

beforeEach(async () => {
  await resetServer();
  owner = await createUser();
  fixation = await createFixation(owner);
  editor = await createMember(fixation);
});

describe('deleteContent', () => {
  test("removes a moment's reactions, comments and files with it", async () => {
    const { id } = await writePhotoMoment(fixation, editor);
    await writeComment(fixation, owner, id);
    await writeReaction(fixation, owner, id);
    await runTriggers();

    await deleteContent(owner, 'moments', id);
    await runTriggers();

    expect(await findDocumentsContaining(server.firestore, [id])).toEqual([`momentRecords/${id}`]);
    expect(await readData(`momentRecords/${id}`)).toEqual({ contribution: null });
    expect(listStoredFileIds()).toEqual([]);
    expect((await readData(`users/${editor.id}`)).storageUsedBytes).toBe(0);
  });

  test('records the id of a moment whose trigger has not run yet', async () => {
    const id = await writeMoment(fixation, editor);
    await deleteContent(editor, 'moments', id);
    expect(await listIds('momentRecords')).toEqual([id]);
  });

  test("removes a message's image with it", async () => {
    const { id } = await writePhotoMessage(fixation, editor);
    await runTriggers();

    await deleteContent(owner, 'messages', id);
    await runTriggers();

    expect(await findDocumentsContaining(server.firestore, [id])).toEqual([]);
    expect(listStoredFileIds()).toEqual([]);
  });

  describe.each([
    ['comments', writeComment],
    ['reactions', writeReaction],
  ])('of %s', (collection, writeResponse) => {
    test("lets the owner delete another member's", async () => {
      const id = await writeResponse(fixation, editor, await writeMoment(fixation, editor));
      await deleteContent(owner, collection, id);
      expect(await listIds(collection)).toEqual([]);
    });

    test("does not let the moment's author delete another member's", async () => {
      const id = await writeResponse(fixation, owner, await writeMoment(fixation, editor));
      await expectRefusal(editor, 'deleteContent', { collection, id }, 'no-access');
    });
  });
});

describe('content in a fixation that the user has left', () => {
  const callInFixation = (operation) =>
    callOperation(editor, operation, { fixationId: fixation.id });

  let otherContent;

  beforeEach(async () => {
    otherContent = await writeAllContentKinds(await createFixation(editor), editor);
    await writeAllContentKinds(fixation, editor, 'Retained text');
    await callInFixation('leaveFixation');
  });

  test('is listed with its size', async () => {
    expect(await callOperation(editor, 'listRetainedContent')).toEqual([
      {
        fixationId: fixation.id,
        fixationName: fixation.name,
        momentCount: 1,
        commentCount: 1,
        messageCount: 1,
        bytes: 2 * PHOTO_BYTES,
      },
    ]);
  });

  test('is removed on request, and no other content is', async () => {
    const ownerMoment = await writePhotoMoment(fixation, owner);
    await runTriggers();

    await callInFixation('removeRetainedContent');
    await runTriggers();

    expect(await findDocumentsContaining(server.firestore, ['Retained text'])).toEqual([]);
    expect(await listIds('moments')).toEqual([ownerMoment.id, otherContent.momentId].sort());
    expect(await listData('reactions')).toMatchObject([{ momentId: otherContent.momentId }]);
    expect(listStoredFileIds()).toEqual(
      listPhotoFileIds(ownerMoment.photo, ...otherContent.photos),
    );
    expect((await readData(`users/${editor.id}`)).storageUsedBytes).toBe(2 * PHOTO_BYTES);
    expect(await callOperation(editor, 'listRetainedContent')).toEqual([]);
  });

  test('written after rejoining is not removed by an earlier, stalled job', async () => {
    await callInFixation('removeRetainedContent');
    await addMember(fixation, editor);
    const newMomentId = await writeMoment(fixation, editor);
    await callInFixation('leaveFixation');

    await runScheduledJobs(server, Date.now() + DAY_MS);

    expect(await listIds('moments')).toContain(newMomentId);
  });

  test('uploaded after rejoining is not removed by a job that is still running', async () => {
    await runTriggers();
    await callInFixation('removeRetainedContent');
    let newPhoto;
    const runTransaction = server.firestore.runTransaction.bind(server.firestore);
    // The job's first transaction comes before it lists the files.
    jest.spyOn(server.firestore, 'runTransaction').mockImplementationOnce(async (...args) => {
      await addMember(fixation, editor);
      newPhoto = await uploadPhoto(server, editor, fixation.id, { kind: 'moment', id: 'draft' });
      return runTransaction(...args);
    });

    await runTriggers();

    expect(listStoredFileIds()).toEqual(expect.arrayContaining(listPhotoFileIds(newPhoto)));
  });
});
