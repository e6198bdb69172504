import type { Fixation } from '@/lib/schemas/fixation';
import type { Membership } from '@/lib/schemas/membership';

/** A fixation together with the signed-in user's membership of it. */
export interface FixationAccess {
  fixation: Fixation;
  membership: Membership;
}

export function canLog({ fixation, membership }: FixationAccess): boolean {
  return !fixation.archived && membership.role !== 'viewer';
}

export function canEditContent(
  { fixation, membership }: FixationAccess,
  authorId: string,
): boolean {
  return !fixation.archived && membership.userId === authorId;
}

export function canDeleteContent(access: FixationAccess, authorId: string): boolean {
  return canEditContent(access, authorId) || canManage(access);
}

export function canManage({ fixation, membership }: FixationAccess): boolean {
  return !fixation.archived && membership.role === 'owner';
}
