import { createDataView, createZeroPatch, type BytePatch, type ByteRange } from './bytes';
import { findChildren, listChildren, type Box, type BoxHeader } from './mp4Boxes';
import type { Mp4Structure } from './mp4Structure';
import { getTimestampRange, listChunkRanges, readTrackId, readTrackKind } from './mp4Tracks';

/**
 * Allowlists of what playback needs, because vendors keep locations in boxes of their own. `free`
 * is not listed: editors leave old metadata in it.
 */
const KEPT_TOP_LEVEL_TYPES = ['ftyp', 'styp', 'mdat', 'moof', 'mfra', 'sidx'];
const KEPT_TYPES_BY_PARENT_TYPE: Record<string, string[]> = {
  moov: ['mvhd', 'trak', 'mvex'],
  trak: ['tkhd', 'tapt', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'minf'],
  minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
};
const TIMESTAMPED_TYPES = ['mvhd', 'tkhd', 'mdhd'];
const FREE_TYPE_BYTES = Array.from('free', (character) => character.charCodeAt(0));
const HANDLER_NAME_OFFSET = 24;

function isDataTrack(box: Box): boolean {
  return box.type === 'trak' && readTrackKind(box) === 'data';
}

/** Replaces a box with a zero-filled `free` box of the same size. */
function createFreeBoxPatch({ start, end }: BoxHeader): BytePatch {
  const patch = createZeroPatch({ offset: start, length: end - start });
  createDataView(patch.bytes).setUint32(0, end - start);
  patch.bytes.set(FREE_TYPE_BYTES, 4);
  return patch;
}

function listKeptBoxPatches(box: Box): BytePatch[] {
  if (TIMESTAMPED_TYPES.includes(box.type)) return [createZeroPatch(getTimestampRange(box))];
  if (box.type === 'hdlr') {
    // The handler's name often names the camera.
    const offset = box.bodyStart + HANDLER_NAME_OFFSET;
    return [createZeroPatch({ offset, length: box.end - offset })];
  }
  const keptTypes = KEPT_TYPES_BY_PARENT_TYPE[box.type];
  if (!keptTypes) return [];
  return listChildren(box).flatMap((child) =>
    keptTypes.includes(child.type) && !isDataTrack(child)
      ? listKeptBoxPatches(child)
      : [createFreeBoxPatch(child)],
  );
}

/** Stops a corrupt sample table from overwriting other boxes or allocating more than the file. */
function assertInsideMediaData(ranges: ByteRange[], topLevelHeaders: BoxHeader[]): void {
  const mediaHeaders = topLevelHeaders.filter(({ type }) => type === 'mdat');
  let previousEnd = 0;
  for (const { offset, length } of [...ranges].sort((left, right) => left.offset - right.offset)) {
    const end = offset + length;
    const isInside = mediaHeaders.some((header) => offset >= header.bodyStart && end <= header.end);
    if (!isInside || offset < previousEnd) {
      throw new Error(`Samples at offset ${offset} overlap others or lie outside every mdat box`);
    }
    previousEnd = end;
  }
}

/** Erases the samples of timed-metadata and subtitle tracks, where cameras record GPS traces. */
function listDataSamplePatches({
  topLevelHeaders,
  movie,
  trackFragments,
}: Mp4Structure): BytePatch[] {
  const tracks = findChildren(movie, 'trak').filter(isDataTrack);
  const trackIds = tracks.map(readTrackId);
  const fragments = trackFragments.filter(({ trackId }) => trackIds.includes(trackId));
  const ranges = [
    ...tracks.flatMap(listChunkRanges),
    ...fragments.flatMap(({ sampleRanges }) => sampleRanges),
  ].filter(({ length }) => length > 0);
  assertInsideMediaData(ranges, topLevelHeaders);
  return [...ranges.map(createZeroPatch), ...fragments.map(({ box }) => createFreeBoxPatch(box))];
}

/** The patches that leave only the video and audio tracks, with their rotation and timing. */
export function listMp4MetadataPatches(structure: Mp4Structure): BytePatch[] {
  const { topLevelHeaders, movie } = structure;
  const erasedHeaders = topLevelHeaders.filter(
    ({ type, start }) => start !== movie.start && !KEPT_TOP_LEVEL_TYPES.includes(type),
  );
  return [
    ...erasedHeaders.map(createFreeBoxPatch),
    ...listKeptBoxPatches(movie),
    ...listDataSamplePatches(structure),
  ];
}
