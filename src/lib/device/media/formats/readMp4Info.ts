import type { ByteReader } from './bytes';
import { findChildren, getDescendant, type Box } from './mp4Boxes';
import type { TrackFragment } from './mp4Fragments';
import { listMp4MetadataPatches } from './mp4Metadata';
import { readMp4Structure, type Mp4Structure } from './mp4Structure';
import {
  readDisplaySize,
  readDurationTicks,
  readTimescale,
  readTrackId,
  readTrackKind,
  sumSampleDurations,
} from './mp4Tracks';
import type { VideoInfo } from './videoInfo';

function getFragmentedTrackDurationSec(track: Box, trackFragments: TrackFragment[]): number {
  const trackId = readTrackId(track);
  const ticks = trackFragments
    .filter((fragment) => fragment.trackId === trackId)
    .reduce((total, fragment) => total + fragment.durationTicks, sumSampleDurations(track));
  return ticks / readTimescale(getDescendant(track, 'mdia', 'mdhd'));
}

function getDurationSec({ movie, trackFragments }: Mp4Structure): number {
  if (trackFragments.length === 0) {
    const movieHeader = getDescendant(movie, 'mvhd');
    return readDurationTicks(movieHeader) / readTimescale(movieHeader);
  }
  // The movie header of a fragmented file is written before its duration is known.
  const tracks = findChildren(movie, 'trak').filter((track) => readTrackKind(track) !== 'data');
  return Math.max(...tracks.map((track) => getFragmentedTrackDurationSec(track, trackFragments)));
}

/** Reads an MP4 or MOV file, and throws if it is malformed. */
export async function readMp4Info(reader: ByteReader): Promise<VideoInfo> {
  const structure = await readMp4Structure(reader);
  const tracks = findChildren(structure.movie, 'trak');
  const videoTrack = tracks.find((track) => readTrackKind(track) === 'video');
  return {
    size: videoTrack ? readDisplaySize(videoTrack) : null,
    durationSec: getDurationSec(structure),
    metadataPatches: listMp4MetadataPatches(structure),
  };
}
