import * as z from 'zod/v3';
import { idSchema, nameSchema } from './common';

export const logKindSchema = z.enum([
  'media',
  'note',
  'rating',
  'timer',
  'count',
  'flashcard',
  'checklist',
  'choice',
  'date',
  'number',
]);
export type LogKind = z.infer<typeof logKindSchema>;

export const logTypeSchema = z.object({
  id: idSchema,
  kind: logKindSchema,
  label: nameSchema,
  /** Parsed by the `configSchema` of the module for `kind`. */
  config: z.record(z.string(), z.unknown()),
  order: z.number().int().nonnegative(),
  /** A removed log type is hidden from new moments and still labels the values of old ones. */
  removed: z.boolean(),
});
export type LogType = z.infer<typeof logTypeSchema>;
