import { Directory, File, Paths } from 'expo-file-system';
import type { ThumbnailCache } from './thumbnailCache.types';

const EXTENSION = '.jpg';

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'thumbnails');
}

function getFile(fileId: string): File {
  return new File(getDirectory(), fileId + EXTENSION);
}

export const thumbnailCache: ThumbnailCache = {
  listIds: async () =>
    getDirectory().exists
      ? getDirectory()
          .list()
          .map(({ name }) => name.replace(EXTENSION, ''))
      : [],
  download: async (fileId, url) => {
    getDirectory().create({ idempotent: true });
    // Android streams into the destination, so a failed download would leave a partial file there.
    const temporaryFile = new File(Paths.cache, `${fileId}.download`);
    await File.downloadFileAsync(url, temporaryFile, { idempotent: true });
    await temporaryFile.move(getFile(fileId));
  },
  getUrl: async (fileId) => (getFile(fileId).exists ? getFile(fileId).uri : null),
  remove: async (fileIds) => fileIds.forEach((fileId) => getFile(fileId).delete()),
};
