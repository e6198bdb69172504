import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Field } from '@/components/ui/Field';
import { RowGroup, ToggleRow } from '@/components/ui/Row';
import { getFirstWeekday } from '@/lib/device/locale';
import { requestNotificationPermission } from '@/lib/device/notifications';
import { formatWeekday } from '@/lib/domain/formatting';
import type { Reminder } from '@/lib/domain/reminders';
import { useAction } from '@/lib/hooks/useAction';
import { setReminder, useReminderStore } from '@/lib/stores/reminderStore';
import { BellIcon, TimerIcon } from '@/theme/icons';
import type { ReminderSettingsComponent } from './ReminderSettings.types';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const DEFAULT_REMINDER: Reminder = { weekdays: WEEKDAYS, time: '20:00' };

interface ReminderFieldsProps {
  reminder: Reminder;
  onChange(reminder: Reminder): void;
}

function ReminderFields({
  reminder: { weekdays, time },
  onChange,
}: ReminderFieldsProps): ReactElement {
  const firstWeekday = getFirstWeekday();
  const orderedWeekdays = [...WEEKDAYS.slice(firstWeekday), ...WEEKDAYS.slice(0, firstWeekday)];

  function toggleWeekday(weekday: number): void {
    onChange({
      time,
      weekdays: weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday],
    });
  }

  return (
    <View className="gap-3 px-4 pb-3 pt-1">
      <Field label="Days" error={weekdays.length === 0 ? 'Choose at least one day.' : undefined}>
        <ChipGroup label="Days">
          {orderedWeekdays.map((weekday) => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday, 'shortWeekday')}
              aria-label={formatWeekday(weekday, 'weekday')}
              isSelected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label="Time" className="items-start">
        <DateTimeInput
          label="Reminder time"
          mode="time"
          value={time}
          onChange={(newTime) => onChange({ weekdays, time: newTime ?? time })}
        />
      </Field>
    </View>
  );
}

export const ReminderSettings: ReminderSettingsComponent = ({ fixationId }) => {
  const reminder = useReminderStore((state) => state.remindersByFixation[fixationId]);
  const hasPermission = useReminderStore((state) => state.hasPermission);
  // A reminder is kept after a denial, so that it starts as soon as the permission is granted.
  const toggle = useAction(
    async (isOn: boolean) => {
      if (isOn) useReminderStore.setState({ hasPermission: await requestNotificationPermission() });
      setReminder(fixationId, isOn ? DEFAULT_REMINDER : undefined);
    },
    { worksOffline: true },
  );

  return (
    <>
      <RowGroup>
        <ToggleRow
          icon={TimerIcon}
          label="Remind me"
          description="On this phone, unless you have logged that day"
          isOn={reminder !== undefined}
          onChange={toggle.run}
        />
        {reminder && (
          <ReminderFields
            reminder={reminder}
            onChange={(newReminder) => setReminder(fixationId, newReminder)}
          />
        )}
      </RowGroup>
      {reminder && !hasPermission && (
        <Banner
          icon={BellIcon}
          color="orange"
          message="Notifications are off for Heartwood, so this reminder can't appear. You can allow them in Settings."
        >
          <Button
            variant="ghost"
            label="Open Settings"
            onPress={() => void Linking.openSettings()}
          />
        </Banner>
      )}
    </>
  );
};
