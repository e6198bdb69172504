import { getLocalDateTime } from '@/lib/domain/timeZones';
import { getDeviceTimeZone } from './locale';
import type { GetDeviceDateTime } from './wallClock.types';

// Hermes caches the UTC offset of `Date` until the app restarts, so `Date` is wrong after travel.
export const getDeviceDateTime: GetDeviceDateTime = (instant) =>
  getLocalDateTime(instant, getDeviceTimeZone());
