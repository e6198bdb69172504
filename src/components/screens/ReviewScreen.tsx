import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { withFixationAccess } from '@/components/fixations/withFixationAccess';
import { FlipCard } from '@/components/review/FlipCard';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { GRADES, type DeckCard } from '@/lib/domain/flashcards';
import { formatCount } from '@/lib/domain/formatting';
import type { FixationAccess } from '@/lib/domain/permissions';
import { routes } from '@/lib/domain/routes';
import { useDeck } from '@/lib/hooks/useDeck';
import { CheckIcon, LayersIcon } from '@/theme/icons';

function Review({ fixation }: FixationAccess): ReactElement {
  const deck = useDeck(fixation);
  const [flippedCard, setFlippedCard] = useState<DeckCard | null>(null);
  const card = deck.dueCards?.[0];
  const screenProps = { title: 'Review', parentPath: routes.fixation(fixation.id) };

  if (!deck.dueCards || !card) {
    return (
      <Screen {...screenProps}>
        {!deck.dueCards && <PendingState {...deck} />}
        {deck.dueCards && !deck.hasCards && (
          <EmptyState
            icon={LayersIcon}
            title="No flashcards yet"
            message="Add cards when you log a moment, and they come here for review."
          />
        )}
        {deck.dueCards && deck.hasCards && (
          <EmptyState
            icon={CheckIcon}
            title={deck.hasMore ? 'This round is done' : 'Done for now'}
            message="Each card returns when it is about to be forgotten."
          >
            {deck.hasMore && <Button label="Look for more cards" onPress={deck.loadNextBatch} />}
          </EmptyState>
        )}
      </Screen>
    );
  }

  const isFlipped = flippedCard === card;
  return (
    <Screen
      {...screenProps}
      footer={
        isFlipped ? (
          <View className="min-h-14 flex-row flex-wrap gap-2">
            {GRADES.map(({ grade, label }) => (
              <Button
                key={grade}
                variant="secondary"
                label={label}
                className="grow"
                onPress={() => deck.gradeCard({ card, grade })}
              />
            ))}
          </View>
        ) : (
          <Button isLarge label="Show answer" onPress={() => setFlippedCard(card)} />
        )
      }
    >
      <Text tone="secondary">{formatCount(deck.dueCards.length, 'card')} to go</Text>
      <FlipCard
        card={card}
        isFlipped={isFlipped}
        onFlip={() => setFlippedCard(isFlipped ? null : card)}
      />
      {isFlipped && (
        <Text tone="secondary" className="text-center">
          How well did you remember it?
        </Text>
      )}
    </Screen>
  );
}

export const ReviewScreen = withFixationAccess(Review);
