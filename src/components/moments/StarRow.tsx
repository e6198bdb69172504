import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useFontScale } from '@/lib/device/fontScale';
import { STAR_COUNTS } from '@/lib/domain/log-kinds/rating';
import { colors } from '@/theme/tokens';

const STAR_SIZE = 16;
const STAR_PITCH = 18;
const ROW_WIDTH = STAR_COUNTS.length * STAR_PITCH;
/** Relative segments, clockwise from the top point of a star. */
const STAR_OUTLINE = 'l2.1 4.3 4.7.7-3.4 3.3.8 4.7-4.2-2.2-4.2 2.2.8-4.7-3.4-3.3 4.7-.7z';

const STAR_PATHS = STAR_COUNTS.map(
  (_, index) => `M${STAR_SIZE / 2 + index * STAR_PITCH} 1.3${STAR_OUTLINE}`,
);

/** One SVG for all five stars, which a list renders faster than five icons. */
export const StarRow = memo(function StarRow({ rating }: { rating: number }): ReactElement {
  const fontScale = useFontScale();
  return (
    <Svg
      viewBox={`0 0 ${ROW_WIDTH} ${STAR_SIZE}`}
      width={ROW_WIDTH * fontScale}
      height={STAR_SIZE * fontScale}
      strokeLinejoin="round"
      aria-hidden
    >
      <Path d={STAR_PATHS.slice(0, rating).join('')} fill={colors.yellow} stroke={colors.yellow} />
      {rating < STAR_COUNTS.length && (
        <Path d={STAR_PATHS.slice(rating).join('')} fill="none" stroke={colors.decoration} />
      )}
    </Svg>
  );
});
