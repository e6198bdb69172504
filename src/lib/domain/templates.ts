import type { LogKind } from '@/lib/schemas/logType';

export const TEMPLATE_KEYS = [
  'date-nights',
  'trips',
  'food-spots',
  'family-album',
  'hobby',
  'study',
] as const;
export type TemplateKey = (typeof TEMPLATE_KEYS)[number];

export interface Template {
  title: string;
  description: string;
  /** A log type id only has to be unique within its fixation. */
  logTypes: { id: string; kind: LogKind; label: string; config?: object }[];
}

function createChoiceConfig(labels: string[]): object {
  return {
    options: labels.map((label, index) => ({ id: `option-${index}`, label, removed: false })),
  };
}

const PHOTOS = { id: 'photos', kind: 'media', label: 'Photos' } as const;
const NOTE = { id: 'note', kind: 'note', label: 'Note' } as const;
const RATING = { id: 'rating', kind: 'rating', label: 'Rating' } as const;

const BLANK_TEMPLATE: Template = { title: 'Blank', description: 'Design your own', logTypes: [] };

const TEMPLATES: Record<TemplateKey, Template> = {
  'date-nights': {
    title: 'Date nights',
    description: 'Evenings worth keeping',
    logTypes: [
      PHOTOS,
      RATING,
      NOTE,
      {
        id: 'activity',
        kind: 'choice',
        label: 'What we did',
        config: createChoiceConfig(['Cinema', 'Dinner', 'Walk', 'Night in']),
      },
    ],
  },
  trips: {
    title: 'Trips',
    description: 'Places, days and distances',
    logTypes: [
      PHOTOS,
      RATING,
      NOTE,
      { id: 'distance', kind: 'number', label: 'Distance', config: { unit: 'km' } },
      { id: 'sights', kind: 'checklist', label: 'Things to see' },
    ],
  },
  'food-spots': {
    title: 'Food spots',
    description: 'What to order next time',
    logTypes: [
      PHOTOS,
      RATING,
      NOTE,
      {
        id: 'meal',
        kind: 'choice',
        label: 'Meal',
        config: createChoiceConfig(['Breakfast', 'Lunch', 'Dinner', 'Snack']),
      },
      { id: 'bill', kind: 'number', label: 'Bill' },
    ],
  },
  'family-album': {
    title: 'Family album',
    description: 'Firsts and ordinary days',
    logTypes: [
      PHOTOS,
      NOTE,
      {
        id: 'occasion',
        kind: 'choice',
        label: 'Occasion',
        config: createChoiceConfig(['Everyday', 'Birthday', 'Holiday', 'A first']),
      },
      { id: 'next-visit', kind: 'date', label: 'Next get-together' },
    ],
  },
  hobby: {
    title: 'Hobby',
    description: 'Practice and progress',
    logTypes: [
      PHOTOS,
      { id: 'duration', kind: 'timer', label: 'Time spent' },
      { id: 'finished', kind: 'count', label: 'Things finished' },
      RATING,
      NOTE,
    ],
  },
  study: {
    title: 'Study',
    description: 'Sessions and flashcards',
    logTypes: [
      { id: 'duration', kind: 'timer', label: 'Time studied' },
      { id: 'cards', kind: 'flashcard', label: 'Flashcards' },
      {
        id: 'routine',
        kind: 'checklist',
        label: 'Routine',
        config: { presetItems: ['Review', 'Read', 'Practise'] },
      },
      NOTE,
    ],
  },
};

export function parseTemplateKey(key: unknown): TemplateKey | null {
  return TEMPLATE_KEYS.find((templateKey) => templateKey === key) ?? null;
}

export function getTemplate(key: TemplateKey | null): Template {
  return key === null ? BLANK_TEMPLATE : TEMPLATES[key];
}
