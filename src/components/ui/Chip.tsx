import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { LucideIcon } from '@/theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable.types';

interface ChipProps extends TouchableProps {
  label: string;
  /** Announced as "checked" when the chip has the `radio` or `checkbox` role. */
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
}

/** The pill is shorter than the 44-point target around it. */
export function Chip({ label, isSelected, trailingIcon, ...props }: ChipProps): ReactElement {
  const tone = isSelected ? 'page' : 'primary';
  return (
    <Touchable
      {...props}
      aria-checked={props.role ? isSelected : undefined}
      className="min-h-11 min-w-11 max-w-full justify-center py-1"
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 rounded-chip px-4 py-1.5 ${isSelected ? 'bg-purple' : 'bg-row'}`}
      >
        <Text tone={tone} isMedium={isSelected} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={tone} size={16} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}

interface ChipSelectProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One choice from a row of chips that scrolls sideways. */
export function ChipSelect<Value>({
  label,
  options,
  value,
  onChange,
}: ChipSelectProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
