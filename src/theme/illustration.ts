import { colors } from './tokens';

export interface TreePalette {
  /** From the outer ring to the inner ring. */
  sky: readonly [string, string, string];
  farHill: string;
  ground: string;
  groundShadow: string;
  /** From darkest to lightest. */
  foliage: readonly [string, string, string, string, string];
  bark: string;
  barkShadow: string;
  barkHighlight: string;
  heart: string;
  blossom: string;
  wisteria: string;
  glow: string;
  dew: string;
}

export const wateredTreePalette: TreePalette = {
  sky: ['#262838', '#2b2d43', '#31334f'],
  farHill: '#23444d',
  ground: '#22604f',
  groundShadow: '#1a4a42',
  foliage: ['#17705a', '#20995f', '#33c96c', colors.green, '#b4fca0'],
  bark: '#a87560',
  barkShadow: '#7a5052',
  barkHighlight: '#cf9a76',
  heart: colors.pink,
  blossom: colors.pink,
  wisteria: colors.purple,
  glow: colors.gold,
  dew: colors.cyan,
};

export const dryTreePalette: TreePalette = {
  sky: ['#2a2833', '#312d39', '#39323e'],
  farHill: '#473e3e',
  ground: '#655340',
  groundShadow: '#504136',
  foliage: ['#6c6837', '#93863d', '#bfa248', '#e2bf5e', colors.gold],
  bark: '#a07662',
  barkShadow: '#755350',
  barkHighlight: '#c29877',
  heart: '#ec93b4',
  blossom: '#cf7f4e',
  wisteria: '#9582b3',
  glow: colors.orange,
  dew: colors.cyan,
};
