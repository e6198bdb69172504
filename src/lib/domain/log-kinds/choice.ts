import * as z from 'zod/v3';
import { hasMaxCharacters, idSchema } from '@/lib/schemas/common';
import { LIMITS } from '@/lib/schemas/limits';
import { BLANK_INPUT, validateInput } from './inputResults';
import type { KindRules } from './types';

const optionSchema = z.object({
  id: idSchema,
  label: z
    .string()
    .trim()
    .min(1, 'Fill in or remove the empty option.')
    .refine(
      hasMaxCharacters(LIMITS.nameLength),
      `An option can have up to ${LIMITS.nameLength} characters.`,
    ),
  removed: z.boolean(),
});

const configSchema = z.object({
  options: z
    .array(optionSchema)
    .refine((options) => options.some(({ removed }) => !removed), 'Add at least one option.')
    .refine((options) => new Set(options.map(({ id }) => id)).size === options.length)
    .default([
      { id: 'yes', label: 'Yes', removed: false },
      { id: 'no', label: 'No', removed: false },
    ]),
  allowsMultiple: z.boolean().default(false),
});
export type ChoiceConfig = z.infer<typeof configSchema>;

/** The value is a list of option ids, so that renaming an option changes it everywhere. */
const inputSchema = z.array(idSchema);
const valueSchema = inputSchema.min(1);

function getSelectedOptions(optionIds: string[], config: ChoiceConfig): ChoiceConfig['options'] {
  return config.options.filter(({ id }) => optionIds.includes(id));
}

function formatSelection(optionIds: string[], config: ChoiceConfig): string {
  return getSelectedOptions(optionIds, config)
    .map(({ label }) => label)
    .join(', ');
}

export const choiceRules: KindRules<ChoiceConfig, string[], string[]> = {
  title: 'Choice',
  description: 'Pick from your own options',
  configSchema,
  valueSchema,
  inputSchema,
  createInput: (value) => value ?? [],
  parseInput: (input) => (input.length === 0 ? BLANK_INPUT : validateInput(valueSchema, input)),
  summarizeValue: formatSelection,
  exportValue: formatSelection,
  mergeConfig: (storedConfig, submittedConfig) => {
    const submittedIds = new Set(submittedConfig.options.map(({ id }) => id));
    const omittedOptions = storedConfig.options.filter(({ id }) => !submittedIds.has(id));
    return { ...submittedConfig, options: [...submittedConfig.options, ...omittedOptions] };
  },
  measureValue: (optionIds, config) => ({
    amount: 0,
    optionIds: getSelectedOptions(optionIds, config).map(({ id }) => id),
  }),
  describeTotals: ({ optionCounts }, { options }) => {
    const breakdown = options
      .map(({ id, label }) => ({ label, count: optionCounts[id] ?? 0 }))
      .filter((option) => option.count > 0)
      .sort((first, second) => second.count - first.count);
    return { breakdown };
  },
};
