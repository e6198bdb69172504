import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Grid } from '@/components/ui/Grid';
import { Text } from '@/components/ui/Text';
import { getFirstWeekday } from '@/lib/device/locale';
import { getWeekday, listDaysOfMonth } from '@/lib/domain/days';
import { formatCount, formatMonth } from '@/lib/domain/formatting';
import type { Counts } from '@/lib/schemas/summary';
import { colors } from '@/theme/tokens';

const CELL_PITCH = 10;
const CELL_SIZE = 8.4;
/** A month spans up to six weeks. */
const VIEW_BOX = `0 0 ${7 * CELL_PITCH} ${6 * CELL_PITCH}`;
/** For days with 0, 1 and 2 logs. Busier days are opaque. */
const OPACITY_BY_COUNT = [1, 0.45, 0.72];

function MonthTile({ month, dayCounts }: { month: string; dayCounts: Counts }): ReactElement {
  const days = listDaysOfMonth(month);
  const firstCellIndex = (getWeekday(`${month}-01`) - getFirstWeekday() + 7) % 7;
  const loggedDayCount = days.filter((day) => dayCounts[day]).length;
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMonth(month)}: logs on ${formatCount(loggedDayCount, 'day')}`}
      className="gap-1"
    >
      <Text size="caption" tone="secondary">
        {formatMonth(month, 'shortMonthName')}
      </Text>
      <View className="aspect-[7/6] w-full">
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          {days.map((day, index) => {
            const cellIndex = firstCellIndex + index;
            const count = dayCounts[day] ?? 0;
            return (
              <Rect
                key={day}
                x={(cellIndex % 7) * CELL_PITCH}
                y={Math.floor(cellIndex / 7) * CELL_PITCH}
                width={CELL_SIZE}
                height={CELL_SIZE}
                rx={2}
                fill={count > 0 ? colors.green : colors.row}
                fillOpacity={OPACITY_BY_COUNT[count] ?? 1}
              />
            );
          })}
        </Svg>
      </View>
    </View>
  );
}

export function HeatMap({
  months,
  dayCounts,
  isWide,
}: {
  months: string[];
  dayCounts: Counts;
  isWide: boolean;
}): ReactElement {
  return (
    <Grid columnCount={isWide ? 6 : 4}>
      {months.map((month) => (
        <MonthTile key={month} month={month} dayCounts={dayCounts} />
      ))}
    </Grid>
  );
}
