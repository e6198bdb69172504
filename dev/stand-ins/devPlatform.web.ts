import type { DevPlatform } from './devPlatform.types';

export const devPlatform: DevPlatform = {
  appUrl: window.location.origin,
  readSetting: async (name) => localStorage.getItem(name),
  // A browser has no file system to keep a copy in.
  keepUploadedFile: async () => undefined,
};
