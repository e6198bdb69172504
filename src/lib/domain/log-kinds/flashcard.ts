import * as z from 'zod/v3';
import { idSchema } from '@/lib/schemas/common';
import { LIMITS } from '@/lib/schemas/limits';
import { describeErrorCode } from '../errors';
import { formatCount } from '../formatting';
import { BLANK_INPUT, validateInput } from './inputResults';
import type { KindRules } from './types';

const flashcardSchema = z.object({ id: idSchema, front: z.string(), back: z.string() });
export type Flashcard = z.infer<typeof flashcardSchema>;

const sideSchema = z.string().trim().min(1, 'Each card needs a front and a back.');
const valueSchema = z
  .array(flashcardSchema.extend({ front: sideSchema, back: sideSchema }))
  .min(1)
  .max(LIMITS.listItemsPerMoment, describeErrorCode('too-many-list-items'));

function formatCards(cards: Flashcard[]): string {
  return cards.map(({ front, back }) => `${front} → ${back}`).join('\n');
}

export const flashcardRules: KindRules<object, Flashcard[], Flashcard[]> = {
  title: 'Flashcards',
  description: 'Fronts and backs to review later',
  configSchema: z.object({}),
  valueSchema,
  inputSchema: z.array(flashcardSchema),
  createInput: (value) => value ?? [],
  parseInput: (input) => {
    const cards = input.filter(({ front, back }) => `${front}${back}`.trim() !== '');
    return cards.length === 0 ? BLANK_INPUT : validateInput(valueSchema, cards);
  },
  summarizeValue: (cards) => formatCount(cards.length, 'card'),
  exportValue: formatCards,
  getSearchText: formatCards,
  countListItems: (cards) => cards.length,
  measureValue: (cards) => ({ amount: cards.length }),
  describeTotals: ({ count, sum }) => ({
    figure: formatCount(sum, 'card'),
    caption: `In ${formatCount(count, 'moment')}`,
  }),
};
