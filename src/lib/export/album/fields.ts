import { summarizeField, type Field } from '@/lib/domain/fields';
import type { ChecklistItem } from '@/lib/domain/log-kinds/checklist';
import { STAR_COUNTS } from '@/lib/domain/log-kinds/rating';
import { convertMarkdownToHtml, escapeHtml } from '@/lib/domain/markdown';
import type { LogKind } from '@/lib/schemas/logType';
import type { MediaRef } from '@/lib/schemas/media';
import type { Journal } from '../journal';
import { renderLabel } from './page';
import { renderPictures } from './pictures';

type FieldRenderer = (field: Field, journal: Journal) => string;

function renderDefinition({ logType }: Field, valueHtml: string): string {
  return `<dl><dt>${escapeHtml(logType.label)}</dt><dd>${valueHtml}</dd></dl>`;
}

/** Notes and pictures need no label unless the fixation has several of their kind. */
const renderOptionalLabel: FieldRenderer = ({ logType }, { fixation }) =>
  fixation.logTypes.some(({ id, kind }) => kind === logType.kind && id !== logType.id)
    ? renderLabel([logType.label])
    : '';

const renderSummary: FieldRenderer = (field) =>
  renderDefinition(field, escapeHtml(summarizeField(field)));

const FIELD_RENDERERS: Record<LogKind, FieldRenderer> = {
  media: (field, journal) =>
    renderOptionalLabel(field, journal) + renderPictures(field.value as MediaRef[], journal),
  note: (field, journal) =>
    `<div class="note" dir="auto">${renderOptionalLabel(field, journal)}${convertMarkdownToHtml(field.value as string)}</div>`,
  rating: (field) => {
    const stars = '★'.repeat(field.value as number).padEnd(STAR_COUNTS.length, '☆');
    return renderDefinition(
      field,
      `<span class="stars" role="img" aria-label="${summarizeField(field)}">${stars}</span>`,
    );
  },
  checklist: (field) => {
    const items = field.value as ChecklistItem[];
    const lines = items.map(({ text, checked }) => `${checked ? '☑\uFE0E' : '☐'} ${text}`);
    return renderDefinition(field, escapeHtml(lines.join('\n')));
  },
  flashcard: (field) =>
    renderDefinition(field, escapeHtml(`${field.rules.exportValue(field.value, field.config)}`)),
  timer: renderSummary,
  count: renderSummary,
  choice: renderSummary,
  date: renderSummary,
  number: renderSummary,
};

export function renderField(field: Field, journal: Journal): string {
  return FIELD_RENDERERS[field.logType.kind](field, journal);
}
