import { fetchLatestMoments } from '@/lib/data/moments';
import { getThumbnailId } from '@/lib/domain/documentIds';
import { listMediaRefs, readFields } from '@/lib/domain/fields';
import type { Fixation } from '@/lib/schemas/fixation';
import { useJournalStore } from '@/lib/stores/journalStore';
import { cacheMoments, useRecentMomentsStore } from '@/lib/stores/recentMomentsStore';

/** The documents that one start or reconnect may read for fixations that the user has not opened. */
const PREFETCH_READ_BUDGET = 15;
const MIN_PREFETCHED_MOMENTS = 3;
const MAX_CACHED_THUMBNAILS = 120;

function isCacheOutdated({ id, lastLogAt }: Fixation): boolean {
  return lastLogAt !== (useRecentMomentsStore.getState().entriesByFixation[id]?.lastLogAt ?? null);
}

async function prefetchFixation(fixation: Fixation, momentCount: number): Promise<void> {
  const latestMoments = await fetchLatestMoments(fixation.id, momentCount);
  if (!useJournalStore.getState().fixations?.some(({ id }) => id === fixation.id)) return;
  const cachedMoments =
    useRecentMomentsStore.getState().entriesByFixation[fixation.id]?.moments ?? [];
  const oldestFetchedAt = latestMoments[momentCount - 1]?.occurredAt ?? -Infinity;
  cacheMoments(fixation, [
    ...latestMoments,
    ...cachedMoments.filter(({ occurredAt }) => occurredAt < oldestFetchedAt),
  ]);
}

export async function prefetchRecentMoments(): Promise<void> {
  const fixations = (useJournalStore.getState().fixations ?? [])
    .filter(isCacheOutdated)
    .slice(0, PREFETCH_READ_BUDGET / MIN_PREFETCHED_MOMENTS);
  const momentCount = Math.floor(PREFETCH_READ_BUDGET / fixations.length);
  await Promise.allSettled(fixations.map((fixation) => prefetchFixation(fixation, momentCount)));
}

/** Covers first, then the leading photo of each cached moment, newest first. */
export function listOfflineThumbnailIds(fixations: Fixation[]): string[] {
  const { entriesByFixation } = useRecentMomentsStore.getState();
  const coverIds = fixations.flatMap(({ coverId }) => (coverId ? [getThumbnailId(coverId)] : []));
  const photoIds = fixations
    .flatMap(({ id, logTypes }) =>
      (entriesByFixation[id]?.moments ?? []).map((moment) => ({ moment, logTypes })),
    )
    .sort((first, second) => second.moment.occurredAt - first.moment.occurredAt)
    .flatMap(
      ({ moment, logTypes }) =>
        listMediaRefs(readFields(logTypes, moment.values))[0]?.thumbnailId ?? [],
    );
  return [...coverIds, ...photoIds].slice(0, MAX_CACHED_THUMBNAILS);
}
