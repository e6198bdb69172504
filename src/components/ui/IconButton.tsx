import type { ReactElement } from 'react';
import type { LucideIcon } from '@/theme/icons';
import type { ColorName } from '@/theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable.types';

interface IconButtonProps extends Omit<TouchableProps, 'onPress'> {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'secondary',
  iconSize = 22,
  className = '',
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${props.disabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
}
