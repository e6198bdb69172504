import fc from 'fast-check';
import { createLogType } from '@/lib/domain/logTypes';
import { buildSearchTerms, listCandidateFilters, matchesCriteria } from '@/lib/domain/search';
import { LIMITS } from '@/lib/schemas/limits';

const logTypes = ['note', 'rating', 'checklist', 'flashcard'].map((kind) =>
  createLogType(kind, kind, kind),
);

function createMoment(values, tags = []) {
  return { authorId: 'ada', values, tags };
}

/** A moment is found when every possible server filter selects it and the device accepts it. */
function isFound(moment, criteriaChanges) {
  const criteria = { text: '', tag: null, authorId: null, minimumRating: null, ...criteriaChanges };
  const terms = buildSearchTerms(logTypes, moment);
  const isSelected = listCandidateFilters(criteria).every((filter) =>
    filter.some((term) => terms.includes(term)),
  );
  return isSelected && matchesCriteria(logTypes, moment, criteria);
}

test.each([
  ['Crème brûlée', 'CREME'],
  ['creme', 'crème'],
  ['a lighthouse', 'light'],
  ['extraordinarily', 'extraordinar'],
  ['**bold** words', 'words bold'],
  ['København', 'kobenhavn'],
  ["l'été", 'ete'],
  ['東京へ旅行しました', '旅行'],
  ['東京へ旅行しました', '京'],
  ['ไปเที่ยวทะเล', 'ทะเล'],
  ['서울에서', '서울'],
  ['مَرْحَبًا', 'مرحبا'],
  ['Ёлка', 'елк'],
  ['cake 🎂', '🎂'],
])('the note "%s" is found by "%s"', (note, text) => {
  expect(isFound(createMoment({ note }), { text })).toBe(true);
});

test.each([
  ['lighthouse', 'house'],
  ['extraordinarily', 'extraordinaire'],
  ['red boat', 'red car'],
  ['旅の行き先', '旅行'],
])('the note "%s" is not found by "%s"', (note, text) => {
  expect(isFound(createMoment({ note }), { text })).toBe(false);
});

test.each([
  ['a tag', createMoment({}, ['Picnic'])],
  ['a checklist item', createMoment({ checklist: [{ text: 'Picnic rug', checked: false }] })],
  [
    'the back of a flashcard',
    createMoment({ flashcard: [{ id: 'card', front: 'o piquenique', back: 'the picnic' }] }),
  ],
])('text is found in %s', (_, moment) => {
  expect(isFound(moment, { text: 'picn' })).toBe(true);
});

test.each([
  [{ tag: '#CAFÉ' }, true],
  [{ tag: 'caf' }, false],
  [{ authorId: 'ada' }, true],
  [{ authorId: 'ben' }, false],
  [{ minimumRating: 4 }, true],
  [{ minimumRating: 5 }, false],
])('the filter %j gives %s', (filter, expected) => {
  expect(isFound(createMoment({ rating: 4 }, ['Café']), filter)).toBe(expected);
});

describe('a note with more terms than the cap', () => {
  const moment = createMoment({
    note: `${Array.from({ length: 3000 }, (_, index) => `w${index}`).join(' ')} zeppelin`,
  });

  test('stays within the cap', () => {
    expect(buildSearchTerms(logTypes, moment).length).toBeLessThanOrEqual(
      LIMITS.searchTermsPerMoment,
    );
  });

  test('is still found by its last word', () => {
    expect(isFound(moment, { text: 'zeppelin' })).toBe(true);
  });
});

test('any text finds the moment that holds it', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (text) => {
      expect(
        isFound(createMoment({ checklist: [{ text: `before ${text} after`, checked: true }] }), {
          text,
        }),
      ).toBe(true);
    }),
    { seed: 1 },
  );
});
