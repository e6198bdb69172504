import { DAY_MS } from '@/lib/domain/days';
import { runScheduledJobs } from '../../functions/src/scheduledJobs';
import {
  createFixation,
  createMember,
  createUser,
  deleteFixation,
  writeMessage,
  writeMoment,
  writePhotoMoment,
} from './support/isolatedData';
import {
  callOperation,
  deleteData,
  expectNoWrites,
  expectRefusal,
  listData,
  listIds,
  readData,
  resetServer,
  runTriggers,
  server,
  updateData,
} from './support/isolatedServer';
import {
  buildFile,
  buildReservation,
  listPhotoFileIds,
  listStoredFileIds,
  PHOTO_BYTES,
  uploadPhoto,
} from './support/mediaFiles';

const DRAFT = { kind: 'moment', id: 'draft' };

let owner;
let editor;
let fixation;

const readUsedBytes = async (user) => (await readData(`users/${user.id}`)).storageUsedBytes;

/** Asserts that the directory, the `media` collection and the owner's usage hold only `photos`. */
async function expectStoredPhotos(...photos) {
  expect(listStoredFileIds()).toEqual(listPhotoFileIds(...photos));
  expect(await listIds('media')).toEqual(listPhotoFileIds(...photos));
  expect(await readUsedBytes(owner)).toBe(photos.length * PHOTO_BYTES);
}

beforeEach(async () => {
  await resetServer();
  owner = await createUser();
  fixation = await createFixation(owner);
  editor = await createMember(fixation);
});

describe('a reservation', () => {
  test('counts against the uploader, once when it is retried', async () => {
    const reservation = buildReservation(fixation, [buildFile({ bytes: 700 })]);
    await callOperation(editor, 'reserveMedia', reservation);
    await callOperation(editor, 'reserveMedia', reservation);
    expect([await readUsedBytes(editor), await readUsedBytes(owner)]).toEqual([700, 0]);
  });

  test("for a viewer's moment is refused", async () => {
    const viewer = await createMember(fixation, 'viewer');
    await expectRefusal(viewer, 'reserveMedia', buildReservation(fixation), 'viewer-cannot-log');
  });

  test("for an editor's cover is refused", () => {
    const input = { ...buildReservation(fixation), parent: { kind: 'cover', id: fixation.id } };
    return expectRefusal(editor, 'reserveMedia', input, 'no-access');
  });

  test("for another user's avatar is refused", () => {
    const parent = { kind: 'avatar', id: owner.id };
    const input = { fixationId: null, parent, files: [buildFile()] };
    return expectRefusal(editor, 'reserveMedia', input, 'no-access');
  });

  test('for a deleted moment is refused', async () => {
    await writeMoment(fixation, editor, { id: DRAFT.id });
    await callOperation(editor, 'deleteContent', { collection: 'moments', id: DRAFT.id });
    const input = { ...buildReservation(fixation), parent: DRAFT };
    await expectRefusal(editor, 'reserveMedia', input, 'moment-deleted');
  });

  test('cannot move a file to another parent', async () => {
    const reservation = buildReservation(fixation);
    await callOperation(editor, 'reserveMedia', reservation);
    await expectRefusal(editor, 'reserveMedia', { ...reservation, parent: DRAFT }, 'no-access');
  });
});

describe('an attached file', () => {
  let moment;

  beforeEach(async () => {
    moment = await writePhotoMoment(fixation, owner);
    await runTriggers();
  });

  test('is ready', async () => {
    expect(await listData('media')).toMatchObject([{ status: 'ready' }, { status: 'ready' }]);
  });

  test('is removed when an edit takes it off the moment', async () => {
    await writeMoment(fixation, owner, { id: moment.id });
    await runTriggers();
    await expectStoredPhotos();
  });

  test('is not removed by releaseMedia', async () => {
    await callOperation(owner, 'releaseMedia', { fileIds: listPhotoFileIds(moment.photo) });
    await expectStoredPhotos(moment.photo);
  });

  test('stays while its moment is malformed, and is removed with it', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await updateData(`moments/${moment.id}`, { tags: [7], revision: 'malformed' });
    await runTriggers();
    await expectStoredPhotos(moment.photo);

    await deleteData(`moments/${moment.id}`);
    await runTriggers();
    await expectStoredPhotos();
  });
});

