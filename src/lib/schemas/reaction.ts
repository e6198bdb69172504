import * as z from 'zod/v3';
import { idSchema } from './common';

export const emojiSchema = z.enum(['❤️', '😂', '😮', '😢', '👏', '🔥']);
export type Emoji = z.infer<typeof emojiSchema>;

export const reactionSchema = z.object({
  id: z.string(),
  fixationId: idSchema,
  momentId: idSchema,
  userId: idSchema,
  emoji: emojiSchema,
});
export type Reaction = z.infer<typeof reactionSchema>;
