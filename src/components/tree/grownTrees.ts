import type { TreePalette } from '@/theme/illustration';
import { drawClusters, drawLeaves, type Depth } from './foliage';
import { drawBlossoms, drawFireflies, drawTrunkHeart, drawWisteria } from './ornaments';
import { createBranchPath, type Branch, type Circle, type Shape } from './paths';

interface TreeGeometry extends Record<Depth, Circle[]> {
  trunk: string;
  trunkShadow: string;
  branches: Branch[];
  barkLines: Branch[];
}

// prettier-ignore
const YOUNG: TreeGeometry = {
  trunk: 'M85 172C95 166 95 150 95 134C95 118 97 100 98 78H103C103 100 105 118 105 134C106 152 106 166 116 172Q100 175 85 172Z',
  trunkShadow: 'M101 78H103C103 100 105 118 105 134C106 152 106 166 116 172Q110 173.2 104 173.4C100 156 103 124 101 78Z',
  branches: [[99, 138, 80, 130, 70, 104, 7], [101, 124, 122, 116, 132, 94, 6.5], [103, 150, 110, 148, 115, 142, 3]],
  barkLines: [[96, 166, 98.5, 156, 98, 144, 1.6]],
  back: [[104, 82, 27], [135, 90, 16]],
  middle: [[68, 101, 18], [123, 63, 23], [79, 68, 23]],
  front: [[98, 44, 25]],
};

// prettier-ignore
const MATURE: TreeGeometry = {
  trunk: 'M70 172C85 166 88 154 87 138C86 124 92 112 95 76H105C108 112 114 124 113 138C112 154 116 166 131 172Q119 175 110 171Q101 178 91 171Q81 175 70 172Z',
  trunkShadow: 'M101 76H105C108 112 114 124 113 138C112 154 116 166 131 172Q119 175 110 171C104 160 110 146 108 132C106 118 102 108 101 76Z',
  branches: [[94, 134, 84, 110, 50, 98, 13], [106, 132, 118, 108, 150, 96, 13], [84, 117, 74, 102, 74, 78, 6], [118, 114, 128, 98, 126, 76, 6]],
  barkLines: [[85, 168, 92, 162, 92, 151, 1.8], [99, 171, 101, 164, 100, 156, 1.6], [93, 127, 90, 120, 84, 115, 1.6]],
  back: [[100, 74, 36], [48, 92, 23], [152, 90, 23]],
  middle: [[136, 62, 28], [62, 64, 28]],
  front: [[99, 42, 31]],
};

// prettier-ignore
const ANCIENT: TreeGeometry = {
  trunk: 'M50 172C72 167 81 156 80 138C79 120 88 108 92 70H108C112 108 122 120 120 138C119 156 128 167 151 172Q134 176 120 170Q122 176 128 180Q112 180 103 172Q92 180 74 180Q81 175 82 170Q66 176 50 172Z',
  trunkShadow: 'M103 70H108C112 108 122 120 120 138C119 156 128 167 151 172Q134 176 120 170Q122 176 128 180Q112 180 103 172C112 166 113 150 114 136C114 120 104 108 103 70Z',
  branches: [[90, 134, 80, 102, 32, 94, 20], [110, 134, 122, 100, 168, 92, 20], [80, 114, 64, 94, 68, 64, 9], [121, 112, 138, 92, 132, 62, 9]],
  barkLines: [[68, 170, 85, 162, 85, 144, 2], [86, 175, 94, 168, 93, 156, 2], [86, 124, 81, 113, 70, 107, 1.8], [96, 120, 98, 110, 97, 98, 1.8], [101, 167, 103, 162, 102, 156, 1.5]],
  back: [[100, 64, 36], [30, 86, 23], [170, 84, 23], [62, 76, 22], [140, 74, 22]],
  middle: [[42, 58, 26], [158, 56, 26], [128, 36, 27]],
  front: [[68, 36, 25], [101, 27, 26]],
};

// prettier-ignore
const MATURE_BLOSSOMS: Circle[] = [
  [52, 70, 5], [146, 66, 5], [106, 84, 4.5], [112, 44, 5], [38, 94, 4], [160, 92, 4.5], [84, 48, 4],
  [74, 74, 3.5], [126, 72, 3.5],
];
// prettier-ignore
const ANCIENT_BLOSSOMS: Circle[] = [
  [36, 62, 4.5], [140, 40, 4.5], [92, 68, 4.5], [166, 60, 4], [66, 40, 4.5], [106, 30, 4], [116, 62, 3.5],
  [64, 78, 3.5], [142, 80, 3.5],
];
// prettier-ignore
const WISTERIA_STRANDS: [x: number, y: number, budCount: number][] = [
  [16, 100, 6], [30, 104, 9], [44, 102, 6], [57, 108, 6], [143, 107, 6], [157, 100, 7], [171, 102, 9],
  [185, 97, 6],
];
// prettier-ignore
const FIREFLIES: Circle[] = [[66, 142, 1.8], [44, 146, 1.3], [136, 146, 1.8], [156, 140, 1.3]];
const DRY_BLOSSOM_COUNT = 3;

function drawGrownTree(geometry: TreeGeometry, palette: TreePalette, isDry: boolean): Shape[] {
  const joinBranches = (branches: Branch[]): string =>
    branches.map((branch) => createBranchPath(branch)).join('');
  const isOnShadedSide = ([startX]: Branch): boolean => startX > 100;
  return [
    { path: joinBranches(geometry.branches.filter(isOnShadedSide)), fill: palette.barkShadow },
    {
      path: joinBranches(geometry.branches.filter((branch) => !isOnShadedSide(branch))),
      fill: palette.bark,
    },
    { path: geometry.trunk, fill: palette.bark },
    { path: geometry.trunkShadow, fill: palette.barkShadow },
    { path: joinBranches(geometry.barkLines), fill: palette.barkHighlight },
    ...drawClusters(geometry.back, 'back', palette, isDry),
    ...drawClusters(geometry.middle, 'middle', palette, isDry),
    ...drawClusters(geometry.front, 'front', palette, isDry),
  ];
}

export function drawYoungTree(palette: TreePalette, isDry: boolean): Shape[] {
  return [
    ...drawGrownTree(YOUNG, palette, isDry),
    ...drawLeaves([[114, 143, 14, isDry ? 125 : 45]], 'front', palette, isDry),
  ];
}

export function drawMatureTree(palette: TreePalette, isDry: boolean): Shape[] {
  return [
    ...drawGrownTree(MATURE, palette, isDry),
    ...drawTrunkHeart([98.5, 140, 5], palette),
    ...drawBlossoms(isDry ? MATURE_BLOSSOMS.slice(0, DRY_BLOSSOM_COUNT) : MATURE_BLOSSOMS, palette),
  ];
}

export function drawAncientTree(palette: TreePalette, isDry: boolean): Shape[] {
  return [
    drawWisteria(WISTERIA_STRANDS, palette),
    ...drawGrownTree(ANCIENT, palette, isDry),
    ...drawTrunkHeart([99, 139, 8], palette),
    ...drawBlossoms(
      isDry ? ANCIENT_BLOSSOMS.slice(0, DRY_BLOSSOM_COUNT) : ANCIENT_BLOSSOMS,
      palette,
    ),
    ...(isDry ? [] : drawFireflies(FIREFLIES, palette)),
  ];
}
