import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ChevronRightIcon, type LucideIcon } from '@/theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 rounded-card bg-card px-4 py-2';

interface RowLabelProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

function RowLabel({
  label,
  description,
  icon,
  isDestructive = false,
}: RowLabelProps): ReactElement {
  return (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'red' : 'secondary'} />}
      <View className="flex-1 items-start">
        <Text tone={isDestructive ? 'red' : 'primary'}>{label}</Text>
        {description !== undefined && (
          <Text size="caption" tone="secondary">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="rounded-card bg-card py-1">{children}</View>;
}

/** A row whose controls are its `children`. */
export function Row({
  leading,
  children,
  ...labelProps
}: RowLabelProps & { leading?: ReactNode; children?: ReactNode }): ReactElement {
  return (
    <View className={ROW_CLASSES}>
      {leading}
      <RowLabel {...labelProps} />
      {children}
    </View>
  );
}

export function ActionRow({
  onPress,
  ...labelProps
}: RowLabelProps & { onPress(): void }): ReactElement {
  return (
    <Touchable onPress={() => onPress()} className={ROW_CLASSES}>
      <RowLabel {...labelProps} />
      <Icon icon={ChevronRightIcon} color="decoration" />
    </Touchable>
  );
}

interface ToggleRowProps extends RowLabelProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function ToggleRow({ isOn, onChange, ...labelProps }: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASSES}
    >
      <RowLabel {...labelProps} />
      <View
        className={`h-7 w-12 justify-center rounded-full px-1 ${isOn ? 'items-end bg-purple' : 'items-start bg-line'}`}
      >
        <View className={`h-5 w-5 rounded-full ${isOn ? 'bg-page' : 'bg-secondary'}`} />
      </View>
    </Touchable>
  );
}
