import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Android has one flag for the preview and for screenshots, so it blocks both. */
export function hideAppSwitcherPreview(): Promise<void> {
  return Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : preventScreenCaptureAsync();
}

export function showAppSwitcherPreview(): Promise<void> {
  return Platform.OS === 'ios' ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync();
}
