/** A device's AsyncStorage and file store. It outlives the outboxes that are opened on it. */
export function createMemoryDisk() {
  const records = new Map();
  const files = new Map();
  const savedFileIds = new Set();
  return {
    records,
    files,
    /** Includes the files that were removed since. */
    savedFileIds,
    storage: {
      getAllKeys: async () => [...records.keys()],
      getItem: async (key) => records.get(key) ?? null,
      setItem: async (key, value) => void records.set(key, value),
      removeItem: async (key) => void records.delete(key),
    },
    fileStore: {
      saveFile: async ({ id }, source) => {
        files.set(id, { source, savedAt: Date.now() });
        savedFileIds.add(id);
      },
      readFile: async (id) => files.get(id)?.source ?? null,
      removeFiles: async (ids) => ids.forEach((id) => files.delete(id)),
      listFiles: async () => [...files].map(([id, { savedAt }]) => ({ id, savedAt })),
    },
  };
}
