import { createEmptyCard, fsrs, Rating, type Grade } from 'ts-fsrs';
import type { LogType } from '@/lib/schemas/logType';
import type { Moment } from '@/lib/schemas/moment';
import type { CardSchedule, Review } from '@/lib/schemas/review';
import { readFields, selectValues } from './fields';
import { flashcardRules, type Flashcard } from './log-kinds/flashcard';

export interface DeckCard extends Flashcard {
  momentId: string;
  /** Null for a card that this member has never reviewed. */
  schedule: CardSchedule | null;
}

export const GRADES: { grade: Grade; label: string }[] = [
  { grade: Rating.Again, label: 'Again' },
  { grade: Rating.Hard, label: 'Hard' },
  { grade: Rating.Good, label: 'Good' },
  { grade: Rating.Easy, label: 'Easy' },
];

/** A forgotten card is due in a minute. Cards due this soon return in the same session. */
const LOOKAHEAD_MS = 2 * 60_000;

/** Within the range of a Firestore timestamp. */
const NEVER_DUE_AT = Date.UTC(9999, 0);

const scheduler = fsrs({ relearning_steps: ['1m'] });

export function hasFlashcards(logTypes: LogType[]): boolean {
  return logTypes.some(({ kind }) => kind === 'flashcard');
}

export function listDeckCards(
  logTypes: LogType[],
  moment: Moment,
  review: Review | undefined,
): DeckCard[] {
  return selectValues(readFields(logTypes, moment.values), flashcardRules)
    .flat()
    .map((card) => ({
      ...card,
      momentId: moment.id,
      schedule: review?.schedules[card.id] ?? null,
    }));
}

/** Overdue cards first, then new ones, then those that were just forgotten. */
export function listDueCards(cards: DeckCard[], now: number): DeckCard[] {
  const getDueAt = ({ schedule }: DeckCard): number => schedule?.due ?? now;
  return cards
    .filter((card) => getDueAt(card) <= now + LOOKAHEAD_MS)
    .sort((first, second) => getDueAt(first) - getDueAt(second));
}

/** When the first of `cards` is due. A new card is due now, and no cards are never due. */
export function getNextDueAt(cards: DeckCard[], now: number): number {
  return Math.min(NEVER_DUE_AT, ...cards.map(({ schedule }) => schedule?.due ?? now));
}

export function scheduleCard(
  schedule: CardSchedule | null,
  grade: Grade,
  now: number,
): CardSchedule {
  const { card } = scheduler.next(
    schedule ?? createEmptyCard(now),
    Math.max(now, schedule?.last_review ?? 0),
    grade,
  );
  return { ...card, due: card.due.getTime(), last_review: now };
}
