import type { TreePalette } from '@/theme/illustration';
import { createScallopedPath, transformPath, type Circle, type Shape } from './paths';

/** `degrees` is clockwise from straight up. */
export type Leaf = readonly [x: number, y: number, length: number, degrees: number];
export type Depth = 'back' | 'middle' | 'front';

const SMALL_LEAF = 'M0,0C-.4,-.25 -.3,-.72 0,-1C.3,-.72 .4,-.25 0,0Z';
const LEAF = 'M0,0C-.42,-.16 -.4,-.74 .1,-1C.14,-.74 .5,-.3 0,0Z';
const LEAF_UPPER_HALF = 'M0,0C-.42,-.16 -.4,-.74 .1,-1C-.08,-.68 -.08,-.32 0,0Z';
const DRY_LEAF = 'M0,0C-.46,-.18 -.36,-.78 .24,-1C.1,-.7 .3,-.3 0,0Z';
const DRY_LEAF_UPPER_HALF = 'M0,0C-.46,-.18 -.36,-.78 .24,-1C-.08,-.7 -.14,-.32 0,0Z';

/** A leaf on a cluster's surface. Its offsets are fractions of the cluster's radii. */
type SurfaceLeaf = readonly [offsetX: number, offsetY: number, degrees: number];

// prettier-ignore
const SHADED_LEAVES: SurfaceLeaf[] = [[0.65, 0.42, 60], [0.39, 0.69, 115], [-0.39, 0.75, -110]];
// prettier-ignore
const LIT_LEAVES: SurfaceLeaf[] = [[-0.5, -0.36, -62], [-0.3, -0.54, -32], [0.3, -0.56, 34]];
const HANGING_LEAF_OFFSETS = [-0.92, -0.52, -0.05, 0.45, 0.9];

function getTones(palette: TreePalette, depth: Depth): [dark: string, base: string, light: string] {
  const [darkest, dark, base, light, lightest] = palette.foliage;
  if (depth === 'back') return [darkest, dark, base];
  return depth === 'middle' ? [dark, base, light] : [base, light, lightest];
}

export function drawLeaves(
  leaves: Leaf[],
  depth: Depth,
  palette: TreePalette,
  isDry: boolean,
): Shape[] {
  const [dark, base] = getTones(palette, depth);
  return leaves.flatMap((leaf) => {
    const isMirrored = leaf[3] < 0;
    const upperHalf = isDry ? DRY_LEAF_UPPER_HALF : LEAF_UPPER_HALF;
    return [
      { path: transformPath(isDry ? DRY_LEAF : LEAF, ...leaf, isMirrored), fill: dark },
      { path: transformPath(upperHalf, ...leaf, isMirrored), fill: base },
    ];
  });
}

/** Leaf clusters lit from the upper left. A dry cluster is smaller, lower and has hanging leaves. */
export function drawClusters(
  clusters: Circle[],
  depth: Depth,
  palette: TreePalette,
  isDry: boolean,
): Shape[] {
  const [dark, base, light] = getTones(palette, depth);
  return clusters.flatMap(([x, wateredY, wateredRadius]) => {
    const y = isDry ? wateredY + 5 : wateredY;
    const radiusX = wateredRadius * (isDry ? 0.9 : 1);
    const radiusY = wateredRadius * (isDry ? 0.55 : 0.7);
    const hangingLeaves = (isDry ? HANGING_LEAF_OFFSETS : []).map((offset, index) => {
      const edgeY = y + radiusY * Math.sqrt(1 - offset ** 2) - 3;
      return transformPath(
        SMALL_LEAF,
        x + offset * radiusX,
        edgeY,
        13 + (index % 2) * 3,
        180 - offset * 14,
      );
    });
    const createSurfaceLeaf = ([offsetX, offsetY, degrees]: SurfaceLeaf): string =>
      transformPath(
        SMALL_LEAF,
        x + offsetX * radiusX,
        y + offsetY * radiusY,
        6.5,
        isDry ? 180 : degrees,
      );
    const shadedLeaves = SHADED_LEAVES.map(createSurfaceLeaf);
    const litLeaves = LIT_LEAVES.map(createSurfaceLeaf);
    return [
      { path: createScallopedPath(x, y, radiusX, radiusY) + hangingLeaves.join(''), fill: dark },
      {
        path:
          createScallopedPath(
            x - radiusX * 0.12,
            y - radiusY * 0.28,
            radiusX * 0.84,
            radiusY * 0.74,
          ) + shadedLeaves.join(''),
        fill: base,
      },
      { path: litLeaves.join(''), fill: light },
    ];
  });
}
