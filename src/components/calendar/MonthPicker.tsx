import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { SheetChip } from '@/components/ui/SheetSelect';
import { Text } from '@/components/ui/Text';
import { addMonths, getYear } from '@/lib/domain/days';
import { formatMonth } from '@/lib/domain/formatting';
import { Stepper } from './Stepper';

interface MonthPickerProps {
  month: string;
  onChange(month: string): void;
}

function YearGrid({ month: selectedMonth, onChange }: MonthPickerProps): ReactElement {
  const [year, setYear] = useState(getYear(selectedMonth));
  return (
    <>
      <Stepper unit="year" onStep={(step) => setYear(year + step)}>
        <Text isMedium size="heading" aria-live="polite">
          {year}
        </Text>
      </Stepper>
      <Grid columnCount={3}>
        {Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index)).map((month) => (
          <Button
            key={month}
            variant={month === selectedMonth ? 'primary' : 'secondary'}
            label={formatMonth(month, 'shortMonthName')}
            aria-label={formatMonth(month)}
            onPress={() => onChange(month)}
          />
        ))}
      </Grid>
    </>
  );
}

export function MonthPicker({ month, onChange }: MonthPickerProps): ReactElement {
  return (
    <Stepper unit="month" onStep={(step) => onChange(addMonths(month, step))}>
      <SheetChip
        label="Jump to a month"
        valueLabel={formatMonth(month)}
        renderContent={(closeSheet) => (
          <YearGrid
            month={month}
            onChange={(newMonth) => {
              closeSheet();
              onChange(newMonth);
            }}
          />
        )}
      />
    </Stepper>
  );
}
