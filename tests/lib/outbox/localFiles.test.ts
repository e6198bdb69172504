import { DAY_MS } from '@/lib/domain/days';
import { listFileIds } from '@/lib/domain/documentIds';
import { AppError } from '@/lib/domain/errors';
import { createPreparedPhoto, createTarget, saveMoment } from './support/drafts';
import { createMemoryDisk } from './support/memoryDisk';
import { FIXATION, openOutbox } from './support/openOutbox';

let disk;
let outbox;
beforeEach(async () => {
  jest.useFakeTimers();
  disk = createMemoryDisk();
  outbox = await openOutbox(disk);
});

async function queuePhotoMoment(targetOutbox) {
  const target = createTarget(FIXATION);
  const photo = createPreparedPhoto();
  await saveMoment(targetOutbox, target, 'Ferry', { newPhotos: [photo] });
  await targetOutbox.flush();
  return { draftId: target.id, fileIds: listFileIds(photo.ref.id) };
}

function truncateRecords() {
  for (const [key, json] of disk.records) disk.records.set(key, json.slice(0, -1));
}

test('discarding a draft offline removes its files at once', async () => {
  const { draftId } = await queuePhotoMoment(outbox);
  await outbox.discardDraft(draftId);
  expect(disk.files.size).toBe(0);
});

test('a photo whose thumbnail does not fit on the disk leaves no file', async () => {
  disk.fileStore.saveFile = jest
    .fn()
    .mockImplementationOnce(disk.fileStore.saveFile)
    .mockRejectedValue(new AppError('device-full'));

  await expect(queuePhotoMoment(outbox)).rejects.toMatchObject({ code: 'device-full' });
  expect(disk.files.size).toBe(0);
});

test("the sweep removes the files of a post whose record was not written, and keeps a draft's", async () => {
  const { fileIds } = await queuePhotoMoment(outbox);
  disk.storage.setItem = jest.fn().mockRejectedValue(new Error('Quota exceeded'));
  const post = { fixationId: FIXATION.id, momentId: null, text: '' };
  await expect(outbox.submitPost(post, createPreparedPhoto())).rejects.toThrow();
  jest.setSystemTime(Date.now() + DAY_MS);

  await outbox.removeOrphanFiles();

  expect([...disk.files.keys()]).toEqual(fileIds);
});

test('the sweep keeps a file that was saved a moment ago', async () => {
  const [{ file, source }] = createPreparedPhoto().files;
  await disk.fileStore.saveFile(file, source);

  await outbox.removeOrphanFiles();

  expect([...disk.files.keys()]).toEqual([file.id]);
});

test('the sweep keeps the files of an unreadable draft', async () => {
  const { fileIds } = await queuePhotoMoment(outbox);
  truncateRecords();
  jest.setSystemTime(Date.now() + DAY_MS);

  await (await openOutbox(disk)).removeOrphanFiles();

  expect([...disk.files.keys()]).toEqual(fileIds);
});

test('erasing removes an unreadable draft and its files', async () => {
  await queuePhotoMoment(outbox);
  truncateRecords();

  await (await openOutbox(disk)).erase();

  expect([disk.records.size, disk.files.size]).toEqual([0, 0]);
});

test("erasing keeps another account's draft and files", async () => {
  await queuePhotoMoment(outbox);
  const { draftId, fileIds } = await queuePhotoMoment(await openOutbox(disk, { userId: 'user-2' }));

  await outbox.erase();

  expect([...disk.records.keys()]).toEqual([`draft:user-2:${draftId}`]);
  expect([...disk.files.keys()]).toEqual(fileIds);
});
