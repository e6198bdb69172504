import type { LogType } from '@/lib/schemas/logType';
import type { Counts, FixationSummary, Tallies } from '@/lib/schemas/summary';
import { addMonths, getMonth } from './days';
import { KIND_RULES } from './log-kinds/registry';
import type { Statistic } from './log-kinds/types';
import { sumNumbers } from './numbers';
import { addTallies, convertTallyToTotals } from './summaries';

export interface MonthCount {
  month: string;
  count: number;
}

/** The log counts of the twelve months that end with `lastMonth`, oldest first. */
export function countLogsPerMonth(dayCounts: Counts, lastMonth: string): MonthCount[] {
  const entries = Object.entries(dayCounts);
  return Array.from({ length: 12 }, (_, index) => {
    const month = addMonths(lastMonth, index - 11);
    const counts = entries.filter(([day]) => getMonth(day) === month).map(([, count]) => count);
    return { month, count: sumNumbers(counts) };
  });
}

type LogTypeStatistic = Statistic & { logType: LogType };

export function listLogTypeStatistics(
  logTypes: LogType[],
  summaries: FixationSummary[],
): LogTypeStatistic[] {
  const tallies = summaries.reduce<Tallies>(
    (total, summary) => addTallies(total, summary.tallies),
    {},
  );
  return logTypes.flatMap((logType) => {
    const tally = tallies[logType.id];
    const statistic =
      tally &&
      KIND_RULES[logType.kind].describeTotals?.(convertTallyToTotals(tally), logType.config);
    return statistic ? [{ ...statistic, logType }] : [];
  });
}
