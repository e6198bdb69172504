import path from 'node:path';
import { idSchema } from '@/lib/schemas/common';

/** `startBackend` sets `MEDIA_DIRECTORY` for the media server, the functions and the tests. */
export function getMediaDirectory(): string {
  if (!process.env.MEDIA_DIRECTORY) throw new Error('MEDIA_DIRECTORY is not set');
  return process.env.MEDIA_DIRECTORY;
}

export function getMediaPath(fileId: string): string {
  return path.join(getMediaDirectory(), idSchema.parse(fileId));
}
