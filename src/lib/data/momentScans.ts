import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import { splitIntoChunks } from '@/lib/domain/arrays';
import { sumNumbers } from '@/lib/domain/numbers';
import type { Moment } from '@/lib/schemas/moment';
import { fetchCount, fetchPage, MAX_FIXATIONS_PER_QUERY, type PageCursor } from './documents';

/** A count of up to 1,000 index entries is billed as one read. */
const COUNT_LIMIT = 1_000;
const MAX_COMPARED_FILTERS = 5;
const NEWEST_FIRST = orderBy('occurredAt', 'desc');

interface ChunkState {
  constraints: QueryConstraint[];
  /** Fetched but not yet returned, because another chunk may hold newer moments. */
  buffer: Moment[];
  cursor: PageCursor | null;
  isExhausted: boolean;
}

/** The immutable position of a newest-first scan over any number of fixations. */
export type MomentScan = ChunkState[];

export interface ScanPage {
  moments: Moment[];
  /** Null when the scan is complete. */
  nextScan: MomentScan | null;
}

function createScan(
  fixationIds: string[],
  filter: QueryConstraint,
  chunkSize = MAX_FIXATIONS_PER_QUERY,
): MomentScan {
  return splitIntoChunks(fixationIds, chunkSize).map((chunk) => ({
    constraints: [where('fixationId', 'in', chunk), filter, NEWEST_FIRST],
    buffer: [],
    cursor: null,
    isExhausted: false,
  }));
}

/** Firestore's limit on the product of the sizes of a query's `in` filters. */
const MAX_DISJUNCTIONS = 30;

/** `days` may hold up to 30 days. */
export function createDayScan(fixationIds: string[], days: string[]): MomentScan {
  const chunkSize = Math.min(MAX_FIXATIONS_PER_QUERY, Math.floor(MAX_DISJUNCTIONS / days.length));
  return createScan(fixationIds, where('day', 'in', days), chunkSize);
}

export function createTermScan(fixationIds: string[], terms: string[]): MomentScan {
  return createScan(fixationIds, where('searchTerms', 'array-contains-any', terms));
}

async function estimateScanSize(scan: MomentScan): Promise<number> {
  return sumNumbers(
    await Promise.all(
      scan.map(({ constraints }) => fetchCount('moments', [...constraints, limit(COUNT_LIMIT)])),
    ),
  );
}

/** A query can filter on one term, so this picks the candidate that matches the fewest moments. */
export async function createNarrowestScan(
  fixationIds: string[],
  candidateFilters: string[][],
): Promise<MomentScan> {
  const scans = candidateFilters
    .slice(0, MAX_COMPARED_FILTERS)
    .map((terms) => createTermScan(fixationIds, terms));
  const sizes = scans.length > 1 ? await Promise.all(scans.map(estimateScanSize)) : [0];
  return scans[sizes.indexOf(Math.min(...sizes))] ?? [];
}

async function refillChunk(chunk: ChunkState, pageSize: number): Promise<ChunkState> {
  if (chunk.buffer.length > 0) return chunk;
  const { items, nextCursor } = await fetchPage(
    'moments',
    chunk.constraints,
    pageSize,
    chunk.cursor,
  );
  return { ...chunk, buffer: items, cursor: nextCursor, isExhausted: nextCursor === null };
}

/** Reads about `readCount` documents and returns those whose position in the order is certain. */
export async function advanceScan(scan: MomentScan, readCount: number): Promise<ScanPage> {
  const chunks = await Promise.all(
    scan.map((chunk) => refillChunk(chunk, Math.ceil(readCount / scan.length))),
  );
  const oldestCertainAt = Math.max(
    ...chunks
      .filter(({ isExhausted }) => !isExhausted)
      .map(({ buffer }) => buffer.at(-1)?.occurredAt ?? Infinity),
  );
  const remainingChunks = chunks
    .map((chunk) => ({
      ...chunk,
      buffer: chunk.buffer.filter(({ occurredAt }) => occurredAt < oldestCertainAt),
    }))
    .filter(({ buffer, isExhausted }) => buffer.length > 0 || !isExhausted);
  return {
    moments: chunks
      .flatMap(({ buffer }) => buffer)
      .filter(({ occurredAt }) => occurredAt >= oldestCertainAt)
      .sort((first, second) => second.occurredAt - first.occurredAt),
    nextScan: remainingChunks.length > 0 ? remainingChunks : null,
  };
}

export interface ScanBudget {
  /** Documents read in each round trip. */
  stepSize: number;
  maxSteps: number;
  /** The scan pauses as soon as it has this many matches. */
  matchCount: number;
}

export async function collectMatches(
  scan: MomentScan,
  budget: ScanBudget,
  isMatch: (moment: Moment) => boolean = () => true,
): Promise<ScanPage> {
  const result: ScanPage = { moments: [], nextScan: scan };
  for (
    let step = 0;
    result.nextScan && step < budget.maxSteps && result.moments.length < budget.matchCount;
    step += 1
  ) {
    const page = await advanceScan(result.nextScan, budget.stepSize);
    result.moments.push(...page.moments.filter(isMatch));
    result.nextScan = page.nextScan;
  }
  return result;
}
