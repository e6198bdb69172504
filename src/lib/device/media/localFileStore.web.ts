import { clear, createStore, delMany, entries, get, set } from 'idb-keyval';
import { requireBlob } from './fileSource';
import { runWithErrorCode } from './runWithErrorCode';
import type { LocalFileStore, StoredFileInfo } from './types';

interface FileRecord {
  blob: Blob;
  savedAt: number;
}

const store = createStore('heartwood-files', 'files');
const urlsByFileId = new Map<string, string>();

async function readFile(fileId: string): Promise<Blob | null> {
  const record = await get<FileRecord>(fileId, store);
  return record?.blob ?? null;
}

function revokeUrls(fileIds: string[]): void {
  for (const fileId of fileIds) {
    const url = urlsByFileId.get(fileId);
    if (url) URL.revokeObjectURL(url);
    urlsByFileId.delete(fileId);
  }
}

export const localFileStore: LocalFileStore = {
  saveFile(file, source): Promise<void> {
    const record: FileRecord = { blob: requireBlob(source), savedAt: Date.now() };
    return runWithErrorCode('device-full', () => set(file.id, record, store));
  },

  readFile,

  async getFileUrl(fileId): Promise<string | null> {
    const blob = await readFile(fileId);
    if (blob === null) return null;
    const url = urlsByFileId.get(fileId) ?? URL.createObjectURL(blob);
    urlsByFileId.set(fileId, url);
    return url;
  },

  async removeFiles(fileIds): Promise<void> {
    await delMany(fileIds, store);
    revokeUrls(fileIds);
  },

  async listFiles(): Promise<StoredFileInfo[]> {
    const records = await entries<string, FileRecord>(store);
    return records.map(([id, { savedAt }]) => ({ id, savedAt }));
  },

  async removeAllFiles(): Promise<void> {
    await clear(store);
    revokeUrls([...urlsByFileId.keys()]);
  },
};
