import { randomBytes } from 'node:crypto';
import { REQUEST_TIMEOUT_MS } from '@/lib/data/timeouts';
import { AppError } from '@/lib/domain/errors';
import { RANGE_BYTES } from '@/lib/export/download';
import { buildPhotoDocuments, getPhotoPath } from './documents';
import { createHarness } from './harness';

const PHOTO = Buffer.from('photo');

function createPendingResponse() {
  return new Promise(() => {});
}

/** Skips the timeouts and the delays between attempts. */
async function buildWithFakeTimers({ buildPart }) {
  let isSettled = false;
  const build = buildPart().finally(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(1_000);
  return build;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers().restoreAllMocks());

test.each([
  ['status 404', 'not-found', async () => new Response(null, { status: 404 })],
  ['status 500', 'download-failed', async () => new Response(null, { status: 500 })],
  ['a short body', 'download-failed', async () => new Response('pho')],
  ['a long body', 'download-failed', async () => new Response('<html>Sign in to Wi-Fi</html>')],
  ['a network error', 'unreachable', () => Promise.reject(new TypeError('Failed to fetch'))],
  ['no response', 'unreachable', createPendingResponse],
  ['a stalled body', 'unreachable', async () => new Response(new ReadableStream())],
])(
  'a file that gets %s is reported as %s and the next is exported',
  async (_name, reason, respond) => {
    const harness = createHarness({ broken: PHOTO, intact: PHOTO });
    harness.fetchMock.mockImplementation((url, init) =>
      url === 'broken' ? respond() : harness.serveRange(url, init),
    );
    const { archive, missingFiles } = await buildWithFakeTimers(harness);
    expect(missingFiles).toMatchObject([{ id: 'broken', path: getPhotoPath('broken'), reason }]);
    expect(archive.readJson('manifest.json').missingFiles).toEqual(missingFiles);
    expect(archive.paths.filter((path) => path.endsWith('.jpg'))).toEqual([getPhotoPath('intact')]);
  },
);

test('a file without a media document is reported and not requested', async () => {
  const documents = { ...buildPhotoDocuments({ photo: PHOTO }), media: [] };
  const harness = createHarness({}, { source: { fetchFixation: async () => documents } });
  const { missingFiles } = await buildWithFakeTimers(harness);
  expect(missingFiles).toMatchObject([{ id: 'photo', reason: 'not-found' }]);
  expect(harness.fetchMock).not.toHaveBeenCalled();
});

test('without a media store the documents are exported and the files are reported', async () => {
  const getMediaUrl = () => Promise.reject(new AppError('media-unavailable'));
  const part = await buildWithFakeTimers(createHarness({ photo: PHOTO }, { getMediaUrl }));
  expect(part.archive.paths).toContain('Trips/journal.json');
  expect(part).toMatchObject({
    missingFiles: [{ reason: 'media-unavailable' }],
    isRetryable: false,
  });
});

test('an expired URL is replaced', async () => {
  const getMediaUrl = jest.fn().mockResolvedValueOnce('expired').mockResolvedValue('photo');
  const harness = createHarness({ photo: PHOTO }, { getMediaUrl });
  harness.fetchMock.mockResolvedValueOnce(new Response(null, { status: 403 }));
  const { archive } = await buildWithFakeTimers(harness);
  expect(archive.readBytes(getPhotoPath('photo'))).toEqual(PHOTO);
});

test('a slow download that keeps delivering does not time out', async () => {
  const harness = createHarness({ photo: PHOTO });
  const remainingBytes = [...PHOTO];
  const body = new ReadableStream({
    async pull(controller) {
      await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS / 2));
      controller.enqueue(Uint8Array.of(remainingBytes.shift()));
      if (remainingBytes.length === 0) controller.close();
    },
  });
  harness.fetchMock.mockResolvedValueOnce(new Response(body));
  const { archive } = await buildWithFakeTimers(harness);
  expect(archive.readBytes(getPhotoPath('photo'))).toEqual(PHOTO);
  expect(harness.fetchMock).toHaveBeenCalledTimes(1);
});

test('a file that fails after its first range leaves no truncated entry', async () => {
  const harness = createHarness({ large: randomBytes(RANGE_BYTES + 1) });
  harness.fetchMock
    .mockImplementationOnce(harness.serveRange)
    .mockImplementation(createPendingResponse);
  const { archive, missingFiles } = await buildWithFakeTimers(harness);
  expect(archive.paths).not.toContain(getPhotoPath('large'));
  expect(missingFiles).toMatchObject([{ id: 'large', reason: 'unreachable' }]);
});

test('on a stalled connection every file is reported after only the first four are tried', async () => {
  const ids = Array.from({ length: 30 }, (_, index) => `photo-${index}`);
  const harness = createHarness(Object.fromEntries(ids.map((id) => [id, PHOTO])));
  harness.fetchMock.mockImplementation(createPendingResponse);
  const { missingFiles, isRetryable } = await buildWithFakeTimers(harness);
  expect(missingFiles.map(({ id }) => id)).toEqual(ids);
  expect(new Set(harness.fetchMock.mock.calls.map(([url]) => url)).size).toBe(4);
  expect(isRetryable).toBe(true);
});
