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
  tileShape,
  type Canvas,
} from '../svg';

const PARTY_COLORS = ['#ff6b8b', '#ffcb47', '#4fd0c8', '#a884f5', '#ff9552', '#62aef7'];
const WALLS = [
  ['#2b1a5a', '#7a3f98'],
  ['#0e4658', '#2a958f'],
  ['#6e1f4c', '#dc6a72'],
  ['#182a66', '#4a78c8'],
];
const FLAVORS = [
  { sponge: '#f79ab4', icing: CREAM },
  { sponge: '#fbe3b8', icing: '#6b3524' },
  { sponge: '#74402c', icing: '#ffaac4' },
  { sponge: '#ffd867', icing: CREAM },
];
const TIER_HEIGHT = 150;
const CAKE_BASE_Y = 270;

function drawBalloon(x: number, y: number, random: Random): string {
  return drawGroup(
    { x, y, degrees: random.nextFloat(-10, 10), scale: random.nextFloat(0.85, 1.2) },
    [
      strokePath('M0 100q-24 120 0 240t0 480', '#ffffff70', 2.5),
      fillPath(
        'M0 92C-104 50-100-92 0-92C100-92 104 50 0 92l12 16h-24Z',
        random.pickItem(PARTY_COLORS),
      ),
      strokePath('M-50-24Q-46-58-18-66', '#ffffff80', 10),
    ],
  );
}

function drawBunting({ halfWidth, halfHeight, random }: Canvas): string {
  return tileShape(halfWidth, 92, (x) => {
    const y = 130 - halfHeight - (x / halfWidth) ** 2 * 110;
    const degrees = (Math.atan((-220 * x) / halfWidth ** 2) * 180) / Math.PI;
    return drawGroup({ x, y, degrees }, [
      fillPath('M-38 0H38L0 80Z', random.pickItem(PARTY_COLORS)),
      strokePath('M-49 0H49', CREAM, 4),
    ]);
  });
}

function drawTier(
  top: number,
  radius: number,
  flavor: (typeof FLAVORS)[number],
  random: Random,
): string {
  return drawGroup({ y: top }, [
    drawRect(-radius, 0, radius * 2, TIER_HEIGHT, flavor.sponge, 16),
    drawRect(-radius - 4, -4, radius * 2 + 8, 40, flavor.icing, 20),
    tileShape(
      radius - 20,
      40,
      (x) =>
        drawRect(x - 21, 0, 42, random.nextFloat(48, 100), flavor.icing, 21) +
        drawCircle(x, TIER_HEIGHT - 10, 13, flavor.icing),
    ),
    repeatShape(26, () =>
      strokePath(
        `M${random.nextFloat(20 - radius, radius - 20)} ${random.nextFloat(8, 38)}l${random.nextFloat(-9, 9)} 6`,
        random.pickItem(PARTY_COLORS),
        5,
      ),
    ),
  ]);
}

function drawCandle(x: number, y: number, color: string): string {
  return drawGroup({ x, y }, [
    drawGlow(0, -120, 70, '#ffd780'),
    drawRect(-8, -92, 16, 92, color, 4),
    strokePath('M-6-20l12-8M-6-46l12-8M-6-72l12-8', CREAM, 4),
    fillPath('M0-96C-24-102-8-130 1-148C8-128 24-102 0-96Z', '#ffd45c'),
  ]);
}

export function drawBirthday(canvas: Canvas): string {
  const { halfWidth, random } = canvas;
  const flavor = random.pickItem(FLAVORS);
  const tierRadii = random.pickItem([[240], [240, 160], [220, 140]]);
  const candleCount = random.nextInteger(3, 6);
  return [
    defineGradient('wall', random.pickItem(WALLS)),
    fillCanvas(canvas, 'url(#wall)'),
    scatterShape(canvas, 70, (x, y) =>
      drawCircle(x, y, random.nextFloat(3, 8), `${random.pickItem(PARTY_COLORS)}a0`),
    ),
    drawBunting(canvas),
    repeatShape(6, (index) =>
      drawBalloon(
        (index % 2 === 0 ? -1 : 1) * random.nextFloat(330, halfWidth - 60),
        -200 + index * 48,
        random,
      ),
    ),
    fillCanvas(canvas, mixColors(random.pickItem(PARTY_COLORS), CREAM, 0.35), 330),
    drawEllipse(10, 404, 230, 26, SHADOW),
    fillPath('M-40 290Q-20 370-120 396Q0 420 120 396Q20 370 40 290Z', '#eee2e0'),
    drawRect(-290, CAKE_BASE_Y, 580, 24, '#ffffff', 12),
    ...tierRadii.map((radius, index) =>
      drawTier(CAKE_BASE_Y - (index + 1) * TIER_HEIGHT, radius, flavor, random),
    ),
    repeatShape(candleCount, (index) =>
      drawCandle(
        (index - (candleCount - 1) / 2) * 44,
        CAKE_BASE_Y - tierRadii.length * TIER_HEIGHT,
        random.pickItem(PARTY_COLORS),
      ),
    ),
  ].join('');
}
