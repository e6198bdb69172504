import * as z from 'zod/v3';
import { daySchema } from '@/lib/schemas/common';
import { formatDay } from '../formatting';
import { BLANK_INPUT, validateInput } from './inputResults';
import type { KindRules } from './types';

export const dateRules: KindRules<object, string, string | null> = {
  title: 'Date',
  description: 'A day on the calendar',
  configSchema: z.object({}),
  valueSchema: daySchema,
  inputSchema: z.string().nullable(),
  createInput: (value) => value ?? null,
  parseInput: (input) => (input === null ? BLANK_INPUT : validateInput(daySchema, input)),
  summarizeValue: (day) => formatDay(day),
  exportValue: (day) => day,
};
