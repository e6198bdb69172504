import { create } from 'zustand';

interface ConnectionState {
  /** As Firestore's listener reports it. False while the first connection is being made. */
  isOffline: boolean;
  /** Whether the server has confirmed the list of fixations since sign-in or start. */
  areFixationsCurrent: boolean;
  /** The failure of one of Home's listeners, until the next reconnect or retry. */
  syncError: unknown;
  /** Increasing this restarts Home's listeners. */
  syncAttempt: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isOffline: false,
  areFixationsCurrent: false,
  syncError: null,
  syncAttempt: 0,
}));

export function useIsSynced(): boolean {
  return useConnectionStore((state) => state.areFixationsCurrent && !state.isOffline);
}

export function retrySync(): void {
  useConnectionStore.setState(({ syncAttempt }) => ({
    syncError: null,
    syncAttempt: syncAttempt + 1,
  }));
}
