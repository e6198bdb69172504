import { requireBlob } from './fileSource';
import type { ByteReader } from './formats/bytes';
import type { FileAccess } from './platformTypes';

export const fileAccess: FileAccess = {
  createReader(source): ByteReader {
    const blob = requireBlob(source);
    return {
      size: blob.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    };
  },

  async createPatchedCopy(source, patches, contentType): Promise<Blob> {
    // A slice refers to the file on disk, so only the patches take memory.
    const blob = requireBlob(source);
    const parts: BlobPart[] = [];
    let copiedEnd = 0;
    for (const { offset, bytes } of patches) {
      parts.push(blob.slice(copiedEnd, offset), bytes);
      copiedEnd = offset + bytes.length;
    }
    parts.push(blob.slice(copiedEnd));
    return new Blob(parts, { type: contentType });
  },

  deleteTemporaryFile(): void {
    // The browser frees a Blob once nothing refers to it.
  },
};
