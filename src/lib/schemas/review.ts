import * as z from 'zod/v3';
import { idSchema, instantSchema } from './common';

/** The FSRS state of one flashcard. Instants are epoch milliseconds. */
const cardScheduleSchema = z.object({
  due: z.number(),
  last_review: z.number(),
  stability: z.number(),
  difficulty: z.number(),
  elapsed_days: z.number(),
  scheduled_days: z.number(),
  learning_steps: z.number(),
  reps: z.number(),
  lapses: z.number(),
  state: z.number().int().min(0).max(3),
});
export type CardSchedule = z.infer<typeof cardScheduleSchema>;

/** One member's schedules for the flashcards of one moment, by card id. */
export const reviewSchema = z.object({
  userId: idSchema,
  fixationId: idSchema,
  momentId: idSchema,
  schedules: z.record(z.string(), cardScheduleSchema),
  /** When the first of the moment's cards is due, so that due cards can be queried. */
  nextDueAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;
