import { useEffect } from 'react';
import { installation } from '@/lib/device/installation';
import { listOfflineThumbnailIds, prefetchRecentMoments } from '@/lib/session/offlineCache';
import { retainThumbnails } from '@/lib/session/retainThumbnails';
import { useIsSynced } from '@/lib/stores/connectionStore';
import { useRecentMomentsStore } from '@/lib/stores/recentMomentsStore';
import { useFixations } from './useFixations';

/** Lets the visible screen load first. */
const IDLE_DELAY_MS = 1_000;

/** Keeps enough on the device for a start with no connection. */
export function useOfflineCache(): void {
  const fixations = useFixations();
  const entriesByFixation = useRecentMomentsStore((state) => state.entriesByFixation);
  const isSynced = useIsSynced();

  useEffect(() => installation.requestPersistentStorage(), []);

  useEffect(() => {
    if (isSynced) void prefetchRecentMoments();
  }, [isSynced]);

  useEffect(() => {
    if (!isSynced) return;
    const timeout = setTimeout(
      () => void retainThumbnails(listOfflineThumbnailIds(fixations)),
      IDLE_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [isSynced, fixations, entriesByFixation]);
}
