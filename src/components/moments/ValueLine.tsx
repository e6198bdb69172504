import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function ValueLine({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Text tone="secondary" className="shrink">
        {label}
      </Text>
      {children}
    </View>
  );
}
