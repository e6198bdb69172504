import { File, FileMode, Paths } from 'expo-file-system';
import { createId } from '@/lib/device/createId';
import { getFileName } from './fileNames';
import { requireUri } from './fileSource';
import type { BytePatch, ByteReader } from './formats/bytes';
import type { FileAccess } from './platformTypes';
import { runWithErrorCode } from './runWithErrorCode';

/** Uses a handle, because `File.slice` loads the whole file. */
function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

function writePatches(file: File, patches: BytePatch[]): void {
  const handle = file.open(FileMode.ReadWrite);
  try {
    for (const { offset, bytes } of patches) {
      handle.offset = offset;
      handle.writeBytes(bytes);
    }
  } finally {
    handle.close();
  }
}

export const fileAccess: FileAccess = {
  createReader(source): ByteReader {
    const file = new File(requireUri(source));
    return {
      size: file.size,
      readBytes: async (offset, length) => readRange(file, offset, length),
    };
  },

  createPatchedCopy(source, patches, contentType): Promise<string> {
    return runWithErrorCode('device-full', async () => {
      const copy = new File(Paths.cache, getFileName(createId(), contentType));
      await new File(requireUri(source)).copy(copy);
      writePatches(copy, patches);
      return copy.uri;
    });
  },

  deleteTemporaryFile(source): void {
    const file = new File(requireUri(source));
    if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
};
