import type { CollectionName } from '@/lib/schemas/collections';
import type { ServerContext } from '../context';
import {
  buildQuery,
  deleteDocuments,
  getReference,
  processDocuments,
  readDocument,
  readPages,
} from '../database';
import { attachOrRemoveFile } from '../media/attachments';
import { reconcileMoment } from '../summaries/reconcileMoment';

/** Longer than one invocation can run, so the scheduler does not race the job's trigger. */
const STALL_THRESHOLD_MS = 10 * 60_000;
/** The steps for one target all update the same user and summary documents. */
const SEQUENTIAL = 1;

async function deleteFromCollections(
  context: ServerContext,
  collectionNames: CollectionName[],
  filters: Record<string, string>,
): Promise<void> {
  for (const collectionName of collectionNames) {
    await deleteDocuments(buildQuery(context, collectionName, filters));
  }
}

/** Deletes what matches `scope`: everything in a fixation, by a user, or by a user in a fixation. */
async function deleteContentInScope(
  context: ServerContext,
  scope: { fixationId: string; userId?: string } | { fixationId?: string; userId: string },
): Promise<void> {
  const createFilters = (fixationField: string, userField: string): Record<string, string> => ({
    ...(scope.fixationId !== undefined && { [fixationField]: scope.fixationId }),
    ...(scope.userId !== undefined && { [userField]: scope.userId }),
  });

  await deleteFromCollections(
    context,
    ['moments', 'comments', 'messages'],
    createFilters('fixationId', 'authorId'),
  );
  await deleteFromCollections(
    context,
    ['reactions', 'reviews'],
    createFilters('fixationId', 'userId'),
  );

  const records = buildQuery(
    context,
    'momentRecords',
    createFilters('contribution.fixationId', 'contribution.authorId'),
  );
  await processDocuments(records, (momentId) => reconcileMoment(context, momentId), SEQUENTIAL);
  const files = buildQuery(context, 'media', createFilters('fixationId', 'ownerId'));
  await processDocuments(files, (fileId) => attachOrRemoveFile(context, fileId), SEQUENTIAL);
}

async function clearReferences(
  context: ServerContext,
  collectionName: CollectionName,
  field: string,
  userId: string,
): Promise<void> {
  for await (const page of readPages(buildQuery(context, collectionName, { [field]: userId }))) {
    await Promise.all(page.map(({ ref }) => ref.update({ [field]: null })));
  }
}

async function deleteFixationData(context: ServerContext, fixationId: string): Promise<void> {
  await deleteFromCollections(context, ['invites', 'memberships', 'formerMembers', 'notices'], {
    fixationId,
  });
  await deleteContentInScope(context, { fixationId });
  await deleteFromCollections(context, ['fixationSummaries', 'tagSummaries'], { fixationId });
}

async function deleteAccountData(context: ServerContext, userId: string): Promise<void> {
  // Unlike `deleteUser`, `deleteUsers` succeeds when the login is already gone.
  const { errors } = await context.auth.deleteUsers([userId]);
  if (errors[0])
    throw new Error(`deleteUsers failed for userId ${userId}: ${errors[0].error.message}`);
  await deleteContentInScope(context, { userId });
  await deleteFromCollections(
    context,
    ['memberships', 'formerMembers', 'highlights', 'userSummaries', 'notices'],
    { userId },
  );
  await deleteFromCollections(context, ['notices'], { guestId: userId });
  await deleteFromCollections(context, ['invites'], { createdBy: userId });
  await clearReferences(context, 'users', 'referredBy', userId);
  await clearReferences(context, 'fixations', 'lastMessageAuthorId', userId);
  await context.pushService?.removeUserData(userId);
}

/** Every step is idempotent, so an interrupted job resumes by running again from the start. */
export async function runDeletionJob(context: ServerContext, jobId: string): Promise<void> {
  const target = (await readDocument(context, 'jobs', jobId))?.target;
  if (!target) return;
  if (target.kind === 'fixation') await deleteFixationData(context, target.fixationId);
  if (target.kind === 'account') await deleteAccountData(context, target.userId);
  if (target.kind === 'retained-content') await deleteContentInScope(context, target);
  await getReference(context, 'jobs', jobId).delete();
}

export function resumeStalledJobs(context: ServerContext, now: number): Promise<void> {
  const stalledJobs = buildQuery(context, 'jobs').where(
    'createdAt',
    '<=',
    new Date(now - STALL_THRESHOLD_MS),
  );
  return processDocuments(stalledJobs, (jobId) => runDeletionJob(context, jobId), SEQUENTIAL);
}
