import { limit, orderBy, where } from 'firebase/firestore';
import { splitIntoChunks } from '@/lib/domain/arrays';
import type { FixationSummary, TagSummary, UserSummary } from '@/lib/schemas/summary';
import { MAX_FIXATIONS_PER_QUERY } from './documents';
import { createQuerySource, listenToQuery, type LiveSource } from './liveSources';

export function createUserSummariesSource(userId: string): LiveSource<UserSummary[]> {
  return createQuerySource(['userSummaries'], 'userSummaries', [where('userId', '==', userId)]);
}

export function createFixationSummariesSource(fixationId: string): LiveSource<FixationSummary[]> {
  return createQuerySource([fixationId, 'summaries'], 'fixationSummaries', [
    where('fixationId', '==', fixationId),
  ]);
}

export function createTopTagsSource(
  fixationId: string,
  tagCount: number,
): LiveSource<TagSummary[]> {
  const constraints = [
    where('fixationId', '==', fixationId),
    orderBy('count', 'desc'),
    limit(tagCount),
  ];
  return createQuerySource([fixationId, 'tags', `${tagCount}`], 'tagSummaries', constraints);
}

export function createYearSummariesSource(
  fixationIds: string[],
  year: number,
): LiveSource<FixationSummary[]> {
  const sortedIds = [...fixationIds].sort();
  const chunks = splitIntoChunks(sortedIds, MAX_FIXATIONS_PER_QUERY);
  return {
    key: ['yearSummaries', `${year}`, ...sortedIds],
    subscribe: (onValue, onError) => {
      const summariesByChunk = new Map<string[], FixationSummary[]>();
      const emitIfComplete = (): void => {
        if (summariesByChunk.size === chunks.length) onValue([...summariesByChunk.values()].flat());
      };
      const unsubscribes = chunks.map((chunk) =>
        listenToQuery(
          'fixationSummaries',
          [where('fixationId', 'in', chunk), where('year', '==', year)],
          (summaries) => {
            summariesByChunk.set(chunk, summaries);
            emitIfComplete();
          },
          onError,
        ),
      );
      emitIfComplete();
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
