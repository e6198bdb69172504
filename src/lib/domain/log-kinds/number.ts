import * as z from 'zod/v3';
import { formatQuantity } from '../formatting';
import { parseDecimal } from '../numbers';
import { BLANK_INPUT, rejectInput, validateInput } from './inputResults';
import { quantityRules, quantitySchema, unitSchema } from './quantity';
import type { KindRules } from './types';

const MAXIMUM_MESSAGE = "The maximum isn't a number. Write it like 12 or 3.5.";

const configSchema = z.object({
  unit: unitSchema,
  max: z.number({ message: MAXIMUM_MESSAGE }).finite(MAXIMUM_MESSAGE).nullable().default(null),
});
export type NumberConfig = z.infer<typeof configSchema>;

export const numberRules: KindRules<NumberConfig, number, string> = {
  ...quantityRules,
  title: 'Number',
  description: 'An amount with a unit',
  configSchema,
  valueSchema: quantitySchema,
  parseInput: (input, { unit, max }, { decimalSeparator }) => {
    if (input.trim() === '') return BLANK_INPUT;
    const value = parseDecimal(input, decimalSeparator);
    if (value !== null && max !== null && value > max) {
      return rejectInput(`The maximum is ${formatQuantity(max, unit)}.`);
    }
    return validateInput(quantitySchema, value);
  },
};
