import { isRecordKey } from './recordStore';
import type { OutboxDependencies } from './types';

/** Removes the local files older than `savedBefore` that no record of any account refers to. */
export async function removeOrphanFiles(
  { storage, fileStore }: OutboxDependencies,
  savedBefore: number,
): Promise<void> {
  const oldFiles = (await fileStore.listFiles()).filter(({ savedAt }) => savedAt < savedBefore);
  if (oldFiles.length === 0) return;
  const recordKeys = (await storage.getAllKeys()).filter(isRecordKey);
  // Searched as text, so that a record which this release cannot parse keeps its files.
  const recordsText = (await Promise.all(recordKeys.map((key) => storage.getItem(key)))).join();
  await fileStore.removeFiles(
    oldFiles.map(({ id }) => id).filter((id) => !recordsText.includes(id)),
  );
}
