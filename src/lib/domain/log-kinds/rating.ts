import * as z from 'zod/v3';
import { formatCount, formatNumber } from '../formatting';
import { BLANK_INPUT, validateInput } from './inputResults';
import type { KindRules } from './types';

export const STAR_COUNTS = [1, 2, 3, 4, 5];

const valueSchema = z.number().int().min(1).max(STAR_COUNTS.length);

export const ratingRules: KindRules<object, number, number | null> = {
  title: 'Rating',
  description: 'One to five stars',
  configSchema: z.object({}),
  valueSchema,
  inputSchema: valueSchema.nullable(),
  createInput: (value) => value ?? null,
  parseInput: (input) => (input === null ? BLANK_INPUT : validateInput(valueSchema, input)),
  summarizeValue: (value) => formatCount(value, 'star'),
  exportValue: (value) => value,
  measureValue: (value) => ({ amount: value }),
  describeTotals: ({ count, sum }) => ({
    figure: `${formatNumber(sum / count, 1)} / ${STAR_COUNTS.length}`,
    caption: `Average of ${formatCount(count, 'rating')}`,
  }),
};
