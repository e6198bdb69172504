import * as z from 'zod/v3';
import { idSchema, instantSchema } from './common';

export const commentSchema = z.object({
  id: idSchema,
  fixationId: idSchema,
  momentId: idSchema,
  authorId: idSchema,
  text: z.string(),
  createdAt: instantSchema,
});
export type Comment = z.infer<typeof commentSchema>;
