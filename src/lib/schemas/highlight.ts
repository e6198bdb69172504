import * as z from 'zod/v3';
import { idSchema, monthSchema } from './common';

export const highlightSchema = z.object({
  id: z.string(),
  userId: idSchema,
  month: monthSchema,
  photoIds: z.array(idSchema),
  stats: z.object({
    logs: z.number(),
    fixations: z.number(),
    /** The longest streak within the month. */
    streak: z.number(),
    topTag: z.string().nullable(),
  }),
});
export type Highlight = z.infer<typeof highlightSchema>;
