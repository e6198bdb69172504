import fc from 'fast-check';
import { renderJournalJson } from '@/lib/export/json';
import { buildJournal, buildMediaRef, buildMoment, NOON } from './documents';

const NOON_TEXT = '2026-08-31T12:00:00.000Z';

function exportJson(overrides) {
  return JSON.parse([...renderJournalJson(buildJournal(overrides))].join(''));
}

test('raw values are kept, also those that no log type accepts', () => {
  fc.assert(
    fc.property(fc.json(), (json) => {
      const values = { note: JSON.parse(json), startedAt: 5 };
      expect(exportJson({ moments: [buildMoment({ values })] }).moments[0].values).toEqual(values);
    }),
  );
});

test('moments are listed oldest first with their own comments', () => {
  const { moments } = exportJson({
    moments: [buildMoment({ id: 'later', occurredAt: NOON + 1 }), buildMoment({ id: 'earlier' })],
    comments: [{ momentId: 'later', text: 'Lovely', createdAt: NOON }],
  });
  expect(moments).toMatchObject([
    { id: 'earlier', occurredAt: NOON_TEXT, comments: [] },
    { id: 'later', comments: [{ text: 'Lovely', createdAt: NOON_TEXT }] },
  ]);
});

test("people include former members, and nobody's settings", () => {
  const formerMembers = [{ userId: 'ben', displayName: 'Ben', leftAt: NOON }];
  expect(exportJson({ formerMembers }).people).toEqual([
    { userId: 'ada', displayName: 'Ada', role: 'owner', joinedAt: NOON_TEXT },
    { userId: 'ben', displayName: 'Ben', role: 'former', leftAt: NOON_TEXT },
  ]);
});

test('the media list has the cover, videos with their posters and chat images, once each', () => {
  const { media } = exportJson({
    coverId: 'front',
    moments: [
      buildMoment({ mediaIds: ['clip'], values: { photos: [buildMediaRef('clip', 'video')] } }),
    ],
    messages: [{ imageId: 'selfie', sentAt: new Date(2026, 8, 2).getTime() }],
    media: [{ id: 'clip', contentType: 'video/quicktime', bytes: 9 }],
  });
  expect(media.map(({ path }) => path)).toEqual([
    'media/cover.jpg',
    'media/2026-08-31-clip.mov',
    'media/2026-08-31-clip-thumb.jpg',
    'media/2026-09-02-selfie.jpg',
  ]);
});
