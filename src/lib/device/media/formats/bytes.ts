/** Random access to a file that may be too large to load. */
export interface ByteReader {
  size: number;
  /** Resolves to fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** Overwrites bytes in place, so every offset that the file refers to stays valid. */
export interface BytePatch {
  offset: number;
  bytes: Uint8Array<ArrayBuffer>;
}

const BUFFER_BYTES = 64 * 1024;

/** Serves adjacent small reads, such as a run of headers, from one read of `reader`. */
export function createBufferedReader(reader: ByteReader): ByteReader {
  let bufferOffset = 0;
  let buffer: Uint8Array = new Uint8Array(0);
  return {
    size: reader.size,
    async readBytes(offset, length): Promise<Uint8Array> {
      if (offset < bufferOffset || offset + length > bufferOffset + buffer.length) {
        buffer = await reader.readBytes(offset, Math.max(length, BUFFER_BYTES));
        bufferOffset = offset;
      }
      return buffer.subarray(offset - bufferOffset, offset - bufferOffset + length);
    },
  };
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function createZeroPatch({ offset, length }: ByteRange): BytePatch {
  return { offset, bytes: new Uint8Array(length) };
}

export function readLatin1(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

/** Reads a big-endian unsigned integer. Throws a `RangeError` past the end of `bytes`. */
export function readUint(bytes: Uint8Array, offset: number, length: number): number {
  if (offset + length > bytes.length) {
    throw new RangeError(`Cannot read ${length} bytes at offset ${offset} of ${bytes.length}`);
  }
  return bytes.subarray(offset, offset + length).reduce((value, byte) => value * 256 + byte, 0);
}
