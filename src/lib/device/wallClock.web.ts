import type { GetDeviceDateTime } from './wallClock.types';

export const getDeviceDateTime: GetDeviceDateTime = (instant) => {
  const offsetMs = new Date(instant).getTimezoneOffset() * 60_000;
  return new Date(instant - offsetMs).toISOString().slice(0, 16);
};
