import { listFileIds } from '@/lib/domain/documentIds';
import { createPreparedPhoto, createTarget, saveMoment } from './support/drafts';
import { createMemoryDisk } from './support/memoryDisk';
import { createOfflineBackend, FIXATION, openOutbox } from './support/openOutbox';

let backend;
let mediaStore;
let outbox;
let target;
let photo;

beforeEach(async () => {
  jest.useFakeTimers();
  backend = createOfflineBackend();
  backend.reserveMedia.mockResolvedValue();
  backend.releaseMedia.mockResolvedValue();
  mediaStore = { upload: jest.fn() };
  outbox = await openOutbox(createMemoryDisk(), { backend, mediaStore });
  target = createTarget(FIXATION);
  photo = createPreparedPhoto();
});

async function attemptSave(newPhoto) {
  await saveMoment(outbox, target, 'Ferry', { newPhotos: [newPhoto] });
  await jest.advanceTimersByTimeAsync(0);
}

test('a replaced photo is released before its replacement is reserved', async () => {
  await attemptSave(photo);
  await attemptSave(createPreparedPhoto());

  expect(backend.releaseMedia.mock.calls).toEqual([[listFileIds(photo.ref.id)]]);
  expect(backend.releaseMedia.mock.invocationCallOrder[0]).toBeLessThan(
    backend.reserveMedia.mock.invocationCallOrder[1],
  );
});

test('a moment is written although its removed photo cannot be released', async () => {
  await attemptSave(photo);
  backend.releaseMedia.mockRejectedValue(new Error('unavailable'));
  backend.writeMoment.mockClear();

  await saveMoment(outbox, target, 'No photo');
  await jest.advanceTimersByTimeAsync(0);

  expect(backend.writeMoment).toHaveBeenCalledTimes(1);
});

test('erasing the outbox releases the files of an unsent draft', async () => {
  await attemptSave(photo);
  await outbox.erase();
  expect(backend.releaseMedia).toHaveBeenCalledWith(listFileIds(photo.ref.id));
});

test('discarding a draft during one upload cancels its other uploads', async () => {
  mediaStore.upload.mockImplementationOnce(() => outbox.discardDraft(target.id));
  await attemptSave(photo);
  expect(mediaStore.upload).toHaveBeenCalledTimes(1);
});

test('a photo that a newer save removes is not uploaded any further', async () => {
  mediaStore.upload.mockImplementationOnce(() => saveMoment(outbox, target, 'No photo'));
  await attemptSave(photo);
  expect(mediaStore.upload).toHaveBeenCalledTimes(1);
});
