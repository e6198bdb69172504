import * as z from 'zod/v3';
import { idSchema, instantSchema } from './common';
import { logTypeSchema } from './logType';

export const fixationSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  coverId: idSchema.nullable(),
  templateKey: z.string().nullable(),
  logTypes: z.array(logTypeSchema),
  memberIds: z.array(idSchema),
  archived: z.boolean(),
  createdAt: instantSchema,
  lastLogAt: instantSchema.nullable(),
  lastMessageAt: instantSchema.nullable(),
  lastMessageAuthorId: idSchema.nullable(),
});
export type Fixation = z.infer<typeof fixationSchema>;
