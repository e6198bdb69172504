import pTimeout from 'p-timeout';
import { VIDEO_LOAD_TIMEOUT_MS } from '../codecLimits';

function loadFrame(video: HTMLVideoElement, url: string, timeSec: number): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener('loadedmetadata', () => {
      video.currentTime = timeSec;
    });
    video.addEventListener('seeked', () => resolve());
    video.addEventListener('error', () => reject(new Error(video.error?.message)));
    video.muted = true;
    video.playsInline = true;
    video.preload = 'auto';
    video.src = url;
  });
}

/** Resolves to the upright frame at `timeSec`. */
export async function decodeVideoFrame(blob: Blob, timeSec: number): Promise<ImageBitmap> {
  const video = document.createElement('video');
  const url = URL.createObjectURL(blob);
  try {
    await pTimeout(loadFrame(video, url, timeSec), { milliseconds: VIDEO_LOAD_TIMEOUT_MS });
    return await createImageBitmap(video);
  } finally {
    // Loading with no source releases the decoder without waiting for garbage collection.
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(url);
  }
}
