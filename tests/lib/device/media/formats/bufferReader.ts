import type { BytePatch, ByteReader } from '@/lib/device/media/formats/bytes';

export function createBufferReader(buffer: Buffer): ByteReader {
  return {
    size: buffer.length,
    readBytes: async (offset, length) => buffer.subarray(offset, offset + length),
  };
}

export function applyPatches(buffer: Buffer, patches: BytePatch[]): Buffer {
  const copy = Buffer.from(buffer);
  for (const { offset, bytes } of patches) copy.set(bytes, offset);
  return copy;
}
