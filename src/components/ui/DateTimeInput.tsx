import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { getDeviceDay, getDeviceTime } from '@/lib/device/deviceTime';
import { getDeviceTimeZone } from '@/lib/device/locale';
import { formatDay, formatTime } from '@/lib/domain/formatting';
import { getInstant } from '@/lib/domain/timeZones';
import { colors } from '@/theme/tokens';
import { Button } from './Button';
import type { DateTimeInputComponent } from './DateTimeInput.types';

/** The native pickers show a `Date` in the device's current time zone. */
function createDeviceDate(localDateTime: string): Date {
  return new Date(getInstant(localDateTime, getDeviceTimeZone()));
}

const MODES = {
  date: {
    emptyLabel: 'Choose a date',
    parseValue: (day: string) => createDeviceDate(`${day}T12:00`),
    serializeDate: (date: Date) => getDeviceDay(date.getTime()),
    formatValue: (day: string) => formatDay(day, 'shortDay'),
  },
  time: {
    emptyLabel: 'Choose a time',
    // A fixed day, because today may lack an hour when the clocks change.
    parseValue: (time: string) => createDeviceDate(`2025-01-15T${time}`),
    serializeDate: (date: Date) => getDeviceTime(date.getTime()),
    formatValue: formatTime,
  },
};

export const DateTimeInput: DateTimeInputComponent = ({ label, mode, value, onChange, maxDay }) => {
  const { emptyLabel, parseValue, serializeDate, formatValue } = MODES[mode];
  const pickerProps = {
    mode,
    value: value === null ? new Date() : parseValue(value),
    maximumDate: maxDay === undefined ? undefined : createDeviceDate(`${maxDay}T23:59:59`),
    onValueChange: (_event: unknown, date: Date): void => onChange(serializeDate(date)),
  };

  // iOS shows its picker inline, and that picker cannot be empty. Android opens a dialog.
  if (Platform.OS === 'ios' && value !== null) {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={colors.purple}
      />
    );
  }
  const valueLabel = value === null ? emptyLabel : formatValue(value);
  return (
    <Button
      variant="secondary"
      label={valueLabel}
      aria-label={`${label}: ${valueLabel}`}
      onPress={() =>
        Platform.OS === 'ios'
          ? onChange(serializeDate(new Date()))
          : DateTimePickerAndroid.open(pickerProps)
      }
    />
  );
};
