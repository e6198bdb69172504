import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { InfoIcon, type LucideIcon } from '@/theme/icons';
import type { ColorName } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  icon?: LucideIcon;
  color?: ColorName;
  /** Buttons that act on the message. */
  children?: ReactNode;
}

export function Banner({
  message,
  icon = InfoIcon,
  color = 'cyan',
  children,
}: BannerProps): ReactElement {
  return (
    <View
      role="status"
      className="flex-row flex-wrap items-center justify-end gap-x-2 rounded-card bg-card py-1 pl-4 pr-2"
    >
      <View className="min-h-11 shrink grow basis-48 flex-row items-center gap-3 py-2">
        <Icon icon={icon} color={color} />
        <Text className="flex-1">{message}</Text>
      </View>
      <View className="max-w-full flex-row flex-wrap justify-end">{children}</View>
    </View>
  );
}
