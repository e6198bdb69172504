import type { UserSummary } from '@/lib/schemas/summary';
import { addDays } from './days';

/** The days on which a user logged in the fixation `fixationId`, or in any fixation without it. */
export function listLoggedDays(summaries: UserSummary[], fixationId?: string): string[] {
  return summaries
    .flatMap(({ dayCountsByFixation }) => Object.entries(dayCountsByFixation))
    .filter(([id]) => fixationId === undefined || id === fixationId)
    .flatMap(([, dayCounts]) => Object.keys(dayCounts));
}

/** Consecutive logged days that end today or yesterday. */
export function getCurrentStreak(loggedDays: Iterable<string>, today: string): number {
  const days = new Set(loggedDays);
  const lastDay = days.has(today) ? today : addDays(today, -1);
  let streak = 0;
  while (days.has(addDays(lastDay, -streak))) streak += 1;
  return streak;
}

export function getLongestStreak(loggedDays: Iterable<string>): number {
  const days = new Set(loggedDays);
  let longestStreak = 0;
  let streak = 0;
  for (const day of [...days].sort()) {
    streak = days.has(addDays(day, -1)) ? streak + 1 : 1;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}
