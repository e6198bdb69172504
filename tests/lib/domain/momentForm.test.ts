import { createLogType } from '@/lib/domain/logTypes';
import { createForm, listEditableLogTypes, parseForm, resolveInput } from '@/lib/domain/momentForm';
import { logKindSchema } from '@/lib/schemas/logType';

const NOW = Date.parse('2026-05-01T10:25:00Z');
const context = { decimalSeparator: '.', now: NOW, timeZone: 'UTC' };
/** One log type of each kind, with the kind as its id. */
const logTypes = logKindSchema.options.map((kind) => createLogType(kind, kind, kind));
const blankTimer = { hours: '', minutes: '', seconds: '', startedAt: null };

function parseInputs(inputs, formChanges = {}, types = logTypes) {
  return parseForm(types, { ...createForm(), inputs, ...formChanges }, context);
}

function createItems(count, createItem) {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

function createMediaRef(index) {
  return {
    id: `m${index}`,
    thumbnailId: `m${index}-thumb`,
    kind: 'photo',
    width: 1,
    height: 1,
    durationSec: null,
    placeholder: null,
  };
}

test('an untouched form is refused as empty', () => {
  expect(parseInputs({}).errors.summary).toBe('Add something to this moment before saving.');
});

test.each(logTypes)('the initial input of a $kind field stores no value', (logType) => {
  const input = resolveInput(logType, undefined, undefined, context);
  expect(parseInputs({ [logType.id]: input }).content.values).toEqual({});
});

test.each(['number', 'count'])('a typed zero is stored in a %s field', (kind) => {
  expect(parseInputs({ [kind]: '0' }).content.values).toEqual({ [kind]: 0 });
});

test('a running timer is stopped at the time of saving', () => {
  const startedAt = Date.parse('2026-05-01T10:00:00Z');
  expect(parseInputs({ timer: { ...blankTimer, startedAt } }).content.values.timer).toBe(1500);
});

test('a timer that was corrected by hand adds up its parts', () => {
  expect(
    parseInputs({ timer: { ...blankTimer, hours: '1,5', minutes: '90' } }).content.values.timer,
  ).toBe(10_800);
});

test.each([
  ['number', '3,4,5', /isn't a number/],
  ['number', '9'.repeat(400), /number/],
  ['count', '2.5', /whole number/],
  ['count', '-1', /whole number/],
  ['timer', { ...blankTimer, minutes: 'ten' }, /as numbers/],
  ['note', 'a'.repeat(20_001), /20,000 characters/],
  ['flashcard', [{ id: 'card', front: 'Front', back: ' ' }], /front and a back/],
  [
    'flashcard',
    createItems(201, (index) => ({ id: `c${index}`, front: 'F', back: 'B' })),
    /200 checklist items or flashcards/,
  ],
  [
    'checklist',
    createItems(201, () => ({ text: 'Item', checked: true })),
    /200 checklist items or flashcards/,
  ],
  ['media', createItems(31, createMediaRef), /30 photos and videos/],
])('an invalid %s gets a message that names the cause (%#)', (kind, input, expectedMessage) => {
  expect(parseInputs({ [kind]: input }).errors.fields[kind]).toMatch(expectedMessage);
});

test('a note of exactly 20,000 characters is accepted', () => {
  expect(parseInputs({ note: '旅'.repeat(20_000) }).errors).toBeNull();
});

test('a number above its maximum names the maximum', () => {
  const limited = createLogType('number', 'number', 'Distance', { unit: 'km', max: 10 });
  expect(parseInputs({ number: '10.5' }, {}, [limited]).errors.fields.number).toBe(
    'The maximum is 10 km.',
  );
});

test('an untouched number survives a lowered maximum', () => {
  const limited = createLogType('number', 'number', 'Distance', { max: 10 });
  expect(parseInputs({}, { savedValues: { number: 50 } }, [limited])).toMatchObject({
    errors: null,
    content: { values: { number: 50 } },
  });
});

test('checklist items and flashcards share one limit', () => {
  const inputs = {
    checklist: createItems(200, () => ({ text: 'Item', checked: true })),
    flashcard: [{ id: 'card', front: 'F', back: 'B' }],
  };
  expect(parseInputs(inputs).errors.summary).toMatch(/200 checklist items or flashcards/);
});

test('a moment of more than 200 kB is refused', () => {
  expect(
    parseInputs({ checklist: [{ text: '旅'.repeat(70_000), checked: true }] }).errors.summary,
  ).toMatch(/200 kB/);
});

test('31 tags are refused', () => {
  expect(parseInputs({}, { tags: createItems(31, String) }).errors.tags).toMatch(/30 tags/);
});

test('a tag of 41 characters is refused', () => {
  expect(parseInputs({}, { tagText: 'a'.repeat(41) }).errors.tags).toMatch(/40 characters/);
});

test('a tag that is typed but not confirmed is saved', () => {
  expect(parseInputs({ rating: 3 }, { tagText: '#sea' }).content.tags).toEqual(['sea']);
});

test('a future date is refused', () => {
  const occurrence = { occurredAt: NOW + 60_000, day: '2026-05-01', timeZone: 'UTC' };
  expect(parseInputs({ rating: 3 }, { occurrence }).errors.occurrence).toMatch(/future/);
});

test('an edit made in another time zone keeps the day and zone', () => {
  const content = {
    occurredAt: Date.parse('2026-04-01T01:30Z'),
    day: '2026-03-31',
    timeZone: 'America/New_York',
    values: { rating: 3 },
    tags: [],
  };
  expect(
    parseForm(logTypes, createForm(content), { ...context, timeZone: 'Asia/Tokyo' }).content,
  ).toEqual(content);
});

describe('a removed log type', () => {
  const removed = { ...createLogType('note', 'note', 'Note'), removed: true };

  test('is hidden from a new moment', () => {
    expect(listEditableLogTypes([removed], createForm())).toEqual([]);
  });

  test('stays editable in a draft that already has its value', () => {
    expect(listEditableLogTypes([removed], { ...createForm(), inputs: { note: 'Typed' } })).toEqual(
      [removed],
    );
  });
});
