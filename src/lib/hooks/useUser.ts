import { useState } from 'react';
import type { User } from '@/lib/schemas/user';
import { useJournalStore } from '@/lib/stores/journalStore';

/** The signed-in user's document. Screens mount only after it has loaded. */
export function useUser(): User {
  const user = useJournalStore((state) => state.user);
  // A sign-out clears the store one render before it unmounts the screens.
  const [userAtMount] = useState(user);
  if (!userAtMount) throw new Error('useUser was called before the user document loaded');
  return user ?? userAtMount;
}
