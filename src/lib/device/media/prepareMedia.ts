import pLimit from 'p-limit';
import { createId } from '@/lib/device/createId';
import type { CaptureTime } from '@/lib/domain/captureTime';
import { getThumbnailId } from '@/lib/domain/documentIds';
import { AppError } from '@/lib/domain/errors';
import type { MediaFile } from '@/lib/schemas/media';
import type { FileSource } from '@/lib/services/MediaStore';
import { fileAccess } from './fileAccess';
import { detectFormat, type PhotoType, type VideoType } from './formats/detectFormat';
import { inspectPhoto } from './formats/inspectPhoto';
import { inspectVideo } from './formats/inspectVideo';
import { imageCodec } from './imageCodec';
import { fitSize } from './pixelSize';
import type { JpegImage } from './platformTypes';
import { runWithErrorCode } from './runWithErrorCode';
import type { PreparedFile, PreparedMedia, PrepareMedia, PrepareOptions } from './types';

type FileContent = Omit<MediaFile, 'id' | 'bytes'> & { source: FileSource };

interface ConvertedMedia {
  content: FileContent;
  thumbnail: JpegImage;
  captureTime: CaptureTime | null;
}

const PHOTO_QUALITY = 0.85;
const THUMBNAIL_OPTIONS = { maxEdgePixels: 900, quality: 0.75 };
/** Just after the start, because a first frame is often black. */
const POSTER_TIME_SEC = 0.1;

const limitConcurrency = pLimit(imageCodec.maxConcurrency);

function describeJpeg(image: JpegImage): FileContent {
  return { ...image, kind: 'photo', contentType: 'image/jpeg', durationSec: null };
}

async function convertPhoto(
  source: FileSource,
  contentType: PhotoType,
  maxEdgePixels: number,
): Promise<ConvertedMedia> {
  const { captureTime } = await inspectPhoto(fileAccess.createReader(source), contentType);
  const photo = await imageCodec.encodePhoto(source, contentType, {
    maxEdgePixels,
    quality: PHOTO_QUALITY,
  });
  const thumbnail = await imageCodec.encodePhoto(photo.source, 'image/jpeg', THUMBNAIL_OPTIONS);
  return { content: describeJpeg(photo), thumbnail, captureTime };
}

async function convertVideo(source: FileSource, contentType: VideoType): Promise<ConvertedMedia> {
  const reader = fileAccess.createReader(source);
  const { size, durationSec, metadataPatches } = await inspectVideo(reader, contentType);
  const video = await fileAccess.createPatchedCopy(source, metadataPatches, contentType);
  const { maxEdgePixels, quality } = THUMBNAIL_OPTIONS;
  const thumbnail = await imageCodec
    .encodeVideoFrame(video, Math.min(POSTER_TIME_SEC, durationSec / 2), THUMBNAIL_OPTIONS)
    // Other members' devices may have the codec that this one lacks.
    .catch(() => imageCodec.encodeBlankImage(fitSize(size, maxEdgePixels), quality));
  return {
    content: { ...size, source: video, kind: 'video', contentType, durationSec },
    thumbnail,
    captureTime: null,
  };
}

async function convertMedia(source: FileSource, options: PrepareOptions): Promise<ConvertedMedia> {
  const reader = fileAccess.createReader(source);
  if (reader.size === 0) throw new AppError('file-empty');
  const format = await detectFormat(reader);
  if (format === null) throw new AppError('file-unsupported');
  if (format.kind === 'photo') {
    return runWithErrorCode('photo-damaged', () =>
      convertPhoto(source, format.contentType, options.maxEdgePixels),
    );
  }
  if (!options.allowsVideo) throw new AppError('photo-only');
  return runWithErrorCode('video-damaged', () => convertVideo(source, format.contentType));
}

function createPreparedFile(id: string, { source, ...fields }: FileContent): PreparedFile {
  return { file: { ...fields, id, bytes: fileAccess.createReader(source).size }, source };
}

async function createPreparedMedia({
  content,
  thumbnail,
  captureTime,
}: ConvertedMedia): Promise<PreparedMedia> {
  const id = createId();
  const thumbnailId = getThumbnailId(id);
  const { kind, width, height, durationSec } = content;
  const placeholder = await imageCodec.createThumbHash(thumbnail);
  return {
    ref: { id, thumbnailId, kind, width, height, durationSec, placeholder },
    files: [
      createPreparedFile(id, content),
      createPreparedFile(thumbnailId, describeJpeg(thumbnail)),
    ],
    captureTime,
  };
}

async function prepareSource(source: FileSource, options: PrepareOptions): Promise<PreparedMedia> {
  try {
    return await createPreparedMedia(await convertMedia(source, options));
  } finally {
    // The picker's copy still holds the location.
    fileAccess.deleteTemporaryFile(source);
  }
}

export const prepareMedia: PrepareMedia = (file, options) =>
  limitConcurrency(() =>
    runWithErrorCode('file-unsupported', () => prepareSource(file.source, options)),
  );
