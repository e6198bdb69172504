import * as z from 'zod/v3';
import { daySchema, hasMaxCharacters, idSchema, instantSchema, timeZoneSchema } from './common';
import { LIMITS } from './limits';

/** When a moment happened. `day` is the author's local day, and every member sees that day. */
export const occurrenceSchema = z.object({
  occurredAt: instantSchema,
  day: daySchema,
  timeZone: timeZoneSchema,
});
export type Occurrence = z.infer<typeof occurrenceSchema>;

/** The part of a moment that its author edits. */
export const momentContentSchema = occurrenceSchema.extend({
  /** Keyed by log type id. Each value is parsed by the `valueSchema` of its kind. */
  values: z.record(z.string(), z.unknown()),
  tags: z
    .array(z.string().min(1).refine(hasMaxCharacters(LIMITS.tagLength)))
    .max(LIMITS.tagsPerMoment),
});
export type MomentContent = z.infer<typeof momentContentSchema>;

export const momentSchema = momentContentSchema.extend({
  id: idSchema,
  fixationId: idSchema,
  authorId: idSchema,
  mediaIds: z.array(idSchema),
  /** A random id that changes at every save. */
  revision: idSchema,
  createdAt: instantSchema,
  editedAt: instantSchema.nullable(),
  reactionCounts: z.record(z.string(), z.number()).default({}),
  commentCount: z.number().default(0),
});
export type Moment = z.infer<typeof momentSchema>;
