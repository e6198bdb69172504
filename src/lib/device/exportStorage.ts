import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFile, ExportStorage } from './exportStorage.types';
import { runWithErrorCode } from './media/runWithErrorCode';

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

async function removeFile(fileId: string): Promise<void> {
  const directory = new Directory(getRootDirectory(), fileId);
  if (directory.exists) directory.delete();
}

/** Each file has its own directory, because the share sheet shows the name on disk. */
async function createFile(fileId: string): Promise<ExportFile> {
  const file = new File(getRootDirectory(), fileId, 'data');
  file.create({ intermediates: true });
  const writeHandle = file.open(FileMode.WriteOnly);
  let isOpen = true;

  async function close(): Promise<void> {
    if (isOpen) writeHandle.close();
    isOpen = false;
  }

  return {
    write: async (chunk) => {
      // Neither platform gives a full disk an error code of its own.
      await runWithErrorCode('device-full', async () => writeHandle.writeBytes(chunk));
      // `writeBytes` is synchronous, so touches and renders need a turn of the event loop.
      await new Promise((resolve) => setTimeout(resolve));
    },
    close,
    read: async (offset, byteCount) => {
      const readHandle = file.open(FileMode.ReadOnly);
      try {
        readHandle.offset = offset;
        return readHandle.readBytes(byteCount);
      } finally {
        readHandle.close();
      }
    },
    saveAs: async (fileName) => {
      const namedFile = new File(file.parentDirectory, fileName);
      if (!namedFile.exists) await file.move(namedFile);
      await shareAsync(namedFile.uri, { mimeType: 'application/zip' });
    },
    remove: async () => {
      await close();
      await removeFile(fileId);
    },
  };
}

export const exportStorage: ExportStorage = {
  createFile: (fileId) => runWithErrorCode('device-full', () => createFile(fileId)),
  listFileIds: async () => {
    const rootDirectory = getRootDirectory();
    return rootDirectory.exists ? rootDirectory.list().map(({ name }) => name) : [];
  },
  removeFile,
};
