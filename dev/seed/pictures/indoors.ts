import {
  drawCircle,
  drawGroup,
  drawRect,
  fillCanvas,
  fillPath,
  mixColors,
  repeatShape,
  scatterShape,
  strokePath,
  tileShape,
  type Canvas,
} from './svg';

export const SHADOW = '#1a0c2038';
export const CREAM = '#fff6e6';
export const GLAZES = ['#1f8a94', '#e2604a', '#f0b23e', '#3859a8', '#e78fa6', '#6ba173'];
const TABLE_COLORS = ['#b97a4b', '#6e4030', '#dcae78', '#24505e', '#47345f', '#9c4438'];

/** Wooden planks, seen from above. */
export function drawTabletop(canvas: Canvas): string {
  const { halfWidth, halfHeight, random } = canvas;
  const color = random.pickItem(TABLE_COLORS);
  return [
    fillCanvas(canvas, mixColors(color, '#000000', 0.35)),
    tileShape(halfHeight, 190, (y) =>
      drawRect(
        -halfWidth,
        y,
        halfWidth * 2,
        186,
        mixColors(color, '#000000', random.nextFloat(0, 0.14)),
      ),
    ),
    scatterShape(canvas, 36, (x, y) =>
      strokePath(`M${x - 150} ${y}q80 ${random.nextFloat(-9, 9)} 160 0t160 0`, '#ffffff14', 3),
    ),
  ].join('');
}

/** A round dish, seen from above. */
export function drawDish(x: number, y: number, radius: number, color: string): string {
  return [
    drawCircle(x + radius * 0.06, y + radius * 0.09, radius, SHADOW),
    drawCircle(x, y, radius, color),
    drawCircle(x, y, radius * 0.8, mixColors(color, '#301820', 0.12)),
  ].join('');
}

/** A leafy stem that grows upward from the origin. */
export function drawSprig(color: string): string {
  const leaves = repeatShape(7, (index) =>
    drawGroup({ y: -50 - index * 25, isMirrored: index % 2 === 0, scale: 1 - index * 0.05 }, [
      fillPath('M0 0Q8-52 62-54Q56-2 0 0Z', color),
    ]),
  );
  return strokePath('M0 0V-200', color, 5) + leaves;
}

export function drawFlower(x: number, y: number, radius: number, color: string): string {
  const petals =
    'M-5-7A5.2 5.2 0 1 1 5-7A5.2 5.2 0 1 1 8 2.6A5.2 5.2 0 1 1 0 8.5A5.2 5.2 0 1 1-8 2.6A5.2 5.2 0 1 1-5-7Z';
  return drawGroup({ x, y, scale: radius / 13, degrees: x }, [
    fillPath(petals, color),
    drawCircle(0, 0, 4, '#ffc93f'),
  ]);
}
