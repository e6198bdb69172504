import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getThumbnailId } from '@/lib/domain/documentIds';
import { getErrorCode } from '@/lib/domain/errors';
import { resolveMediaUrl, URL_CACHE_OPTIONS } from './useMediaUrl';

async function resolvePhotoUrl(photoId: string): Promise<string[]> {
  try {
    return [await resolveMediaUrl(getThumbnailId(photoId))];
  } catch (error) {
    if (getErrorCode(error) === 'unreachable') throw error;
    return [];
  }
}

/** The URLs of the photos that still exist. A card lays itself out around those. */
export function useHighlightPhotos(photoIds: string[]): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['highlightPhotos', photoIds],
    queryFn: async () => (await Promise.all(photoIds.map(resolvePhotoUrl))).flat(),
    ...URL_CACHE_OPTIONS,
  });
}
