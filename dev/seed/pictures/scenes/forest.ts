import { drawWoodedHill, LIGHTINGS } from '../outdoors';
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

const LEAF_COLORS = ['#2f9a58', '#5fae4c', '#e0762f', '#1f8a78', '#d0507a'];

function drawDeer(color: string): string[] {
  return [
    fillPath(
      'M-62-104Q-20-116 30-110L48-160L34-178L56-170L70-172L98-152L94-144L72-144Q70-100 52-76L46 0H39L34-66Q0-58-32-70L-48-40L-44 0H-52L-60-44L-58-68Q-72-84-68-98L-80-112Z',
      color,
    ),
    strokePath(
      'M24-70L18-2M-38-74L-30-38L-24-2M60-170Q40-196 44-226M48-192L28-204M64-170Q80-196 74-228M74-194L92-208',
      color,
      5,
    ),
  ];
}

function drawTrunks(
  { halfWidth, halfHeight, random }: Canvas,
  width: number,
  clearingRadius: number,
  color: string,
): string {
  return tileShape(halfWidth, width * 3 + 50, (column) => {
    const x = column + random.nextFloat(-35, 35);
    if (Math.abs(x) < clearingRadius) return '';
    const reach = random.pickItem([-1, 1]) * (50 + width);
    return (
      fillPath(
        `M${x - width * 0.7} ${halfHeight}L${x - width * 0.3} ${-halfHeight}h${width * 0.6}L${x + width * 0.7} ${halfHeight}Z`,
        color,
      ) +
      strokePath(
        `M${x} ${random.nextFloat(-220, 0)}q${reach} -60 ${reach} -240V${-halfHeight}`,
        color,
        width * 0.25,
      )
    );
  });
}

function drawFoliage({ halfWidth, random }: Canvas, y: number, color: string): string {
  return tileShape(halfWidth, 95, (x) => {
    const centerY = y - Math.sign(y) * ((x / halfWidth) ** 2 * 55 + random.nextFloat(0, 30));
    const leaves = repeatShape(9, () => {
      const reach = random.pickItem([-40, 40]);
      return `M${x + random.nextFloat(-70, 70)} ${centerY - Math.sign(y) * random.nextFloat(50, 130)}q${reach} -4 ${reach} 30q${-reach} 4 ${-reach} -30`;
    });
    return drawCircle(x, centerY, 90, color) + fillPath(leaves, color);
  });
}

export function drawForest(canvas: Canvas): string {
  const { halfWidth, halfHeight, random } = canvas;
  const { sky, sun, far, near } = random.pickItem(LIGHTINGS);
  const leafColor = random.pickItem(LEAF_COLORS);
  const middleColor = mixColors(far, near, 0.5);
  return [
    defineGradient('mist', [sky[1], sky[2], sky[2]]),
    fillCanvas(canvas, 'url(#mist)'),
    drawGlow(random.nextFloat(-100, 100), -40, 340, sun),
    drawWoodedHill(canvas, 170, 210, mixColors(far, sky[2], 0.55)),
    drawTrunks(canvas, 24, 150, far),
    drawEllipse(random.nextFloat(-300, 300), halfHeight, halfWidth * 2, halfHeight - 210, far),
    drawTrunks(canvas, 46, 260, middleColor),
    drawEllipse(0, halfHeight, halfWidth * 1.8, halfHeight - 275, middleColor),
    drawGroup(
      {
        x: random.nextFloat(-100, 100),
        y: 290,
        scale: random.nextFloat(1.1, 1.45),
        isMirrored: random.pickItem([true, false]),
      },
      drawDeer(near),
    ),
    drawFoliage(canvas, 70 - halfHeight, leafColor),
    drawTrunks(canvas, 80, 380, near),
    drawFoliage(canvas, -halfHeight - 30, mixColors(leafColor, near, 0.7)),
    drawFoliage(canvas, halfHeight + 10, near),
    scatterShape(canvas, 36, (x, y) => drawCircle(x, y * 0.6, random.nextFloat(2, 5), `${sun}c0`)),
  ].join('');
}
