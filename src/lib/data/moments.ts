import { limit, orderBy, where, type QueryConstraint } from 'firebase/firestore';
import type { Moment } from '@/lib/schemas/moment';
import { fetchCount, fetchDocuments } from './documents';
import { createPagedSource, type PagedSource } from './pagedSources';

const MOMENTS_PAGE_SIZE = 15;

function buildNewestFirstConstraints(fixationId: string): QueryConstraint[] {
  return [where('fixationId', '==', fixationId), orderBy('occurredAt', 'desc')];
}

export function createMomentsSource(fixationId: string): PagedSource<Moment> {
  return createPagedSource(
    [fixationId, 'moments'],
    'moments',
    buildNewestFirstConstraints(fixationId),
    MOMENTS_PAGE_SIZE,
  );
}

export function fetchLatestMoments(fixationId: string, momentCount: number): Promise<Moment[]> {
  return fetchDocuments('moments', [
    ...buildNewestFirstConstraints(fixationId),
    limit(momentCount),
  ]);
}

export async function fetchMomentCounts(
  fixationId: string,
  userId: string,
): Promise<{ totalCount: number; othersCount: number }> {
  const inFixation = where('fixationId', '==', fixationId);
  const [totalCount, ownCount] = await Promise.all([
    fetchCount('moments', [inFixation]),
    fetchCount('moments', [inFixation, where('authorId', '==', userId)]),
  ]);
  return { totalCount, othersCount: totalCount - ownCount };
}
