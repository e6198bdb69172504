import {
  createDataView,
  createZeroPatch,
  readUint,
  type BytePatch,
  type ByteReader,
} from './bytes';

/** An element of EBML, the container syntax of WebM. Offsets are from the file's start. */
export interface EbmlElement {
  id: number;
  start: number;
  bodyStart: number;
  /** Null for an unknown size, which live recorders write for segments and clusters. */
  end: number | null;
  /** The start of the body: enough for a number or a block header. */
  bodyPrefix: Uint8Array;
}

const PREFIX_BYTES = 32;
const VOID_ID = 0xec;

/** A variable-length integer has one leading zero bit for each byte after its first. */
function getVarintLength(bytes: Uint8Array, offset: number): number {
  const firstByte = readUint(bytes, offset, 1);
  if (firstByte === 0) throw new Error('EBML integer is longer than 8 bytes');
  return Math.clz32(firstByte) - 23;
}

/** Null when all value bits are set, which means an unknown size. */
function readSize(bytes: Uint8Array, offset: number, length: number): number | null {
  const mask = 0xff >> length;
  const highBits = readUint(bytes, offset, 1) & mask;
  const lowBytes = bytes.subarray(offset + 1, offset + length);
  if (highBits === mask && lowBytes.every((byte) => byte === 0xff)) return null;
  return highBits * 256 ** (length - 1) + readUint(lowBytes, 0, length - 1);
}

export async function readElement(reader: ByteReader, start: number): Promise<EbmlElement> {
  const bytes = await reader.readBytes(start, PREFIX_BYTES);
  const idLength = getVarintLength(bytes, 0);
  const sizeLength = getVarintLength(bytes, idLength);
  const size = readSize(bytes, idLength, sizeLength);
  const headerLength = idLength + sizeLength;
  const bodyStart = start + headerLength;
  const end = size === null ? null : bodyStart + size;
  if (end !== null && end > reader.size) throw new Error(`Element at offset ${start} is truncated`);
  const bodyPrefix = bytes.subarray(headerLength, headerLength + (size ?? 0));
  return { id: readUint(bytes, 0, idLength), start, bodyStart, end, bodyPrefix };
}

export function readUintValue({ bodyPrefix }: EbmlElement): number {
  return readUint(bodyPrefix, 0, bodyPrefix.length);
}

export function readFloatValue({ bodyPrefix }: EbmlElement): number {
  const view = createDataView(bodyPrefix);
  return bodyPrefix.length === 4 ? view.getFloat32(0) : view.getFloat64(0);
}

/** A block's timestamp relative to its cluster's. It follows the track number. */
export function readBlockTimestamp({ bodyPrefix }: EbmlElement): number {
  return createDataView(bodyPrefix).getInt16(getVarintLength(bodyPrefix, 0));
}

/** Replaces an element with a zero-filled Void element of the same size. */
export function createVoidPatch({ start, end }: EbmlElement): BytePatch {
  if (end === null) throw new Error(`Element at offset ${start} has an unknown size`);
  const length = end - start;
  const patch = createZeroPatch({ offset: start, length });
  // The size field takes 8 bytes where they fit, and otherwise 1.
  if (length < 9) {
    patch.bytes.set([VOID_ID, 0x80 | (length - 2)]);
  } else {
    patch.bytes.set([VOID_ID, 0x01]);
    createDataView(patch.bytes).setUint32(5, length - 9);
  }
  return patch;
}
