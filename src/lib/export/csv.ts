import Papa from 'papaparse';
import { readFields } from '@/lib/domain/fields';
import { getLocalTime } from '@/lib/domain/timeZones';
import type { LogType } from '@/lib/schemas/logType';
import { getDisplayName, type Journal, type JournalMoment } from './journal';
import { createNameAllocator } from './names';

type Cell = string | number;
type Columns = Record<string, (moment: JournalMoment, journal: Journal) => Cell>;

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Wider than Papa Parse's default: it also covers leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

const LEADING_COLUMNS: Columns = {
  Day: ({ day }) => day,
  Time: (moment) => getLocalTime(moment),
  'Time zone': ({ timeZone }) => timeZone,
  Author: ({ authorId }, journal) => getDisplayName(journal, authorId),
};

const TRAILING_COLUMNS: Columns = {
  Tags: ({ tags }) => tags.join(', '),
  Reactions: ({ reactions }) => reactions.length,
  Comments: ({ comments }) => comments.length,
  Files: ({ mediaIds }, { mediaById }) => mediaIds.map((id) => mediaById.get(id)?.path).join('\n'),
  'Moment id': ({ id }) => id,
};

/** Only strings are escaped, so a negative number stays a number. */
function renderRow(cells: Cell[]): string {
  return `${Papa.unparse([cells], {
    escapeFormulae: FORMULA_PATTERN,
    // Some locales split on semicolons, which would start a new, unescaped cell in unquoted text.
    quotes: (cell: Cell) => typeof cell === 'string' && cell !== '',
  })}\r\n`;
}

function getColumnLabel({ label, config: { unit }, removed }: LogType): string {
  const notes = [unit, removed && 'removed'].filter(Boolean);
  return notes.length > 0 ? `${label} (${notes.join(', ')})` : label;
}

function listHeaderCells(logTypes: LogType[]): string[] {
  const allocateName = createNameAllocator();
  // The fixed columns go first, so that a log type never takes one of their names.
  const leadingLabels = Object.keys(LEADING_COLUMNS).map(allocateName);
  const trailingLabels = Object.keys(TRAILING_COLUMNS).map(allocateName);
  return [...leadingLabels, ...logTypes.map(getColumnLabel).map(allocateName), ...trailingLabels];
}

function listMomentCells(moment: JournalMoment, journal: Journal): Cell[] {
  const valueCells = journal.fixation.logTypes.map((logType) => {
    const [field] = readFields([logType], moment.values);
    return field ? field.rules.exportValue(field.value, field.config) : '';
  });
  return [
    ...Object.values(LEADING_COLUMNS).map((getCell) => getCell(moment, journal)),
    ...valueCells,
    ...Object.values(TRAILING_COLUMNS).map((getCell) => getCell(moment, journal)),
  ];
}

export function* renderCsv(journal: Journal): Generator<string> {
  yield BYTE_ORDER_MARK + renderRow(listHeaderCells(journal.fixation.logTypes));
  for (const moment of journal.moments) yield renderRow(listMomentCells(moment, journal));
}
