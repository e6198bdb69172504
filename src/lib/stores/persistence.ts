import { createJSONStorage, type PersistStorage, type StateStorage } from 'zustand/middleware';

/** For state that can be fetched or entered again. Drafts report a failed write themselves. */
export function createPersistStorage<State>(
  storage: StateStorage<Promise<void>>,
): PersistStorage<State> | undefined {
  return createJSONStorage(() => ({
    getItem: (name) => storage.getItem(name),
    removeItem: (name) => storage.removeItem(name),
    setItem: (name, value) =>
      storage
        .setItem(name, value)
        .catch((error) => console.warn(`Persisting store ${name} failed`, error)),
  }));
}
