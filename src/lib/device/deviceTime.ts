import { formatTime } from '@/lib/domain/formatting';
import { getDeviceDateTime } from './wallClock';

/** The day that contains `instant` in the device's time zone. */
export function getDeviceDay(instant: number): string {
  return getDeviceDateTime(instant).slice(0, 10);
}

/** The time of `instant` in the device's time zone, as `HH:mm`. */
export function getDeviceTime(instant: number): string {
  return getDeviceDateTime(instant).slice(-5);
}

export function formatDeviceTime(instant: number): string {
  return formatTime(getDeviceTime(instant));
}
