import { drawSky, drawWoodedHill, LIGHTINGS, type Lighting } from '../outdoors';
import { drawGroup, fillPath, mixColors, tileShape, type Canvas } from '../svg';

function drawPeak(x: number, y: number, scale: number, color: string, lighting: Lighting): string {
  return drawGroup({ x, y, scale }, [
    fillPath(
      'M0 0L-80 92L-112 108L-230 260L-275 282L-760 900H780L270 300L205 255L104 116L66 88Z',
      color,
    ),
    fillPath(
      'M0 0L-80 92L-112 108L-160 170L-92 146L-76 196L-24 150L22 210L58 156L146 174L104 116L66 88Z',
      mixColors('#ffffff', lighting.sky[2], 0.35),
    ),
    fillPath(
      'M0 0L-14 90L26 150L-8 250L60 370L10 900H780L270 300L205 255L104 116L66 88Z',
      `${lighting.near}48`,
    ),
  ]);
}

export function drawMountains(canvas: Canvas): string {
  const { halfWidth, halfHeight, random } = canvas;
  const lighting = random.pickItem(LIGHTINGS);
  const { far, near, sky } = lighting;
  const summitX = random.nextFloat(-220, 220);
  return [
    drawSky(canvas, lighting, 80, {
      x: summitX - Math.sign(summitX) * 380,
      y: random.nextFloat(-280, -130),
    }),
    tileShape(halfWidth, 300, (x) =>
      drawPeak(
        x + random.nextFloat(-70, 70),
        random.nextFloat(-120, 0),
        0.6,
        mixColors(far, sky[2], 0.3),
        lighting,
      ),
    ),
    drawPeak(
      summitX,
      random.nextFloat(-310, -200),
      random.nextFloat(0.95, 1.2),
      mixColors(far, near, 0.12),
      lighting,
    ),
    drawWoodedHill(canvas, halfHeight * 0.48, 60, mixColors(far, near, 0.5)),
    drawWoodedHill(canvas, halfHeight * 0.7, 100, mixColors(far, near, 0.75)),
    drawWoodedHill(canvas, halfHeight * 0.92, 180, near),
  ].join('');
}
