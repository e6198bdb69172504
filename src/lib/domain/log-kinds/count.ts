import * as z from 'zod/v3';
import { parseDecimal } from '../numbers';
import { BLANK_INPUT, validateInput } from './inputResults';
import { quantityRules, quantitySchema, unitSchema } from './quantity';
import type { KindRules } from './types';

const configSchema = z.object({ unit: unitSchema });
export type CountConfig = z.infer<typeof configSchema>;

const COUNT_MESSAGE = 'A count is a whole number of 0 or more.';
const valueSchema = quantitySchema.int(COUNT_MESSAGE).nonnegative(COUNT_MESSAGE);

export const countRules: KindRules<CountConfig, number, string> = {
  ...quantityRules,
  title: 'Count',
  description: 'Tap to count up or down',
  configSchema,
  valueSchema,
  parseInput: (input, _config, { decimalSeparator }) =>
    input.trim() === ''
      ? BLANK_INPUT
      : validateInput(valueSchema, parseDecimal(input, decimalSeparator)),
};
