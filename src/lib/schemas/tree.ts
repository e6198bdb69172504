import * as z from 'zod/v3';
import { idSchema, instantSchema } from './common';

export const treeSchema = z.object({
  userId: idSchema,
  totalLogs: z.number(),
  stage: z.enum(['sprout', 'sapling', 'young', 'mature', 'ancient']),
  lastLogAt: instantSchema.nullable(),
});
export type Tree = z.infer<typeof treeSchema>;
export type TreeStage = Tree['stage'];
