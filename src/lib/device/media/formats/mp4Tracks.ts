import type { PixelSize } from '../pixelSize';
import { createDataView, readLatin1, readUint, type ByteRange } from './bytes';
import { findChildren, getDescendant, type Box } from './mp4Boxes';

const FIXED_POINT_ONE = 0x10000;

/** Version 1 of `mvhd`, `tkhd` and `mdhd` has 64-bit times and durations. */
function getTimeFieldLength(header: Box): number {
  return readUint(header.body, 0, 1) === 1 ? 8 : 4;
}

/** The fields of an `mvhd`, `tkhd` or `mdhd` box after its version, flags and two timestamps. */
function getFieldsAfterTimestamps(header: Box): Uint8Array {
  return header.body.subarray(4 + 2 * getTimeFieldLength(header));
}

/** The creation and modification times of an `mvhd`, `tkhd` or `mdhd` box. */
export function getTimestampRange(header: Box): ByteRange {
  const offset = header.bodyStart + 4;
  return { offset, length: header.end - getFieldsAfterTimestamps(header).length - offset };
}

/** The ticks per second of an `mvhd` or `mdhd` box. */
export function readTimescale(header: Box): number {
  return readUint(getFieldsAfterTimestamps(header), 0, 4);
}

/** The duration of an `mvhd` or `mdhd` box, or 0 where all bits are set to mean "unknown". */
export function readDurationTicks(header: Box): number {
  const fieldLength = getTimeFieldLength(header);
  const ticks = readUint(getFieldsAfterTimestamps(header), 4, fieldLength);
  return ticks === 256 ** fieldLength - 1 ? 0 : ticks;
}

export function readTrackId(track: Box): number {
  return readUint(getFieldsAfterTimestamps(getDescendant(track, 'tkhd')), 0, 4);
}

export function readTrackKind(track: Box): 'video' | 'audio' | 'data' {
  const handlerType = readLatin1(getDescendant(track, 'mdia', 'hdlr').body, 8, 4);
  if (handlerType === 'vide') return 'video';
  return handlerType === 'soun' ? 'audio' : 'data';
}

/** The size of a video track after its rotation. */
export function readDisplaySize(track: Box): PixelSize {
  const header = getDescendant(track, 'tkhd');
  // A 3×3 matrix of 32-bit values, then the width and the height.
  const view = createDataView(header.body.subarray(28 + 3 * getTimeFieldLength(header)));
  const isQuarterTurn = Math.abs(view.getInt32(4)) > Math.abs(view.getInt32(0));
  const width = Math.round(view.getUint32(36) / FIXED_POINT_ONE);
  const height = Math.round(view.getUint32(40) / FIXED_POINT_ONE);
  return isQuarterTurn ? { width: height, height: width } : { width, height };
}

function readChunkOffsets(sampleTable: Box): number[] {
  const { type, body } = findChildren(sampleTable, 'co64')[0] ?? getDescendant(sampleTable, 'stco');
  const entryLength = type === 'co64' ? 8 : 4;
  const offsets: number[] = [];
  for (let index = 0; index < readUint(body, 4, 4); index++) {
    offsets.push(readUint(body, 8 + index * entryLength, entryLength));
  }
  return offsets;
}

/** Maps the index of each chunk at which the number of samples per chunk changes to that number. */
function readSampleCountChanges(sampleTable: Box): Map<number, number> {
  const { body } = getDescendant(sampleTable, 'stsc');
  const changes = new Map<number, number>();
  for (let index = 0; index < readUint(body, 4, 4); index++) {
    const entryOffset = 8 + index * 12;
    changes.set(readUint(body, entryOffset, 4) - 1, readUint(body, entryOffset + 4, 4));
  }
  return changes;
}

function sumSampleSizes(sampleSizes: Box, firstIndex: number, sampleCount: number): number {
  const uniformSize = readUint(sampleSizes.body, 4, 4);
  if (uniformSize > 0) return uniformSize * sampleCount;
  let total = 0;
  for (let index = firstIndex; index < firstIndex + sampleCount; index++) {
    total += readUint(sampleSizes.body, 12 + index * 4, 4);
  }
  return total;
}

/** The parts of the file that hold the samples of `track`, apart from those in fragments. */
export function listChunkRanges(track: Box): ByteRange[] {
  const sampleTable = getDescendant(track, 'mdia', 'minf', 'stbl');
  const sampleSizes = getDescendant(sampleTable, 'stsz');
  const sampleCountChanges = readSampleCountChanges(sampleTable);
  const ranges: ByteRange[] = [];
  let sampleIndex = 0;
  let sampleCount = 0;
  for (const [chunkIndex, offset] of readChunkOffsets(sampleTable).entries()) {
    sampleCount = sampleCountChanges.get(chunkIndex) ?? sampleCount;
    ranges.push({ offset, length: sumSampleSizes(sampleSizes, sampleIndex, sampleCount) });
    sampleIndex += sampleCount;
  }
  return ranges;
}

/** The duration in ticks of the samples of `track`, apart from those in fragments. */
export function sumSampleDurations(track: Box): number {
  const { body } = getDescendant(track, 'mdia', 'minf', 'stbl', 'stts');
  let total = 0;
  for (let index = 0; index < readUint(body, 4, 4); index++) {
    const sampleCount = readUint(body, 8 + index * 8, 4);
    total += sampleCount * readUint(body, 12 + index * 8, 4);
  }
  return total;
}
