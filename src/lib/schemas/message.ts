import * as z from 'zod/v3';
import { idSchema, instantSchema } from './common';

export const messageSchema = z.object({
  id: idSchema,
  fixationId: idSchema,
  authorId: idSchema,
  text: z.string(),
  imageId: idSchema.nullable(),
  sentAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;
