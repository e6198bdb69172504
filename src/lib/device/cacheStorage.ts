import { File, Paths } from 'expo-file-system';
import type { StateStorage } from 'zustand/middleware';

function getFile(name: string): File {
  return new File(Paths.document, `${name}.json`);
}

/** Holds the offline cache, which is too large for AsyncStorage. */
export const cacheStorage: StateStorage<Promise<void>> = {
  getItem: async (name) => (getFile(name).exists ? getFile(name).text() : null),
  setItem: async (name, value) => getFile(name).write(value),
  removeItem: async (name) => {
    if (getFile(name).exists) getFile(name).delete();
  },
};
