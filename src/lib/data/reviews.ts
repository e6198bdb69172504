import { limit, orderBy, setDoc, where } from 'firebase/firestore';
import { getReviewId } from '@/lib/domain/documentIds';
import { getNextDueAt, listDeckCards, listDueCards, type DeckCard } from '@/lib/domain/flashcards';
import { getKindTerm } from '@/lib/domain/search';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Moment } from '@/lib/schemas/moment';
import type { Review } from '@/lib/schemas/review';
import { fetchDocument, fetchDocuments, getReference } from './documents';
import { advanceScan, createTermScan, type MomentScan } from './momentScans';
import { withTimeout } from './timeouts';

/** Each page reads this many moments and their reviews. */
const BATCH_MOMENT_COUNT = 8;
/** A batch stops after this many pages that hold no new card. */
const MAX_SCAN_PAGES = 2;

export interface DeckBatch {
  cards: DeckCard[];
  /** Where the next batch continues to look for new cards. */
  nextScan: MomentScan | null;
  hasMore: boolean;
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

/** The cards of the moments whose reviews have been due the longest, one list per moment. */
async function fetchDueCards(userId: string, fixation: Fixation): Promise<DeckCard[][]> {
  const dueReviews = await fetchDocuments('reviews', [
    where('userId', '==', userId),
    where('fixationId', '==', fixation.id),
    where('nextDueAt', '<=', new Date()),
    orderBy('nextDueAt'),
    limit(BATCH_MOMENT_COUNT),
  ]);
  return Promise.all(
    dueReviews.map(async (review) => {
      const moment = await fetchDocument('moments', review.momentId);
      if (!moment) return [];
      const cards = listDeckCards(fixation.logTypes, moment, review);
      // An edit may have removed the due card, which would leave this review due forever.
      const nextDueAt = getNextDueAt(cards, Date.now());
      if (nextDueAt > Date.now()) await saveReview({ ...review, nextDueAt });
      return cards;
    }),
  );
}

/** Due cards, and the cards of the next moments in `scan`. A null `scan` starts at the newest. */
export async function fetchDeckBatch(
  userId: string,
  fixation: Fixation,
  scan: MomentScan | null,
): Promise<DeckBatch> {
  const dueCardsByMoment = await fetchDueCards(userId, fixation);
  const cards = dueCardsByMoment.flat();

  let nextScan: MomentScan | null =
    scan ?? createTermScan([fixation.id], [getKindTerm('flashcard')]);
  for (let pageIndex = 0; nextScan && pageIndex < MAX_SCAN_PAGES; pageIndex += 1) {
    const page = await advanceScan(nextScan, BATCH_MOMENT_COUNT);
    const moments = page.moments.filter(({ id }) => !cards.some(({ momentId }) => momentId === id));
    const reviews = await fetchReviews(userId, moments);
    for (const moment of moments) {
      cards.push(
        ...listDeckCards(
          fixation.logTypes,
          moment,
          reviews.find(({ momentId }) => momentId === moment.id),
        ),
      );
    }
    nextScan = page.nextScan;
    if (listDueCards(cards, Date.now()).length > 0) break;
  }
  return {
    cards,
    nextScan,
    hasMore: nextScan !== null || dueCardsByMoment.length === BATCH_MOMENT_COUNT,
  };
}

/** Merges `review.schedules` into the stored schedules. */
export function saveReview(review: Review): Promise<void> {
  const reference = getReference('reviews', getReviewId(review.momentId, review.userId));
  return withTimeout(
    setDoc(reference, { ...review, nextDueAt: new Date(review.nextDueAt) }, { merge: true }),
  );
}
