import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Flashcard } from '@/lib/domain/log-kinds/flashcard';
import { springs } from '@/theme/motion';

export function FlipCard({
  card,
  isFlipped,
  onFlip,
}: {
  card: Flashcard;
  isFlipped: boolean;
  onFlip(): void;
}): ReactElement {
  const halfTurns = useDerivedValue(() => withSpring(Number(isFlipped), springs.sheet));
  // Past a quarter turn the angle continues from the far side, so the text is never mirrored.
  const flipStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: 1200 },
      { rotateY: `${(halfTurns.get() - Math.round(halfTurns.get())) * 180}deg` },
    ],
  }));

  return (
    <Animated.View style={flipStyle}>
      <Touchable
        onPress={onFlip}
        className={`min-h-80 items-center justify-center gap-4 rounded-sheet p-6 ${isFlipped ? 'bg-row' : 'bg-card'}`}
      >
        <Text
          isMedium={!isFlipped}
          size={isFlipped ? 'reading' : 'title'}
          tone={isFlipped ? 'secondary' : 'primary'}
          className="text-center"
        >
          {card.front}
        </Text>
        {isFlipped && (
          <Text isMedium size="title" tone="cyan" className="text-center">
            {card.back}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}
