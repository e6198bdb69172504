import sharp from 'sharp';
import { detectFormat } from '@/lib/device/media/formats/detectFormat';
import {
  createHeicPhoto,
  createHevcVideo,
  createPhoto,
  createTextFileNamedJpg,
  createVideo,
  createWebmVideo,
} from '../../../../fixtures';
import { createBufferReader } from './bufferReader';

test.each(['jpeg', 'png', 'webp', 'gif', 'avif'] as const)('detects image/%s', async (format) => {
  const photo = await createPhoto({ width: 64, height: 64 });
  const buffer = await sharp(photo.buffer).toFormat(format).toBuffer();
  expect(await detectFormat(createBufferReader(buffer))).toEqual({
    kind: 'photo',
    contentType: `image/${format}`,
  });
});

test.each([
  ['image/heic', 'photo', createHeicPhoto()],
  ['video/mp4', 'video', createVideo()],
  ['video/quicktime', 'video', createHevcVideo()],
  ['video/webm', 'video', createWebmVideo()],
])('detects %s', async (contentType, kind, { buffer }) => {
  expect(await detectFormat(createBufferReader(buffer))).toEqual({ kind, contentType });
});

test('detects no format in a text file', async () => {
  expect(await detectFormat(createBufferReader(createTextFileNamedJpg().buffer))).toBeNull();
});
