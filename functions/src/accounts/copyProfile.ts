import type { ServerContext } from '../context';
import { getReference, readDocument, readDocuments, runTransaction } from '../database';

/** Members cannot read each other's `users` documents, so each membership holds a copy. */
export function copyProfileToMemberships(
  serverContext: ServerContext,
  userId: string,
): Promise<void> {
  return runTransaction(serverContext, async (context) => {
    const user = await readDocument(context, 'users', userId);
    if (!user) return;
    const { displayName, avatarId } = user;
    for (const { id } of await readDocuments(context, 'memberships', { userId })) {
      context.transaction.update(getReference(context, 'memberships', id), {
        displayName,
        avatarId,
      });
    }
  });
}
