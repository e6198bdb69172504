import { CREAM, SHADOW } from '../indoors';
import type { Random } from '../random';
import {
  defineGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawRect,
  fillCanvas,
  fillPath,
  mixColors,
  repeatShape,
  scatterShape,
  strokePath,
  type Canvas,
} from '../svg';

const ROOMS = [
  { wall: ['#1f0f2a', '#70293c'], cloth: '#c4473f' },
  { wall: ['#0b1d2c', '#1f5a5c'], cloth: '#e0b884' },
  { wall: ['#16143a', '#573382'], cloth: '#d9788a' },
  { wall: ['#26120e', '#874522'], cloth: '#2f7d70' },
];

function drawCandle(x: number, height: number): string {
  return drawGroup({ x, y: 170 }, [
    drawGlow(0, -height - 40, 170, '#ffc060'),
    drawRect(-15, -height, 30, height - 60, CREAM, 6),
    fillPath('M-26-72H26L8-46V-20L44 4Q0 18-44 4L-8-20V-46Z', '#dba443'),
    drawGroup({ y: -height - 4 }, [
      fillPath('M0 0C-34-8-12-50 2-78C10-48 32-8 0 0Z', '#ffbe45'),
      drawEllipse(0, -19, 8, 16, '#fffbe0'),
    ]),
  ]);
}

function drawWineGlass(x: number, wineColor: string): string {
  return drawGroup({ x, y: 190 }, [
    drawEllipse(0, 0, 48, 11, '#ffffff70'),
    strokePath('M0 0V-108', '#ffffff90', 7),
    fillPath('M-46-280C-84-170-56-110 0-108C56-110 84-170 46-280Z', '#ffffff38'),
    fillPath('M-59-200C-66-146-40-116 0-114C40-116 66-146 59-200Z', wineColor),
    drawEllipse(0, -200, 59, 10, mixColors(wineColor, '#ffffff', 0.25)),
    strokePath('M-38-256Q-54-200-44-164', '#ffffff90', 6),
  ]);
}

function drawPastaPlate(x: number, random: Random): string {
  return drawGroup({ x, y: 335 }, [
    drawEllipse(0, 16, 190, 78, SHADOW),
    drawEllipse(0, 0, 188, 76, CREAM),
    drawEllipse(0, 2, 138, 52, '#ecd9bd'),
    drawEllipse(0, -6, 102, 42, '#dc9c3c'),
    repeatShape(22, () =>
      strokePath(
        `M${random.nextFloat(-100, 20)} ${random.nextFloat(-24, 16)}q40 ${random.nextFloat(-45, 45)} 80 0`,
        random.pickItem(['#f9d372', '#f0bb55']),
        7,
      ),
    ),
    repeatShape(8, () =>
      drawEllipse(
        random.nextFloat(-36, 36),
        random.nextFloat(-38, -16),
        22,
        14,
        random.pickItem(['#d33f2c', '#b92f26']),
      ),
    ),
    fillPath('M0-40q6-32 42-22q-10 30-42 22q-30 4-38-20q30-8 38 20', '#3f9a4c'),
    strokePath(
      'M206-40L222 60M-208-14L-222 60M-216-48l-4 28q10 14 23 0l4-28M-204-48l-4 30',
      '#e9dfd6',
      6,
    ),
  ]);
}

export function drawDinner(canvas: Canvas): string {
  const { halfWidth, halfHeight, random } = canvas;
  const { wall, cloth } = random.pickItem(ROOMS);
  const wineColor = random.pickItem(['#a3153c', '#f2cf6b', '#f58a8a']);
  const glassX = random.nextFloat(220, 320);
  const candlePositions = random.pickItem([[0], [-52, 52], [-95, 0, 95]]);
  return [
    defineGradient('wall', wall),
    defineGradient('cloth', [cloth, mixColors(cloth, '#1a0c20', 0.55)]),
    fillCanvas(canvas, 'url(#wall)'),
    scatterShape(canvas, 70, (x, y) =>
      drawCircle(
        x,
        y,
        random.nextFloat(10, 50),
        random.pickItem(['#ffc56e38', '#ff8f7028', '#ffe6a858']),
      ),
    ),
    fillPath(
      `M${-halfWidth} 150Q0 30 ${halfWidth} 150V${halfHeight}H${-halfWidth}Z`,
      'url(#cloth)',
    ),
    drawEllipse(0, 190, 360, 70, '#ffd58a28'),
    ...candlePositions.map((x) => drawCandle(x, random.nextFloat(260, 420))),
    drawWineGlass(-glassX, wineColor),
    drawWineGlass(glassX, wineColor),
    drawPastaPlate(-250, random),
    drawPastaPlate(250, random),
  ].join('');
}
