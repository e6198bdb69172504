import { File, Paths } from 'expo-file-system';
import { prepareMedia } from '@/lib/device/media/prepareMedia';
import { getThumbnailId } from '@/lib/domain/documentIds';
import { mediaFileSchema, mediaRefSchema } from '@/lib/schemas/media';
import {
  createEmptyFile,
  createFourMinuteVideo,
  createPhoto,
  createTextFileNamedJpg,
  createTruncatedJpeg,
  createVideo,
  VIDEO_LOCATION,
  type FilePayload,
} from '../../../fixtures';
import {
  manipulatorModule,
  sizesByUri,
  THUMBHASH,
  unreleasedObjects,
  videoDecoder,
} from './nativeMediaMocks';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image', () => jest.requireActual('./nativeMediaMocks').imageModule);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('./nativeMediaMocks').manipulatorModule,
);
jest.mock('expo-video', () => jest.requireActual('./nativeMediaMocks').videoModule);

const OPTIONS = { allowsVideo: true, maxEdgePixels: 2560 };
const CAPTURE_TIME = { localDateTime: '2022-08-14T14:12:31', utcOffset: '+03:00' };

function writePickedFile({ name, buffer }: FilePayload, directory = Paths.cache) {
  const file = new File(directory, name);
  file.write(new Uint8Array(buffer));
  return { source: file.uri, name };
}

async function writeDecodablePhoto(name = 'photo.jpg') {
  const picked = writePickedFile(await createPhoto({ name, captureTime: CAPTURE_TIME }));
  sizesByUri.set(picked.source, { width: 3024, height: 4032 });
  return picked;
}

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
  sizesByUri.clear();
  unreleasedObjects.clear();
  videoDecoder.frameSize = { width: 1920, height: 1080 };
});

describe('a photo', () => {
  test('becomes a resized JPEG and a thumbnail', async () => {
    const { ref, files } = await prepareMedia(await writeDecodablePhoto(), OPTIONS);
    expect(files.map(({ file }) => mediaFileSchema.parse(file))).toMatchObject([
      { id: ref.id, contentType: 'image/jpeg', width: 1920, height: 2560 },
      { id: getThumbnailId(ref.id), contentType: 'image/jpeg', width: 675, height: 900 },
    ]);
  });

  test('has a valid reference with a placeholder', async () => {
    const { ref } = await prepareMedia(await writeDecodablePhoto(), OPTIONS);
    expect(mediaRefSchema.parse(ref)).toMatchObject({ kind: 'photo', placeholder: THUMBHASH });
  });

  test('reports the bytes of each prepared file', async () => {
    const { files } = await prepareMedia(await writeDecodablePhoto(), OPTIONS);
    expect(files.map(({ file }) => file.bytes)).toEqual(
      files.map(({ source }) => new File(String(source)).size),
    );
  });

  test('reports its capture time', async () => {
    const { captureTime } = await prepareMedia(await writeDecodablePhoto(), OPTIONS);
    expect(captureTime).toEqual(CAPTURE_TIME);
  });

  test('has a thumbnail no larger than itself', async () => {
    const { files } = await prepareMedia(await writeDecodablePhoto(), {
      ...OPTIONS,
      maxEdgePixels: 512,
    });
    expect(files.map(({ file }) => file.height)).toEqual([512, 512]);
  });

  test('leaves only its prepared files in the cache', async () => {
    const { files } = await prepareMedia(await writeDecodablePhoto(), OPTIONS);
    const cachedUris = Paths.cache.list().map(({ uri }) => uri);
    expect(new Set(cachedUris)).toEqual(new Set(files.map(({ source }) => source)));
  });
});

describe('a video', () => {
  test('is stored without its location', async () => {
    const video = createVideo();
    const { files } = await prepareMedia(writePickedFile(video), OPTIONS);
    const stored = Buffer.from(await new File(String(files[0]?.source)).bytes());
    expect(stored).toHaveLength(video.buffer.length);
    expect(stored.includes(VIDEO_LOCATION)).toBe(false);
  });

  test('has a poster from the frame that the player decodes', async () => {
    const { files } = await prepareMedia(writePickedFile(createVideo()), OPTIONS);
    expect(files.map(({ file }) => mediaFileSchema.parse(file))).toMatchObject([
      { kind: 'video', contentType: 'video/mp4', durationSec: 2 },
      { kind: 'photo', contentType: 'image/jpeg', width: 900, height: 506 },
    ]);
  });

  test('has a blank poster when the device lacks its codec', async () => {
    videoDecoder.frameSize = null;
    const { files } = await prepareMedia(writePickedFile(createVideo()), OPTIONS);
    expect(files[1]?.file).toMatchObject({ contentType: 'image/jpeg', width: 160, height: 120 });
  });

  test('is refused where only photos are allowed', async () => {
    await expect(
      prepareMedia(writePickedFile(createVideo()), { ...OPTIONS, allowsVideo: false }),
    ).rejects.toMatchObject({ code: 'photo-only' });
  });

  test('is left unchanged when it lies outside the cache', async () => {
    const video = createVideo();
    const picked = writePickedFile(video, Paths.document);
    await prepareMedia(picked, OPTIONS);
    expect(Buffer.from(await new File(picked.source).bytes())).toEqual(video.buffer);
  });
});

test.each([
  ['an empty file', 'file-empty', createEmptyFile],
  ['a text file named .jpg', 'file-unsupported', createTextFileNamedJpg],
  ['a truncated JPEG', 'photo-damaged', createTruncatedJpeg],
  ['a four-minute video', 'video-too-long', createFourMinuteVideo],
])('refuses %s with %s, even if it is decodable', async (_title, code, createFile) => {
  const picked = writePickedFile(await createFile());
  sizesByUri.set(picked.source, { width: 800, height: 600 });
  await expect(prepareMedia(picked, OPTIONS)).rejects.toMatchObject({ code });
});

test('releases every native object after a photo and a video', async () => {
  await prepareMedia(await writeDecodablePhoto(), OPTIONS);
  await prepareMedia(writePickedFile(createVideo()), OPTIONS);
  expect(unreleasedObjects.size).toBe(0);
});

test('releases every native object after a decoder failure', async () => {
  await expect(prepareMedia(writePickedFile(await createPhoto()), OPTIONS)).rejects.toMatchObject({
    code: 'photo-damaged',
  });
  expect(unreleasedObjects.size).toBe(0);
});

test('decodes a third photo only after another has finished', async () => {
  const photos = await Promise.all(['1.jpg', '2.jpg', '3.jpg'].map(writeDecodablePhoto));
  const manipulate = jest.spyOn(manipulatorModule.ImageManipulator, 'manipulate');
  const results = photos.map((photo) => prepareMedia(photo, OPTIONS));
  await Promise.race(results);
  expect(manipulate).not.toHaveBeenCalledWith(photos[2]?.source);
  await Promise.all(results);
  expect(manipulate).toHaveBeenCalledWith(photos[2]?.source);
});
