import { subscribeToLogin, type Login } from '@/lib/data/auth';
import { subscribeToOtherTabs } from '@/lib/device/otherTabs';
import { sharing } from '@/lib/device/sharing';
import { COMPOSER_STORAGE_KEY, useComposerStore } from '@/lib/stores/composerStore';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import { useJournalStore } from '@/lib/stores/journalStore';
import { queryClient } from '@/lib/stores/queryClient';
import { useRecentMomentsStore } from '@/lib/stores/recentMomentsStore';
import { useSessionStore } from '@/lib/stores/sessionStore';
import { retryPushUnregistration, unregisterIfSignedOut } from './pushRegistration';
import { retainThumbnails } from './retainThumbnails';

function resetCaches(userId: string | null): void {
  useJournalStore.setState({ ...useJournalStore.getInitialState(), userId });
  useRecentMomentsStore.setState(useRecentMomentsStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  queryClient.clear();
  void retainThumbnails([]);
  sharing.removeSharedFiles().catch((error) => console.warn('Removing shared files failed', error));
}

function applyLogin(login: Login | null): void {
  if (!login || login.userId !== useJournalStore.getState().userId)
    resetCaches(login?.userId ?? null);
  useSessionStore.setState({ login, isReady: true });
  void unregisterIfSignedOut();
}

/** Restores the last login and its cache, then follows Firebase Auth. */
export async function startSession(): Promise<void> {
  await useSessionStore.persist.rehydrate();
  await useComposerStore.persist.rehydrate();
  const { login } = useSessionStore.getState();
  // Caches belong to a login, so the sign-in screen does not wait for their storage to open.
  if (login) {
    const cacheStores = [useJournalStore, useRecentMomentsStore];
    await Promise.all(cacheStores.map((store) => store.persist.rehydrate()));
    applyLogin(login);
  }
  subscribeToLogin(applyLogin);
  retryPushUnregistration();
  // Otherwise this tab's next write would drop the text that another tab has stored.
  subscribeToOtherTabs((key) => {
    if (key === COMPOSER_STORAGE_KEY) void useComposerStore.persist.rehydrate();
  });
}
