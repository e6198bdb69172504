import { useState, type ReactElement } from 'react';
import { CalendarView } from '@/components/calendar/CalendarView';
import { FixationFilter } from '@/components/fixations/FixationFilter';
import { ChipGroup } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { useFixation, useFixations } from '@/lib/hooks/useFixations';
import { useLayout } from '@/lib/hooks/useLayout';

export function CalendarScreen(): ReactElement {
  const { isDesktop } = useLayout();
  const fixations = useFixations();
  const [filterId, setFilterId] = useState<string | null>(null);
  const selectedFixation = useFixation(filterId ?? undefined);

  return (
    <Screen title="Calendar" width="grid">
      <ChipGroup label="Filters">
        <FixationFilter fixationId={selectedFixation?.id ?? null} onChange={setFilterId} />
      </ChipGroup>
      <CalendarView
        fixationIds={(selectedFixation ? [selectedFixation] : fixations).map(({ id }) => id)}
        isSideBySide={isDesktop}
      />
    </Screen>
  );
}
