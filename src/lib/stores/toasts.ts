import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '@/lib/domain/errors';

const VISIBLE_MS_BY_TYPE = { success: 2_500, error: 6_000 };

export function showToast(text: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: text, visibilityTime: VISIBLE_MS_BY_TYPE[type] });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}
