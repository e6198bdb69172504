import { fromAbsolute, parseDateTime, toCalendarDateTime } from '@internationalized/date';
import type { Occurrence } from '@/lib/schemas/moment';

/** A time zone here is an IANA name, or a UTC offset such as `+03:00` taken from a photo. */
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

const validityByTimeZone = new Map<string, boolean>();

function isKnownTimeZone(timeZone: string): boolean {
  if (!validityByTimeZone.has(timeZone)) {
    try {
      new Intl.DateTimeFormat('en-US', { timeZone });
      validityByTimeZone.set(timeZone, true);
    } catch {
      validityByTimeZone.set(timeZone, false);
    }
  }
  return validityByTimeZone.get(timeZone) === true;
}

/**
 * Splits `timeZone` into a name that `Intl` accepts and a shift, because Hermes and Node 20 reject
 * offsets. Rules cannot validate a name, so an unknown one resolves to UTC instead of throwing.
 */
function resolveTimeZone(timeZone: string): { name: string; shiftMs: number } {
  if (UTC_OFFSET_PATTERN.test(timeZone)) {
    return { name: 'UTC', shiftMs: -Date.parse(`1970-01-01T00:00:00${timeZone}`) };
  }
  return { name: isKnownTimeZone(timeZone) ? timeZone : 'UTC', shiftMs: 0 };
}

/** The wall-clock time of `instant` in `timeZone`, as `YYYY-MM-DDTHH:mm`. */
export function getLocalDateTime(instant: number, timeZone: string): string {
  const { name, shiftMs } = resolveTimeZone(timeZone);
  return toCalendarDateTime(fromAbsolute(instant + shiftMs, name))
    .toString()
    .slice(0, 16);
}

export function getLocalDay(instant: number, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

/** The author's wall-clock time, as `HH:mm`. */
export function getLocalTime({ occurredAt, timeZone }: Occurrence): string {
  return getLocalDateTime(occurredAt, timeZone).slice(-5);
}

/** The instant at which clocks in `timeZone` show `localDateTime`. */
export function getInstant(localDateTime: string, timeZone: string): number {
  const { name, shiftMs } = resolveTimeZone(timeZone);
  return parseDateTime(localDateTime).toDate(name).getTime() - shiftMs;
}

export function createOccurrence(occurredAt: number, timeZone: string): Occurrence {
  return { occurredAt, timeZone, day: getLocalDay(occurredAt, timeZone) };
}
