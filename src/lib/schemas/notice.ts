import * as z from 'zod/v3';
import { idSchema, instantSchema } from './common';

/** Tells the owner `userId` that `guestId` could not join because the fixation is full. */
export const noticeSchema = z.object({
  id: z.string(),
  userId: idSchema,
  fixationId: idSchema,
  guestId: idSchema,
  guestName: z.string(),
  dismissed: z.boolean(),
  createdAt: instantSchema,
});
export type Notice = z.infer<typeof noticeSchema>;
