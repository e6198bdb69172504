import { getMembershipId } from '@/lib/domain/documentIds';
import { AppError } from '@/lib/domain/errors';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Membership } from '@/lib/schemas/membership';
import type { User } from '@/lib/schemas/user';
import type { Caller, ServerContext } from './context';
import { readDocument } from './database';

interface MemberAccess {
  user: User;
  fixation: Fixation;
  membership: Membership;
}

/** Throws one identical error for "missing" and "forbidden", so that ids cannot be probed. */
export function assertAccess(condition: unknown): asserts condition {
  if (!condition) throw new AppError('no-access');
}

/** A deleted account's ID token stays valid for up to an hour, but its document is gone. */
export async function requireUser(context: ServerContext, caller: Caller): Promise<User> {
  const user = await readDocument(context, 'users', caller.userId);
  assertAccess(user);
  return user;
}

export async function requireMember(
  context: ServerContext,
  caller: Caller,
  fixationId: string,
): Promise<MemberAccess> {
  const user = await requireUser(context, caller);
  const [fixation, membership] = await Promise.all([
    readDocument(context, 'fixations', fixationId),
    readDocument(context, 'memberships', getMembershipId(fixationId, caller.userId)),
  ]);
  assertAccess(fixation && membership);
  return { user, fixation, membership };
}

export async function requireOwner(
  context: ServerContext,
  caller: Caller,
  fixationId: string,
): Promise<MemberAccess> {
  const access = await requireMember(context, caller, fixationId);
  assertAccess(access.fixation.ownerId === caller.userId);
  return access;
}

export function assertNotArchived(fixation: Fixation): void {
  if (fixation.archived) throw new AppError('archived');
}

export function assertNotOverLimit(user: User): void {
  if (user.exceededLimits.length > 0) throw new AppError('over-limit');
}
