import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';
import { formatMonth } from '@/lib/domain/formatting';
import type { MonthCount } from '@/lib/domain/statistics';
import { colors, fontFamilies, fontSizes } from '@/theme/tokens';

const CHART_HEIGHT = 168;
const LABEL_HEIGHT = 22;
const EMPTY_BAR_HEIGHT = 2;
const BAR_WIDTH_FRACTION = 0.64;
const LABEL_PROPS = {
  fontFamily: fontFamilies.regular,
  fontSize: fontSizes.caption[0],
  textAnchor: 'middle',
} as const;

export function MonthlyBarChart({
  monthCounts,
  isWide,
}: {
  monthCounts: MonthCount[];
  isWide: boolean;
}): ReactElement {
  const maxCount = Math.max(1, ...monthCounts.map(({ count }) => count));
  const slotPercent = 100 / monthCounts.length;
  const baseline = CHART_HEIGHT - LABEL_HEIGHT;
  const description = monthCounts
    .map(({ month, count }) => `${formatMonth(month)}: ${count}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={`Logs per month. ${description}`}>
      <Svg width="100%" height={CHART_HEIGHT}>
        {monthCounts.map(({ month, count }, index) => {
          const barHeight = Math.max(
            EMPTY_BAR_HEIGHT,
            (count / maxCount) * (baseline - LABEL_HEIGHT),
          );
          const center = `${(index + 0.5) * slotPercent}%`;
          return (
            <G key={month}>
              <Rect
                x={`${(index + (1 - BAR_WIDTH_FRACTION) / 2) * slotPercent}%`}
                y={baseline - barHeight}
                width={`${BAR_WIDTH_FRACTION * slotPercent}%`}
                height={barHeight}
                rx={4}
                fill={count > 0 ? colors.purple : colors.line}
              />
              {count > 0 && (
                <SvgText
                  {...LABEL_PROPS}
                  x={center}
                  y={baseline - barHeight - 6}
                  fill={colors.cyan}
                >
                  {count}
                </SvgText>
              )}
              <SvgText {...LABEL_PROPS} x={center} y={CHART_HEIGHT - 4} fill={colors.secondary}>
                {formatMonth(month, isWide ? 'shortMonthName' : 'monthInitial')}
              </SvgText>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
