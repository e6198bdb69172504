import { randomBytes } from 'node:crypto';
import { AppError } from '@/lib/domain/errors';
import { RANGE_BYTES } from '@/lib/export/download';
import { buildDocuments, getPhotoPath } from './documents';
import { createHarness } from './harness';

const THREE_PHOTOS = { a: randomBytes(60_000), b: randomBytes(60_000), c: randomBytes(60_000) };
const ONE_PHOTO_PER_PART = { maxPartBytes: 100_000 };
const LARGE_FILE = randomBytes(2 * RANGE_BYTES + 5);

afterEach(() => jest.restoreAllMocks());

test('the manifest is versioned and lists every other file with its size', async () => {
  const { archive } = await createHarness(THREE_PHOTOS).buildPart();
  const otherPaths = archive.paths.filter((path) => path !== 'manifest.json');
  expect(archive.readJson('manifest.json')).toMatchObject({
    format: 'heartwood-export',
    version: 1,
    partCount: 1,
    fixations: [{ id: 'trips', name: 'Trips', directory: 'Trips', momentCount: 1 }],
    files: otherPaths.map((path) => ({ path, bytes: archive.readBytes(path).length })),
    missingFiles: [],
  });
});

test('a large export splits into valid archives that hold each file once', async () => {
  const { buildPart } = createHarness(THREE_PHOTOS, ONE_PHOTO_PER_PART);
  for (const [index, [id, content]] of Object.entries(THREE_PHOTOS).entries()) {
    const { archive, fileName, bytes } = await buildPart(index + 1);
    expect(fileName).toContain(`-part-${index + 1}-of-3.zip`);
    expect(bytes).toBeLessThanOrEqual(ONE_PHOTO_PER_PART.maxPartBytes);
    expect(archive.paths.filter((path) => path.endsWith('.jpg'))).toEqual([getPhotoPath(id)]);
    expect(archive.readBytes(getPhotoPath(id)).equals(content)).toBe(true);
  }
});

test("the last part's manifest reports a file that an earlier part lacks", async () => {
  const { buildPart, fetchMock } = createHarness(THREE_PHOTOS, ONE_PHOTO_PER_PART);
  fetchMock.mockResolvedValueOnce(new Response(null, { status: 404 }));
  const firstPart = await buildPart(1);
  await buildPart(2);
  const lastPart = await buildPart(3);
  expect(firstPart.archive.paths).toContain('manifest-part-1.json');
  expect(lastPart.archive.readJson('manifest.json').missingFiles).toMatchObject([{ id: 'a' }]);
});

test('building a part again clears the report of a file that now arrives', async () => {
  const { buildPart, fetchMock } = createHarness(THREE_PHOTOS, ONE_PHOTO_PER_PART);
  await buildPart(1);
  fetchMock.mockResolvedValueOnce(new Response(null, { status: 404 }));
  expect((await buildPart(2)).missingFiles).toHaveLength(1);
  expect((await buildPart(2)).missingFiles).toEqual([]);
});

test('a file of several ranges arrives whole, in writes smaller than a range', async () => {
  const { archive, file } = await createHarness({ large: LARGE_FILE }).buildPart();
  expect(archive.readBytes(getPhotoPath('large')).equals(LARGE_FILE)).toBe(true);
  expect(Math.max(...file.chunks.map(({ length }) => length))).toBeLessThan(RANGE_BYTES);
});

test('only the archive stays on disk after a build', async () => {
  const { buildPart, files } = createHarness({ large: LARGE_FILE });
  const { file } = await buildPart();
  await file.remove();
  expect(files.size).toBe(0);
});

test('progress only rises, also within one large file', async () => {
  const fractions = [];
  const onProgress = ({ fraction }) => fractions.push(fraction);
  await createHarness({ large: LARGE_FILE }).buildPart(1, { onProgress });
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.filter((fraction) => fraction > 0.1 && fraction < 0.9)).not.toEqual([]);
  expect(fractions.at(-1)).toBeCloseTo(1, 1);
});

test('cancelling stops the download and leaves no file', async () => {
  const { buildPart, files, fetchMock } = createHarness({ large: LARGE_FILE });
  const controller = new AbortController();
  const onProgress = ({ fraction }) => fraction > 0 && controller.abort();
  await expect(buildPart(1, { signal: controller.signal, onProgress })).rejects.toThrow('aborted');
  expect(fetchMock).toHaveBeenCalledTimes(1);
  expect(files.size).toBe(0);
});

test('a full disk ends the export and leaves no file', async () => {
  const { buildPart, files, failWrites } = createHarness({ large: LARGE_FILE });
  failWrites(new AppError('device-full'));
  await expect(buildPart()).rejects.toMatchObject({ code: 'device-full' });
  expect(files.size).toBe(0);
});

test('a failed query ends the export instead of leaving moments out', async () => {
  const source = { fetchFixation: () => Promise.reject(new AppError('unreachable')) };
  const { buildPart, files } = createHarness({}, { source });
  await expect(buildPart()).rejects.toMatchObject({ code: 'unreachable' });
  expect(files.size).toBe(0);
});

test("an account's fixations get separate directories whatever their names", async () => {
  const names = ['../x', 'X', 'Media'];
  const source = {
    fetchAccount: async () => ({
      user: { displayName: 'Ada' },
      tree: null,
      highlights: [],
      reviews: [],
      fixations: names.map((id) => ({ id })),
    }),
    fetchFixation: async (id) => buildDocuments({ id, name: id }),
  };
  const scope = { kind: 'account', id: 'ada' };
  const { archive } = await createHarness({}, { scope, source }).buildPart();
  expect(archive.paths.filter((path) => path.endsWith('journal.json'))).toEqual([
    'x/journal.json',
    'X (2)/journal.json',
    'Media (2)/journal.json',
  ]);
});
