import { useQuery } from '@tanstack/react-query';
import { getThumbnailId } from '@/lib/domain/documentIds';
import { resolveMediaUrl, URL_CACHE_OPTIONS } from './useMediaUrl';

async function resolveAvailableUrls(photoIds: string[]): Promise<string[]> {
  const results = await Promise.allSettled(
    photoIds.map((id) => resolveMediaUrl(getThumbnailId(id))),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}

/** The URLs of the photos that can be fetched. A card lays itself out around those. */
export function useHighlightPhotos(photoIds: string[]): string[] | undefined {
  return useQuery({
    queryKey: ['highlightPhotos', photoIds],
    queryFn: () => resolveAvailableUrls(photoIds),
    ...URL_CACHE_OPTIONS,
  }).data;
}
