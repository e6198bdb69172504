import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Column } from '@/components/ui/Column';
import type { FixationAccess } from '@/lib/domain/permissions';
import { CalendarView } from './CalendarView';

export function CalendarTab({ fixation }: FixationAccess): ReactElement {
  return (
    <ScrollView>
      <Column className="pb-8">
        <CalendarView fixationIds={[fixation.id]} />
      </Column>
    </ScrollView>
  );
}
