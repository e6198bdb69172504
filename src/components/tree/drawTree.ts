import type { TreeStage } from '@/lib/schemas/tree';
import { dryTreePalette, wateredTreePalette, type TreePalette } from '@/theme/illustration';
import { drawAncientTree, drawMatureTree, drawYoungTree } from './grownTrees';
import type { Shape } from './paths';
import { drawScenery } from './scenery';
import { drawSapling, drawSprout } from './seedlings';

const PLANT_RENDERERS: Record<TreeStage, (palette: TreePalette, isDry: boolean) => Shape[]> = {
  sprout: drawSprout,
  sapling: drawSapling,
  young: drawYoungTree,
  mature: drawMatureTree,
  ancient: drawAncientTree,
};

/** Returns the illustration's two layers, each in painting order. */
export function drawTree(stage: TreeStage, isDry: boolean): { scenery: Shape[]; plant: Shape[] } {
  const palette = isDry ? dryTreePalette : wateredTreePalette;
  return {
    scenery: drawScenery(stage, palette, isDry),
    plant: PLANT_RENDERERS[stage](palette, isDry),
  };
}
