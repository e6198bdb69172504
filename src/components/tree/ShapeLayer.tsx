import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { VIEW_BOX_SIZE, type Shape } from './paths';

interface ShapeLayerProps {
  shapes: Shape[];
  size: number;
}

export const ShapeLayer = memo(function ShapeLayer({
  shapes,
  size,
}: ShapeLayerProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} aria-hidden>
      {shapes.map(({ path, fill, opacity }, index) => (
        <Path key={index} d={path} fill={fill} fillOpacity={opacity} />
      ))}
    </Svg>
  );
});
