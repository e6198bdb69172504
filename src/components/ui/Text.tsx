import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const SIZE_CLASSES = {
  caption: 'text-caption',
  body: 'text-body',
  reading: 'text-reading',
  heading: 'text-heading',
  title: 'text-title',
};

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  page: 'text-page',
  purple: 'text-purple',
  orange: 'text-orange',
  cyan: 'text-cyan',
  green: 'text-green',
  yellow: 'text-yellow',
  red: 'text-red',
  warm: 'text-warm',
  gold: 'text-gold',
};
export type Tone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASSES;
  tone?: Tone;
  isMedium?: boolean;
  /** Marks the text as a heading of this level for screen readers. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  size = 'body',
  tone = 'primary',
  isMedium = false,
  headingLevel,
  className = '',
  ...props
}: TextProps): ReactElement {
  const fontClass = isMedium || headingLevel ? 'font-medium' : 'font-regular';
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      className={`min-w-0 max-w-full ${fontClass} ${SIZE_CLASSES[size]} ${TONE_CLASSES[tone]} ${className}`}
    />
  );
}
