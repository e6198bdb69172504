import { formatDeviceTime, getDeviceDay } from '@/lib/device/deviceTime';
import { getMonth } from '@/lib/domain/days';
import { readFields } from '@/lib/domain/fields';
import { formatDay, formatMonth, formatTime } from '@/lib/domain/formatting';
import { escapeHtml } from '@/lib/domain/markdown';
import { getLocalTime } from '@/lib/domain/timeZones';
import type { Message } from '@/lib/schemas/message';
import { getDisplayName, groupByKey, type Journal, type JournalMoment } from '../journal';
import { renderField } from './fields';
import { renderInlineText, renderLabel } from './page';
import { getMediaPath } from './pictures';

function renderPost(labelParts: string[], text: string, imageHtml = ''): string {
  return `<div class="post">${renderLabel(labelParts)}${imageHtml}<p>${escapeHtml(text)}</p></div>\n`;
}

function renderConversation({ reactions, comments }: JournalMoment, journal: Journal): string {
  const reactionLabels = [...groupByKey(reactions, ({ emoji }) => emoji)].map(
    ([emoji, group]) =>
      `${emoji} ${group.map(({ userId }) => getDisplayName(journal, userId)).join(', ')}`,
  );
  const blocks = [
    ...(reactionLabels.length > 0 ? [renderLabel(reactionLabels)] : []),
    ...comments.map(({ authorId, text }) => renderPost([getDisplayName(journal, authorId)], text)),
  ];
  return blocks.length > 0 ? `<div class="conversation">${blocks.join('')}</div>` : '';
}

function renderMoment(moment: JournalMoment, journal: Journal): string {
  const byline = [getDisplayName(journal, moment.authorId), formatTime(getLocalTime(moment))];
  const fields = readFields(journal.fixation.logTypes, moment.values);
  const tags = moment.tags.map((tag) => renderInlineText(`#${tag}`));
  return `<article>
<header><h3>${formatDay(moment.day, 'dayWithWeekday')}</h3>${renderLabel(byline)}</header>
${fields.map((field) => renderField(field, journal)).join('\n')}
${tags.length > 0 ? `<p class="label tags">${tags.join(' ')}</p>` : ''}
${renderConversation(moment, journal)}
</article>
`;
}

/** One chapter for each month, after a list of links to them. */
export function* renderMonths(moments: JournalMoment[], journal: Journal): Generator<string> {
  const chapters = [...groupByKey(moments, ({ day }) => getMonth(day))].sort(([first], [second]) =>
    first.localeCompare(second),
  );
  const links = chapters.map(([month]) => `<a href="#month-${month}">${formatMonth(month)}</a>`);
  if (links.length > 1)
    yield `<nav class="links label" aria-label="Months">${links.join('')}</nav>\n`;
  for (const [month, monthMoments] of chapters) {
    yield `<section id="month-${month}"><h2>${formatMonth(month)}</h2>\n`;
    for (const moment of monthMoments) yield renderMoment(moment, journal);
    yield '</section>\n';
  }
}

function renderMessage({ authorId, sentAt, text, imageId }: Message, journal: Journal): string {
  return renderPost(
    [getDisplayName(journal, authorId), formatDeviceTime(sentAt)],
    text,
    imageId ? `<img src="${getMediaPath(journal, imageId)}" alt="Photo" loading="lazy">` : '',
  );
}

export function* renderChat(journal: Journal): Generator<string> {
  for (const [day, messages] of groupByKey(journal.messages, ({ sentAt }) =>
    getDeviceDay(sentAt),
  )) {
    yield `<section class="chat"><h2>${formatDay(day, 'dayWithWeekday')}</h2>\n`;
    for (const message of messages) yield renderMessage(message, journal);
    yield '</section>\n';
  }
}
