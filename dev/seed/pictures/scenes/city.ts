import { drawSky, LIGHTINGS } from '../outdoors';
import type { Random } from '../random';
import {
  defineGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  fillCanvas,
  fillPath,
  mixColors,
  repeatShape,
  scatterShape,
  strokePath,
  tileShape,
  type Canvas,
} from '../svg';

const WATERLINE_Y = 280;
const LIGHT_COLORS = ['#ffd77a', '#ffe9b8', '#ffb067', '#9be7f5'];

function drawBuilding(
  x: number,
  height: number,
  fill: string,
  isLit: boolean,
  random: Random,
): string {
  const columnCount = random.nextInteger(3, 5);
  const width = columnCount * 22 + 14;
  const top = WATERLINE_Y - height;
  const roof = random.pickItem([
    `h${width}`,
    `h16v-26h${width - 32}v26h16`,
    `l${width / 2} -56l${width / 2} 56`,
    `h${width / 2 - 18}v-30h14l4-80l4 80h14v30h${width / 2 - 18}`,
  ]);
  const windows = repeatShape(isLit ? Math.floor(height / 32) : 0, (row) =>
    repeatShape(columnCount, (column) =>
      random.nextFloat(0, 1) < 0.5
        ? `M${x + 12 + column * 22} ${top + 16 + row * 32}h12v16h-12Z`
        : '',
    ),
  );
  return (
    fillPath(`M${x} ${WATERLINE_Y}V${top}${roof}V${WATERLINE_Y}Z`, fill) +
    fillPath(windows, random.pickItem(LIGHT_COLORS))
  );
}

function drawBridgeSpan(x: number, color: string): string {
  return drawGroup({ x, y: WATERLINE_Y }, [
    fillPath('M-1-50H261V60H238C220-44 40-44 22 60H-1Z', color),
    strokePath('M0-50V-112M0-68H260', color, 6),
    drawGlow(0, -118, 44, '#ffe9b8'),
    drawCircle(0, -118, 10, '#fff3cf'),
  ]);
}

export function drawCity(canvas: Canvas): string {
  const { halfWidth, halfHeight, random } = canvas;
  const lighting = random.pickItem(LIGHTINGS);
  const { far, near, sky, water } = lighting;
  const drawSkyline = (step: number, maximumHeight: number, fill: string, isLit: boolean): string =>
    tileShape(halfWidth, step, (x) =>
      drawBuilding(
        x - random.nextFloat(0, 40),
        maximumHeight * random.nextFloat(0.5, 1),
        fill,
        isLit,
        random,
      ),
    );
  return [
    drawSky(canvas, lighting, 120, {
      x: random.nextFloat(-350, 350),
      y: random.nextFloat(-320, -170),
    }),
    drawSkyline(95, 480, mixColors(far, sky[2], 0.3), false),
    drawSkyline(170, 540, mixColors(far, near, 0.35), true),
    drawSkyline(135, 300, mixColors(far, near, 0.7), true),
    defineGradient('river', [mixColors(sky[1], water, 0.4), mixColors(water, near, 0.5)]),
    fillCanvas(canvas, 'url(#river)', WATERLINE_Y),
    scatterShape(canvas, 90, (x) =>
      drawEllipse(
        x,
        random.nextFloat(WATERLINE_Y + 8, halfHeight),
        random.nextFloat(12, 55),
        3,
        `${random.pickItem(LIGHT_COLORS)}80`,
      ),
    ),
    tileShape(halfWidth + random.nextFloat(0, 200), 260, (x) => drawBridgeSpan(x, near)),
  ].join('');
}
