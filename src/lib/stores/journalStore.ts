import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { cacheStorage } from '@/lib/device/cacheStorage';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Membership } from '@/lib/schemas/membership';
import type { UserSummary } from '@/lib/schemas/summary';
import type { Tree } from '@/lib/schemas/tree';
import type { User } from '@/lib/schemas/user';
import { createPersistStorage } from './persistence';

/** What Home shows. Listeners keep it current, and its cached copy is drawn before they start. */
interface JournalState {
  /** The account that this cache belongs to. */
  userId: string | null;
  user: User | null;
  /** True when the server has confirmed that the login has no user document. */
  isSignUpIncomplete: boolean;
  tree: Tree | null;
  /** Most recently active first. Null until loaded. */
  fixations: Fixation[] | null;
  memberships: Membership[];
  userSummaries: UserSummary[];
}

export const useJournalStore = create<JournalState>()(
  persist(
    (): JournalState => ({
      userId: null,
      user: null,
      isSignUpIncomplete: false,
      tree: null,
      fixations: null,
      memberships: [],
      userSummaries: [],
    }),
    {
      name: 'journal',
      version: 1,
      storage: createPersistStorage(cacheStorage),
      // Only a listener may confirm this, so that sign-up completes after the listeners have started.
      partialize: (state) => ({ ...state, isSignUpIncomplete: false }),
      skipHydration: true,
    },
  ),
);

/** Keeps the identity of unchanged objects, so that they cause no render and no cache write. */
export function updateJournal(changes: Partial<JournalState>): void {
  const state = useJournalStore.getState();
  const nextState = replaceEqualDeep(state, { ...state, ...changes });
  if (nextState !== state) useJournalStore.setState(nextState);
}
