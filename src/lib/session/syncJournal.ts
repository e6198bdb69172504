import { createFixationsSource } from '@/lib/data/fixations';
import { isAccountDeleted } from '@/lib/data/isAccountDeleted';
import {
  createConnectionSource,
  createDocumentSource,
  type LiveSource,
  type Unsubscribe,
} from '@/lib/data/liveSources';
import { createOwnMembershipsSource } from '@/lib/data/members';
import { createUserSummariesSource } from '@/lib/data/summaries';
import type { Fixation } from '@/lib/schemas/fixation';
import type { User } from '@/lib/schemas/user';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { updateJournal, useJournalStore } from '@/lib/stores/journalStore';
import { queryClient } from '@/lib/stores/queryClient';
import { evictOtherFixations } from '@/lib/stores/recentMomentsStore';
import { signOutAndErase } from './signOut';

function getLastActivityAt({ createdAt, lastLogAt }: Fixation): number {
  return lastLogAt ?? createdAt;
}

async function eraseIfDeleted(userId: string): Promise<void> {
  // If this check fails, the listener reports the missing document again after a reconnect.
  const isDeleted = await isAccountDeleted(userId).catch(() => false);
  if (isDeleted && useJournalStore.getState().userId === userId) await signOutAndErase(userId);
}

/** `user` is also null for a document that this release cannot parse, which must erase nothing. */
function storeUser(userId: string, user: User | null): void {
  if (!user && useJournalStore.getState().user !== null) void eraseIfDeleted(userId);
  else updateJournal({ user, isSignUpIncomplete: !user });
}

function storeFixations(fixations: Fixation[]): void {
  const fixationIds = fixations.map(({ id }) => id);
  const hasLostAccess = useJournalStore
    .getState()
    .fixations?.some(({ id }) => !fixationIds.includes(id));
  updateJournal({
    fixations: [...fixations].sort(
      (first, second) => getLastActivityAt(second) - getLastActivityAt(first),
    ),
  });
  useConnectionStore.setState({ areFixationsCurrent: true });
  evictOtherFixations(fixationIds);
  if (hasLostAccess)
    queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
}

/** Keeps the journal and connection stores current until the returned function is called. */
export function syncJournal(userId: string): Unsubscribe {
  function subscribeToSource<Value>(
    source: LiveSource<Value>,
    onValue: (value: Value) => void,
  ): Unsubscribe {
    // A snapshot can arrive between a sign-out and the unmount that unsubscribes.
    const isCurrentUser = (): boolean => useJournalStore.getState().userId === userId;
    return source.subscribe(
      (value) => isCurrentUser() && onValue(value),
      (syncError) => isCurrentUser() && useConnectionStore.setState({ syncError }),
    );
  }

  const unsubscribes = [
    subscribeToSource(createConnectionSource(userId), (isConnected) =>
      useConnectionStore.setState(
        isConnected ? { isOffline: false, syncError: null } : { isOffline: true },
      ),
    ),
    subscribeToSource(createDocumentSource('users', userId), (user) => storeUser(userId, user)),
    subscribeToSource(createDocumentSource('trees', userId), (tree) => updateJournal({ tree })),
    subscribeToSource(createOwnMembershipsSource(userId), (memberships) =>
      updateJournal({ memberships }),
    ),
    subscribeToSource(createFixationsSource(userId), storeFixations),
    subscribeToSource(createUserSummariesSource(userId), (userSummaries) =>
      updateJournal({ userSummaries }),
    ),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
