import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { LucideIcon } from '@/theme/icons';
import { colors, ICON_STROKE_WIDTH, type ColorName } from '@/theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'secondary',
  size = 20,
  isFilled = false,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
});
