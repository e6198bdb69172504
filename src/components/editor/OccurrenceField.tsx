import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Field } from '@/components/ui/Field';
import { getDeviceTimeZone } from '@/lib/device/locale';
import { formatDay, formatTime } from '@/lib/domain/formatting';
import { createOccurrence, getInstant, getLocalTime } from '@/lib/domain/timeZones';
import { useNow } from '@/lib/hooks/useNow';
import type { MomentForm } from '@/lib/schemas/draft';
import { CameraIcon } from '@/theme/icons';

interface OccurrenceFieldProps {
  form: MomentForm;
  error: string | undefined;
  onChange(changes: Partial<MomentForm>): void;
}

/** Edits the date and time on the clock of the moment's own time zone. */
export function OccurrenceField({ form, error, onChange }: OccurrenceFieldProps): ReactElement {
  const now = useNow();
  const occurrence = form.occurrence ?? createOccurrence(now, getDeviceTimeZone());
  const { day, timeZone } = occurrence;
  const time = getLocalTime(occurrence);
  const suggestion = form.suggestedOccurrence;

  function changeOccurrence(newDay: string | null, newTime: string | null): void {
    if (newDay && newTime)
      onChange({
        occurrence: createOccurrence(getInstant(`${newDay}T${newTime}`, timeZone), timeZone),
      });
  }

  return (
    <Field
      label="When"
      error={error}
      hint={timeZone === getDeviceTimeZone() ? undefined : `In the time zone ${timeZone}`}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <DateTimeInput
          label="Moment date"
          mode="date"
          value={day}
          maxDay={createOccurrence(now, timeZone).day}
          onChange={(newDay) => changeOccurrence(newDay, time)}
        />
        <DateTimeInput
          label="Moment time"
          mode="time"
          value={time}
          onChange={(newTime) => changeOccurrence(day, newTime)}
        />
      </View>
      {suggestion && suggestion.occurredAt !== form.occurrence?.occurredAt && (
        <Button
          variant="secondary"
          icon={CameraIcon}
          className="self-start"
          label={`Use the photo's date: ${formatDay(suggestion.day, 'shortDay')}, ${formatTime(getLocalTime(suggestion))}`}
          onPress={() => onChange({ occurrence: suggestion })}
        />
      )}
    </Field>
  );
}
