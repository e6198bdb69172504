import Papa from 'papaparse';
import { createLogType } from '@/lib/domain/logTypes';
import { renderCsv } from '@/lib/export/csv';
import { buildJournal, buildMoment } from './documents';

function createCsv(logTypes, moment = {}) {
  return [...renderCsv(buildJournal({ logTypes, moments: [buildMoment(moment)] }))].join('');
}

function createValueCsv(kind, value) {
  return createCsv([createLogType('field', kind, 'Field')], { values: { field: value } });
}

function parseRow(csv) {
  return Papa.parse(csv, { header: true }).data[0];
}

test('the file starts with a byte order mark and ends rows with CRLF', () => {
  expect(createCsv([])).toMatch(/^\uFEFF"Day",.*\r\n.*\r\n$/);
});

test.each([
  ['note', '旅行, "مرحبا"\nsecond line', '旅行, "مرحبا"\nsecond line'],
  ['rating', 4, '4'],
  ['timer', 1_500, '00:25:00'],
  ['count', 0, '0'],
  ['number', undefined, ''],
  ['date', '2026-02-03', '2026-02-03'],
  ['choice', ['no'], 'No'],
  ['checklist', [{ text: 'Tent', checked: true }], '[x] Tent'],
  ['flashcard', [{ id: 'card', front: 'chat', back: 'cat' }], 'chat → cat'],
])('a %s value is read back from its cell', (kind, value, expected) => {
  expect(parseRow(createValueCsv(kind, value)).Field).toBe(expected);
});

test.each(['=1+1', '+1', '-1+2', '@SUM(A1)', '=1+1\nsecond line', ' =1+1', '\t1', '＝1+1'])(
  'the note %j stays text',
  (note) => {
    expect(parseRow(createValueCsv('note', note)).Field).toBe(`'${note}`);
  },
);

test('a formula after a semicolon stays inside its quoted cell', () => {
  expect(createValueCsv('note', 'a;=1+1')).toContain(',"a;=1+1",');
});

test('a label that is a formula stays text', () => {
  expect(createCsv([createLogType('field', 'note', '=1+1')])).toContain(`"'=1+1"`);
});

test('a negative number stays a number', () => {
  expect(createValueCsv('number', -3.5)).toContain(',-3.5,');
});

test('log types with the same label get separate columns', () => {
  const logTypes = ['first', 'second'].map((id) => createLogType(id, 'rating', 'Tags'));
  const csv = createCsv(logTypes, { values: { first: 1, second: 5 }, tags: ['sea'] });
  expect(parseRow(csv)).toMatchObject({ Tags: 'sea', 'Tags (2)': '1', 'Tags (3)': '5' });
});

test('a removed log type keeps its column', () => {
  const logType = { ...createLogType('walk', 'number', 'Walk', { unit: 'km' }), removed: true };
  expect(parseRow(createCsv([logType], { values: { walk: 7 } }))['Walk (km, removed)']).toBe('7');
});

test("a moment has its author's day and time", () => {
  const moment = { occurredAt: Date.parse('2026-09-01T01:30:00Z'), timeZone: 'America/New_York' };
  expect(parseRow(createCsv([], moment))).toMatchObject({ Day: '2026-08-31', Time: '21:30' });
});
