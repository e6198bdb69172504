import { createStore, del, get, set } from 'idb-keyval';
import type { StateStorage } from 'zustand/middleware';

const store = createStore('heartwood-cache', 'stores');

/** Holds the offline cache, which is too large for AsyncStorage. */
export const cacheStorage: StateStorage<Promise<void>> = {
  getItem: async (name) => (await get<string>(name, store)) ?? null,
  setItem: (name, value) => set(name, value, store),
  removeItem: (name) => del(name, store),
};
