import { getMembershipId } from '@/lib/domain/documentIds';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Membership } from '@/lib/schemas/membership';
import { assertAccess, requireMember, requireOwner } from '../access';
import type { OperationHandler } from '../context';
import { getReference, readDocument, runTransaction, type TransactionContext } from '../database';
import { deleteMembership } from './memberships';

async function requireGuest(
  context: TransactionContext,
  fixationId: string,
  userId: string,
): Promise<Membership> {
  const membership = await readDocument(
    context,
    'memberships',
    getMembershipId(fixationId, userId),
  );
  assertAccess(membership && membership.role !== 'owner');
  return membership;
}

function endMembership(
  context: TransactionContext,
  fixation: Fixation,
  { id, userId, displayName }: Membership,
): void {
  deleteMembership(context, fixation.id, userId);
  context.transaction.set(getReference(context, 'formerMembers', id), {
    fixationId: fixation.id,
    fixationName: fixation.name,
    userId,
    displayName,
    leftAt: new Date(),
  });
}

export const changeRole: OperationHandler<'changeRole'> = (
  serverContext,
  caller,
  { fixationId, userId, role },
) =>
  runTransaction(serverContext, async (context) => {
    await requireOwner(context, caller, fixationId);
    const { id } = await requireGuest(context, fixationId, userId);
    context.transaction.update(getReference(context, 'memberships', id), { role });
  });

export const removeMember: OperationHandler<'removeMember'> = (
  serverContext,
  caller,
  { fixationId, userId },
) =>
  runTransaction(serverContext, async (context) => {
    const { fixation } = await requireOwner(context, caller, fixationId);
    endMembership(context, fixation, await requireGuest(context, fixationId, userId));
  });

export const leaveFixation: OperationHandler<'leaveFixation'> = (
  serverContext,
  caller,
  { fixationId },
) =>
  runTransaction(serverContext, async (context) => {
    const { fixation, membership } = await requireMember(context, caller, fixationId);
    assertAccess(membership.role !== 'owner');
    endMembership(context, fixation, membership);
  });
