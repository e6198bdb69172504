import type { LogType } from '@/lib/schemas/logType';
import type { Moment } from '@/lib/schemas/moment';
import type {
  Contribution,
  FixationSummary,
  Tallies,
  Tally,
  UserSummary,
} from '@/lib/schemas/summary';
import { addCounts, type Sign } from './counts';
import { getYear } from './days';
import { readFields } from './fields';
import type { Measurement, Totals } from './log-kinds/types';
import { deduplicateTags } from './tags';

/** Amounts are scaled as text, because multiplying or dividing a large one would round it. */
const MICRO_DIGITS = 6;
const EMPTY_TALLY: Tally = { count: 0, sumMicros: '0', optionCounts: {} };

function createTally({ amount, optionIds = [] }: Measurement): Tally {
  return {
    count: 1,
    sumMicros: BigInt(amount.toFixed(MICRO_DIGITS).replace('.', '')).toString(),
    optionCounts: Object.fromEntries(optionIds.map((optionId) => [optionId, 1])),
  };
}

export function convertTallyToTotals({ count, sumMicros, optionCounts }: Tally): Totals {
  return { count, sum: Number(`${sumMicros}e-${MICRO_DIGITS}`), optionCounts };
}

export function addTallies(tallies: Tallies, change: Tallies, sign: Sign = 1): Tallies {
  const result = new Map(Object.entries(tallies));
  for (const [logTypeId, tally] of Object.entries(change)) {
    const current = result.get(logTypeId) ?? EMPTY_TALLY;
    result.set(logTypeId, {
      count: current.count + sign * tally.count,
      sumMicros: (BigInt(current.sumMicros) + BigInt(sign) * BigInt(tally.sumMicros)).toString(),
      optionCounts: addCounts(current.optionCounts, tally.optionCounts, sign),
    });
  }
  return Object.fromEntries([...result].filter(([, tally]) => tally.count !== 0));
}

export function computeContribution(logTypes: LogType[], moment: Moment): Contribution {
  const tallies: Tallies = {};
  for (const { logType, rules, value, config } of readFields(logTypes, moment.values)) {
    const measurement = rules.measureValue?.(value, config);
    if (measurement) tallies[logType.id] = createTally(measurement);
  }
  const { fixationId, authorId, day } = moment;
  return { fixationId, authorId, day, tallies, tags: deduplicateTags(moment.tags) };
}

/** Returns null when the summary no longer counts any moment. */
export function applyToFixationSummary(
  summary: FixationSummary | null,
  { fixationId, day, tallies }: Contribution,
  sign: Sign,
): FixationSummary | null {
  const dayCounts = addCounts(summary?.dayCounts ?? {}, { [day]: 1 }, sign);
  if (Object.keys(dayCounts).length === 0) return null;
  return {
    fixationId,
    year: getYear(day),
    dayCounts,
    tallies: addTallies(summary?.tallies ?? {}, tallies, sign),
  };
}

/** Returns null when the summary no longer counts any moment. */
export function applyToUserSummary(
  summary: UserSummary | null,
  { authorId, fixationId, day }: Contribution,
  sign: Sign,
): UserSummary | null {
  const { [fixationId]: storedCounts = {}, ...dayCountsByFixation } =
    summary?.dayCountsByFixation ?? {};
  const dayCounts = addCounts(storedCounts, { [day]: 1 }, sign);
  if (Object.keys(dayCounts).length > 0) dayCountsByFixation[fixationId] = dayCounts;
  if (Object.keys(dayCountsByFixation).length === 0) return null;
  return { userId: authorId, year: getYear(day), dayCountsByFixation };
}
