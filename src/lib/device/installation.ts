import type { Installation } from './installation.types';

/** On phones the app store installs releases, and the system never evicts an app's documents. */
export const installation: Installation = {
  watchReleases: () => undefined,
  applyUpdate: async () => undefined,
  requestPersistentStorage: () => undefined,
};
