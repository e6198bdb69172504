import { assertAccess, assertNotArchived, requireMember } from '../access';
import type { OperationHandler, ServerContext } from '../context';
import { buildQuery, deleteDocuments, getReference, readDocument } from '../database';
import { reconcileMoment } from '../summaries/reconcileMoment';

/** Deletes a moment, comment, message or reaction for its author or the fixation's owner. */
export const deleteContent: OperationHandler<'deleteContent'> = async (
  context,
  caller,
  { collection, id },
) => {
  const content = await readDocument(context, collection, id);
  assertAccess(content);
  const { fixation } = await requireMember(context, caller, content.fixationId);
  const authorId = 'authorId' in content ? content.authorId : content.userId;
  assertAccess(caller.userId === authorId || caller.userId === fixation.ownerId);
  assertNotArchived(fixation);

  // The record must exist before the moment is gone, or a late retry could create it again.
  if (collection === 'moments') await reconcileMoment(context, id);
  await getReference(context, collection, id).delete();
};

/** Deletes what members attached to a deleted moment. */
export async function deleteMomentResponses(
  context: ServerContext,
  momentId: string,
): Promise<void> {
  // An edit that makes the document malformed also parses as a deletion.
  if ((await getReference(context, 'moments', momentId).get()).exists) return;
  for (const collectionName of ['reactions', 'comments', 'reviews'] as const) {
    await deleteDocuments(buildQuery(context, collectionName, { momentId }));
  }
}
