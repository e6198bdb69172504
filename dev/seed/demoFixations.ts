import type { TemplateKey } from '@/lib/domain/templates';
import type { DemoUser } from './demoAccounts';
import type { SceneName } from './pictures/generatePicture';

interface DemoEntry {
  scenes: SceneName[];
  tags: string[];
  values: Record<string, unknown>;
  comment?: string;
}

export interface DemoFixation {
  templateKey: TemplateKey;
  name: string;
  /** The first author owns the fixation. */
  authors: [DemoUser, ...DemoUser[]];
  viewers: DemoUser[];
  coverScene: SceneName | null;
  /** One moment every `intervalDays`, going back from `latestDaysAgo`. The entries repeat. */
  latestDaysAgo: number;
  intervalDays: number;
  entries: DemoEntry[];
  chat: [DemoUser, string][];
}

function createCards(...pairs: [string, string][]): { id: string; front: string; back: string }[] {
  return pairs.map(([front, back], index) => ({ id: `card-${index}`, front, back }));
}

function createChecklist(
  doneItems: string[],
  openItems: string[] = [],
): { text: string; checked: boolean }[] {
  return [...doneItems, ...openItems].map((text) => ({ text, checked: doneItems.includes(text) }));
}

export const DEMO_FIXATIONS: DemoFixation[] = [
  {
    templateKey: 'date-nights',
    name: 'Date nights',
    authors: ['maya', 'theo'],
    viewers: [],
    coverScene: 'city',
    latestDaysAgo: 1,
    intervalDays: 14,
    entries: [
      {
        scenes: ['dinner'],
        tags: ['our table'],
        values: {
          rating: 5,
          activity: ['option-1'],
          note: 'Back at the corner table. We talked until they stacked the chairs, and **still** ordered dessert.',
        },
        comment: 'Same table next year.',
      },
      {
        scenes: ['city', 'coffee'],
        tags: ['rain'],
        values: {
          rating: 4,
          activity: ['option-2'],
          note: 'Missed the last tram and walked home along the river.',
        },
      },
      {
        scenes: [],
        tags: ['film'],
        values: {
          rating: 3,
          activity: ['option-0'],
          note: 'Three hours long. Theo slept through the good part.',
        },
        comment: 'I was resting my eyes.',
      },
      {
        scenes: ['noodles'],
        tags: ['cooking'],
        values: {
          rating: 4,
          activity: ['option-3'],
          note: 'First try at hand-pulled noodles. Flour on the ceiling.',
        },
      },
      {
        scenes: ['picnic'],
        tags: ['sunset', 'cooking'],
        values: {
          rating: 5,
          activity: ['option-2'],
          note: 'Bread, cheese and the hill behind the observatory.',
        },
      },
      {
        scenes: ['coast'],
        tags: ['sunset'],
        values: {
          rating: 5,
          activity: ['option-2'],
          note: 'Drove to the sea on a weeknight, for no reason at all.',
        },
      },
      {
        scenes: ['dinner', 'city'],
        tags: ['our table'],
        values: {
          rating: 4,
          activity: ['option-1'],
          note: 'New menu, same waiter. He remembered the olives.',
        },
      },
    ],
    chat: [
      ['theo', 'Friday is mine to plan, no peeking'],
      ['maya', 'Do I need walking shoes?'],
      ['theo', 'Bring a coat and an appetite'],
      ['maya', 'That is what you said before the ferry'],
      ['theo', 'And you gave the ferry five stars'],
    ],
  },
  {
    templateKey: 'trips',
    name: 'Weekends away',
    authors: ['maya', 'theo', 'sam'],
    viewers: ['june'],
    coverScene: 'mountains',
    latestDaysAgo: 2,
    intervalDays: 11,
    entries: [
      {
        scenes: ['mountains', 'forest', 'picnic', 'coffee'],
        tags: ['hiking', 'sunrise'],
        values: {
          rating: 5,
          distance: 17.4,
          sights: createChecklist(['The upper lake', 'The hut'], ['The second summit']),
          note: 'Up before five for the ridge.\n\n> Worth every switchback.\n\nNext time:\n- more water\n- fewer opinions about the map',
        },
        comment: 'My knees have opinions too.',
      },
      {
        scenes: ['coast'],
        tags: ['sea'],
        values: {
          rating: 4,
          distance: 8.2,
          note: 'Wind all day, then ten perfect minutes at the lighthouse.',
        },
      },
      {
        scenes: ['city', 'noodles', 'coffee'],
        tags: ['by train'],
        values: {
          rating: 4,
          distance: 12,
          sights: createChecklist(['Old town', 'Night market']),
          note: 'Got lost twice, on purpose once.',
        },
      },
      {
        scenes: ['forest'],
        tags: ['hiking', 'cabin'],
        values: { rating: 5, distance: 6.5, note: 'No signal, one stove, four rounds of cards.' },
        comment: 'I demand a rematch.',
      },
      {
        scenes: ['mountains'],
        tags: ['hiking', 'by train'],
        values: { rating: 3, distance: 21.1, note: 'The shortcut was not a shortcut.' },
      },
    ],
    chat: [
      ['sam', 'The cabin is free on the 14th'],
      ['maya', 'Book it before anyone checks the forecast'],
      ['june', 'Take a picture of the lake for me'],
      ['theo', 'I will bring the good coffee'],
    ],
  },
  {
    templateKey: 'food-spots',
    name: 'Food spots',
    authors: ['theo', 'maya', 'sam'],
    viewers: [],
    coverScene: 'noodles',
    latestDaysAgo: 4,
    intervalDays: 22,
    entries: [
      {
        scenes: ['noodles'],
        tags: ['ramen'],
        values: {
          rating: 5,
          meal: ['option-1'],
          bill: 28.5,
          note: 'Order the miso, ask for the extra egg.',
        },
      },
      {
        scenes: ['coffee'],
        tags: ['Café'],
        values: {
          rating: 4,
          meal: ['option-0'],
          bill: 12.8,
          note: 'Cardamom buns come out of the oven at nine.',
        },
      },
      {
        scenes: ['dinner'],
        tags: ['pasta'],
        values: { rating: 3, meal: ['option-2'], bill: 74, note: 'Lovely room, shy portions.' },
      },
      {
        scenes: [],
        tags: ['Café'],
        values: {
          rating: 4,
          meal: ['option-3'],
          bill: 6.4,
          note: 'The cart by the station. Cash only.',
        },
      },
    ],
    chat: [],
  },
  {
    templateKey: 'family-album',
    name: 'The Okafors',
    authors: ['maya', 'theo'],
    viewers: ['june'],
    coverScene: 'picnic',
    latestDaysAgo: 3,
    intervalDays: 45,
    entries: [
      {
        scenes: ['birthday'],
        tags: ['Ada'],
        values: {
          occasion: ['option-1'],
          note: 'She blew out the candles before we finished singing.',
        },
        comment: 'Just like her mother.',
      },
      {
        scenes: ['picnic', 'forest'],
        tags: ['Sundays'],
        values: { occasion: ['option-0'], note: 'Ada named every duck. All of them are Gerald.' },
      },
      {
        scenes: ['coast'],
        tags: ['Ada', 'sea'],
        values: { occasion: ['option-2'], note: 'In up to her knees, and very proud.' },
      },
    ],
    chat: [
      ['june', 'These make my whole week'],
      ['maya', 'More coming on Sunday'],
    ],
  },
  {
    templateKey: 'hobby',
    name: 'Pottery',
    authors: ['maya'],
    viewers: [],
    coverScene: 'pottery',
    latestDaysAgo: 6,
    intervalDays: 18,
    entries: [
      {
        scenes: ['pottery'],
        tags: ['glaze'],
        values: {
          duration: 7200,
          finished: 2,
          rating: 5,
          note: 'The blue finally came out of the kiln *blue*.',
        },
      },
      {
        scenes: [],
        tags: ['wheel'],
        values: {
          duration: 5400,
          finished: 0,
          rating: 2,
          note: 'Everything wobbled. Reclaimed the lot.',
        },
      },
      {
        scenes: ['pottery'],
        tags: ['wheel', 'gifts'],
        values: {
          duration: 9000,
          finished: 4,
          rating: 4,
          note: 'Four mugs, nearly the same size.',
        },
      },
    ],
    chat: [],
  },
  {
    templateKey: 'study',
    name: 'Portuguese',
    authors: ['theo', 'maya'],
    viewers: [],
    coverScene: null,
    latestDaysAgo: 8,
    intervalDays: 150,
    entries: [
      {
        scenes: [],
        tags: ['vocabulary'],
        values: {
          duration: 1800,
          routine: createChecklist(['Review', 'Read'], ['Practise']),
          cards: createCards(
            ['a árvore', 'the tree'],
            ['a lembrança', 'the memory'],
            ['juntos', 'together'],
          ),
        },
      },
      {
        scenes: [],
        tags: ['travel'],
        values: {
          duration: 2700,
          note: 'Enough to order lunch, if lunch is soup.',
          cards: createCards(['a conta', 'the bill'], ['a sopa', 'the soup']),
        },
      },
      {
        scenes: [],
        tags: ['vocabulary'],
        values: {
          duration: 1500,
          cards: createCards(['bom dia', 'good morning'], ['até logo', 'see you later']),
        },
      },
    ],
    chat: [],
  },
];
