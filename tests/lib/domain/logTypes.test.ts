import { readFields, summarizeField } from '@/lib/domain/fields';
import {
  createLogType,
  createTemplateLogTypes,
  mergeLogTypes,
  submittedLogTypesSchema,
} from '@/lib/domain/logTypes';
import { TEMPLATE_KEYS } from '@/lib/domain/templates';
import { logKindSchema } from '@/lib/schemas/logType';

const note = createLogType('note', 'note', 'Note');
const rating = createLogType('rating', 'rating', 'Rating');

function createChoice(labelsById) {
  const options = Object.entries(labelsById).map(([id, label]) => ({ id, label, removed: false }));
  return createLogType('choice', 'choice', 'Activity', { options });
}

test('the templates between them use all ten kinds', () => {
  const kinds = TEMPLATE_KEYS.flatMap(createTemplateLogTypes).map(({ kind }) => kind);
  expect(new Set(kinds)).toEqual(new Set(logKindSchema.options));
});

test('an option that a stale designer omits is kept', () => {
  const logTypes = mergeLogTypes(
    [createChoice({ a: 'Cinema', b: 'Dinner' })],
    [createChoice({ b: 'Dinner' })],
  );
  expect(readFields(logTypes, { choice: ['a'] }).map(summarizeField)).toEqual(['Cinema']);
});

test('a log type that a stale designer omits is kept', () => {
  expect(mergeLogTypes([note, rating], [note]).map(({ id }) => id)).toEqual(['note', 'rating']);
});

test('the stored order follows the submitted order', () => {
  expect(mergeLogTypes([note, rating], [rating, note])).toMatchObject([
    { id: 'rating', order: 0 },
    { id: 'note', order: 1 },
  ]);
});

test('the kind of a log type cannot change', () => {
  expect(() => mergeLogTypes([note], [{ ...note, kind: 'rating' }])).toThrow('must stay note');
});

test('more than 200 kB of definitions is refused', () => {
  const checklist = createLogType('list', 'checklist', 'List', {
    presetItems: ['a'.repeat(200_000)],
  });
  expect(() => mergeLogTypes([], [checklist])).toThrow('log-types-too-large');
});

test('two log types cannot share an id', () => {
  expect(submittedLogTypesSchema.safeParse([note, note]).success).toBe(false);
});

test('a malformed value is skipped without hiding the others', () => {
  expect(
    readFields([rating, note], { rating: 99, note: 'Kept' }).map(({ value }) => value),
  ).toEqual(['Kept']);
});
