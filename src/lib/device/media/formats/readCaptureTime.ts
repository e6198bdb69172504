import { load as loadTags, type ExpandedTags } from 'exifreader';
import * as z from 'zod';
import type { CaptureTime } from '@/lib/domain/captureTime';

const EXIF_DATE_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) /;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;
const localDateTimeSchema = z.iso.datetime({ local: true, precision: 0 });

function readExifTags(photoBytes: Uint8Array): ExpandedTags['exif'] {
  try {
    const includeTags = { exif: ['DateTimeOriginal', 'OffsetTimeOriginal'] };
    return loadTags(photoBytes, { expanded: true, includeTags }).exif;
  } catch {
    // Missing or malformed metadata is no reason to refuse a photo.
    return undefined;
  }
}

/** Null when the photo has no valid capture time, such as the zeros of an unset camera clock. */
export function readCaptureTime(photoBytes: Uint8Array): CaptureTime | null {
  const tags = readExifTags(photoBytes);
  const exifDateTime = tags?.DateTimeOriginal?.description ?? '';
  const localDateTime = exifDateTime.replace(EXIF_DATE_PATTERN, '$1-$2-$3T').slice(0, 19);
  if (!localDateTimeSchema.safeParse(localDateTime).success) return null;

  const utcOffset = tags?.OffsetTimeOriginal?.description ?? '';
  return { localDateTime, utcOffset: UTC_OFFSET_PATTERN.test(utcOffset) ? utcOffset : null };
}
