import { createMomentsSource } from '@/lib/data/moments';
import { mergeDraftsIntoMoments, type SubmittedDraft } from '@/lib/domain/drafts';
import { useJournalStore } from '@/lib/stores/journalStore';
import { queryClient } from '@/lib/stores/queryClient';
import { cacheMoments, useRecentMomentsStore } from '@/lib/stores/recentMomentsStore';

/** Keeps a moment in its list when the connection lasted only long enough to send it. */
export function cacheSentDraft(draft: SubmittedDraft): void {
  const { fixationId } = draft;
  if (!useJournalStore.getState().fixations?.some(({ id }) => id === fixationId)) return;
  const entry = useRecentMomentsStore.getState().entriesByFixation[fixationId];
  cacheMoments(
    { id: fixationId, lastLogAt: entry?.lastLogAt ?? null },
    mergeDraftsIntoMoments(entry?.moments ?? [], [draft]),
  );
  // A list prefers the page from its last visit to the offline cache, and that page is now older.
  queryClient.removeQueries({ queryKey: createMomentsSource(fixationId).key, exact: true });
}
