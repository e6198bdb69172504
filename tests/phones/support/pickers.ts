import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { applyChange, pressControl } from './app';

/** Picks `localDateTime` in iOS's inline picker or in Android's dialog. */
export async function pickDateTime(label: string, localDateTime: string) {
  const date = new Date(localDateTime);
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
