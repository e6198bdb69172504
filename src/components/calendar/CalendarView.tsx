import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MomentCard } from '@/components/moments/MomentCard';
import { ScanFooter } from '@/components/moments/ScanFooter';
import { Section } from '@/components/ui/Section';
import { PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { advanceScan, createDayScan } from '@/lib/data/momentScans';
import { createYearSummariesSource } from '@/lib/data/summaries';
import { deduplicateById } from '@/lib/domain/arrays';
import { sumCounts } from '@/lib/domain/counts';
import { getMonth, getYear } from '@/lib/domain/days';
import { isQueued, previewMoment } from '@/lib/domain/drafts';
import { formatDay } from '@/lib/domain/formatting';
import { useLiveValue } from '@/lib/hooks/useLiveValue';
import { useMomentScan } from '@/lib/hooks/useMomentScan';
import { useToday } from '@/lib/hooks/useNow';
import { useDrafts } from '@/lib/hooks/useOutbox';
import type { Moment } from '@/lib/schemas/moment';
import type { FixationSummary } from '@/lib/schemas/summary';
import { MonthGrid } from './MonthGrid';
import { MonthPicker } from './MonthPicker';

const DAY_PAGE_SIZE = 10;

interface DayMomentsProps {
  day: string;
  summaries: FixationSummary[];
  /** New moments that are still in the outbox. */
  unsentMoments: Moment[];
  showsFixationNames: boolean;
}

function DayMoments({
  day,
  summaries,
  unsentMoments,
  showsFixationNames,
}: DayMomentsProps): ReactElement {
  const activeSummaries = summaries.filter(({ dayCounts }) => dayCounts[day]);
  const fixationIds = activeSummaries.map(({ fixationId }) => fixationId);
  // The live counts are part of the key, so the list reloads when a moment is added or deleted.
  const scan = useMomentScan(
    [day, fixationIds, activeSummaries.map(({ dayCounts }) => dayCounts[day])],
    (cursor) => advanceScan(cursor ?? createDayScan(fixationIds, [day]), DAY_PAGE_SIZE),
  );
  const moments = deduplicateById([...unsentMoments, ...(scan.items ?? [])]);
  return (
    <Section title={formatDay(day, 'dayWithWeekday')}>
      {scan.items && moments.length === 0 && <Text tone="secondary">No moments on this day.</Text>}
      {moments.map((moment) => (
        <MomentCard key={moment.id} moment={moment} showsFixationName={showsFixationNames} />
      ))}
      <ScanFooter scan={scan} moreLabel="Show more moments" />
    </Section>
  );
}

interface CalendarViewProps {
  fixationIds: string[];
  isSideBySide?: boolean;
}

export function CalendarView({
  fixationIds,
  isSideBySide = false,
}: CalendarViewProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const [tappedDay, setTappedDay] = useState<string | null>(null);
  const {
    value: summaries,
    error,
    retry,
  } = useLiveValue(createYearSummariesSource(fixationIds, getYear(month)));
  const unsentMoments = useDrafts()
    .filter(isQueued)
    .filter(
      ({ fixationId, baseRevision }) => baseRevision === null && fixationIds.includes(fixationId),
    )
    .map((draft) => previewMoment(draft));
  const dayCounts = sumCounts([
    ...(summaries ?? []).map((summary) => summary.dayCounts),
    ...unsentMoments.map(({ day }) => ({ [day]: 1 })),
  ]);
  const lastLoggedDay = Object.keys(dayCounts)
    .filter((day) => getMonth(day) === month)
    .sort()
    .at(-1);
  const selectedDay =
    tappedDay && getMonth(tappedDay) === month ? tappedDay : (lastLoggedDay ?? null);
  const paneClass = isSideBySide ? 'flex-1' : '';

  return (
    <View className={isSideBySide ? 'flex-row items-start gap-6' : 'gap-1'}>
      <View className={`gap-2 rounded-card bg-card p-3 ${paneClass}`}>
        <MonthPicker month={month} onChange={setMonth} />
        <MonthGrid
          month={month}
          today={today}
          dayCounts={dayCounts}
          selectedDay={selectedDay}
          onSelectDay={setTappedDay}
        />
      </View>
      <View className={paneClass}>
        {selectedDay && (summaries || selectedDay in dayCounts) && (
          <DayMoments
            day={selectedDay}
            summaries={summaries ?? []}
            unsentMoments={unsentMoments.filter(({ day }) => day === selectedDay)}
            showsFixationNames={fixationIds.length > 1}
          />
        )}
        {!summaries && <PendingState error={error} retry={retry} />}
        {summaries && !selectedDay && (
          <Text tone="secondary" className="py-6 text-center">
            No moments this month. Days with moments get a dot.
          </Text>
        )}
      </View>
    </View>
  );
}
