import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { PRESSED_SCALE } from './src/theme/motion';
import {
  colors,
  fontFamilies,
  fontSizes,
  GRID_POINTS,
  layout,
  radii,
  ROOT_FONT_SIZE,
} from './src/theme/tokens';

function mapValues<Input, Output>(
  record: Record<string, Input>,
  convertValue: (value: Input) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, convertValue(value)]),
  );
}

/** Text is sized in rem, so that it follows the browser's text size setting. */
function convertToRem(points: number): string {
  return `${points / ROOT_FONT_SIZE}rem`;
}

const spacingSteps = [0.5, 1.5, 2.5, ...Array.from({ length: 97 }, (_, step) => step)];

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './src/components/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  // A touch screen would keep the hover style of whatever was tapped last.
  future: { hoverOnlyWhenSupported: true },
  // Preflight's image rules misplace text in view-shot captures. Weights are separate families.
  corePlugins: { preflight: false, fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    screens: { tablet: `${layout.tabletWidth}px`, desktop: `${layout.desktopWidth}px` },
    spacing: Object.fromEntries(spacingSteps.map((step) => [step, `${step * GRID_POINTS}px`])),
    fontFamily: mapValues(fontFamilies, (family) => [family, 'monospace']),
    fontSize: mapValues(fontSizes, ([size, lineHeight]): [string, string] => [
      convertToRem(size),
      convertToRem(lineHeight),
    ]),
    borderRadius: { ...mapValues(radii, (radius) => `${radius}px`), sm: '4px', full: '9999px' },
    extend: {
      // iOS misaligns the text of an input that has a line height.
      fontSize: { input: convertToRem(fontSizes.reading[0]) },
      lineHeight: { reading: convertToRem(fontSizes.reading[1]) },
      scale: { pressed: String(PRESSED_SCALE) },
      maxWidth: {
        form: `${layout.formWidth}px`,
        column: `${layout.columnWidth}px`,
        grid: `${layout.gridWidth}px`,
      },
    },
  },
} satisfies Config;
