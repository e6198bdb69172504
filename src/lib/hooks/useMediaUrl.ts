import { useQuery } from '@tanstack/react-query';
import { withTimeout } from '@/lib/data/timeouts';
import { localFileStore } from '@/lib/device/media/localFileStore';
import { thumbnailCache } from '@/lib/device/thumbnailCache';
import { requireMediaStore } from '@/lib/services/appConfig';

export const URL_CACHE_OPTIONS = {
  // Below the 15 minutes that `MediaStore.getUrl` guarantees.
  staleTime: 10 * 60_000,
  // Short, so that a long scroll does not keep an entry for every photo that it passed.
  gcTime: 30_000,
};

/** Prefers the device's own copy, which also covers files that are not uploaded yet. */
export async function resolveMediaUrl(fileId: string): Promise<string> {
  const [cachedUrl, localUrl] = await Promise.all([
    thumbnailCache.getUrl(fileId),
    localFileStore.getFileUrl(fileId),
  ]);
  return cachedUrl ?? localUrl ?? withTimeout(requireMediaStore().getUrl(fileId));
}

interface MediaUrl {
  url: string | undefined;
  error: Error | null;
  /** Call this when `url` fails to load: it may have expired, or its local file may be gone. */
  refresh(): void;
}

export function useMediaUrl(fileId: string): MediaUrl {
  const {
    data: url,
    error,
    refetch,
  } = useQuery({
    queryKey: ['mediaUrl', fileId],
    queryFn: () => resolveMediaUrl(fileId),
    ...URL_CACHE_OPTIONS,
  });
  return { url, error, refresh: () => void refetch() };
}
