import { getCalendars, getLocales } from 'expo-localization';
import type { InputContext } from '@/lib/domain/log-kinds/types';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** 0 is Sunday. Monday is assumed where the platform does not say. */
export function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 2) - 1;
}

export function getInputContext(): InputContext {
  return { decimalSeparator: getLocales()[0].decimalSeparator ?? '.', now: Date.now() };
}
