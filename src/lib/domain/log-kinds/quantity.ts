import * as z from 'zod/v3';
import { hasMaxCharacters } from '@/lib/schemas/common';
import { LIMITS } from '@/lib/schemas/limits';
import { formatQuantity } from '../formatting';
import { formatDecimalInput } from '../numbers';
import type { KindRules } from './types';

export const unitSchema = z
  .string()
  .trim()
  .refine(
    hasMaxCharacters(LIMITS.unitLength),
    `A unit can have up to ${LIMITS.unitLength} characters.`,
  )
  .default('');

const RANGE_MESSAGE = 'Enter a number between minus one trillion and one trillion.';

export const quantitySchema = z
  .number({ message: "That isn't a number. Write it like 12 or 3.5." })
  .min(-LIMITS.numberMagnitude, RANGE_MESSAGE)
  .max(LIMITS.numberMagnitude, RANGE_MESSAGE);

/** The rules that `count` and `number` share: a typed amount with a unit. */
export const quantityRules: Omit<
  KindRules<{ unit: string }, number, string>,
  'title' | 'description' | 'configSchema' | 'valueSchema' | 'parseInput' | 'mergeConfig'
> = {
  inputSchema: z.string(),
  createInput: (value, _config, { decimalSeparator }) =>
    value === undefined ? '' : formatDecimalInput(value, decimalSeparator),
  summarizeValue: (value, { unit }) => formatQuantity(value, unit),
  exportValue: (value) => value,
  measureValue: (value) => ({ amount: value }),
  describeTotals: ({ count, sum }, { unit }) => ({
    figure: formatQuantity(sum, unit, 6),
    caption: `In total, ${formatQuantity(sum / count, unit, 2)} on average`,
  }),
};
