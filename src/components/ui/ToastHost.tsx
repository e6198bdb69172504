import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { CheckIcon, CircleAlertIcon } from '@/theme/icons';
import { layout } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible) return null;
  const isError = type === 'error';
  return (
    <View
      role="alert"
      className="mx-16 max-w-form flex-row items-center gap-3 rounded-chip bg-line px-4 py-2.5"
    >
      <Icon icon={isError ? CircleAlertIcon : CheckIcon} color={isError ? 'orange' : 'green'} />
      <Text className="shrink">{text1}</Text>
    </View>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** Shows the notices of `showToast`, at the top, where they cover no main action. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Toast config={TOAST_CONFIG} swipeable={false} topOffset={insets.top + layout.cardGap} />
    </View>
  );
}
