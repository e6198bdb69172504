import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import type { PhotoType } from '@/lib/device/media/formats/detectFormat';
import { inspectPhoto } from '@/lib/device/media/formats/inspectPhoto';
import { LIMITS } from '@/lib/schemas/limits';
import {
  createHeicPhoto,
  createPhoto,
  createTruncatedJpeg,
  createVideo,
} from '../../../../fixtures';
import { createBufferReader } from './bufferReader';

function inspectBuffer(buffer: Buffer, contentType: PhotoType = 'image/jpeg') {
  return inspectPhoto(createBufferReader(buffer), contentType);
}

describe.each(['jpeg', 'png', 'webp', 'gif', 'avif', 'heic'] as const)('a %s photo', (format) => {
  async function encodePhoto() {
    if (format === 'heic') return createHeicPhoto().buffer;
    const photo = await createPhoto({ width: 64, height: 64, hasNoise: true });
    return sharp(photo.buffer).toFormat(format).toBuffer();
  }

  test('is accepted when complete', async () => {
    expect(await inspectBuffer(await encodePhoto(), `image/${format}`)).toEqual({
      captureTime: null,
    });
  });

  test('is refused when truncated', async () => {
    const truncated = (await encodePhoto()).subarray(0, -20);
    await expect(inspectBuffer(truncated, `image/${format}`)).rejects.toMatchObject({
      code: 'photo-damaged',
    });
  });
});

test('accepts a motion photo, which has a video after its end marker', async () => {
  const motionPhoto = Buffer.concat([(await createPhoto()).buffer, createVideo().buffer]);
  expect(await inspectBuffer(motionPhoto)).toEqual({ captureTime: null });
});

test('refuses a truncated JPEG whose embedded thumbnail has an end marker', async () => {
  const { buffer } = await createTruncatedJpeg();
  const thumbnailSegment = Buffer.from('ffe10006ffd8ffd9', 'hex');
  const photo = Buffer.concat([buffer.subarray(0, 2), thumbnailSegment, buffer.subarray(2)]);
  await expect(inspectBuffer(photo)).rejects.toMatchObject({ code: 'photo-damaged' });
});

test('refuses an oversized photo without reading it', async () => {
  const reader = { size: LIMITS.photoBytes + 1, readBytes: jest.fn() };
  await expect(inspectPhoto(reader, 'image/jpeg')).rejects.toMatchObject({
    code: 'photo-too-large',
  });
  expect(reader.readBytes).not.toHaveBeenCalled();
});

describe('the capture time', () => {
  const localDateTime = '2022-08-14T14:12:31';

  test.each([
    ['+03:00', '+03:00'],
    [null, null],
    ['+99:00', null],
  ])('reads the offset %s as %s', async (utcOffset, expectedOffset) => {
    const { buffer } = await createPhoto({ captureTime: { localDateTime, utcOffset } });
    expect(await inspectBuffer(buffer)).toEqual({
      captureTime: { localDateTime, utcOffset: expectedOffset },
    });
  });

  test.each(['0000-00-00T00:00:00', '2022-02-30T10:00:00'])('is null for %s', async (value) => {
    const { buffer } = await createPhoto({
      captureTime: { localDateTime: value, utcOffset: null },
    });
    expect(await inspectBuffer(buffer)).toEqual({ captureTime: null });
  });

  const samplesDirectory = process.env.PHOTO_SAMPLES ?? '';
  const testWithSamples = samplesDirectory ? test : test.skip;

  testWithSamples("is read from a real camera's photo (needs PHOTO_SAMPLES)", async () => {
    const buffer = readFileSync(join(samplesDirectory, 'HMD_Nokia_8.3_5G.jpg'));
    expect(await inspectBuffer(buffer)).toEqual({
      captureTime: { localDateTime, utcOffset: '+03:00' },
    });
  });
});
