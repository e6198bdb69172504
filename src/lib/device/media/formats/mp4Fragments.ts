import { createDataView, readUint, type ByteRange } from './bytes';
import { findChildren, getDescendant, type Box } from './mp4Boxes';

/** One track's part of a fragment (`moof`), as browsers and screen recorders write them. */
export interface TrackFragment {
  box: Box;
  trackId: number;
  durationTicks: number;
  sampleRanges: ByteRange[];
}

interface SampleDefaults {
  duration: number;
  size: number;
}

interface FragmentHeader {
  trackId: number;
  /** Null when the samples follow those of the previous track fragment. */
  baseOffset: number | null;
  defaults: SampleDefaults;
}

interface SampleRun {
  /** From the base offset. Null when the samples follow those of the previous run. */
  dataOffset: number | null;
  length: number;
  durationTicks: number;
}

const HEADER_FLAGS = {
  baseOffset: 0x1,
  descriptionIndex: 0x2,
  duration: 0x8,
  size: 0x10,
  baseIsFragment: 0x20000,
};
const RUN_FLAGS = {
  dataOffset: 0x1,
  firstSampleFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  sampleFlags: 0x400,
  compositionOffset: 0x800,
};

/** Reads the optional fields of a `tfhd` or `trun` box in order, giving null for an unset flag. */
function createFieldReader({ body }: Box): (flag: number, length?: number) => number | null {
  const flags = readUint(body, 1, 3);
  let offset = 8;
  return (flag, length = 4) => {
    if ((flags & flag) === 0) return null;
    const value = readUint(body, offset, length);
    offset += length;
    return value;
  };
}

function readTrackDefaults(movie: Box, trackId: number): SampleDefaults {
  const defaults = findChildren(getDescendant(movie, 'mvex'), 'trex').find(
    ({ body }) => readUint(body, 4, 4) === trackId,
  );
  if (!defaults) throw new Error(`Track ${trackId} has no trex box`);
  return { duration: readUint(defaults.body, 12, 4), size: readUint(defaults.body, 16, 4) };
}

function parseFragmentHeader(header: Box, fragment: Box, movie: Box): FragmentHeader {
  const trackId = readUint(header.body, 4, 4);
  const trackDefaults = readTrackDefaults(movie, trackId);
  const isBaseFragment = (readUint(header.body, 1, 3) & HEADER_FLAGS.baseIsFragment) !== 0;
  const readField = createFieldReader(header);
  const baseOffset =
    readField(HEADER_FLAGS.baseOffset, 8) ?? (isBaseFragment ? fragment.start : null);
  readField(HEADER_FLAGS.descriptionIndex);
  const duration = readField(HEADER_FLAGS.duration) ?? trackDefaults.duration;
  const size = readField(HEADER_FLAGS.size) ?? trackDefaults.size;
  return { trackId, baseOffset, defaults: { duration, size } };
}

function parseSampleRun(run: Box, defaults: SampleDefaults): SampleRun {
  const sampleCount = readUint(run.body, 4, 4);
  const readField = createFieldReader(run);
  const hasDataOffset = readField(RUN_FLAGS.dataOffset) !== null;
  const dataOffset = hasDataOffset ? createDataView(run.body).getInt32(8) : null;
  readField(RUN_FLAGS.firstSampleFlags);

  const isUniform = (readUint(run.body, 1, 3) & (RUN_FLAGS.duration | RUN_FLAGS.size)) === 0;
  if (isUniform) {
    return {
      dataOffset,
      length: sampleCount * defaults.size,
      durationTicks: sampleCount * defaults.duration,
    };
  }
  let length = 0;
  let durationTicks = 0;
  for (let index = 0; index < sampleCount; index++) {
    durationTicks += readField(RUN_FLAGS.duration) ?? defaults.duration;
    length += readField(RUN_FLAGS.size) ?? defaults.size;
    readField(RUN_FLAGS.sampleFlags);
    readField(RUN_FLAGS.compositionOffset);
  }
  return { dataOffset, length, durationTicks };
}

export function parseTrackFragments(fragment: Box, movie: Box): TrackFragment[] {
  const trackFragments: TrackFragment[] = [];
  let offset = fragment.start;
  for (const box of findChildren(fragment, 'traf')) {
    const header = parseFragmentHeader(getDescendant(box, 'tfhd'), fragment, movie);
    const baseOffset = header.baseOffset ?? offset;
    const sampleRanges: ByteRange[] = [];
    let durationTicks = 0;
    offset = baseOffset;
    for (const runBox of findChildren(box, 'trun')) {
      const run = parseSampleRun(runBox, header.defaults);
      if (run.dataOffset !== null) offset = baseOffset + run.dataOffset;
      sampleRanges.push({ offset, length: run.length });
      offset += run.length;
      durationTicks += run.durationTicks;
    }
    trackFragments.push({ box, trackId: header.trackId, durationTicks, sampleRanges });
  }
  return trackFragments;
}
