import * as z from 'zod/v3';
import { idSchema, instantSchema } from './common';

const deletionTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fixation'), fixationId: idSchema }),
  z.object({ kind: z.literal('account'), userId: idSchema }),
  z.object({ kind: z.literal('retained-content'), fixationId: idSchema, userId: idSchema }),
]);
export type DeletionTarget = z.infer<typeof deletionTargetSchema>;

/** A deletion in progress. The document is removed when the deletion is complete. */
export const jobSchema = z.object({
  id: z.string(),
  target: deletionTargetSchema,
  createdAt: instantSchema,
});
