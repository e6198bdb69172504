import type { TreePalette } from '@/theme/illustration';
import { drawLeaves, type Leaf } from './foliage';
import {
  createBranchPath,
  createEllipsePath,
  transformPath,
  type Branch,
  type Shape,
} from './paths';

const SOIL = 'M-1,0C-.8,-.2 -.5,-.46 0,-.46C.5,-.46 .8,-.2 1,0C.6,.16 -.6,.16 -1,0Z';
const DEW_DROP = 'M0,0C.2,.3 .36,.48 .36,.68C.36,1.12 -.36,1.12 -.36,.68C-.36,.48 -.2,.3 0,0Z';

// prettier-ignore
const SAPLING_BRANCHES: Branch[] = [
  [100, 165, 93, 112, 103, 56, 8], [98, 134, 116, 130, 130, 114, 4.5], [97, 118, 80, 114, 69, 98, 4.5],
  [99, 96, 114, 90, 123, 76, 3.5],
];
// prettier-ignore
const SAPLING_BACK_LEAVES: Leaf[] = [
  [119, 125, 26, 92], [80, 110, 27, -98], [115, 86, 26, 84], [100, 82, 28, -52], [102, 62, 23, 42],
  [97, 142, 22, -72],
];
// prettier-ignore
const SAPLING_FRONT_LEAVES: Leaf[] = [
  [129, 115, 31, 48], [70, 99, 33, -42], [122, 77, 30, 36], [103, 58, 34, -6], [112, 128, 21, 2],
  [86, 113, 21, -4], [101, 66, 23, -56],
];
/** How many leaves of each layer a dry sapling keeps. */
const DRY_LEAF_COUNT = 5;

function drawSoil(radius: number, palette: TreePalette): Shape[] {
  const pebbles = [
    createEllipsePath(100 - radius * 0.45, 168, 2.4, 1.5),
    createEllipsePath(100 + radius * 0.35, 166.5, 1.8, 1.2),
    createEllipsePath(100 + radius * 0.55, 170, 1.4, 1),
  ];
  return [
    { path: transformPath(SOIL, 100, 171, radius), fill: palette.barkShadow },
    { path: pebbles.join(''), fill: palette.bark },
  ];
}

function rotateDownward([x, y, length, degrees]: Leaf): Leaf {
  return [x, y, length * 0.92, Math.sign(degrees) * (104 + Math.abs(degrees) * 0.55)];
}

export function drawSprout(palette: TreePalette, isDry: boolean): Shape[] {
  const stemFill = palette.foliage[isDry ? 1 : 2];
  if (isDry) {
    return [
      { path: createBranchPath([100, 162, 86, 76, 120, 78, 8], 0.5), fill: stemFill },
      { path: createBranchPath([97, 122, 94, 94, 80, 95, 5], 0.6), fill: stemFill },
      ...drawLeaves([[107, 83, 22, -34]], 'middle', palette, isDry),
      ...drawLeaves(
        [
          [82, 94, 52, -128],
          [118, 77, 62, 128],
        ],
        'front',
        palette,
        isDry,
      ),
      ...drawSoil(26, palette),
    ];
  }
  return [
    ...drawLeaves([[102, 104, 34, -8]], 'middle', palette, isDry),
    { path: createBranchPath([100, 162, 92, 122, 106, 98, 8], 0.55), fill: stemFill },
    { path: createBranchPath([97.4, 134, 97, 120, 88, 112, 5], 0.7), fill: stemFill },
    ...drawLeaves(
      [
        [91, 115, 60, -54],
        [104, 101, 72, 46],
      ],
      'front',
      palette,
      isDry,
    ),
    { path: transformPath(DEW_DROP, 163, 62, 11), fill: palette.dew },
    ...drawSoil(26, palette),
  ];
}

export function drawSapling(palette: TreePalette, isDry: boolean): Shape[] {
  const orientLeaves = (leaves: Leaf[]): Leaf[] =>
    isDry ? leaves.slice(0, DRY_LEAF_COUNT).map(rotateDownward) : leaves;
  return [
    ...drawLeaves(orientLeaves(SAPLING_BACK_LEAVES), 'middle', palette, isDry),
    {
      path: SAPLING_BRANCHES.map((branch) => createBranchPath(branch)).join(''),
      fill: palette.bark,
    },
    ...drawLeaves(orientLeaves(SAPLING_FRONT_LEAVES), 'front', palette, isDry),
    ...drawSoil(20, palette),
  ];
}
