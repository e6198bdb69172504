import { AppError } from '@/lib/domain/errors';
import { LIMITS } from '@/lib/schemas/limits';
import { mediaFileSchema } from '@/lib/schemas/media';
import type { PixelSize } from '../pixelSize';
import { runWithErrorCode } from '../runWithErrorCode';
import { createBufferedReader, type ByteReader } from './bytes';
import type { VideoType } from './detectFormat';
import { readMp4Info } from './readMp4Info';
import { readWebmInfo } from './readWebmInfo';
import type { VideoInfo } from './videoInfo';

const sizeSchema = mediaFileSchema.pick({ width: true, height: true });

/** Checks a video against the limits from its headers alone. The patches are sorted by offset. */
export async function inspectVideo(
  reader: ByteReader,
  contentType: VideoType,
): Promise<VideoInfo & { size: PixelSize }> {
  if (reader.size > LIMITS.videoBytes) {
    throw new AppError('video-too-large', `Video has ${reader.size} bytes`);
  }
  const readInfo = contentType === 'video/webm' ? readWebmInfo : readMp4Info;
  const { size, durationSec, metadataPatches } = await runWithErrorCode('video-damaged', () =>
    readInfo(createBufferedReader(reader)),
  );
  if (size === null) throw new AppError('file-unsupported', 'File has no video track');
  if (!sizeSchema.safeParse(size).success || !Number.isFinite(durationSec)) {
    throw new AppError('video-damaged', `Video is ${size.width}x${size.height}, ${durationSec} s`);
  }
  // Rounded, because a camera that stops at the limit overshoots it by a few frames.
  if (Math.round(durationSec) > LIMITS.videoSeconds) {
    throw new AppError('video-too-long', `Video lasts ${durationSec} s`);
  }
  return {
    size,
    durationSec: Math.min(durationSec, LIMITS.videoSeconds),
    metadataPatches: metadataPatches.sort((left, right) => left.offset - right.offset),
  };
}
