import type { Highlight } from '@/lib/schemas/highlight';
import type { LogType } from '@/lib/schemas/logType';
import type { Moment } from '@/lib/schemas/moment';
import { addMonths, DAY_MS } from './days';
import { getMeanRating, listMediaRefs, readFields } from './fields';
import { sumNumbers } from './numbers';
import { getLongestStreak } from './streaks';
import { deduplicateTags, getTagKey } from './tags';
import { getInstant } from './timeZones';

const MAX_PHOTO_COUNT = 6;

/** When the card for `month` is due: 06:00 in `timeZone` on the 1st of the next month. */
export function getHighlightDueAt(month: string, timeZone: string): number {
  return getInstant(`${addMonths(month, 1)}-01T06:00`, timeZone);
}

/** The inverse of `getHighlightDueAt`. Two days before `dueAt` is inside the month in any zone. */
export function getHighlightMonth(dueAt: number): string {
  return new Date(dueAt - 2 * DAY_MS).toISOString().slice(0, 7);
}

function findTopTag(moments: Moment[]): string | null {
  const usesByKey = new Map<string, { label: string; count: number }>();
  for (const tag of moments.flatMap(({ tags }) => deduplicateTags(tags))) {
    const { label, count } = usesByKey.get(getTagKey(tag)) ?? { label: tag, count: 0 };
    usesByKey.set(getTagKey(tag), { label, count: count + 1 });
  }
  return (
    [...usesByKey.values()].sort((first, second) => second.count - first.count)[0]?.label ?? null
  );
}

/** `entries` are one user's moments of one month, each with the log types of its fixation. */
export function buildHighlight(
  entries: { moment: Moment; logTypes: LogType[] }[],
): Pick<Highlight, 'photoIds' | 'stats'> {
  const rankedEntries = entries
    .map(({ moment, logTypes }) => {
      const fields = readFields(logTypes, moment.values);
      return {
        moment,
        photos: listMediaRefs(fields).filter(({ kind }) => kind === 'photo'),
        rating: getMeanRating(fields) ?? 0,
        reactionCount: sumNumbers(Object.values(moment.reactionCounts)),
      };
    })
    .sort(
      (first, second) =>
        second.rating - first.rating ||
        second.reactionCount - first.reactionCount ||
        second.moment.occurredAt - first.moment.occurredAt,
    );
  const moments = rankedEntries.map(({ moment }) => moment);
  const photoIds = new Set(rankedEntries.flatMap(({ photos }) => photos.map(({ id }) => id)));

  return {
    photoIds: [...photoIds].slice(0, MAX_PHOTO_COUNT),
    stats: {
      logs: moments.length,
      fixations: new Set(moments.map(({ fixationId }) => fixationId)).size,
      streak: getLongestStreak(moments.map(({ day }) => day)),
      topTag: findTopTag(moments),
    },
  };
}
