import { useMemo, type ReactElement } from 'react';
import type { TreeStage } from '@/lib/schemas/tree';
import { drawTree } from './drawTree';
import { ShapeLayer } from './ShapeLayer';

export interface TreeIllustrationProps {
  stage: TreeStage;
  isDry: boolean;
  size: number;
}

/** Decorative: the caller describes the stage and the dry state in text. */
export function TreeIllustration({ stage, isDry, size }: TreeIllustrationProps): ReactElement {
  const { scenery, plant } = useMemo(() => drawTree(stage, isDry), [stage, isDry]);
  return <ShapeLayer shapes={[...scenery, ...plant]} size={size} />;
}
