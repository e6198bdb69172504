/** Arithmetic on `YYYY-MM-DD` days and `YYYY-MM` months. UTC has no clock changes to skew it. */

export const DAY_MS = 86_400_000;

export function convertDayToUtcDate(day: string): Date {
  return new Date(`${day}T00:00:00Z`);
}

export function addDays(day: string, dayCount: number): string {
  return new Date(convertDayToUtcDate(day).getTime() + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(earlierDay: string, laterDay: string): number {
  return (
    (convertDayToUtcDate(laterDay).getTime() - convertDayToUtcDate(earlierDay).getTime()) / DAY_MS
  );
}

export function addMonths(month: string, monthCount: number): string {
  const date = convertDayToUtcDate(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

export function listDaysOfMonth(month: string): string[] {
  const dayCount = countDaysBetween(`${month}-01`, `${addMonths(month, 1)}-01`);
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

export function getMonth(day: string): string {
  return day.slice(0, 7);
}

export function getYear(dayOrMonth: string): number {
  return Number(dayOrMonth.slice(0, 4));
}

/** 0 is Sunday. */
export function getWeekday(day: string): number {
  return convertDayToUtcDate(day).getUTCDay();
}
