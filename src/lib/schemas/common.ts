import * as z from 'zod/v3';
import { LIMITS } from './limits';

/** A schema that parses any input into `Output`. */
export type Schema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

/**
 * Excludes `/` and `_`, which separates the parts of composite document ids. Ids are also used as
 * object keys, so inherited names such as `constructor` are excluded too.
 */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9-]{1,128}$/)
  .refine((id) => !(id in Object.prototype));

interface TimestampLike {
  toMillis(): number;
}

function isTimestampLike(value: unknown): value is TimestampLike {
  return typeof (value as Partial<TimestampLike> | null)?.toMillis === 'function';
}

/** Epoch milliseconds, parsed from a number or from the Timestamp of either Firestore SDK. */
export const instantSchema = z.union([
  z.number().finite(),
  z
    .custom<TimestampLike>(isTimestampLike)
    .transform((timestamp) => Math.floor(timestamp.toMillis())),
]);

/** A calendar day with no time zone, as `YYYY-MM-DD`. */
export const daySchema = z.string().date('Enter a full date with a four-digit year.');

export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export const timeZoneSchema = z.string().min(1).max(64);

/** Counts code points, so that an emoji is one character. `max` would count UTF-16 units. */
export function hasMaxCharacters(maxCount: number): (text: string) => boolean {
  return (text) => text.length <= 2 * maxCount && [...text].length <= maxCount;
}

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine(
    hasMaxCharacters(LIMITS.nameLength),
    `A name can have up to ${LIMITS.nameLength} characters.`,
  );
