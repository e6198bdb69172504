import { formatDuration } from '@/lib/domain/formatting';
import { sumNumbers } from '@/lib/domain/numbers';
import type { MediaRef } from '@/lib/schemas/media';
import type { Journal } from '../journal';

/** A row is full at this width-to-height ratio: two landscape pictures, or three portrait ones. */
const FULL_ROW_RATIO = 2.2;

/** Media paths consist of days and ids alone, so they need no escaping. */
export function getMediaPath({ mediaById }: Journal, fileId: string): string {
  return mediaById.get(fileId)?.path ?? '';
}

function sumAspectRatios(mediaRefs: MediaRef[]): number {
  return sumNumbers(mediaRefs.map(({ width, height }) => width / height));
}

function splitIntoRows(mediaRefs: MediaRef[]): MediaRef[][] {
  const rows: MediaRef[][] = [];
  for (const [index, mediaRef] of mediaRefs.entries()) {
    const row = rows.at(-1);
    // The last picture joins a full row, because alone it would dwarf the others.
    const isLast = index === mediaRefs.length - 1;
    if (row && (isLast || sumAspectRatios(row) < FULL_ROW_RATIO)) row.push(mediaRef);
    else rows.push([mediaRef]);
  }
  return rows;
}

function renderRatioStyle(mediaRefs: MediaRef[]): string {
  return `style="--ratio:${sumAspectRatios(mediaRefs).toFixed(3)}"`;
}

function renderFigure(mediaRef: MediaRef, journal: Journal): string {
  const path = getMediaPath(journal, mediaRef.id);
  const size = `width="${mediaRef.width}" height="${mediaRef.height}"`;
  const style = renderRatioStyle([mediaRef]);
  if (mediaRef.kind === 'photo')
    return `<figure ${style}><a href="${path}"><img src="${path}" ${size} alt="Photo" loading="lazy"></a></figure>`;

  const posterPath = getMediaPath(journal, mediaRef.thumbnailId);
  return `<figure ${style}>
<video src="${path}" poster="${posterPath}" ${size} controls preload="none"></video>
<img class="print-only" src="${posterPath}" ${size} alt="Video">
<figcaption><a href="${path}">Video, ${formatDuration(mediaRef.durationSec ?? 0)}</a></figcaption>
</figure>`;
}

export function renderPictures(mediaRefs: MediaRef[], journal: Journal): string {
  return splitIntoRows(mediaRefs)
    .map((row) => {
      const figures = row.map((mediaRef) => renderFigure(mediaRef, journal));
      return `<div class="pictures" ${renderRatioStyle(row)}>${figures.join('')}</div>`;
    })
    .join('\n');
}