test.each([
  ['cover', 'coverId', () => ['fixations', fixation.id, fixation.id]],
  ['avatar', 'avatarId', () => ['users', owner.id, null]],
])('a new %s replaces the previous one', async (kind, field, getParent) => {
  const [collectionName, id, fixationId] = getParent();
  const setPhoto = async () => {
    const photo = await uploadPhoto(server, owner, fixationId, { kind, id });
    await updateData(`${collectionName}/${id}`, { [field]: photo.id });
    await runTriggers();
    return photo;
  };

  await setPhoto();
  await expectStoredPhotos(await setPhoto());
});

test("a file goes with the fixation of its reservation, not its parent's", async () => {
  const photo = await uploadPhoto(server, owner, fixation.id, DRAFT);
  const otherFixation = await createFixation(owner);
  await writeMoment(otherFixation, owner, { id: DRAFT.id, values: { photos: [photo] } });

  await deleteFixation(fixation);
  await runTriggers();

  await expectStoredPhotos();
});

describe("another user's file", () => {
  const WRITE_PARENT = {
    moment: (id, photo) => writeMoment(fixation, editor, { id, values: { photos: [photo] } }),
    message: (id, photo) => writeMessage(fixation, editor, { id, imageId: photo.id }),
  };

  test.each([
    ['moment', 'another-id'],
    ['moment', 'reserved-id'],
    ['message', 'another-id'],
    ['message', 'reserved-id'],
  ])('is not removed with a %s (%s) that names it', async (kind, id) => {
    const photo = await uploadPhoto(server, owner, fixation.id, { kind, id: 'reserved-id' });

    await WRITE_PARENT[kind](id, photo);
    await runTriggers();
    await deleteData(`${kind}s/${id}`);
    await runTriggers();

    await expectStoredPhotos(photo);
  });

  test('is not removed with an account whose avatar and cover name it', async () => {
    const { photo } = await writePhotoMoment(fixation, owner);
    await updateData(`fixations/${(await createFixation(editor)).id}`, { coverId: photo.id });
    await updateData(`users/${editor.id}`, { avatarId: photo.id });
    await runTriggers();

    await callOperation(editor, 'deleteAccount');
    await runTriggers();

    await expectStoredPhotos(photo);
  });

  test('is ignored by releaseMedia', async () => {
    const photo = await uploadPhoto(server, owner, fixation.id, DRAFT);
    await expectNoWrites(() => callOperation(editor, 'releaseMedia', { fileIds: [photo.id] }));
    await expectStoredPhotos(photo);
  });

  test('cannot be reserved again', async () => {
    const reservation = buildReservation(fixation);
    await callOperation(owner, 'reserveMedia', reservation);
    await expectRefusal(editor, 'reserveMedia', reservation, 'no-access');
  });
});

describe('the sweep', () => {
  test('removes an unattached file after 30 days', async () => {
    const photo = await uploadPhoto(server, owner, fixation.id, DRAFT);
    await runScheduledJobs(server, Date.now() + 29 * DAY_MS);
    await expectStoredPhotos(photo);

    await runScheduledJobs(server, Date.now() + 30 * DAY_MS);
    await expectStoredPhotos();
  });

  test('keeps an attached file whose trigger never ran', async () => {
    const { photo } = await writePhotoMoment(fixation, owner);
    await runScheduledJobs(server, Date.now() + 30 * DAY_MS);
    await expectStoredPhotos(photo);
  });

  test('keeps an old reservation whose upload has just resumed', async () => {
    const reservation = buildReservation(fixation, [buildFile({ id: 'resumed' })]);
    await callOperation(owner, 'reserveMedia', reservation);
    await updateData('media/resumed', { createdAt: new Date(Date.now() - 30 * DAY_MS) });

    await callOperation(owner, 'reserveMedia', reservation);
    await runScheduledJobs(server, Date.now());

    expect(await listIds('media')).toEqual(['resumed']);
  });

  test('finishes an interrupted removal and returns the bytes once', async () => {
    const reservation = buildReservation(fixation, [buildFile({ id: 'abandoned' })]);
    await callOperation(owner, 'reserveMedia', reservation);
    jest.spyOn(server.mediaStore, 'remove').mockRejectedValue(new Error('unavailable'));
    await expect(runScheduledJobs(server, Date.now() + 30 * DAY_MS)).rejects.toThrow();
    expect((await readData('media/abandoned')).status).toBe('failed');

    jest.restoreAllMocks();
    await runScheduledJobs(server, Date.now());

    await expectStoredPhotos();
  });
});
