import { orderBy, updateDoc, where } from 'firebase/firestore';
import { getMembershipId } from '@/lib/domain/documentIds';
import type { Invite } from '@/lib/schemas/invite';
import type { Membership } from '@/lib/schemas/membership';
import { fetchDocument, getReference } from './documents';
import { createQuerySource, type LiveSource } from './liveSources';
import { createPagedSource, type PagedSource } from './pagedSources';
import { withTimeout } from './timeouts';

const INVITES_PAGE_SIZE = 25;

export type Person = Pick<Membership, 'userId' | 'displayName' | 'avatarId'>;
export type ReadMarker = 'momentsReadAt' | 'chatReadAt';

export function createOwnMembershipsSource(userId: string): LiveSource<Membership[]> {
  return createQuerySource(['memberships'], 'memberships', [where('userId', '==', userId)]);
}

export function createMembersSource(fixationId: string, pageSize: number): PagedSource<Membership> {
  const constraints = [where('fixationId', '==', fixationId), orderBy('joinedAt')];
  return createPagedSource(
    [fixationId, 'members', `${pageSize}`],
    'memberships',
    constraints,
    pageSize,
  );
}

export function createOpenInvitesSource(fixationId: string): PagedSource<Invite> {
  const constraints = [
    where('fixationId', '==', fixationId),
    where('status', '==', 'open'),
    orderBy('expiresAt', 'desc'),
  ];
  return createPagedSource([fixationId, 'invites'], 'invites', constraints, INVITES_PAGE_SIZE);
}

/** A current or former member. Null for someone whose account or retained content is deleted. */
export async function fetchPerson(fixationId: string, userId: string): Promise<Person | null> {
  const id = getMembershipId(fixationId, userId);
  const membership = await fetchDocument('memberships', id);
  const person = membership ?? (await fetchDocument('formerMembers', id));
  return (
    person && { userId, displayName: person.displayName, avatarId: membership?.avatarId ?? null }
  );
}

export function setReadMarker(
  membershipId: string,
  marker: ReadMarker,
  readAt: number,
): Promise<void> {
  return withTimeout(
    updateDoc(getReference('memberships', membershipId), { [marker]: new Date(readAt) }),
  );
}

export function setMuted(membershipId: string, muted: boolean): Promise<void> {
  return withTimeout(updateDoc(getReference('memberships', membershipId), { muted }));
}
