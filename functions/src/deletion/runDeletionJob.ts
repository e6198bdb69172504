import type { CollectionName } from '@/lib/schemas/collections';
import type { DeletionTarget } from '@/lib/schemas/job';
import type { ServerContext } from '../context';
import {
  buildQuery,
  deleteDocuments,
  getReference,
  processDocuments,
  readDocument,
  readPages,
  waitForAllTasks,
} from '../database';
import { attachOrRemoveFile } from '../media/attachments';
import { reconcileMoment } from '../summaries/reconcileMoment';
import { hasDeletionJob } from './startDeletion';

/** Longer than one invocation can run, so the scheduler does not race the job's trigger. */
const STALL_THRESHOLD_MS = 10 * 60_000;
/** The steps for one target all update the same user and summary documents. */
const SEQUENTIAL = 1;

async function deleteFromCollections(
  context: ServerContext,
  collectionNames: CollectionName[],
  filters: Record<string, string>,
  isCancelled?: () => Promise<boolean>,
): Promise<void> {
  for (const collectionName of collectionNames) {
    await deleteDocuments(buildQuery(context, collectionName, filters), isCancelled);
  }
}

/** Deletes everything in a fixation, by a user, or by a user in a fixation. */
async function deleteTargetContent(context: ServerContext, target: DeletionTarget): Promise<void> {
  const createFilters = (fixationField: string, userField: string): Record<string, string> => ({
    ...('fixationId' in target && { [fixationField]: target.fixationId }),
    ...('userId' in target && { [userField]: target.userId }),
  });
  // Rejoining a fixation cancels the job, and what the member writes after that must stay.
  const isCancelled = async (): Promise<boolean> => !(await hasDeletionJob(context, target));

  await deleteFromCollections(
    context,
    ['moments', 'comments', 'messages'],
    createFilters('fixationId', 'authorId'),
    isCancelled,
  );
  await deleteFromCollections(
    context,
    ['reactions', 'reviews'],
    createFilters('fixationId', 'userId'),
    isCancelled,
  );

  const records = buildQuery(
    context,
    'momentRecords',
    createFilters('contribution.fixationId', 'contribution.authorId'),
  );
  await processDocuments(records, (momentId) => reconcileMoment(context, momentId), SEQUENTIAL);
  const files = buildQuery(context, 'media', createFilters('fixationId', 'ownerId'));
  const removeUnattachedFile = async (fileId: string): Promise<void> => {
    if (!(await isCancelled())) await attachOrRemoveFile(context, fileId);
  };
  await processDocuments(files, removeUnattachedFile, SEQUENTIAL);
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
  await deleteTargetContent(context, { kind: 'fixation', fixationId });
  await deleteFromCollections(context, ['fixationSummaries', 'tagSummaries'], { fixationId });
}

async function deleteAccountData(context: ServerContext, userId: string): Promise<void> {
  await context.auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await deleteFromCollections(
    context,
    ['memberships', 'formerMembers', 'highlights', 'userSummaries', 'notices'],
    { userId },
  );
  await deleteFromCollections(context, ['notices'], { guestId: userId });
  await deleteFromCollections(context, ['invites'], { createdBy: userId });
  await clearReferences(context, 'users', 'referredBy', userId);
  await clearReferences(context, 'fixations', 'lastMessageAuthorId', userId);
  // Last, and independent of each other, because an adapter's outage must not delay the rest.
  await waitForAllTasks([
    context.pushService?.removeUserData(userId) ?? Promise.resolve(),
    deleteTargetContent(context, { kind: 'account', userId }),
  ]);
}

/** Every step is idempotent, so an interrupted job resumes by running again from the start. */
export async function runDeletionJob(context: ServerContext, jobId: string): Promise<void> {
  const target = (await readDocument(context, 'jobs', jobId))?.target;
  if (!target) return;
  if (target.kind === 'fixation') await deleteFixationData(context, target.fixationId);
  if (target.kind === 'account') await deleteAccountData(context, target.userId);
  if (target.kind === 'retained-content') await deleteTargetContent(context, target);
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
