import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ChevronLeftIcon, ChevronRightIcon } from '@/theme/icons';

interface StepperProps {
  unit: 'month' | 'year';
  onStep(step: 1 | -1): void;
  children: ReactNode;
}

export function Stepper({ unit, onStep, children }: StepperProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <IconButton icon={ChevronLeftIcon} label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <View className="flex-1 items-center">{children}</View>
      <IconButton icon={ChevronRightIcon} label={`Next ${unit}`} onPress={() => onStep(1)} />
    </View>
  );
}
