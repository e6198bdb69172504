import pLimit from 'p-limit';
import { withTimeout } from '@/lib/data/timeouts';
import { thumbnailCache } from '@/lib/device/thumbnailCache';
import { getAppConfig } from '@/lib/services/appConfig';
import { queryClient } from '@/lib/stores/queryClient';

const enqueue = pLimit(1);
let latestFileIds: string[] = [];

async function updateCache(fileIds: string[]): Promise<void> {
  const cachedIds = await thumbnailCache.listIds();
  const evictedIds = cachedIds.filter((id) => !latestFileIds.includes(id));
  await thumbnailCache.remove(evictedIds);
  for (const fileId of evictedIds)
    void queryClient.resetQueries({ queryKey: ['mediaUrl', fileId] });

  const { mediaStore } = getAppConfig();
  for (const fileId of fileIds.filter((id) => !cachedIds.includes(id))) {
    if (!mediaStore || fileIds !== latestFileIds) return;
    const download = mediaStore.getUrl(fileId).then((url) => thumbnailCache.download(fileId, url));
    // A thumbnail that cannot be cached is fetched when it is shown.
    await withTimeout(download).catch(() => undefined);
  }
}

/** Makes the device's thumbnail cache hold exactly `fileIds`. A later call supersedes this one. */
export function retainThumbnails(fileIds: string[]): Promise<void> {
  latestFileIds = fileIds;
  return enqueue(updateCache, fileIds).catch((error) =>
    console.warn('Updating the thumbnail cache failed', error),
  );
}
