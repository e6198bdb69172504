import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { ThumbnailCache } from './thumbnailCache.types';

const store = createStore('heartwood-thumbnails', 'thumbnails');
const objectUrlsById = new Map<string, string>();

export const thumbnailCache: ThumbnailCache = {
  listIds: () => keys<string>(store),
  download: async (fileId, url) => {
    const response = await fetch(url);
    if (!response.ok)
      throw new Error(`Download of fileId ${fileId} returned status ${response.status}`);
    await set(fileId, await response.blob(), store);
  },
  getUrl: async (fileId) => {
    const blob = await get<Blob>(fileId, store);
    if (blob && !objectUrlsById.has(fileId)) objectUrlsById.set(fileId, URL.createObjectURL(blob));
    return objectUrlsById.get(fileId) ?? null;
  },
  remove: (fileIds) => {
    for (const fileId of fileIds) {
      URL.revokeObjectURL(objectUrlsById.get(fileId) ?? '');
      objectUrlsById.delete(fileId);
    }
    return delMany(fileIds, store);
  },
};
