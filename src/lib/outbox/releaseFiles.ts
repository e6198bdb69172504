import type { OutboxBackend } from '@/lib/data/outboxBackend';
import { splitIntoChunks } from '@/lib/domain/arrays';
import { MAX_FILES_PER_REQUEST } from '@/lib/domain/operations';

/** Returns reserved bytes to the quota. The server keeps any file that its parent refers to. */
export async function releaseFiles(backend: OutboxBackend, fileIds: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(fileIds, MAX_FILES_PER_REQUEST)) {
    await backend.releaseMedia(chunk);
  }
}
