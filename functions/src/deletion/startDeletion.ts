import type { DeletionTarget } from '@/lib/schemas/job';
import type { ServerContext } from '../context';
import { getReference, readSnapshot, type TransactionContext } from '../database';

export function getJobId(target: DeletionTarget): string {
  const fixationId = 'fixationId' in target ? target.fixationId : null;
  const userId = 'userId' in target ? target.userId : null;
  return [target.kind, fixationId, userId].filter(Boolean).join('_');
}

export async function hasDeletionJob(
  context: ServerContext,
  target: DeletionTarget,
): Promise<boolean> {
  return (await readSnapshot(context, 'jobs', getJobId(target))).exists;
}

export function startDeletionJob(context: TransactionContext, target: DeletionTarget): void {
  context.transaction.set(getReference(context, 'jobs', getJobId(target)), {
    target,
    createdAt: new Date(),
  });
}

/** Rules, operations and invites all require the fixation's document, so deleting it ends access. */
export function startFixationDeletion(context: TransactionContext, fixationId: string): void {
  context.transaction.delete(getReference(context, 'fixations', fixationId));
  startDeletionJob(context, { kind: 'fixation', fixationId });
}
