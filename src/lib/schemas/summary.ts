import * as z from 'zod/v3';
import { daySchema, idSchema } from './common';

/** A key whose count reaches zero is removed. */
const countsSchema = z.record(z.string(), z.number());
export type Counts = z.infer<typeof countsSchema>;

const tallySchema = z.object({
  count: z.number(),
  /** The sum in millionths, as a decimal integer, so that adding and subtracting never drifts. */
  sumMicros: z.string(),
  optionCounts: countsSchema,
});
export type Tally = z.infer<typeof tallySchema>;

/** By log type id. */
const talliesSchema = z.record(z.string(), tallySchema);
export type Tallies = z.infer<typeof talliesSchema>;

export const fixationSummarySchema = z.object({
  fixationId: idSchema,
  year: z.number(),
  dayCounts: countsSchema,
  tallies: talliesSchema,
});
export type FixationSummary = z.infer<typeof fixationSummarySchema>;

export const userSummarySchema = z.object({
  userId: idSchema,
  year: z.number(),
  dayCountsByFixation: z.record(z.string(), countsSchema),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

/** One document per tag, because a fixation's tags could outgrow a single document. */
export const tagSummarySchema = z.object({
  fixationId: idSchema,
  label: z.string(),
  count: z.number(),
});
export type TagSummary = z.infer<typeof tagSummarySchema>;

const contributionSchema = z.object({
  fixationId: idSchema,
  authorId: idSchema,
  day: daySchema,
  tallies: talliesSchema,
  tags: z.array(z.string()),
});
export type Contribution = z.infer<typeof contributionSchema>;

/** What a moment last added to the summaries. Null once the moment is deleted. */
export const momentRecordSchema = z.object({
  id: idSchema,
  contribution: contributionSchema.nullable(),
});
