import { createLogType } from '@/lib/domain/logTypes';
import { renderAccountPage } from '@/lib/export/album/accountPage';
import { createAlbumFiles } from '@/lib/export/album/albumFiles';
import { buildJournal, buildMediaRef, buildMoment, NOON } from './documents';

const MARKUP = '"><script>';
const ESCAPED_MARKUP = '&quot;&gt;&lt;script&gt;';

function renderPages(overrides) {
  const files = createAlbumFiles(buildJournal({ moments: [buildMoment()], ...overrides }));
  return Object.fromEntries(files.map(({ path, content }) => [path, [...content].join('')]));
}

function withValue(kind, value, config = {}, label = 'Field') {
  return {
    logTypes: [createLogType('field', kind, label, config)],
    moments: [buildMoment({ values: { field: value } })],
  };
}

test.each([
  ['fixation name', { name: MARKUP }],
  ['display name', { members: [{ userId: 'ada', displayName: MARKUP }] }],
  ['tag', { moments: [buildMoment({ tags: [MARKUP] })] }],
  ['comment', { comments: [{ momentId: 'moment-1', text: MARKUP }] }],
  ['message', { messages: [{ text: MARKUP, sentAt: NOON }] }],
  ['label', withValue('rating', 3, {}, MARKUP)],
  ['note', withValue('note', MARKUP)],
  ['unit', withValue('number', 3, { unit: MARKUP })],
  ['option', withValue('choice', ['a'], { options: [{ id: 'a', label: MARKUP, removed: false }] })],
  ['checklist item', withValue('checklist', [{ text: MARKUP, checked: true }])],
  ['flashcard', withValue('flashcard', [{ id: 'card', front: MARKUP, back: MARKUP }])],
])('markup in a %s stays text', (_name, overrides) => {
  const html = Object.values(renderPages(overrides)).join('');
  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<script');
});

test("markup on an account's first page stays text", () => {
  const highlights = [{ month: '2026-08', stats: { logs: 1, streak: 1, topTag: MARKUP } }];
  const fixations = [{ name: MARKUP, directory: 'script', momentCount: 1 }];
  const html = [
    ...renderAccountPage({ user: { displayName: MARKUP }, highlights }, fixations),
  ].join('');
  expect(html).toContain(ESCAPED_MARKUP);
  expect(html).not.toContain('<script');
});

test("a note's Markdown is formatted", () => {
  expect(renderPages(withValue('note', '**Sea**'))['album.html']).toContain('<strong>Sea</strong>');
});

test('a video plays from its file and has a poster', () => {
  const pages = renderPages({
    ...withValue('media', [buildMediaRef('clip', 'video')]),
    media: [{ id: 'clip', contentType: 'video/mp4', bytes: 9 }],
  });
  expect(pages['album.html']).toContain(
    '<video src="media/2026-08-31-clip.mp4" poster="media/2026-08-31-clip-thumb.jpg"',
  );
});

test('a fixation without moments still has an album', () => {
  expect(renderPages({ moments: [] })).toEqual({
    'album.html': expect.stringContaining('0 moments'),
  });
});

test('a long album is split into volumes that hold every moment', () => {
  const moments = Array.from({ length: 501 }, (_, index) => buildMoment({ id: `moment-${index}` }));
  const pages = renderPages({ moments });
  expect(pages['album.html'].match(/<article>/g)).toHaveLength(500);
  expect(pages['album-2.html'].match(/<article>/g)).toHaveLength(1);
  expect(pages['album.html']).toContain('href="album-2.html"');
});
