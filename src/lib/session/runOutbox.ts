import { AppState } from 'react-native';
import { restartConnection } from '@/lib/data/firebaseClient';
import type { Unsubscribe } from '@/lib/data/liveSources';
import { subscribeToNetworkChanges } from '@/lib/device/network';
import { subscribeToOtherTabs } from '@/lib/device/otherTabs';
import { listSentDrafts } from '@/lib/domain/drafts';
import { closeOutbox, getOutbox } from '@/lib/outbox/deviceOutbox';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { queryClient } from '@/lib/stores/queryClient';
import { cacheSentDraft } from './cacheSentDraft';
import { reconnectIfUnreachable } from './reconnectIfUnreachable';

/** Sends queued work at start, on reconnect and on return to the app. */
export function runOutbox(userId: string): Unsubscribe {
  const outbox = getOutbox(userId);
  void outbox.flush();
  outbox.removeOrphanFiles().catch((error) => console.warn('Removing orphan files failed', error));

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void outbox.flush();
  });
  const unsubscribes = [
    () => appStateSubscription.remove(),
    subscribeToOtherTabs((key) => void outbox.reloadKey(key)),
    subscribeToNetworkChanges(() => void restartConnection()),
    useConnectionStore.subscribe((state, previousState) => {
      if (state.isOffline || !previousState.isOffline) return;
      void outbox.flush();
      void queryClient.refetchQueries({
        type: 'active',
        predicate: ({ state: { status } }) => status === 'error',
      });
    }),
    outbox.drafts.subscribe(({ items }, previousState) =>
      listSentDrafts(previousState.items, items).forEach(cacheSentDraft),
    ),
    outbox.sendStates.subscribe((states, previousStates) => {
      for (const [id, state] of Object.entries(states)) {
        if (state !== previousStates[id] && state?.status === 'failed')
          reconnectIfUnreachable(state.errorCode);
      }
    }),
  ];

  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    closeOutbox(userId);
  };
}
