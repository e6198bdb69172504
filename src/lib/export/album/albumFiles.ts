import { splitIntoChunks } from '@/lib/domain/arrays';
import { getMonth } from '@/lib/domain/days';
import { listMediaRefs, readFields } from '@/lib/domain/fields';
import { formatCount, formatMonth } from '@/lib/domain/formatting';
import { getDisplayName, type Journal, type JournalMoment } from '../journal';
import type { TextFile } from '../types';
import { renderChat, renderMonths } from './chapters';
import { renderPage } from './page';
import { getMediaPath } from './pictures';

/** About what a browser prints, and a binding holds, as one book. */
const MOMENTS_PER_VOLUME = 500;
const MAX_COVER_NAMES = 6;
const CHAT_PATH = 'chat.html';

export function getVolumePath(volumeIndex: number): string {
  return volumeIndex === 0 ? 'album.html' : `album-${volumeIndex + 1}.html`;
}

function describePeriod(moments: JournalMoment[]): string {
  const months = moments.map(({ day }) => getMonth(day)).sort();
  const bounds = new Set([...months.slice(0, 1), ...months.slice(-1)]);
  return [...bounds].map((month) => formatMonth(month)).join(' – ');
}

function describeAuthors(moments: JournalMoment[], journal: Journal): string {
  const authorIds = [...new Set(moments.map(({ authorId }) => authorId))];
  return authorIds.length > MAX_COVER_NAMES
    ? formatCount(authorIds.length, 'person', 'people')
    : authorIds.map((id) => getDisplayName(journal, id)).join(', ');
}

/** The fixation's cover, or else the first photo in `moments`. */
function findCoverPath(moments: JournalMoment[], journal: Journal): string | undefined {
  const { coverId, logTypes } = journal.fixation;
  if (coverId) return getMediaPath(journal, coverId);
  for (const { values } of moments) {
    const photo = listMediaRefs(readFields(logTypes, values)).find(({ kind }) => kind === 'photo');
    if (photo) return getMediaPath(journal, photo.id);
  }
  return undefined;
}

function renderNavigation(volumeCount: number, hasChat: boolean): string {
  const links = Array.from(
    { length: volumeCount },
    (_, index) =>
      `<a href="${getVolumePath(index)}">${volumeCount > 1 ? `Volume ${index + 1}` : 'Album'}</a>`,
  );
  if (hasChat) links.push(`<a href="${CHAT_PATH}">Chat</a>`);
  return links.length > 1
    ? `<nav class="links label" aria-label="Pages">${links.join('')}</nav>\n`
    : '';
}

function* prependHtml(html: string, body: Iterable<string>): Generator<string> {
  yield html;
  yield* body;
}

/** The album's volumes, and the chat as a separate page so that it is not printed with them. */
export function createAlbumFiles(journal: Journal): TextFile[] {
  const { fixation, moments, messages } = journal;
  const volumes = moments.length > 0 ? splitIntoChunks(moments, MOMENTS_PER_VOLUME) : [[]];
  const navigation = renderNavigation(volumes.length, messages.length > 0);

  const files = volumes.map((volume, index): TextFile => {
    const cover = {
      title: fixation.name,
      subtitle: describePeriod(volume),
      captions: [
        volumes.length > 1 ? `Volume ${index + 1} of ${volumes.length}` : '',
        formatCount(volume.length, 'moment'),
        describeAuthors(volume, journal),
      ].filter(Boolean),
      imagePath: findCoverPath(volume, journal),
    };
    const body = prependHtml(navigation, renderMonths(volume, journal));
    return { path: getVolumePath(index), content: renderPage(cover, body) };
  });

  if (messages.length > 0) {
    const cover = {
      title: fixation.name,
      subtitle: 'Chat',
      captions: [formatCount(messages.length, 'message')],
    };
    const body = prependHtml(navigation, renderChat(journal));
    files.push({ path: CHAT_PATH, content: renderPage(cover, body) });
  }
  return files;
}
