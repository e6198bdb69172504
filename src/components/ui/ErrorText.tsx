import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { describeError } from '@/lib/domain/errors';
import { Text } from './Text';

/** Shows `message`, or the user-facing text of `error`. Renders nothing when both are absent. */
export function ErrorText({
  message,
  error,
}: {
  message?: string | null;
  error?: unknown;
}): ReactElement | null {
  const text = message ?? (error ? describeError(error) : null);
  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <Text role="alert" aria-live="polite" tone="red">
      {text}
    </Text>
  );
}
