import type { Counts } from '@/lib/schemas/summary';

export type Sign = 1 | -1;

export function addCounts(counts: Counts, change: Counts, sign: Sign = 1): Counts {
  const result = new Map(Object.entries(counts));
  for (const [key, count] of Object.entries(change)) {
    result.set(key, (result.get(key) ?? 0) + sign * count);
  }
  return Object.fromEntries([...result].filter(([, count]) => count !== 0));
}

export function sumCounts(countsList: Counts[]): Counts {
  return countsList.reduce((total, counts) => addCounts(total, counts), {});
}
