import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MomentCard } from '@/components/moments/MomentCard';
import { ScanFooter } from '@/components/moments/ScanFooter';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/States';
import { VirtualList } from '@/components/ui/VirtualList';
import { collectMatches, createNarrowestScan } from '@/lib/data/momentScans';
import { listCandidateFilters, matchesCriteria, type SearchCriteria } from '@/lib/domain/search';
import { useMomentScan } from '@/lib/hooks/useMomentScan';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Moment } from '@/lib/schemas/moment';
import { SearchIcon } from '@/theme/icons';

/** One page of results reads at most 120 moments. */
const SEARCH_BUDGET = { stepSize: 20, maxSteps: 6, matchCount: 10 };

export function SearchResults({
  fixations,
  criteria,
}: {
  fixations: Fixation[];
  criteria: SearchCriteria;
}): ReactElement {
  const fixationIds = fixations.map(({ id }) => id).sort();
  const isMatch = (moment: Moment): boolean =>
    matchesCriteria(
      fixations.find(({ id }) => id === moment.fixationId)?.logTypes ?? [],
      moment,
      criteria,
    );
  const scan = useMomentScan(['search', fixationIds, criteria], async (cursor) =>
    collectMatches(
      cursor ?? (await createNarrowestScan(fixationIds, listCandidateFilters(criteria))),
      SEARCH_BUDGET,
      isMatch,
    ),
  );

  return (
    <VirtualList
      data={scan.items ?? []}
      renderRow={(moment) => (
        <View className="pb-3">
          <MomentCard moment={moment} showsFixationName />
        </View>
      )}
      ListFooterComponent={
        <Column className="pb-8">
          {scan.items?.length === 0 && (
            <EmptyState
              icon={SearchIcon}
              title={scan.hasMore ? 'Nothing recent matches' : 'Nothing matches'}
              message="Try the beginning of a word, or fewer filters."
            />
          )}
          <ScanFooter scan={scan} moreLabel="Search further back" />
        </Column>
      }
    />
  );
}
