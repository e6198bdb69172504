import type { Occurrence } from '@/lib/schemas/moment';
import { createOccurrence, getInstant } from './timeZones';

/** When a camera took a photo, from its EXIF tags. */
export interface CaptureTime {
  /** `YYYY-MM-DDTHH:mm:ss` on the camera's clock. */
  localDateTime: string;
  /** Such as `+03:00`. Null when the camera recorded no offset. */
  utcOffset: string | null;
}

/** Keeps the camera's day and clock time, also for a photo that was taken in another time zone. */
export function convertCaptureTime(capture: CaptureTime, deviceTimeZone: string): Occurrence {
  const timeZone = capture.utcOffset ?? deviceTimeZone;
  return createOccurrence(getInstant(capture.localDateTime, timeZone), timeZone);
}
