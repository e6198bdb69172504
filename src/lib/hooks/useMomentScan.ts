import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import type { MomentScan, ScanPage } from '@/lib/data/momentScans';
import { deduplicateById } from '@/lib/domain/arrays';
import type { Moment } from '@/lib/schemas/moment';
import { queryClient } from '@/lib/stores/queryClient';
import { useFixations } from './useFixations';

const SCAN_KEY = 'momentScan';
const SCAN_STALE_MS = 60_000;

export interface ScannedMoments {
  items: Moment[] | undefined;
  hasMore: boolean;
  isFetching: boolean;
  error: Error | null;
  retry(): void;
  loadMore(): void;
}

/** Marks every scan as stale, after the user has changed or deleted a moment. */
export function invalidateMomentScans(): void {
  void queryClient.invalidateQueries({ queryKey: [SCAN_KEY] }, { cancelRefetch: false });
}

/** Replaces the older copies of `moment` in cached scans, which costs no reads. */
export function updateMomentInScans(moment: Moment): void {
  const updatePage = (page: ScanPage): ScanPage => ({
    ...page,
    moments: page.moments.map((other) => (other.id === moment.id ? moment : other)),
  });
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: [SCAN_KEY] })) {
    // Writing to an invalidated scan would mark it as valid again.
    if (state.isInvalidated) continue;
    queryClient.setQueryData<InfiniteData<ScanPage>>(
      queryKey,
      (data) => data && { ...data, pages: data.pages.map(updatePage) },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}

/**
 * Moments from several fixations, fetched in pages without a listener. `fetchScanPage` receives
 * null for the first page. A stale scan is fetched again when its screen regains focus.
 */
export function useMomentScan(
  key: unknown[],
  fetchScanPage: (scan: MomentScan | null) => Promise<ScanPage>,
): ScannedMoments {
  const fixations = useFixations();
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: [SCAN_KEY, ...key],
    queryFn: ({ pageParam }) => fetchScanPage(pageParam),
    initialPageParam: null as MomentScan | null,
    getNextPageParam: ({ nextScan }) => nextScan,
    staleTime: SCAN_STALE_MS,
    enabled: isFocused,
  });

  const items = useMemo(() => {
    const moments = query.data?.pages.flatMap((page) => page.moments);
    return (
      moments &&
      deduplicateById(moments).filter(({ fixationId }) =>
        fixations.some(({ id }) => id === fixationId),
      )
    );
  }, [query.data, fixations]);

  return {
    items,
    hasMore: query.hasNextPage,
    isFetching: query.isFetching,
    error: query.error,
    retry: () => void query.refetch(),
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}
