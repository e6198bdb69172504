/** The design tokens. `tailwind.config.ts` turns them into classes. */

export const colors = {
  page: '#14151a',
  card: '#1e1f29',
  row: '#282a36',
  line: '#44475a',
  primary: '#f8f8f2',
  secondary: '#c9c9cc',
  /** Below the 4.5 contrast ratio, so never used for text. */
  decoration: '#6272a4',
  placeholder: '#9a9db0',
  purple: '#bd93f9',
  orange: '#ffb86c',
  cyan: '#8be9fd',
  green: '#50fa7b',
  yellow: '#f1fa8c',
  red: '#ff5555',
  pink: '#ff79c6',
  scrim: '#000000',
  warm: '#fdf6e3',
  gold: '#f5d97c',
} as const;
export type ColorName = keyof typeof colors;

export const memberAccents = ['purple', 'pink', 'cyan', 'green', 'orange', 'yellow'] as const;

export const gradients = {
  highlight: ['#24103f', '#43206b', '#0e5568'],
  rose: ['#7a2f5c', '#3a2460'],
  ocean: ['#14607a', '#27306b'],
  ember: ['#8a4a22', '#5a2340'],
  meadow: ['#22694a', '#1b4558'],
  violet: ['#5b3a9c', '#2a2c63'],
  amber: ['#6f6424', '#2c4a45'],
  slate: ['#4a5078', '#282a42'],
} as const;
export type GradientName = keyof typeof gradients;

export const fontFamilies = {
  regular: 'JetBrainsMono-Regular',
  medium: 'JetBrainsMono-Medium',
} as const;

/** Font size and line height, in points. */
export const fontSizes = {
  caption: [12, 18],
  body: [14, 22],
  reading: [16, 26],
  heading: [18, 28],
  title: [24, 36],
} as const;

/** One rem at the default text size. The Metro configs pass the same value as `inlineRem`. */
export const ROOT_FONT_SIZE = 16;

export const radii = { input: 10, card: 12, chip: 20, sheet: 20 } as const;

export const GRID_POINTS = 4;

export const layout = {
  screenPadding: 20,
  cardGap: 12,
  /** From this window width, a side rail replaces the bottom tabs. */
  tabletWidth: 768,
  /** From this window width, the rail shows its labels beside its icons. */
  desktopWidth: 1100,
  formWidth: 440,
  columnWidth: 720,
  gridWidth: 1120,
} as const;

export const ICON_STROKE_WIDTH = 1.5;
