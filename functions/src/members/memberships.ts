import { FieldValue } from 'firebase-admin/firestore';
import { getMembershipId } from '@/lib/domain/documentIds';
import type { Role } from '@/lib/schemas/membership';
import type { User } from '@/lib/schemas/user';
import { getReference, type TransactionContext } from '../database';
import { getJobId } from '../deletion/startDeletion';

/** Keeps the membership document and the fixation's `memberIds`, which rules read, consistent. */
export function createMembership(
  context: TransactionContext,
  fixationId: string,
  user: User,
  role: Role,
): void {
  const id = getMembershipId(fixationId, user.id);
  const joinedAt = new Date();
  context.transaction.create(getReference(context, 'memberships', id), {
    fixationId,
    userId: user.id,
    role,
    displayName: user.displayName,
    avatarId: user.avatarId,
    joinedAt,
    momentsReadAt: joinedAt,
    chatReadAt: joinedAt,
    muted: false,
  });
  context.transaction.delete(getReference(context, 'formerMembers', id));
  // A stalled removal of retained content must not delete what the user writes from now on.
  const jobId = getJobId({ kind: 'retained-content', fixationId, userId: user.id });
  context.transaction.delete(getReference(context, 'jobs', jobId));
  context.transaction.update(getReference(context, 'fixations', fixationId), {
    memberIds: FieldValue.arrayUnion(user.id),
  });
}

export function deleteMembership(
  context: TransactionContext,
  fixationId: string,
  userId: string,
): void {
  context.transaction.delete(
    getReference(context, 'memberships', getMembershipId(fixationId, userId)),
  );
  context.transaction.update(getReference(context, 'fixations', fixationId), {
    memberIds: FieldValue.arrayRemove(userId),
  });
}
