import type { ByteReader } from './bytes';
import { loadBox, readTopLevelHeaders, type Box, type BoxHeader } from './mp4Boxes';
import { parseTrackFragments, type TrackFragment } from './mp4Fragments';

/** An MP4 or MOV file without its samples. */
export interface Mp4Structure {
  topLevelHeaders: BoxHeader[];
  movie: Box;
  trackFragments: TrackFragment[];
}

/** Any other invalid box is taken for a trailer, which some cameras append in their own format. */
const ESSENTIAL_BOX_TYPES = ['moov', 'moof', 'mdat'];

export async function readMp4Structure(reader: ByteReader): Promise<Mp4Structure> {
  const topLevelHeaders = await readTopLevelHeaders(reader);
  const truncatedHeader = topLevelHeaders.find(
    ({ type, isTruncated }) => isTruncated && ESSENTIAL_BOX_TYPES.includes(type),
  );
  if (truncatedHeader) throw new Error(`Box ${truncatedHeader.type} is truncated`);
  if (!topLevelHeaders.some(({ type }) => type === 'mdat')) throw new Error('File has no mdat box');
  const movieHeader = topLevelHeaders.find(({ type }) => type === 'moov');
  if (!movieHeader) throw new Error('File has no moov box');

  const movie = await loadBox(reader, movieHeader);
  const trackFragments: TrackFragment[] = [];
  for (const header of topLevelHeaders.filter(({ type }) => type === 'moof')) {
    trackFragments.push(...parseTrackFragments(await loadBox(reader, header), movie));
  }
  return { topLevelHeaders, movie, trackFragments };
}
