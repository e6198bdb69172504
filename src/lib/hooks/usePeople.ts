import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createMembersSource, fetchPerson, type Person } from '@/lib/data/members';
import { getMembershipId } from '@/lib/domain/documentIds';
import type { Membership } from '@/lib/schemas/membership';
import { useJournalStore } from '@/lib/stores/journalStore';
import { queryClient } from '@/lib/stores/queryClient';
import { cachePerson, useRecentMomentsStore } from '@/lib/stores/recentMomentsStore';
import { usePagedList, type PagedList } from './usePagedList';

const PERSON_STALE_MS = 5 * 60_000;

function getPersonKey(fixationId: string, userId: string): string[] {
  return [fixationId, 'person', userId];
}

/** The live members of a fixation, longest-standing first. It also keeps `usePerson` current. */
export function useMembers(fixationId: string, pageSize: number): PagedList<Membership> {
  const members = usePagedList(createMembersSource(fixationId, pageSize));
  useEffect(() => {
    for (const member of members.items ?? []) {
      queryClient.setQueryData<Person>(getPersonKey(member.fixationId, member.userId), member);
    }
  }, [members.items]);
  return members;
}

/** The name and avatar of an author, read once per person and not once per member. */
export function usePerson(fixationId: string, userId: string): Person {
  const ownUser = useJournalStore(({ user }) => (user?.id === userId ? user : null));
  const cachedPerson = useRecentMomentsStore(
    ({ people }) => people[getMembershipId(fixationId, userId)],
  );
  const { data: person } = useQuery({
    queryKey: getPersonKey(fixationId, userId),
    queryFn: () => fetchPerson(fixationId, userId),
    staleTime: PERSON_STALE_MS,
    enabled: !ownUser,
  });
  useEffect(() => {
    if (person) cachePerson(fixationId, person);
  }, [fixationId, person]);

  const knownPerson = ownUser ?? person ?? cachedPerson;
  return {
    userId,
    displayName: knownPerson?.displayName ?? 'A member',
    avatarId: knownPerson?.avatarId ?? null,
  };
}
