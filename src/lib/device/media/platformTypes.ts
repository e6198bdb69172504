import type { FileSource } from '@/lib/services/MediaStore';
import type { BytePatch, ByteReader } from './formats/bytes';
import type { PhotoType, VideoType } from './formats/detectFormat';
import type { PixelSize } from './pixelSize';

export interface FileAccess {
  createReader(source: FileSource): ByteReader;
  /** `patches` are sorted by offset and do not overlap. `source` is never loaded into memory. */
  createPatchedCopy(
    source: FileSource,
    patches: BytePatch[],
    contentType: VideoType,
  ): Promise<FileSource>;
  /** Deletes `source` only if it is a temporary file of this app's. */
  deleteTemporaryFile(source: FileSource): void;
}

export interface JpegImage extends PixelSize {
  source: FileSource;
}

export interface JpegOptions {
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
}

/** Every JPEG is encoded from upright pixels, so it holds none of its source's metadata. */
export interface ImageCodec {
  /** How many files may be decoded at once. */
  maxConcurrency: number;
  encodePhoto(source: FileSource, contentType: PhotoType, options: JpegOptions): Promise<JpegImage>;
  /** Rejects when this device cannot decode the video. */
  encodeVideoFrame(source: FileSource, timeSec: number, options: JpegOptions): Promise<JpegImage>;
  encodeBlankImage(size: PixelSize, quality: number): Promise<JpegImage>;
  /** Resolves to base64. */
  createThumbHash(image: JpegImage): Promise<string>;
}
