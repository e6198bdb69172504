import * as z from 'zod/v3';
import { idSchema } from './common';
import { mediaFileSchema } from './media';

export const PENDING_POST_FORMAT_VERSION = 1;

/** A comment or chat message that the server has not confirmed. */
export const pendingPostSchema = z.object({
  formatVersion: z.literal(PENDING_POST_FORMAT_VERSION),
  /** Also the id of the comment's or message's document. */
  id: idSchema,
  authorId: idSchema,
  fixationId: idSchema,
  /** Set for a comment, null for a chat message. */
  momentId: idSchema.nullable(),
  text: z.string(),
  imageId: idSchema.nullable(),
  files: z.array(mediaFileSchema),
  createdAt: z.number(),
});
export type PendingPost = z.infer<typeof pendingPostSchema>;
