import * as z from 'zod';
import { LIMITS } from './limits';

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
  z.number(),
  z
    .custom<TimestampLike>(isTimestampLike)
    .transform((timestamp) => Math.floor(timestamp.toMillis())),
]);

/** A calendar day with no time zone, as `YYYY-MM-DD`. */
export const daySchema = z.iso.date('Enter a full date with a four-digit year.');

export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

export const timeZoneSchema = z.string().min(1).max(64);

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(LIMITS.nameLength, `A name can have up to ${LIMITS.nameLength} characters.`);
