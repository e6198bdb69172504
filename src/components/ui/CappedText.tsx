import type { ReactElement } from 'react';
import { useFontScale } from '@/lib/device/fontScale';
import { fontSizes } from '@/theme/tokens';
import { Text, type TextProps } from './Text';

/**
 * Text in a box that cannot grow much, such as a tab label. It follows the text size setting up to
 * `maxScale`. React Native's `maxFontSizeMultiplier` does nothing on the web.
 */
export function CappedText({
  maxScale = 1.3,
  size = 'body',
  ...props
}: TextProps & { maxScale?: number }): ReactElement {
  const scale = Math.min(useFontScale(), maxScale);
  const [fontSize, lineHeight] = fontSizes[size];
  return (
    <Text
      {...props}
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    />
  );
}
