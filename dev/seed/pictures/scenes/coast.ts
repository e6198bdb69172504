import { drawSky, LIGHTINGS, type Lighting } from '../outdoors';
import {
  defineGradient,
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

function drawHeadland({ far, near, sun }: Lighting): string[] {
  return [
    drawGlow(130, -352, 110, sun),
    fillPath('M92-110L108-330H152L168-110Z', '#fff4e4'),
    fillPath('M105-290H155L158-248H102ZM99-205H161L164-162H96Z', '#e2504c'),
    fillPath('M136-330H152L168-110H142Z', `${near}30`),
    drawRect(113, -372, 34, 40, '#ffe27d'),
    fillPath('M104-370L130-400L156-370ZM98-336H162V-326H98Z', near),
    fillPath(
      'M-120 90L-70 30L-40 16L-8-70L40-112Q220-150 900-130V130Q300 130-120 90Z',
      mixColors(far, near, 0.6),
    ),
    fillPath(
      'M-10 100L50 20L70-50L130-20L190-80L250 0L340-70L900-20V130Q300 130-10 100Z',
      mixColors(far, near, 0.82),
    ),
    strokePath('M-140 92Q300 134 900 132', '#ffffff90', 7),
  ];
}

function drawSailboat(hullColor: string): string[] {
  return [
    fillPath('M-66 0H70L46 26H-48Z', hullColor),
    fillPath('M4-160Q62-80 64-10H4Z', '#fff8ec'),
    fillPath('M-5-135L-62-10H-5Z', '#ff8f6b'),
    drawEllipse(0, 32, 80, 5, '#ffffff60'),
  ];
}

function drawBeach({ halfWidth, halfHeight, random }: Canvas, lighting: Lighting): string {
  const waves = tileShape(halfWidth, 380, () => `q95 ${random.nextFloat(-40, -12)} 190 20t190 20`);
  const shoreline = `M${-halfWidth - 20} ${halfHeight * 0.62}${waves}`;
  return [
    strokePath(shoreline, '#8ff0e040', 130),
    strokePath(shoreline, '#ffffffe0', 36),
    fillPath(
      `${shoreline}V${halfHeight + 200}H${-halfWidth}Z`,
      mixColors('#f7d49c', lighting.far, lighting.isNight ? 0.6 : 0.15),
    ),
  ].join('');
}

export function drawCoast(canvas: Canvas): string {
  const { random } = canvas;
  const lighting = random.pickItem(LIGHTINGS);
  const horizonY = random.nextFloat(-30, 70);
  const sun = { x: random.nextFloat(-320, -80), y: horizonY - random.nextFloat(30, 240) };
  return drawGroup({ isMirrored: random.pickItem([true, false]) }, [
    drawSky(canvas, lighting, horizonY, sun),
    defineGradient('sea', [
      mixColors(lighting.sky[1], lighting.water, 0.35),
      lighting.water,
      lighting.water,
    ]),
    fillCanvas(canvas, 'url(#sea)', horizonY),
    scatterShape(canvas, 50, (x, y) =>
      drawEllipse(x, horizonY + 10 + Math.abs(y), random.nextFloat(20, 70), 2, '#ffffff30'),
    ),
    repeatShape(13, (index) =>
      drawEllipse(
        sun.x + random.nextFloat(-25, 25),
        horizonY + 10 + index * 19,
        random.nextFloat(60, 130) - index * 4,
        4,
        `${lighting.sun}b0`,
      ),
    ),
    drawGroup(
      { x: canvas.halfWidth * random.nextFloat(0.25, 0.42), y: horizonY },
      drawHeadland(lighting),
    ),
    drawGroup(
      { x: random.nextFloat(-400, -80), y: horizonY + 90, scale: random.nextFloat(0.6, 1) },
      drawSailboat(lighting.near),
    ),
    drawBeach(canvas, lighting),
  ]);
}
