import { AggregateField } from 'firebase-admin/firestore';
import { getMembershipId } from '@/lib/domain/documentIds';
import type { StoredContent } from '@/lib/domain/operations';
import { assertAccess, requireUser } from '../access';
import type { OperationHandler, ServerContext } from '../context';
import {
  buildQuery,
  countDocuments,
  getReference,
  readDocument,
  readDocuments,
  runTransaction,
} from '../database';
import { startDeletionJob } from '../deletion/startDeletion';

/** Counts what `userId` wrote and uploaded, within the fixation in `scope` or everywhere. */
export async function measureStoredContent(
  context: ServerContext,
  userId: string,
  scope: { fixationId?: string },
): Promise<StoredContent> {
  const authorFilter = { ...scope, authorId: userId };
  const [momentCount, commentCount, messageCount, mediaTotals] = await Promise.all([
    countDocuments(context, buildQuery(context, 'moments', authorFilter)),
    countDocuments(context, buildQuery(context, 'comments', authorFilter)),
    countDocuments(context, buildQuery(context, 'messages', authorFilter)),
    buildQuery(context, 'media', { ...scope, ownerId: userId })
      .aggregate({ bytes: AggregateField.sum('bytes') })
      .get(),
  ]);
  return { momentCount, commentCount, messageCount, bytes: mediaTotals.data().bytes };
}

export const listRetainedContent: OperationHandler<'listRetainedContent'> = async (
  context,
  caller,
) => {
  const { id: userId } = await requireUser(context, caller);
  const formerMembers = await readDocuments(context, 'formerMembers', { userId });
  const entries = await Promise.all(
    formerMembers.map(async ({ fixationId, fixationName }) => ({
      fixationId,
      fixationName,
      ...(await measureStoredContent(context, userId, { fixationId })),
    })),
  );
  return entries.filter(
    (entry) => entry.momentCount + entry.commentCount + entry.messageCount + entry.bytes > 0,
  );
};

export const removeRetainedContent: OperationHandler<'removeRetainedContent'> = (
  serverContext,
  caller,
  { fixationId },
) =>
  runTransaction(serverContext, async (context) => {
    const { id: userId } = await requireUser(context, caller);
    const formerMember = await readDocument(
      context,
      'formerMembers',
      getMembershipId(fixationId, userId),
    );
    assertAccess(formerMember);
    context.transaction.delete(getReference(context, 'formerMembers', formerMember.id));
    startDeletionJob(context, { kind: 'retained-content', fixationId, userId });
  });
