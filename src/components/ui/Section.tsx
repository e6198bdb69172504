import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text headingLevel={2} size="reading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
