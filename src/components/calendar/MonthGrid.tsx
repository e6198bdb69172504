import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { CappedText } from '@/components/ui/CappedText';
import { Touchable } from '@/components/ui/Touchable';
import { getFirstWeekday } from '@/lib/device/locale';
import { formatCount, formatDay, formatWeekday } from '@/lib/domain/formatting';
import type { Counts } from '@/lib/schemas/summary';

/** Seven days share one row, so their numbers scale less than other text. */
const MAX_DAY_SCALE = 1.4;
const MAX_DOT_COUNT = 3;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface MonthGridProps {
  month: string;
  today: string;
  dayCounts: Counts;
  selectedDay: string | null;
  onSelectDay(day: string): void;
}

// The library memoizes its day cells, so they read their state from context.
const GridContext = createContext<MonthGridProps | null>(null);

function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const grid = useContext(GridContext);
  if (!date || !grid) return null;
  const day = date.dateString;
  const count = grid.dayCounts[day] ?? 0;
  const isSelected = day === grid.selectedDay;
  const unselectedClass = count > 0 ? 'bg-row' : '';
  const unselectedTone = count > 0 ? 'primary' : 'secondary';
  return (
    <Touchable
      aria-label={`${formatDay(day)}, ${formatCount(count, 'moment')}`}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={() => grid.onSelectDay(day)}
      className="w-full rounded-input p-[1px]"
    >
      <View
        className={`min-h-12 items-center justify-center rounded-input border ${day === grid.today ? 'border-purple' : 'border-transparent'} ${isSelected ? 'bg-purple' : unselectedClass}`}
      >
        <CappedText
          isMedium={count > 0}
          tone={isSelected ? 'page' : unselectedTone}
          maxScale={MAX_DAY_SCALE}
        >
          {date.day}
        </CappedText>
        <View className="h-1.5 flex-row gap-0.5">
          {Array.from({ length: Math.min(count, MAX_DOT_COUNT) }, (_, index) => (
            <View
              key={index}
              className={`h-1.5 w-1.5 rounded-full ${isSelected ? 'bg-page' : 'bg-green'}`}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

function WeekdayHeader(): ReactElement {
  return (
    <View aria-hidden className="flex-row pb-1">
      {Array.from({ length: 7 }, (_, index) => (
        <CappedText
          key={index}
          size="caption"
          tone="secondary"
          maxScale={MAX_DAY_SCALE}
          className="flex-1 text-center"
        >
          {formatWeekday(getFirstWeekday() + index, 'shortWeekday')}
        </CappedText>
      ))}
    </View>
  );
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  return (
    <GridContext value={props}>
      <Calendar
        key={props.month}
        initialDate={`${props.month}-01`}
        firstDay={getFirstWeekday()}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        style={{ paddingLeft: 0, paddingRight: 0 }}
      />
    </GridContext>
  );
}
