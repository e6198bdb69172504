import { createId } from '@/lib/device/createId';
import { exportStorage } from '@/lib/device/exportStorage';
import type { ExportFile } from '@/lib/device/exportStorage.types';
import { locks } from '@/lib/device/locks';

// Neither a browser's download nor an app on Android's share sheet says when it has read the file,
// so a saved file stays for as long as a slow copy would take.
const MIN_REMOVAL_DELAY_MS = 10_000;
const SLOW_COPY_BYTES_PER_MS = 5_000;

/** Held while a file is in use, so that no tab takes it for abandoned. */
function tryLockFile(fileId: string): Promise<(() => void) | null> {
  return locks.tryAcquire(`export-file:${fileId}`);
}

/** A file that stays is removed by the next `removeAbandonedFiles`. */
function logRemovalFailure(error: unknown): void {
  console.warn('Removing a temporary export file failed', error);
}

/** Its `remove` never rejects. */
export async function createTemporaryFile(): Promise<ExportFile> {
  const fileId = createId();
  const releaseLock = await tryLockFile(fileId);
  const file = await exportStorage.createFile(fileId).catch((error) => {
    releaseLock?.();
    throw error;
  });
  let byteCount = 0;
  let isSaved = false;

  function removeNow(): Promise<void> {
    return file.remove().catch(logRemovalFailure).finally(releaseLock);
  }

  return {
    ...file,
    write: (chunk) => {
      byteCount += chunk.length;
      return file.write(chunk);
    },
    saveAs: (fileName) => {
      isSaved = true;
      return file.saveAs(fileName);
    },
    remove: async () => {
      if (isSaved) setTimeout(removeNow, MIN_REMOVAL_DELAY_MS + byteCount / SLOW_COPY_BYTES_PER_MS);
      else await removeNow();
    },
  };
}

/** Removes the files of exports that a closed tab or a killed app interrupted. Never rejects. */
export async function removeAbandonedFiles(): Promise<void> {
  try {
    for (const fileId of await exportStorage.listFileIds()) {
      const releaseLock = await tryLockFile(fileId);
      if (releaseLock) await exportStorage.removeFile(fileId).finally(releaseLock);
    }
  } catch (error) {
    logRemovalFailure(error);
  }
}
