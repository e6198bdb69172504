import { AppError } from '@/lib/domain/errors';
import { selectHeir } from '@/lib/domain/ownership';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Membership } from '@/lib/schemas/membership';
import { requireUser } from '../access';
import type { OperationHandler, ServerContext } from '../context';
import { getReference, readDocuments, runTransaction, type TransactionContext } from '../database';
import { startDeletionJob, startFixationDeletion } from '../deletion/startDeletion';
import { deleteMembership } from '../members/memberships';
import { measureStoredContent } from './retainedContent';

const MAX_SIGN_IN_AGE_MS = 10 * 60_000;

async function listOwnedFixations(
  context: ServerContext,
  ownerId: string,
): Promise<{ fixation: Fixation; heir: Membership | null }[]> {
  const fixations = await readDocuments(context, 'fixations', { ownerId });
  return Promise.all(
    fixations.map(async (fixation) => ({
      fixation,
      heir: selectHeir(await readDocuments(context, 'memberships', { fixationId: fixation.id })),
    })),
  );
}

function transferOwnership(context: TransactionContext, heir: Membership): void {
  // The cover is the previous owner's upload, so it is deleted with their account.
  context.transaction.update(getReference(context, 'fixations', heir.fixationId), {
    ownerId: heir.userId,
    coverId: null,
  });
  context.transaction.update(getReference(context, 'memberships', heir.id), { role: 'owner' });
}

export const previewAccountDeletion: OperationHandler<'previewAccountDeletion'> = async (
  context,
  caller,
) => {
  const user = await requireUser(context, caller);
  const ownedFixations = await listOwnedFixations(context, user.id);
  return {
    ...(await measureStoredContent(context, user.id, {})),
    ownedFixations: ownedFixations.map(({ fixation, heir }) => ({
      id: fixation.id,
      name: fixation.name,
      heirName: heir?.displayName ?? null,
    })),
  };
};

/** Ends all access and transfers ownership in one transaction. A job then removes the data. */
export const deleteAccount: OperationHandler<'deleteAccount'> = (serverContext, caller) =>
  runTransaction(serverContext, async (context) => {
    const { id: userId } = await requireUser(context, caller);
    if (Date.now() - caller.authenticatedAt > MAX_SIGN_IN_AGE_MS)
      throw new AppError('recent-sign-in-required');

    const ownedFixations = await listOwnedFixations(context, userId);
    const allFixations = await readDocuments(context, 'fixations', {}, (query) =>
      query.where('memberIds', 'array-contains', userId),
    );
    const openInvites = await readDocuments(context, 'invites', {
      createdBy: userId,
      status: 'open',
    });

    for (const { id } of allFixations) deleteMembership(context, id, userId);
    for (const { fixation, heir } of ownedFixations) {
      if (heir) transferOwnership(context, heir);
      else startFixationDeletion(context, fixation.id);
    }
    for (const { token } of openInvites) {
      context.transaction.update(getReference(context, 'invites', token), { status: 'revoked' });
    }
    context.transaction.delete(getReference(context, 'users', userId));
    context.transaction.delete(getReference(context, 'trees', userId));
    startDeletionJob(context, { kind: 'account', userId });
  });
