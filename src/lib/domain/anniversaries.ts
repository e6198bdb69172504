import { addMonths, getMonth, getYear, listDaysOfMonth } from './days';
import { formatCount } from './formatting';

/** Firestore's `in` filter takes at most 30 values. */
const MAX_ANNIVERSARY_DAYS = 30;

/** This date in earlier years, newest first. On 28 February of a common year, 29 February too. */
export function listAnniversaryDays(today: string): string[] {
  const dayIndex = Number(today.slice(-2)) - 1;
  const isLastDayOfMonth = listDaysOfMonth(getMonth(today)).at(-1) === today;
  return Array.from({ length: MAX_ANNIVERSARY_DAYS }, (_, index) =>
    addMonths(getMonth(today), -12 * (index + 1)),
  )
    .flatMap((month) =>
      listDaysOfMonth(month).slice(dayIndex, isLastDayOfMonth ? undefined : dayIndex + 1),
    )
    .slice(0, MAX_ANNIVERSARY_DAYS);
}

/** The same day of the previous month, or that month's last day when it is shorter. */
export function getDayOneMonthAgo(today: string): string {
  const days = listDaysOfMonth(addMonths(getMonth(today), -1));
  return days.slice(0, Number(today.slice(-2))).at(-1) ?? today;
}

export function describeAnniversary(day: string, today: string): string {
  return day === getDayOneMonthAgo(today)
    ? 'A month ago'
    : `${formatCount(getYear(today) - getYear(day), 'year')} ago`;
}
