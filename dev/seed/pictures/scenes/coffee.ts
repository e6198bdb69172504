import { CREAM, drawDish, drawSprig, drawTabletop, GLAZES, SHADOW } from '../indoors';
import type { Random } from '../random';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawRect,
  fillPath,
  mixColors,
  repeatShape,
  strokePath,
  type Canvas,
} from '../svg';

const CREMA = '#c27f3f';
const FOAM_HEART = 'M0 84C-40 52-88 20-84-26C-78-80-16-80 0-40C16-80 78-80 84-26C88 20 40 52 0 84Z';

function drawLatte(x: number, y: number, random: Random): string {
  const glaze = random.pickItem(GLAZES);
  const cupColor = mixColors(glaze, '#ffffff', 0.3);
  const layerOffset = random.pickItem([4, 30]);
  const foam = repeatShape(3, (index) =>
    drawGroup({ y: 10 - index * layerOffset, scale: 1.05 - index * 0.3 }, [
      strokePath(FOAM_HEART, CREMA, 18),
      fillPath(FOAM_HEART, CREAM),
    ]),
  );
  return drawGroup({ x, y }, [
    drawDish(0, 0, 235, glaze),
    drawCircle(12, 18, 168, SHADOW),
    drawGroup({ degrees: random.nextFloat(-50, 50) }, [
      drawRect(140, -24, 108, 48, cupColor, 22),
      drawCircle(0, 0, 166, cupColor),
      drawCircle(0, 0, 152, CREAM),
      drawCircle(0, 0, 141, '#8c4b22'),
      drawCircle(0, 0, 128, CREMA),
      foam,
      strokePath('M-198-40V130', '#e8e2dc', 12),
      drawEllipse(-198, -66, 24, 38, '#e8e2dc'),
      drawEllipse(-195, -64, 15, 27, '#c4bcb8'),
    ]),
  ]);
}

function drawCroissant(): string[] {
  return [-3, 3, -2, 2, -1, 1, 0].map((segment) =>
    drawGroup({ y: 78, degrees: segment * 23 }, [
      drawEllipse(0, -104, 36 - Math.abs(segment) * 3, 66 - Math.abs(segment) * 14, '#b96a24'),
      drawEllipse(-2, -107, 29 - Math.abs(segment) * 3, 59 - Math.abs(segment) * 14, '#eba94a'),
    ]),
  );
}

export function drawCoffee(canvas: Canvas): string {
  const { halfWidth, halfHeight, random } = canvas;
  const offsetX = halfWidth * random.nextFloat(0.38, 0.44);
  const offsetY = halfHeight * random.nextFloat(0.3, 0.4);
  return drawGroup({ isMirrored: random.pickItem([true, false]) }, [
    drawTabletop(canvas),
    drawGroup({ x: offsetX + 50, y: -offsetY - 110 }, [
      drawDish(0, 0, 185, CREAM),
      drawGroup({ degrees: random.nextFloat(0, 360) }, drawCroissant()),
    ]),
    drawGroup({ x: -offsetX - 110, y: offsetY + 170 }, [
      drawDish(0, 0, 105, '#d9825b'),
      repeatShape(8, (index) =>
        drawGroup({ degrees: index * 45, scale: random.nextFloat(0.65, 0.95) }, [
          drawSprig(random.pickItem(['#3f9a5c', '#67bb6c', '#8fd07c'])),
        ]),
      ),
    ]),
    drawLatte(-offsetX, -offsetY, random),
    drawLatte(offsetX - 40, offsetY + 20, random),
  ]);
}
