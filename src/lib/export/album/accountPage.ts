import { formatCount, formatMonth } from '@/lib/domain/formatting';
import { TREE_STAGES } from '@/lib/domain/tree';
import type { Highlight } from '@/lib/schemas/highlight';
import type { AccountDocuments, FixationListing } from '../types';
import { getVolumePath } from './albumFiles';
import { renderInlineText, renderLabel, renderPage } from './page';

function renderFixationRow({ name, directory, momentCount }: FixationListing): string {
  const link = `<a href="${encodeURIComponent(directory)}/${getVolumePath(0)}">${renderInlineText(name)}</a>`;
  return `<div class="row">${link}${renderLabel([formatCount(momentCount, 'moment')])}</div>`;
}

function renderHighlightRow({ month, stats }: Highlight): string {
  const label = renderLabel([
    formatCount(stats.logs, 'moment'),
    `${stats.streak}-day streak`,
    ...(stats.topTag ? [`#${stats.topTag}`] : []),
  ]);
  return `<div class="row">${formatMonth(month)}${label}</div>`;
}

function renderSection(title: string, rows: string[]): string {
  return rows.length > 0 ? `<section><h2>${title}</h2>\n${rows.join('\n')}</section>\n` : '';
}

/** The first page of an account's export, which links to each fixation's album. */
export function renderAccountPage(
  { user, tree, highlights }: AccountDocuments,
  fixations: FixationListing[],
): Iterable<string> {
  const fixationRows = [...fixations]
    .sort((first, second) => first.name.localeCompare(second.name))
    .map(renderFixationRow);
  const highlightRows = [...highlights]
    .sort((first, second) => first.month.localeCompare(second.month))
    .map(renderHighlightRow);
  const captions = tree
    ? [`Tree: ${TREE_STAGES[tree.stage].title}`, formatCount(tree.totalLogs, 'log')]
    : [];
  return renderPage({ title: user.displayName, subtitle: 'A Heartwood journal', captions }, [
    renderSection('Fixations', fixationRows),
    renderSection('Highlights', highlightRows),
  ]);
}
