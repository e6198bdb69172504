import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';
import * as z from 'zod/v3';
import type { CaptureTime } from '@/lib/domain/captureTime';

const EXIF_DATE_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) /;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;
const localDateTimeSchema = z.string().datetime({ local: true, precision: 0 });

const exifReader = createReader({
  formats: [jpeg, png, webp, avif, heic],
  tags: [DateTimeOriginal, OffsetTimeOriginal],
});

/** Null when the photo has no valid capture time, such as the zeros of an unset camera clock. */
export async function readCaptureTime(photoBytes: Uint8Array): Promise<CaptureTime | null> {
  // Missing or malformed metadata is no reason to refuse a photo.
  const tags = await exifReader.load(photoBytes).catch(() => null);
  const exifDateTime = tags?.exif?.DateTimeOriginal?.description ?? '';
  const localDateTime = exifDateTime.replace(EXIF_DATE_PATTERN, '$1-$2-$3T').slice(0, 19);
  if (!localDateTimeSchema.safeParse(localDateTime).success) return null;

  const utcOffset = tags?.exif?.OffsetTimeOriginal?.description ?? '';
  return { localDateTime, utcOffset: UTC_OFFSET_PATTERN.test(utcOffset) ? utcOffset : null };
}
