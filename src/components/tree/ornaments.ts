import type { TreePalette } from '@/theme/illustration';
import { createEllipsePath, transformPath, type Circle, type Shape } from './paths';

const HEART =
  'M0,.9C-.4,.6 -1,.2 -1,-.32C-1,-.92 -.24,-1.04 0,-.5C.24,-1.04 1,-.92 1,-.32C1,.2 .4,.6 0,.9Z';
const PETAL = 'M0,0C-1.2,-1.3 1.2,-1.3 0,0Z';
const PETAL_DEGREES = [0, 72, 144, 216, 288];

export function drawTrunkHeart([x, y, radius]: Circle, palette: TreePalette): Shape[] {
  return [
    { path: transformPath(HEART, x, y + 0.2, radius + 2.2), fill: palette.barkShadow },
    { path: transformPath(HEART, x, y, radius), fill: palette.heart },
  ];
}

export function drawBlossoms(blossoms: Circle[], palette: TreePalette): Shape[] {
  const petals = blossoms.flatMap(([x, y, radius]) =>
    PETAL_DEGREES.map((degrees) => transformPath(PETAL, x, y, radius, degrees + x)),
  );
  const centers = blossoms.map(([x, y, radius]) => createEllipsePath(x, y, radius * 0.3));
  return [
    { path: petals.join(''), fill: palette.blossom },
    { path: centers.join(''), fill: palette.glow },
  ];
}

export function drawWisteria(
  strands: [x: number, y: number, budCount: number][],
  palette: TreePalette,
): Shape {
  const buds = strands.flatMap(([x, y, budCount]) =>
    Array.from({ length: budCount }, (_, index) => {
      const radius = 3.6 - (2.6 * index) / budCount;
      return createEllipsePath(
        x + (index % 2 === 0 ? -0.4 : 0.4) * radius,
        y + index * 3.8,
        radius,
      );
    }),
  );
  return { path: buds.join(''), fill: palette.wisteria };
}

export function drawFireflies(fireflies: Circle[], palette: TreePalette): Shape[] {
  const createPath = (scale: number): string =>
    fireflies.map(([x, y, radius]) => createEllipsePath(x, y, radius * scale)).join('');
  return [
    { path: createPath(2.6), fill: palette.glow, opacity: 0.16 },
    { path: createPath(1), fill: palette.glow },
  ];
}
