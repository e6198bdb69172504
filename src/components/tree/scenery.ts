import type { TreeStage } from '@/lib/schemas/tree';
import type { TreePalette } from '@/theme/illustration';
import { drawLeaves } from './foliage';
import { BASE_Y, createEllipsePath, transformPath, type Circle, type Shape } from './paths';

const FAR_HILL = 'M15.7 146C40 132 66 140 98 152C130 140 160 128 188.2 138A96 96 0 0 1 15.7 146Z';
const GROUND = 'M30.3 166C70 150 130 150 169.7 166A96 96 0 0 1 30.3 166Z';
const STAR = 'M0,-1Q.16,-.16 1,0Q.16,.16 0,1Q-.16,.16 -1,0Q-.16,-.16 0,-1Z';
const MOON = 'M0,-1C1.3,-.9 1.3,.9 0,1C-.4,1 -.7,.8 -.88,.5C.2,.8 .7,-.3 0,-1Z';
const GRASS =
  'M-.3,0Q-.35,-.4 -.65,-.7Q-.25,-.6 -.1,-.25Q-.12,-.7 .1,-1Q.2,-.6 .16,-.25Q.35,-.55 .7,-.6Q.4,-.35 .35,0Z';

interface SceneryLayout {
  shadowRadius: number;
  /** The moon, or the sun when the tree is dry. Absent where the crown fills the sky. */
  moon?: Circle;
  stars: Circle[];
}

// prettier-ignore
const LAYOUTS: Record<TreeStage, SceneryLayout> = {
  sprout: { shadowRadius: 32, moon: [62, 42, 11], stars: [[104, 26, 4], [134, 36, 2.5], [26, 104, 3], [170, 112, 3.5]] },
  sapling: { shadowRadius: 26, moon: [46, 48, 9], stars: [[146, 36, 4], [174, 92, 2.5], [26, 108, 3]] },
  young: { shadowRadius: 36, moon: [38, 54, 8], stars: [[154, 44, 4], [178, 100, 2.5], [24, 110, 3]] },
  mature: { shadowRadius: 46, stars: [[22, 122, 3], [176, 122, 2.5]] },
  ancient: { shadowRadius: 56, stars: [] },
};

/** The sky and the ground, which stay still while the plant animates. */
export function drawScenery(stage: TreeStage, palette: TreePalette, isDry: boolean): Shape[] {
  const { shadowRadius, moon, stars } = LAYOUTS[stage];
  const shapes: Shape[] = [
    ...palette.sky.map((fill, index) => ({
      path: createEllipsePath(100, 100, 96 - index * 20),
      fill,
    })),
    { path: FAR_HILL, fill: palette.farHill },
    { path: GROUND, fill: palette.ground },
    { path: createEllipsePath(100, BASE_Y + 1, shadowRadius, 6), fill: palette.groundShadow },
    {
      path:
        transformPath(GRASS, 48, 165, isDry ? 8 : 11) +
        transformPath(GRASS, 151, 165, isDry ? 7 : 9),
      fill: palette.foliage[1],
    },
  ];
  if (moon) {
    shapes.push({
      path: isDry ? createEllipsePath(...moon) : transformPath(MOON, ...moon),
      fill: palette.glow,
    });
  }
  if (isDry) {
    return [
      ...shapes,
      ...drawLeaves(
        [
          [72, 183, 14, -72],
          [130, 183, 13, 62],
        ],
        'front',
        palette,
        isDry,
      ),
      ...drawLeaves([[96, 190, 12, 82]], 'middle', palette, isDry),
    ];
  }
  return [
    ...shapes,
    {
      path: transformPath(GRASS, 86, 190, 7) + transformPath(GRASS, 117, 189, 6),
      fill: palette.foliage[1],
    },
    ...stars.map((star) => ({ path: transformPath(STAR, ...star), fill: palette.wisteria })),
  ];
}
