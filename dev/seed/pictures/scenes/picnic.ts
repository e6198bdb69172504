import { CREAM, drawDish, drawFlower, GLAZES, SHADOW } from '../indoors';
import {
  drawCircle,
  drawGroup,
  drawRect,
  fillCanvas,
  fillPath,
  repeatShape,
  scatterShape,
  strokePath,
  tileShape,
  type Canvas,
} from '../svg';

function drawBlanket(color: string): string {
  const stripes = tileShape(
    360,
    120,
    (position) =>
      drawRect(position - 30, -450, 60, 900, `${color}80`) +
      drawRect(-450, position - 30, 900, 60, `${color}80`),
  );
  return (
    drawRect(-440, -436, 904, 904, SHADOW, 12) + drawRect(-450, -450, 900, 900, CREAM, 8) + stripes
  );
}

function drawWatermelonSlice(degrees: number): string {
  return drawGroup({ degrees }, [
    fillPath('M0-12L-72-128Q0-172 72-128Z', '#2c8c4a'),
    fillPath('M0-12L-66-118Q0-158 66-118Z', '#e6f5c0'),
    fillPath('M0-12L-61-110Q0-146 61-110Z', '#f54d5e'),
    strokePath('M-22-96l-2-7M20-98l2-7M0-66v-7', '#3a1a20', 7),
  ]);
}

function drawCheeseBoard(): string[] {
  return [
    drawRect(-212, -112, 440, 250, SHADOW, 36),
    drawRect(-220, -125, 440, 250, '#9a5e34', 36),
    drawRect(-240, -104, 480, 88, '#e5a24c', 44),
    tileShape(150, 75, (x) => strokePath(`M${x - 18} -40l36-40`, '#fbe2ac', 13)),
    fillPath('M-180 92L-20 100Q-10 44-48 4Z', '#ffd559'),
    drawCircle(-62, 62, 13, '#e8ae30'),
    drawCircle(-108, 76, 8, '#e8ae30'),
    repeatShape(4, (column) =>
      repeatShape(4 - column, (row) =>
        drawGroup({ x: 60 + column * 32, y: 10 + row * 30 + column * 15 }, [
          drawCircle(0, 0, 19, '#6a2f8f'),
          drawCircle(-5, -6, 5, '#b58ad6'),
        ]),
      ),
    ),
  ];
}

function drawLemonade(x: number, y: number): string {
  return drawGroup({ x, y }, [
    drawDish(0, 0, 66, '#eaf8fa'),
    drawCircle(0, 0, 53, '#ffb85c'),
    drawCircle(6, 4, 36, '#ffe14d'),
    strokePath('M-22 4H34M-8-20L20 28M20-20L-8 28', CREAM, 4),
  ]);
}

function drawSunHat(ribbonColor: string): string[] {
  return [
    drawDish(0, 0, 165, '#f2d08a'),
    drawCircle(0, 0, 126, '#f2d08a'),
    strokePath('M70 50q60 10 100 70M66 56q20 60 50 100', ribbonColor, 18),
    drawDish(0, 0, 94, ribbonColor),
    drawCircle(-3, -4, 76, '#fae2a8'),
  ];
}

export function drawPicnic(canvas: Canvas): string {
  const { random } = canvas;
  return [
    fillCanvas(canvas, random.pickItem(['#4f9e4a', '#2f8455', '#7fab42'])),
    strokePath(
      scatterShape(canvas, 200, (x, y) => `M${x} ${y}l8 20l9-26`),
      '#d6f59a50',
      4,
    ),
    scatterShape(canvas, 80, (x, y) =>
      drawFlower(x, y, random.nextFloat(12, 22), random.pickItem([CREAM, CREAM, '#ffb3cf'])),
    ),
    drawGroup(
      {
        degrees: random.nextInteger(0, 3) * 90 + random.nextFloat(8, 26),
        scale: random.nextFloat(0.92, 1.08),
        isMirrored: random.pickItem([true, false]),
      },
      [
        drawBlanket(random.pickItem(['#e23f44', '#2f6fc4', '#f0a020', '#9059c8'])),
        drawGroup({ x: -200, y: -190 }, [
          drawDish(0, 0, 185, '#ffffff'),
          repeatShape(random.nextInteger(4, 5), (index) => drawWatermelonSlice(index * 72)),
        ]),
        drawGroup({ x: 130, y: 220, degrees: random.nextFloat(-18, 6) }, drawCheeseBoard()),
        drawGroup({ x: 230, y: -200 }, drawSunHat(random.pickItem(GLAZES))),
        drawLemonade(-310, 130),
        drawLemonade(-230, 280),
      ],
    ),
  ].join('');
}
