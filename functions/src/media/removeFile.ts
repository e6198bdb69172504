import { FieldValue } from 'firebase-admin/firestore';
import type { ServerContext } from '../context';
import { getReference, readDocument, runTransaction } from '../database';

/** Deletes the stored file before its record, so an interruption never leaves an untracked file. */
export async function removeFile(serverContext: ServerContext, fileId: string): Promise<void> {
  if (!serverContext.mediaStore)
    throw new Error(`mediaStore is required to remove fileId ${fileId}`);
  await serverContext.mediaStore.remove(fileId);
  await runTransaction(serverContext, async (context) => {
    const media = await readDocument(context, 'media', fileId);
    if (!media) return;
    if (await readDocument(context, 'users', media.ownerId)) {
      context.transaction.update(getReference(context, 'users', media.ownerId), {
        storageUsedBytes: FieldValue.increment(-media.bytes),
      });
    }
    context.transaction.delete(getReference(context, 'media', fileId));
  });
}
