import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Grade } from 'ts-fsrs';
import type { MomentScan } from '@/lib/data/momentScans';
import { fetchDeckBatch, saveReview, type DeckBatch } from '@/lib/data/reviews';
import { getNextDueAt, listDueCards, scheduleCard, type DeckCard } from '@/lib/domain/flashcards';
import type { Fixation } from '@/lib/schemas/fixation';
import { queryClient } from '@/lib/stores/queryClient';
import { useAction } from './useAction';
import { useUserId } from './useUserId';

interface Deck {
  /** Undefined while a batch loads. */
  dueCards: DeckCard[] | undefined;
  hasCards: boolean;
  hasMore: boolean;
  error: unknown;
  retry(): void;
  loadNextBatch(): void;
  gradeCard(answer: { card: DeckCard; grade: Grade }): void;
}

/** The signed-in member's flashcards in `fixation`, one batch at a time. */
export function useDeck(fixation: Fixation): Deck {
  const userId = useUserId();
  const [position, setPosition] = useState<{ batchIndex: number; scan: MomentScan | null }>({
    batchIndex: 0,
    scan: null,
  });
  const queryKey = [fixation.id, 'deck', position.batchIndex];
  const {
    data: batch,
    dataUpdatedAt,
    error,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: () => fetchDeckBatch(userId, fixation, position.scan),
    gcTime: 0,
  });

  const grading = useAction(async ({ card, grade }: { card: DeckCard; grade: Grade }) => {
    if (!batch) return;
    const schedule = scheduleCard(card.schedule, grade, Date.now());
    const cards = batch.cards.map((other) => (other === card ? { ...card, schedule } : other));
    queryClient.setQueryData<DeckBatch>(queryKey, { ...batch, cards });
    const momentCards = cards.filter(({ momentId }) => momentId === card.momentId);
    await saveReview({
      userId,
      fixationId: fixation.id,
      momentId: card.momentId,
      schedules: { [card.id]: schedule },
      nextDueAt: getNextDueAt(momentCards, Date.now()),
    });
  });

  return {
    dueCards: batch && listDueCards(batch.cards, dataUpdatedAt),
    hasCards: position.batchIndex > 0 || Boolean(batch?.cards.length),
    hasMore: batch?.hasMore ?? false,
    error,
    retry: () => void refetch(),
    loadNextBatch: () =>
      setPosition({ batchIndex: position.batchIndex + 1, scan: batch?.nextScan ?? null }),
    gradeCard: grading.run,
  };
}
