import { File, Paths } from 'expo-file-system';
import { localFileStore } from '@/lib/device/media/localFileStore';
import type { MediaFile } from '@/lib/schemas/media';

function createVideoFile(id: string): MediaFile {
  return {
    id,
    kind: 'video',
    contentType: 'video/quicktime',
    bytes: 7,
    width: 1,
    height: 1,
    durationSec: 1,
  };
}

// jest-expo backs expo-file-system with an in-memory file system.
async function saveVideo(id: string) {
  const source = new File(Paths.cache, 'prepared');
  source.write('content');
  await localFileStore.saveFile(createVideoFile(id), source.uri);
  return source;
}

afterEach(() => localFileStore.removeAllFiles());

test('reads back a saved file', async () => {
  await saveVideo('first');
  expect(await new File(String(await localFileStore.readFile('first'))).text()).toBe('content');
});

test('stores a file in the documents directory with the extension of its type', async () => {
  await saveVideo('first');
  expect(await localFileStore.getFileUrl('first')).toBe(
    new File(Paths.document, 'pending-media', 'first.mov').uri,
  );
});

test('removes only the named files and ignores unknown ids', async () => {
  await saveVideo('first');
  await saveVideo('second');
  await localFileStore.removeFiles(['first', 'unknown']);
  expect(await localFileStore.listFiles()).toEqual([{ id: 'second', savedAt: expect.any(Number) }]);
});

test('removes all files', async () => {
  await saveVideo('first');
  await localFileStore.removeAllFiles();
  expect(await localFileStore.listFiles()).toEqual([]);
  expect(await localFileStore.readFile('first')).toBeNull();
});

test('reports a failed write as device-full', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(saveVideo('first')).rejects.toMatchObject({ code: 'device-full' });
});

test('deletes a temporary source', async () => {
  const source = await saveVideo('first');
  expect(source.exists).toBe(false);
});

test('keeps a file when its save is repeated', async () => {
  const source = await saveVideo('first');
  await localFileStore.saveFile(createVideoFile('first'), source.uri);
  expect(await localFileStore.listFiles()).toMatchObject([{ id: 'first' }]);
});

test('keeps a stored file that is saved under a second id', async () => {
  await saveVideo('first');
  const storedUri = String(await localFileStore.readFile('first'));
  await localFileStore.saveFile(createVideoFile('second'), storedUri);
  expect(await localFileStore.listFiles()).toMatchObject([{ id: 'first' }, { id: 'second' }]);
});
