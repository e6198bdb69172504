import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { IconButton } from '@/components/ui/IconButton';
import { CalendarDaysIcon, XIcon } from '@/theme/icons';
import type { InputProps, KindViews } from './types';

function DateInput({ label, input: day, onChange }: InputProps<string | null>): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <DateTimeInput label={label} mode="date" value={day} onChange={onChange} />
      {day !== null && (
        <IconButton icon={XIcon} label="Clear the date" onPress={() => onChange(null)} />
      )}
    </View>
  );
}

export const dateViews: KindViews<object, string, string | null> = {
  icon: CalendarDaysIcon,
  Input: DateInput,
};
