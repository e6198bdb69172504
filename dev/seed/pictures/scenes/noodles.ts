import { CREAM, drawDish, drawTabletop, GLAZES, SHADOW } from '../indoors';
import type { Random } from '../random';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawRect,
  repeatShape,
  strokePath,
  type Canvas,
} from '../svg';

const BROTH_COLORS = ['#d9852f', '#cf4a26', '#e2b06c', '#9c5524'];

function drawEgg(x: number, y: number, degrees: number): string {
  return drawGroup({ x, y, degrees }, [
    drawEllipse(5, 7, 62, 80, SHADOW),
    drawEllipse(0, 0, 60, 78, CREAM),
    drawCircle(0, 10, 37, '#ffb226'),
    drawCircle(2, 12, 23, '#f78c1b'),
  ]);
}

function drawPorkSlice(x: number, y: number): string {
  return drawGroup({ x, y, degrees: y }, [
    drawEllipse(0, 0, 88, 76, '#8d4527'),
    drawEllipse(0, 0, 77, 65, '#e3a584'),
    strokePath('M-52 14C-56-56 58-58 52 6C46 52-24 48-18 6Q-6-18 16 0', '#f8dcc0', 10),
  ]);
}

function drawNoodleBundle(random: Random): string {
  const strands = repeatShape(5, (index) => {
    const radius = 60 + index * 16;
    return `M${-radius} 0a${radius} ${radius} 0 0 1 ${radius * 2} 0`;
  });
  return drawGroup(
    {
      x: random.nextFloat(-125, 125),
      y: random.nextFloat(-125, 125),
      degrees: random.nextFloat(0, 360),
    },
    [strokePath(strands, '#cf9435', 17), strokePath(strands, '#fbdd86', 11)],
  );
}

function drawToppings(random: Random): string[] {
  return [
    repeatShape(2, (index) =>
      drawGroup({ degrees: index * 22 - 20 }, [
        drawRect(-70, -375, 140, 200, index === 0 ? '#1c3628' : '#284a33', 6),
      ]),
    ),
    repeatShape(random.nextInteger(2, 3), (index) =>
      drawPorkSlice(-195 + index * index * 16, -60 + index * 92),
    ),
    drawEgg(195, -70, 50),
    drawEgg(195, 70, 105),
    repeatShape(22, () =>
      drawCircle(
        random.nextFloat(-20, 100),
        random.nextFloat(180, 265),
        13,
        random.pickItem(['#ffd12e', '#f5b81f']),
      ),
    ),
    repeatShape(26, () =>
      strokePath(
        `M${random.nextFloat(-70, 60)} ${random.nextFloat(-70, 70)}a11 9 0 1 1 0 1`,
        random.pickItem(['#3f9e42', '#7cc954', '#58b447', '#dc3528']),
        7,
      ),
    ),
  ];
}

export function drawNoodles(canvas: Canvas): string {
  const { halfWidth, halfHeight, random } = canvas;
  const glaze = random.pickItem(GLAZES);
  return drawGroup({ isMirrored: random.pickItem([true, false]) }, [
    drawTabletop(canvas),
    drawGroup({ x: 130 - halfWidth, y: 140 - halfHeight }, [
      drawDish(0, 0, 105, CREAM),
      drawCircle(0, 0, 72, '#4a1d14'),
      strokePath('M-50-14Q-42-44-12-52', '#ffffff60', 7),
    ]),
    drawGroup({ x: halfWidth - 120, y: halfHeight - 120 }, [
      drawDish(0, 0, 150, random.pickItem(GLAZES)),
      repeatShape(7, (index) =>
        drawGroup({ degrees: index * 52 }, [
          strokePath('M-10 30Q40 20 76 52', '#478f34', 32),
          strokePath('M-10 28Q40 18 76 50', '#8fce58', 22),
        ]),
      ),
    ]),
    drawGroup({ x: random.nextFloat(-40, 40), scale: random.nextFloat(0.95, 1.08) }, [
      drawDish(0, 0, 390, glaze),
      drawCircle(0, 0, 352, CREAM),
      drawCircle(0, 0, 322, random.pickItem(BROTH_COLORS)),
      repeatShape(26, () =>
        drawGroup({ degrees: random.nextFloat(0, 360) }, [
          drawCircle(random.nextFloat(240, 302), 0, random.nextFloat(4, 14), '#ffe08a70'),
        ]),
      ),
      repeatShape(13, () => drawNoodleBundle(random)),
      drawGroup({ degrees: random.nextFloat(0, 360) }, drawToppings(random)),
      drawGroup({ degrees: random.nextFloat(-50, -15) }, [
        strokePath('M-370 296L470 278M-370 320L470 336', SHADOW, 18),
        strokePath('M-380 280L460 262M-380 304L460 320', '#edc98f', 16),
        strokePath('M320 265L460 262M320 317L460 320', '#b92f2c', 18),
      ]),
    ]),
  ]);
}
