import { Directory, File, Paths } from 'expo-file-system';
import { fileAccess } from './fileAccess';
import { getFileName, listPossibleFileNames } from './fileNames';
import { requireUri } from './fileSource';
import { runWithErrorCode } from './runWithErrorCode';
import type { LocalFileStore, StoredFileInfo } from './types';

/** Files are found by id, because iOS changes the documents directory's path on app updates. */
function getDirectory(): Directory {
  return new Directory(Paths.document, 'pending-media');
}

function findFile(fileId: string): File | undefined {
  return listPossibleFileNames(fileId)
    .map((fileName) => new File(getDirectory(), fileName))
    .find((file) => file.exists);
}

async function findFileUri(fileId: string): Promise<string | null> {
  return findFile(fileId)?.uri ?? null;
}

export const localFileStore: LocalFileStore = {
  saveFile(file, source): Promise<void> {
    return runWithErrorCode('device-full', async () => {
      const directory = getDirectory();
      directory.create({ idempotent: true, intermediates: true });
      const destination = new File(directory, getFileName(file.id, file.contentType));
      const sourceFile = new File(requireUri(source));
      const isAlreadySaved = destination.exists && !sourceFile.exists;
      if (isAlreadySaved) return;
      await sourceFile.copy(destination, { overwrite: true });
      fileAccess.deleteTemporaryFile(source);
    });
  },

  readFile: findFileUri,

  getFileUrl: findFileUri,

  async removeFiles(fileIds): Promise<void> {
    for (const fileId of fileIds) findFile(fileId)?.delete();
  },

  async listFiles(): Promise<StoredFileInfo[]> {
    const directory = getDirectory();
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        id: file.name.replace(file.extension, ''),
        savedAt: file.lastModified ?? Date.now(),
      }));
  },

  async removeAllFiles(): Promise<void> {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
