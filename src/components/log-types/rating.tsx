import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StarRow } from '@/components/moments/StarRow';
import { ValueLine } from '@/components/moments/ValueLine';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/lib/domain/formatting';
import { STAR_COUNTS } from '@/lib/domain/log-kinds/rating';
import { StarIcon } from '@/theme/icons';
import type { DisplayProps, InputProps, KindViews } from './types';

function Star({ isFilled }: { isFilled: boolean }): ReactElement {
  return (
    <Icon
      icon={StarIcon}
      size={32}
      isFilled={isFilled}
      color={isFilled ? 'yellow' : 'decoration'}
    />
  );
}

/** Pressing the current rating again clears it. */
function RatingInput({ label, input: rating, onChange }: InputProps<number | null>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="-ml-2 flex-row">
      {STAR_COUNTS.map((stars) => (
        <Touchable
          key={stars}
          role="radio"
          aria-label={formatCount(stars, 'star')}
          aria-checked={stars === rating}
          className="h-12 w-12 items-center justify-center rounded-full"
          onPress={() => onChange(stars === rating ? null : stars)}
        >
          <Star isFilled={stars <= (rating ?? 0)} />
        </Touchable>
      ))}
    </View>
  );
}

function RatingDisplay({ label, value: rating }: DisplayProps<number>): ReactElement {
  return (
    <ValueLine label={label}>
      <View accessible role="img" aria-label={formatCount(rating, 'star')}>
        <StarRow rating={rating} />
      </View>
    </ValueLine>
  );
}

export const ratingViews: KindViews<object, number, number | null> = {
  icon: StarIcon,
  Input: RatingInput,
  Display: RatingDisplay,
  CardDisplay: RatingDisplay,
};
