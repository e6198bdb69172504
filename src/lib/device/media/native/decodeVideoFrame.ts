import {
  createVideoPlayer,
  type VideoPlayer,
  type VideoPlayerStatus,
  type VideoThumbnail,
} from 'expo-video';
import pTimeout from 'p-timeout';
import { VIDEO_LOAD_TIMEOUT_MS } from '../codecLimits';

function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    function handleStatus(status: VideoPlayerStatus): void {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error('Video player failed to load its source'));
    }
    player.addListener('statusChange', ({ status }) => handleStatus(status));
    handleStatus(player.status);
  });
}

/** Resolves to the upright frame at `timeSec`, which the caller must release. */
export async function decodeVideoFrame(uri: string, timeSec: number): Promise<VideoThumbnail> {
  const player = createVideoPlayer(uri);
  try {
    // iOS returns no thumbnails until the player has loaded its source.
    await pTimeout(waitUntilReady(player), { milliseconds: VIDEO_LOAD_TIMEOUT_MS });
    const [frame] = await player.generateThumbnailsAsync([timeSec]);
    if (!frame) throw new Error(`Video has no frame at ${timeSec} s`);
    return frame;
  } finally {
    player.removeAllListeners('statusChange');
    player.release();
  }
}
