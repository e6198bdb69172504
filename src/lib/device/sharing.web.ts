import { setStringAsync } from 'expo-clipboard';
import { AppError } from '@/lib/domain/errors';
import type { ShareOutcome, Sharing } from './sharing.types';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Null when this browser has no share sheet for `data`, or no longer allows it for this tap. */
async function openShareSheet(data: ShareData): Promise<ShareOutcome | null> {
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    return (error as Error).name === 'AbortError' ? 'cancelled' : null;
  }
}

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri).catch((cause) => {
    throw new AppError('unreachable', 'Fetching the file to share failed', { cause });
  });
  if (!response.ok)
    throw new AppError('no-access', `The file to share returned status ${response.status}`);
  return response.blob();
}

export const sharing: Sharing = {
  shareLink: async (message, url) => {
    const outcome = await openShareSheet({ text: message, url });
    return outcome ?? ((await setStringAsync(url)) ? 'copied' : 'cancelled');
  },
  shareFile: async (uri, fileName, mimeType) => {
    const blob = await fetchBlob(uri);
    const outcome = await openShareSheet({
      files: [new File([blob], fileName, { type: mimeType })],
    });
    if (outcome) return outcome;
    // Browsers ignore `download` on a link to another origin.
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
    return 'downloaded';
  },
  // A browser shares from memory.
  removeSharedFiles: async () => undefined,
};
