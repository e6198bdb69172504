import {
  defineGradient,
  drawCircle,
  drawGlow,
  drawGroup,
  drawRect,
  fillCanvas,
  fillPath,
  repeatShape,
  scatterShape,
  strokePath,
  tileShape,
  type Canvas,
} from './svg';

export interface Lighting {
  sky: readonly [zenith: string, middle: string, horizon: string];
  sun: string;
  far: string;
  near: string;
  water: string;
  isNight?: boolean;
}

// prettier-ignore
export const LIGHTINGS: readonly Lighting[] = [
  { sky: ['#46308a', '#ec6a8c', '#ffc778'], sun: '#fff3c9', far: '#c0669a', near: '#24143f', water: '#463a8c' },
  { sky: ['#5b8fd6', '#e6b3d2', '#ffe2b5'], sun: '#fffbe8', far: '#9392d2', near: '#1d2a55', water: '#2f6ba3' },
  { sky: ['#1f8fd8', '#7fd0ee', '#e6f8e4'], sun: '#fffde6', far: '#66b5bd', near: '#0d4040', water: '#0b89ab' },
  { sky: ['#d9514e', '#f89852', '#ffe08a'], sun: '#fffadd', far: '#dd7a58', near: '#3d1830', water: '#8a3c5c' },
  { sky: ['#1d7a86', '#8ccbab', '#fdeaa2'], sun: '#fffce0', far: '#6aae8e', near: '#0c3036', water: '#146c7c' },
  { sky: ['#111643', '#333c8f', '#a672bd'], sun: '#fdf3d3', far: '#5a57a8', near: '#0e1030', water: '#1b2363', isNight: true },
];

function drawCloud(x: number, y: number, scale: number): string {
  const outline =
    'M-150 0a30 30 0 0 1 40-30a48 48 0 0 1 84-30a56 56 0 0 1 104 22a42 42 0 0 1 72 38Z';
  return drawGroup({ x, y, scale }, [fillPath(outline, '#ffffff45')]);
}

function drawBird(x: number, y: number, scale: number, color: string): string {
  return drawGroup({ x, y, scale }, [strokePath('M-20-6Q-8-12 0 0Q8-14 20-9', color, 3.5)]);
}

export function drawSky(
  canvas: Canvas,
  lighting: Lighting,
  horizonY: number,
  sun: { x: number; y: number },
): string {
  const { halfWidth, halfHeight, random } = canvas;
  const sunRadius = random.nextFloat(55, 95);
  const flockX = random.nextFloat(-350, 150);
  return [
    defineGradient('sky', lighting.sky),
    drawRect(-halfWidth, -halfHeight, halfWidth * 2, halfHeight + horizonY + 2, 'url(#sky)'),
    fillCanvas(canvas, lighting.sky[2], horizonY),
    scatterShape(canvas, lighting.isNight ? 130 : 0, (x, y) =>
      drawCircle(x, y, random.nextFloat(1, 3), '#ffffffc0'),
    ),
    drawGlow(sun.x, sun.y, sunRadius * 3.6, lighting.sun),
    drawCircle(sun.x, sun.y, sunRadius, lighting.sun),
    lighting.isNight
      ? ''
      : tileShape(halfWidth, 420, (x) =>
          drawCloud(
            x + random.nextFloat(0, 160),
            random.nextFloat(120 - halfHeight, -170),
            random.nextFloat(0.5, 1.1),
          ),
        ),
    repeatShape(lighting.isNight ? 0 : 4, (index) =>
      drawBird(
        flockX + index * 60,
        random.nextFloat(-400, -310),
        random.nextFloat(0.6, 1.1),
        lighting.near,
      ),
    ),
  ].join('');
}

function drawPine(x: number, y: number, height: number, fill: string): string {
  const outline =
    'M0-100L10-74H5L17-50H9L23-26H13L28-6H3V8H-3V-6H-28L-13-26H-23L-9-50H-17L-5-74H-10Z';
  return drawGroup({ x, y, scale: height / 100 }, [fillPath(outline, fill)]);
}

export function drawWoodedHill(
  canvas: Canvas,
  baseY: number,
  pineHeight: number,
  fill: string,
): string {
  const { halfWidth, halfHeight, random } = canvas;
  const phase = random.nextFloat(0, Math.PI * 2);
  const getRidgeY = (x: number): number => baseY + Math.sin(x / 260 + phase) * 38;
  const ridge = tileShape(halfWidth, 40, (x) => `L${x} ${getRidgeY(x)}`);
  return (
    fillPath(`M${-halfWidth} ${halfHeight}${ridge}V${halfHeight}Z`, fill) +
    tileShape(halfWidth, pineHeight * 0.42, (x) =>
      drawPine(
        x + random.nextFloat(-12, 12),
        getRidgeY(x) + 10,
        pineHeight * random.nextFloat(0.5, 1.15),
        fill,
      ),
    )
  );
}
