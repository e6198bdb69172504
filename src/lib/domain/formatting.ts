import { addDays, convertDayToUtcDate, countDaysBetween, getYear } from './days';

const DATE_FORMAT_OPTIONS = {
  day: { day: 'numeric', month: 'long', year: 'numeric' },
  dayWithWeekday: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  shortDay: { day: 'numeric', month: 'short', year: 'numeric' },
  shortDayWithoutYear: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  monthInitial: { month: 'narrow' },
  shortMonthName: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateFormatName = keyof typeof DATE_FORMAT_OPTIONS;

// Constructing a formatter costs far more than using one, and lists format a date per row.
const dateFormatters = new Map<DateFormatName, Intl.DateTimeFormat>();

function formatUtcDate(date: Date, formatName: DateFormatName): string {
  const formatter =
    dateFormatters.get(formatName) ??
    new Intl.DateTimeFormat(undefined, { ...DATE_FORMAT_OPTIONS[formatName], timeZone: 'UTC' });
  dateFormatters.set(formatName, formatter);
  return formatter.format(date);
}

export function formatDay(day: string, formatName: DateFormatName = 'day'): string {
  return formatUtcDate(convertDayToUtcDate(day), formatName);
}

export function formatMonth(month: string, formatName: DateFormatName = 'month'): string {
  return formatDay(`${month}-01`, formatName);
}

/** `weekday` 0 is Sunday, as was 4 January 1970. */
export function formatWeekday(weekday: number, formatName: 'weekday' | 'shortWeekday'): string {
  return formatDay(addDays('1970-01-04', weekday), formatName);
}

/** Formats `HH:mm` in the device's locale. */
export function formatTime(time: string): string {
  return formatUtcDate(new Date(`1970-01-01T${time}:00Z`), 'time');
}

export function formatRelativeDay(day: string, today: string): string {
  const ageInDays = countDaysBetween(day, today);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return formatDay(day, getYear(day) === getYear(today) ? 'shortDayWithoutYear' : 'shortDay');
}

export function formatNumber(value: number, maximumFractionDigits = 10): string {
  return value.toLocaleString(undefined, { maximumFractionDigits });
}

export function formatQuantity(value: number, unit: string, maximumFractionDigits = 10): string {
  return `${formatNumber(value, maximumFractionDigits)} ${unit}`.trim();
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function splitDuration(totalSeconds: number): [number, number, number] {
  const seconds = Math.round(totalSeconds);
  return [Math.floor(seconds / 3600), Math.floor((seconds % 3600) / 60), seconds % 60];
}

export function formatDuration(totalSeconds: number): string {
  const [hours, minutes, seconds] = splitDuration(totalSeconds);
  const parts = [hours && `${hours} h`, minutes && `${minutes} min`, seconds && `${seconds} s`];
  return parts.filter(Boolean).join(' ') || '0 s';
}

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** Uses decimal units, as the plans do. */
export function formatBytes(bytes: number): string {
  const exponent = Math.min(Math.floor(Math.log10(Math.max(bytes, 1)) / 3), BYTE_UNITS.length - 1);
  return `${formatNumber(bytes / 1000 ** exponent, 1)} ${BYTE_UNITS[exponent]}`;
}
