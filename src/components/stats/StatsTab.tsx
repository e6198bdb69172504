import { useState, type ReactElement } from 'react';
import { KIND_VIEWS } from '@/components/log-types/registry';
import { TagLinks } from '@/components/moments/TagLinks';
import { ChipSelect } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Column';
import { Grid } from '@/components/ui/Grid';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { Section } from '@/components/ui/Section';
import { EmptyState, PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { createFixationSummariesSource, createTopTagsSource } from '@/lib/data/summaries';
import { sumCounts } from '@/lib/domain/counts';
import { getMonth, getYear } from '@/lib/domain/days';
import { formatCount } from '@/lib/domain/formatting';
import { sumNumbers } from '@/lib/domain/numbers';
import type { FixationAccess } from '@/lib/domain/permissions';
import { countLogsPerMonth, listLogTypeStatistics } from '@/lib/domain/statistics';
import { getCurrentStreak, getLongestStreak, listLoggedDays } from '@/lib/domain/streaks';
import { useLayout } from '@/lib/hooks/useLayout';
import { useLiveValue } from '@/lib/hooks/useLiveValue';
import { useToday } from '@/lib/hooks/useNow';
import type { Counts } from '@/lib/schemas/summary';
import { useJournalStore } from '@/lib/stores/journalStore';
import { ChartColumnIcon, FlameIcon, SparklesIcon, SproutIcon } from '@/theme/icons';
import { HeatMap } from './HeatMap';
import { MonthlyBarChart } from './MonthlyBarChart';
import { ChartCard, FigureCard, Ranking } from './StatCards';

const TOP_TAG_COUNT = 6;

function YearCharts({ dayCounts, today }: { dayCounts: Counts; today: string }): ReactElement {
  const { isWide } = useLayout();
  const [year, setYear] = useState<number | null>(null);
  const years = [...new Set(Object.keys(dayCounts).map(getYear))].sort(
    (first, second) => second - first,
  );
  const monthCounts = countLogsPerMonth(dayCounts, year === null ? getMonth(today) : `${year}-12`);
  return (
    <>
      <ChipSelect
        label="Period"
        options={[
          { value: null, label: 'Last 12 months' },
          ...years.map((value) => ({ value, label: String(value) })),
        ]}
        value={year}
        onChange={setYear}
      />
      <ChartCard title="Logs per month">
        <MonthlyBarChart monthCounts={monthCounts} isWide={isWide} />
      </ChartCard>
      <ChartCard title="Days with logs">
        <HeatMap
          months={monthCounts.map(({ month }) => month)}
          dayCounts={dayCounts}
          isWide={isWide}
        />
      </ChartCard>
    </>
  );
}

function Statistics({ fixation }: FixationAccess): ReactElement {
  const today = useToday();
  const {
    value: summaries,
    error,
    retry,
  } = useLiveValue(createFixationSummariesSource(fixation.id));
  const { value: topTags = [] } = useLiveValue(createTopTagsSource(fixation.id, TOP_TAG_COUNT));
  const userSummaries = useJournalStore((state) => state.userSummaries);

  if (!summaries) return <PendingState error={error} retry={retry} />;
  if (summaries.length === 0)
    return (
      <EmptyState
        icon={ChartColumnIcon}
        title="Nothing to count yet"
        message="Streaks, charts and totals appear with the first moment."
      />
    );

  const ownDays = listLoggedDays(userSummaries, fixation.id);
  const dayCounts = sumCounts(summaries.map((summary) => summary.dayCounts));
  const statistics = listLogTypeStatistics(fixation.logTypes, summaries);
  return (
    <Column className="gap-3 pb-8">
      <Grid columnCount={2}>
        <FigureCard
          icon={FlameIcon}
          title="Current streak"
          figure={formatCount(getCurrentStreak(ownDays, today), 'day')}
          caption="Your own logs"
        />
        <FigureCard
          icon={SparklesIcon}
          title="Longest streak"
          figure={formatCount(getLongestStreak(ownDays), 'day')}
          caption="Your own logs"
        />
      </Grid>
      <YearCharts dayCounts={dayCounts} today={today} />
      <Section title="All time">
        <Grid columnCount={2}>
          <FigureCard
            icon={SproutIcon}
            title="Logged"
            figure={formatCount(sumNumbers(Object.values(dayCounts)), 'moment')}
            caption={`On ${formatCount(Object.keys(dayCounts).length, 'day')}`}
          />
          {statistics.map(
            ({ logType, ...statistic }) =>
              'figure' in statistic && (
                <FigureCard
                  key={logType.id}
                  icon={KIND_VIEWS[logType.kind].icon}
                  title={logType.label}
                  {...statistic}
                />
              ),
          )}
        </Grid>
        {statistics.map(
          ({ logType, ...statistic }) =>
            'breakdown' in statistic && (
              <ChartCard key={logType.id} title={logType.label}>
                <Ranking
                  entries={statistic.breakdown}
                  renderLabel={(label) => <Text>{label}</Text>}
                />
              </ChartCard>
            ),
        )}
        {topTags.length > 0 && (
          <ChartCard title="Top tags">
            <Ranking
              entries={topTags}
              renderLabel={(label) => <TagLinks tags={[label]} fixationId={fixation.id} />}
            />
          </ChartCard>
        )}
      </Section>
    </Column>
  );
}

export function StatsTab(access: FixationAccess): ReactElement {
  return (
    <ScrollArea>
      <Statistics {...access} />
    </ScrollArea>
  );
}
