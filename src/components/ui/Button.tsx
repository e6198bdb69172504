import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { LucideIcon } from '@/theme/icons';
import { colors } from '@/theme/tokens';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable.types';

const VARIANTS = {
  primary: { surfaceClass: 'bg-purple', tone: 'page' },
  secondary: { surfaceClass: 'bg-row', tone: 'primary' },
  ghost: { surfaceClass: '', tone: 'purple' },
  danger: { surfaceClass: 'bg-red', tone: 'page' },
  dangerGhost: { surfaceClass: '', tone: 'red' },
} satisfies Record<string, { surfaceClass: string; tone: Tone }>;

interface ButtonProps extends Omit<TouchableProps, 'onPress'> {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** A screen's main action. */
  isLarge?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge = false,
  isLoading = false,
  disabled,
  className = '',
  ...props
}: ButtonProps): ReactElement {
  const { surfaceClass, tone } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      onPress={() => onPress()}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-card px-4 py-2 ${isLarge ? 'min-h-14' : 'min-h-11'} ${surfaceClass} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!isLoading && icon && <Icon icon={icon} color={tone} size={18} />}
      <Text isMedium size={isLarge ? 'reading' : 'body'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
