import { CalendarDate, startOfWeek } from '@internationalized/date';
import { getCalendars, getLocales } from 'expo-localization';
import { getWeekday } from '@/lib/domain/days';
import type { InputContext } from '@/lib/domain/log-kinds/types';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** 0 is Sunday. expo-localization's `firstWeekday` is missing or numbered differently in browsers. */
export function getFirstWeekday(): number {
  return getWeekday(
    startOfWeek(new CalendarDate(2000, 1, 1), getLocales()[0].languageTag).toString(),
  );
}

export function getInputContext(): InputContext {
  return { decimalSeparator: getLocales()[0].decimalSeparator ?? '.', now: Date.now() };
}
