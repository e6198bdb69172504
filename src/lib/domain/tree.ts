import type { Tree, TreeStage } from '@/lib/schemas/tree';
import { DAY_MS } from './days';

interface StageDefinition {
  title: string;
  minimumLogs: number;
  nextStage: TreeStage | null;
}

export const TREE_STAGES: Record<TreeStage, StageDefinition> = {
  sprout: { title: 'Sprout', minimumLogs: 0, nextStage: 'sapling' },
  sapling: { title: 'Sapling', minimumLogs: 10, nextStage: 'young' },
  young: { title: 'Young', minimumLogs: 50, nextStage: 'mature' },
  mature: { title: 'Mature', minimumLogs: 150, nextStage: 'ancient' },
  ancient: { title: 'Ancient', minimumLogs: 400, nextStage: null },
};

const DRY_AFTER_MS = 14 * DAY_MS;

export function createTree(userId: string): Tree {
  return { userId, totalLogs: 0, stage: 'sprout', lastLogAt: null };
}

/** Counts one log that was saved at `savedAt`. Neither the stage nor `lastLogAt` can decrease. */
export function growTree(tree: Tree, savedAt: number): Tree & { lastLogAt: number } {
  const totalLogs = tree.totalLogs + 1;
  let { stage } = tree;
  let { nextStage } = TREE_STAGES[stage];
  while (nextStage !== null && totalLogs >= TREE_STAGES[nextStage].minimumLogs) {
    stage = nextStage;
    nextStage = TREE_STAGES[stage].nextStage;
  }
  return { ...tree, totalLogs, stage, lastLogAt: Math.max(tree.lastLogAt ?? 0, savedAt) };
}

export function isTreeDry(tree: Tree, now: number): boolean {
  return tree.lastLogAt !== null && now - tree.lastLogAt >= DRY_AFTER_MS;
}

interface StageProgress {
  nextTitle: string;
  remainingLogs: number;
  fraction: number;
}

/** Null at the last stage. */
export function getStageProgress(tree: Tree): StageProgress | null {
  const current = TREE_STAGES[tree.stage];
  if (current.nextStage === null) return null;
  const next = TREE_STAGES[current.nextStage];
  return {
    nextTitle: next.title,
    remainingLogs: next.minimumLogs - tree.totalLogs,
    fraction: (tree.totalLogs - current.minimumLogs) / (next.minimumLogs - current.minimumLogs),
  };
}
