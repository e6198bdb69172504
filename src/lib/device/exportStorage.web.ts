import { AppError } from '@/lib/domain/errors';
import type { ExportFile, ExportStorage } from './exportStorage.types';

/** In the origin private file system, which is on disk, unlike a Blob that is being built. */
async function getRootDirectory(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('exports', { create: true });
}

function rethrowStorageError(cause: Error): never {
  throw cause.name === 'QuotaExceededError'
    ? new AppError('device-full', 'The storage quota is exceeded', { cause })
    : cause;
}

async function removeFile(fileId: string): Promise<void> {
  await (await getRootDirectory()).removeEntry(fileId, { recursive: true });
}

/** Each file has its own directory, which also holds the browser's swap file during a write. */
async function createFile(fileId: string): Promise<ExportFile> {
  const directory = await (await getRootDirectory()).getDirectoryHandle(fileId, { create: true });
  const handle = await directory.getFileHandle('data.zip', { create: true });
  const stream = await handle.createWritable();
  let objectUrl: string | null = null;

  return {
    write: (chunk) => stream.write(chunk).catch(rethrowStorageError),
    close: () => stream.close().catch(rethrowStorageError),
    read: async (offset, byteCount) => {
      const slice = (await handle.getFile()).slice(offset, offset + byteCount);
      return new Uint8Array(await slice.arrayBuffer());
    },
    saveAs: async (fileName) => {
      objectUrl ??= URL.createObjectURL(await handle.getFile());
      Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click();
    },
    remove: async () => {
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      await stream.abort();
      await removeFile(fileId);
    },
  };
}

export const exportStorage: ExportStorage = {
  createFile: (fileId) => createFile(fileId).catch(rethrowStorageError),
  listFileIds: async () => Array.fromAsync((await getRootDirectory()).keys()),
  removeFile,
};
