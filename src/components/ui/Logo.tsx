import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { LOGO_SHAPES, LOGO_VIEW_BOX_SIZE } from '@/theme/logoShapes';

/** Decorative: the caller shows the app's name in text. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}
      aria-hidden
    >
      {LOGO_SHAPES.map((shape) => (
        <Path key={shape.d} {...shape} strokeLinecap="round" strokeLinejoin="round" />
      ))}
    </Svg>
  );
}
