import type { PixelSize } from '../pixelSize';
import type { BytePatch } from './bytes';

/** What a video's container says, read without decoding a frame. */
export interface VideoInfo {
  /** As displayed, after rotation. Null when the file has no video track. */
  size: PixelSize | null;
  durationSec: number;
  /** Applying these removes the location and other identifying metadata. */
  metadataPatches: BytePatch[];
}
