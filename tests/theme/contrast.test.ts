import { colors, gradients, memberAccents } from '@/theme/tokens';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const [darker, lighter] = [firstColor, secondColor].map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_COLORS = [
  'primary',
  'secondary',
  'placeholder',
  'purple',
  'orange',
  'cyan',
  'green',
  'yellow',
  'red',
  'gold',
];

describe.each(['page', 'card', 'row'])('on the %s surface', (surface) => {
  test.each(TEXT_COLORS)('%s text meets WCAG AA', (name) => {
    expect(getContrastRatio(colors[name], colors[surface])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

test.each([...memberAccents, 'red'])('a dark label on a %s fill meets WCAG AA', (name) => {
  expect(getContrastRatio(colors.page, colors[name])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(gradients.highlight)(
  'gold text on the highlight gradient at %s meets WCAG AA',
  (stop) => {
    expect(getContrastRatio(colors.gold, stop)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
