import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomBytes } from 'node:crypto';
import { exportStorage } from '@/lib/device/exportStorage';
import { createExporter } from '@/lib/export/createExporter';
import { RANGE_BYTES } from '@/lib/export/download';
import { createTemporaryFile, removeAbandonedFiles } from '@/lib/export/temporaryFiles';
import { openArchive } from './archive';
import { buildPhotoDocuments, getPhotoPath } from './documents';
import { createBuildOptions, createRangeFetch } from './harness';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// jest-expo backs expo-file-system with an in-memory file system.
function buildPart(contentsById = { photo: Buffer.from('photo') }, options = {}) {
  globalThis.fetch = createRangeFetch(contentsById);
  const exporter = createExporter(
    { kind: 'fixation', id: 'trips' },
    {
      source: { fetchFixation: async () => buildPhotoDocuments(contentsById) },
      getMediaUrl: async (fileId) => fileId,
      createFile: createTemporaryFile,
    },
  );
  return exporter.buildPart(1, createBuildOptions(options));
}

afterEach(() => {
  jest.useRealTimers().restoreAllMocks().clearAllMocks();
  new Directory(Paths.cache, 'exports').delete();
});

test('the share sheet gets a named ZIP that holds the media', async () => {
  const large = randomBytes(RANGE_BYTES + 5);
  const { file, fileName } = await buildPart({ large });
  await file.saveAs(fileName);

  const [uri, options] = shareAsync.mock.calls[0];
  expect(uri).toMatch(/\/Heartwood-Trips-\d{4}-\d\d-\d\d\.zip$/);
  expect(options).toEqual({ mimeType: 'application/zip' });
  const archive = openArchive(await new File(uri).bytes());
  expect(archive.readBytes(getPhotoPath('large')).equals(large)).toBe(true);
});

test('a part can be shared again after the sheet is dismissed', async () => {
  const { file, fileName, bytes } = await buildPart();
  await file.saveAs(fileName);
  await file.saveAs(fileName);
  expect(new File(shareAsync.mock.calls[1][0]).size).toBe(bytes);
});

test('a shared file stays for the receiving app and is removed afterwards', async () => {
  const { file, fileName } = await buildPart();
  await file.saveAs(fileName);
  jest.useFakeTimers();
  await file.remove();
  expect(await exportStorage.listFileIds()).toHaveLength(1);
  await jest.runAllTimersAsync();
  expect(await exportStorage.listFileIds()).toEqual([]);
});

test('cancelling leaves no file', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(buildPart(undefined, options)).rejects.toThrow('aborted');
  expect(await exportStorage.listFileIds()).toEqual([]);
});

test('a full disk is reported, and the file is closed and removed', async () => {
  const handle = {
    writeBytes: () => {
      throw new Error('No space left on device');
    },
    close: jest.fn(),
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
  await expect(buildPart()).rejects.toMatchObject({ code: 'device-full' });
  expect(handle.close).toHaveBeenCalledTimes(1);
  expect(await exportStorage.listFileIds()).toEqual([]);
});

test('a file that a killed app left is removed, and one in use is kept', async () => {
  await createTemporaryFile();
  const idsInUse = await exportStorage.listFileIds();
  await exportStorage.createFile('abandoned');
  await removeAbandonedFiles();
  expect(await exportStorage.listFileIds()).toEqual(idsInUse);
});
