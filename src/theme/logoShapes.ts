import { colors } from './tokens';

export const LOGO_VIEW_BOX_SIZE = 100;

/** The keys are SVG attributes, in React's spelling. */
interface LogoShape {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** A trunk in cross-section, from the bark inward. Each ring is closer to the heart's outline. */
export const LOGO_SHAPES: readonly LogoShape[] = [
  {
    d: 'M69 8.5C63 5.8 56 4.5 49 4.5C24 4.5 4 24 4 50C4 76 25 96 50 96C76 96 96 75 96 50C96 36 90.5 23.5 80.5 15.5',
    fill: 'none',
    stroke: colors.purple,
    strokeWidth: 6,
  },
  {
    d: 'M23.5 73C18 66 14.5 57.5 14.5 48C14.5 27 30 15.6 50 15.6C70 15.6 85.5 27 85.5 48C85.5 68 66 85.3 50 85.3C43.5 85.3 36.5 83 30.5 79',
    fill: 'none',
    stroke: colors.purple,
    strokeWidth: 3.4,
  },
  {
    d: 'M50 30C53 30 55 27 61.5 27.5C70 28.3 75.7 36 75.7 45.5C75.7 61 56 74.7 50 74.7C44 74.7 24.3 61 24.3 45.5C24.3 36 30 28.3 38.5 27.5C45 27 47 30 50 30Z',
    fill: 'none',
    stroke: colors.orange,
    strokeWidth: 3.4,
  },
  {
    d: 'M50 64C44 60 34.5 53.5 34.5 45.5C34.5 36.5 46 34.5 50 42C54 34.5 65.5 36.5 65.5 45.5C65.5 53.5 56 60 50 64Z',
    fill: colors.pink,
    stroke: colors.pink,
    strokeWidth: 2,
  },
];
