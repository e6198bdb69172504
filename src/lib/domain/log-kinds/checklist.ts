import * as z from 'zod/v3';
import { LIMITS } from '@/lib/schemas/limits';
import { describeErrorCode } from '../errors';
import { formatCount, formatNumber } from '../formatting';
import { BLANK_INPUT, validateInput } from './inputResults';
import type { KindRules } from './types';

const TOO_MANY_ITEMS_MESSAGE = describeErrorCode('too-many-list-items');

const configSchema = z.object({
  presetItems: z
    .array(z.string().trim().min(1, 'Fill in or remove the empty item.'))
    .max(LIMITS.listItemsPerMoment, TOO_MANY_ITEMS_MESSAGE)
    .default([]),
});
export type ChecklistConfig = z.infer<typeof configSchema>;

const itemSchema = z.object({ text: z.string(), checked: z.boolean() });
export type ChecklistItem = z.infer<typeof itemSchema>;

const valueSchema = z
  .array(itemSchema.extend({ text: z.string().trim().min(1) }))
  .min(1)
  .max(LIMITS.listItemsPerMoment, TOO_MANY_ITEMS_MESSAGE);

function countChecked(items: ChecklistItem[]): number {
  return items.filter(({ checked }) => checked).length;
}

export const checklistRules: KindRules<ChecklistConfig, ChecklistItem[], ChecklistItem[]> = {
  title: 'Checklist',
  description: 'Items to tick off',
  configSchema,
  valueSchema,
  inputSchema: z.array(itemSchema),
  createInput: (value, { presetItems }) =>
    value ?? presetItems.map((text) => ({ text, checked: false })),
  parseInput: (input, { presetItems }) => {
    const items = input.filter(({ text }) => text.trim() !== '');
    const hasOnlyUncheckedPresets = items.every(
      ({ text, checked }) => !checked && presetItems.includes(text),
    );
    return hasOnlyUncheckedPresets ? BLANK_INPUT : validateInput(valueSchema, items);
  },
  summarizeValue: (items) => `${countChecked(items)} of ${items.length} done`,
  exportValue: (items) =>
    items.map(({ text, checked }) => `[${checked ? 'x' : ' '}] ${text}`).join('\n'),
  getSearchText: (items) => items.map(({ text }) => text).join('\n'),
  countListItems: (items) => items.length,
  measureValue: (items) => ({ amount: countChecked(items) }),
  describeTotals: ({ count, sum }) => ({
    figure: `${formatNumber(sum)} done`,
    caption: `In ${formatCount(count, 'moment')}`,
  }),
};
