import { limit, orderBy, setDoc, where } from 'firebase/firestore';
import { deduplicateById } from '@/lib/domain/arrays';
import { getReviewId } from '@/lib/domain/documentIds';
import { listDeckCards, type DeckCard } from '@/lib/domain/flashcards';
import { getKindTerm } from '@/lib/domain/search';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Moment } from '@/lib/schemas/moment';
import type { Review } from '@/lib/schemas/review';
import { fetchDocument, fetchDocuments, getReference } from './documents';
import { advanceScan, createTermScan, type MomentScan } from './momentScans';
import { withTimeout } from './timeouts';

/** A batch reads this many moments with due cards, as many again in date order, and their reviews. */
const BATCH_MOMENT_COUNT = 8;

export interface DeckBatch {
  cards: DeckCard[];
  /** Where the next batch continues to look for new cards. */
  nextScan: MomentScan | null;
}

async function fetchReviews(userId: string, moments: Moment[]): Promise<Review[]> {
  if (moments.length === 0) return [];
  return fetchDocuments('reviews', [
    where('userId', '==', userId),
    where(
      'momentId',
      'in',
      moments.map(({ id }) => id),
    ),
  ]);
}

/** The cards that have been due the longest, and those of the moments at `scan` (null: the newest). */
export async function fetchDeckBatch(
  userId: string,
  fixation: Fixation,
  scan: MomentScan | null,
): Promise<DeckBatch> {
  const [dueReviews, page] = await Promise.all([
    fetchDocuments('reviews', [
      where('userId', '==', userId),
      where('fixationId', '==', fixation.id),
      where('nextDueAt', '<=', new Date()),
      orderBy('nextDueAt'),
      limit(BATCH_MOMENT_COUNT),
    ]),
    advanceScan(
      scan ?? createTermScan([fixation.id], [getKindTerm('flashcard')]),
      BATCH_MOMENT_COUNT,
    ),
  ]);
  const [dueMoments, pageReviews] = await Promise.all([
    Promise.all(dueReviews.map(({ momentId }) => fetchDocument('moments', momentId))),
    fetchReviews(userId, page.moments),
  ]);

  const reviews = [...dueReviews, ...pageReviews];
  const moments = deduplicateById([
    ...dueMoments.filter((moment) => moment !== null),
    ...page.moments,
  ]);
  return {
    cards: moments.flatMap((moment) =>
      listDeckCards(
        fixation.logTypes,
        moment,
        reviews.find(({ momentId }) => momentId === moment.id),
      ),
    ),
    nextScan: page.nextScan,
  };
}

/** Merges `review.schedules` into the stored schedules. */
export function saveReview(review: Review): Promise<void> {
  const reference = getReference('reviews', getReviewId(review.momentId, review.userId));
  return withTimeout(
    setDoc(reference, { ...review, nextDueAt: new Date(review.nextDueAt) }, { merge: true }),
  );
}
