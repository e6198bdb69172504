import type { MediaFile } from '@/lib/schemas/media';

const EXTENSIONS_BY_CONTENT_TYPE: Record<MediaFile['contentType'], string> = {
  'image/jpeg': '.jpg',
  'video/mp4': '.mp4',
  'video/quicktime': '.mov',
  'video/webm': '.webm',
};

/** The extension matters: iOS selects a local video's demuxer by it. */
export function getFileName(fileId: string, contentType: MediaFile['contentType']): string {
  return fileId + EXTENSIONS_BY_CONTENT_TYPE[contentType];
}

export function listPossibleFileNames(fileId: string): string[] {
  return Object.values(EXTENSIONS_BY_CONTENT_TYPE).map((extension) => fileId + extension);
}
