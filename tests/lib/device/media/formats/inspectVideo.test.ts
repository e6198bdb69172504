import type { VideoType } from '@/lib/device/media/formats/detectFormat';
import { inspectVideo } from '@/lib/device/media/formats/inspectVideo';
import { LIMITS } from '@/lib/schemas/limits';
import {
  createFourMinuteVideo,
  createVideo,
  createWebmVideo,
  VIDEO_LOCATION,
} from '../../../../fixtures';
import { createBox, createFullBox, encodeUint32, findBoxBody } from '../../../../fixtures/boxes';
import { CLIP_TIMESCALE } from '../../../../fixtures/clips';
import { applyPatches, createBufferReader } from './bufferReader';

function inspectBuffer(buffer: Buffer, contentType: VideoType = 'video/mp4') {
  return inspectVideo(createBufferReader(buffer), contentType);
}

async function removeMetadata(buffer: Buffer, contentType?: VideoType) {
  return applyPatches(buffer, (await inspectBuffer(buffer, contentType)).metadataPatches);
}

describe('limits', () => {
  test('refuses a four-minute video', async () => {
    await expect(inspectBuffer(createFourMinuteVideo().buffer)).rejects.toMatchObject({
      code: 'video-too-long',
    });
  });

  test('clamps a duration that is a few frames over the limit', async () => {
    const { durationSec } = await inspectBuffer(createVideo({ durationSec: 180.4 }).buffer);
    expect(durationSec).toBe(180);
  });

  test('refuses an oversized video without reading it', async () => {
    const reader = { size: LIMITS.videoBytes + 1, readBytes: jest.fn() };
    await expect(inspectVideo(reader, 'video/mp4')).rejects.toMatchObject({
      code: 'video-too-large',
    });
    expect(reader.readBytes).not.toHaveBeenCalled();
  });

  test('reads only the headers of a 1 GB video', async () => {
    const openEndedMediaHeader = Buffer.from('\0\0\0\0mdat');
    const headers = Buffer.concat([createVideo().buffer, openEndedMediaHeader]);
    const readBytes = jest.fn(createBufferReader(headers).readBytes);
    await inspectVideo({ size: LIMITS.videoBytes, readBytes }, 'video/mp4');
    const requestedBytes = readBytes.mock.calls.reduce((total, [, length]) => total + length, 0);
    expect(requestedBytes).toBeLessThan(1_000_000);
  });
});

describe('an MP4', () => {
  test('reports its size and duration', async () => {
    expect(await inspectBuffer(createVideo().buffer)).toMatchObject({
      size: { width: 160, height: 120 },
      durationSec: 2,
    });
  });

  test.each([VIDEO_LOCATION, '©xyz', 'loci', 'ISO6709', 'xmpmeta', 'gpmd', 'VideoHandler'])(
    'loses %s',
    async (text) => {
      const { buffer } = createVideo();
      expect(buffer.includes(text, 0, 'latin1')).toBe(true);
      expect((await removeMetadata(buffer)).includes(text, 0, 'latin1')).toBe(false);
    },
  );

  test('loses a trailer that is not a box', async () => {
    const buffer = Buffer.concat([createVideo().buffer, Buffer.from(VIDEO_LOCATION)]);
    expect((await removeMetadata(buffer)).includes(VIDEO_LOCATION)).toBe(false);
  });

  test('loses its creation time', async () => {
    const { buffer } = createVideo();
    findBoxBody(buffer, 'mvhd').writeUInt32BE(3_800_000_000, 4);
    expect(findBoxBody(await removeMetadata(buffer), 'mvhd').readUInt32BE(4)).toBe(0);
  });

  test('keeps its rotation', async () => {
    const stored = await removeMetadata(createVideo({ isRotated: true }).buffer);
    expect((await inspectBuffer(stored)).size).toEqual({ width: 120, height: 160 });
  });

  test.each(['mdat', 'stbl'])('keeps the %s box of its video track', async (type) => {
    const { buffer } = createVideo();
    expect(findBoxBody(await removeMetadata(buffer), type)).toEqual(findBoxBody(buffer, type));
  });

  test.each([40, 1_000, 5_500])('is refused when truncated to %i bytes', async (length) => {
    await expect(inspectBuffer(createVideo().buffer.subarray(0, length))).rejects.toMatchObject({
      code: 'video-damaged',
    });
  });

  test('is refused when its GPS samples lie outside the media data', async () => {
    const { buffer } = createVideo();
    buffer.writeUInt32BE(0, buffer.lastIndexOf('stco') + 12);
    await expect(inspectBuffer(buffer)).rejects.toMatchObject({ code: 'video-damaged' });
  });

  test('is refused when it has only audio', async () => {
    const { buffer } = createVideo();
    findBoxBody(buffer, 'hdlr').write('soun', 8);
    await expect(inspectBuffer(buffer)).rejects.toMatchObject({ code: 'file-unsupported' });
  });
});

describe('a fragmented MP4', () => {
  const VIDEO_TRACK_ID = 1;
  const GPS_TRACK_ID = 2;

  /** The two-second video, then a fragment with one ten-second `sample` of the track. */
  function createFragmentedVideo(trackId: number, sample: string) {
    const { buffer } = createVideo();
    const defaults = createFullBox(
      'trex',
      encodeUint32(trackId, 1, 10 * CLIP_TIMESCALE, sample.length, 0),
    );
    const createFragment = (dataOffset: number) =>
      createBox(
        'moof',
        createBox(
          'traf',
          createFullBox('tfhd', encodeUint32(trackId)),
          createBox('trun', encodeUint32(1, 1, dataOffset)),
        ),
      );
    return Buffer.concat([
      buffer.subarray(0, buffer.indexOf('moov') - 4),
      createBox('moov', findBoxBody(buffer, 'moov'), createBox('mvex', defaults)),
      createFragment(createFragment(0).length + 8),
      createBox('mdat', sample),
    ]);
  }

  test('counts its fragments in its duration', async () => {
    const { durationSec } = await inspectBuffer(createFragmentedVideo(VIDEO_TRACK_ID, 'frame'));
    expect(durationSec).toBe(12);
  });

  test('loses the GPS samples in its fragments', async () => {
    const stored = await removeMetadata(createFragmentedVideo(GPS_TRACK_ID, VIDEO_LOCATION));
    expect(stored.subarray(-VIDEO_LOCATION.length)).toEqual(Buffer.alloc(VIDEO_LOCATION.length));
  });
});

describe('a WebM', () => {
  const { buffer } = createWebmVideo();

  test('reports the time of its last block when it declares no duration', async () => {
    expect(await inspectBuffer(buffer, 'video/webm')).toMatchObject({
      size: { width: 160, height: 120 },
      durationSec: 1.9,
    });
  });

  test('loses its location', async () => {
    expect(buffer.includes(VIDEO_LOCATION)).toBe(true);
    expect((await removeMetadata(buffer, 'video/webm')).includes(VIDEO_LOCATION)).toBe(false);
  });

  test('stays well-formed without its metadata', async () => {
    const stored = await removeMetadata(buffer, 'video/webm');
    expect((await inspectBuffer(stored, 'video/webm')).durationSec).toBe(1.9);
  });

  test('is refused when truncated', async () => {
    await expect(inspectBuffer(buffer.subarray(0, -100), 'video/webm')).rejects.toMatchObject({
      code: 'video-damaged',
    });
  });
});
