import { useEffect } from 'react';
import { updateProfile } from '@/lib/data/users';
import { getDeviceTimeZone } from '@/lib/device/locale';
import { isQueued, listSentDrafts } from '@/lib/domain/drafts';
import { getOutbox } from '@/lib/outbox/deviceOutbox';
import { registerForPush } from '@/lib/session/pushRegistration';
import { runOutbox } from '@/lib/session/runOutbox';
import { syncJournal } from '@/lib/session/syncJournal';
import { useConnectionStore, useIsSynced } from '@/lib/stores/connectionStore';
import { useJournalStore } from '@/lib/stores/journalStore';
import { invalidateMomentScans } from './useMomentScan';

/** Runs the listeners, the outbox and the device registration of the signed-in account. */
export function useAccountSync(userId: string): void {
  const syncAttempt = useConnectionStore((state) => state.syncAttempt);
  const isSynced = useIsSynced();
  const hasUser = useJournalStore(({ user }) => user !== null);

  useEffect(() => syncJournal(userId), [userId, syncAttempt]);
  useEffect(() => runOutbox(userId), [userId]);

  useEffect(
    () =>
      getOutbox(userId).drafts.subscribe(({ items }, previousState) => {
        const hasDrained = !items.some(isQueued) && previousState.items.some(isQueued);
        const hasSentEdit = listSentDrafts(previousState.items, items).some(
          ({ baseRevision }) => baseRevision !== null,
        );
        if (hasDrained || hasSentEdit) invalidateMomentScans();
      }),
    [userId],
  );

  useEffect(() => {
    if (!isSynced || !hasUser) return;
    void registerForPush();
    // Checked once per connection. Two devices in different zones would otherwise alternate forever.
    const timeZone = getDeviceTimeZone();
    if (useJournalStore.getState().user?.timeZone !== timeZone)
      updateProfile(userId, { timeZone }).catch(() => undefined);
  }, [userId, isSynced, hasUser]);
}
