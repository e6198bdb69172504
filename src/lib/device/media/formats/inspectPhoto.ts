import type { CaptureTime } from '@/lib/domain/captureTime';
import { AppError } from '@/lib/domain/errors';
import { LIMITS } from '@/lib/schemas/limits';
import type { ByteReader } from './bytes';
import type { PhotoType } from './detectFormat';
import { isPhotoComplete } from './isPhotoComplete';
import { readCaptureTime } from './readCaptureTime';

/** Checks a photo's size and completeness without decoding it. */
export async function inspectPhoto(
  reader: ByteReader,
  contentType: PhotoType,
): Promise<{ captureTime: CaptureTime | null }> {
  if (reader.size > LIMITS.photoBytes) {
    throw new AppError('photo-too-large', `Photo has ${reader.size} bytes`);
  }
  const bytes = await reader.readBytes(0, reader.size);
  if (!isPhotoComplete(bytes, contentType)) {
    throw new AppError('photo-damaged', `File of type ${contentType} is truncated`);
  }
  return { captureTime: await readCaptureTime(bytes) };
}
