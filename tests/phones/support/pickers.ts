import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getInstant } from '@/lib/domain/timeZones';
import { applyChange, pressControl } from './app';

/** The preset's device is in New York whatever zone `Date` uses, as on a phone after travel. */
export function createDeviceDate(localDateTime: string) {
  return new Date(getInstant(localDateTime, 'America/New_York'));
}

/** Picks `localDateTime` in iOS's inline picker or in Android's dialog. */
export async function pickDateTime(label: string, localDateTime: string) {
  const date = createDeviceDate(localDateTime);
  const buttonName = new RegExp(`^${label}: `);
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(date);
    return pressControl(buttonName);
  }
  // An empty input is a button until it has a value.
  if (!screen.queryByLabelText(label)) await pressControl(buttonName);
  const event = { nativeEvent: { timestamp: date.getTime() } };
  return applyChange(() => fireEvent(screen.getByLabelText(label), 'change', event));
}
