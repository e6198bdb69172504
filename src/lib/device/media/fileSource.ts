import type { FileSource } from '@/lib/services/MediaStore';

export function requireUri(source: FileSource): string {
  if (typeof source !== 'string') throw new TypeError('source must be a URI on phones');
  return source;
}

export function requireBlob(source: FileSource): Blob {
  if (typeof source === 'string') throw new TypeError('source must be a Blob on the web');
  return source;
}
