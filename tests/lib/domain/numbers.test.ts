import fc from 'fast-check';
import { formatDecimalInput, parseDecimal } from '@/lib/domain/numbers';

describe.each(['.', ','])('with the decimal separator "%s"', (separator) => {
  test.each([
    ['3,4', 3.4],
    ['3.4', 3.4],
    [' 12 ', 12],
    ['0', 0],
    [',5', 0.5],
    ['0,123', 0.123],
    ['-3,4', -3.4],
    ['−3.4', -3.4],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1 234,5', 1234.5],
    ['1\u202f234', 1234],
    ["1'234.5", 1234.5],
    ['1,234,567', 1234567],
    ['12,34,567', 1234567],
    ['１２．５', 12.5],
    ['٣٫٤', 3.4],
    ['१२', 12],
  ])('%s is parsed as %d', (text, expected) => {
    expect(parseDecimal(text, separator)).toBe(expected);
  });

  test.each(['3,4,5', '3.4.5', '', '-', '.', 'abc', '1e3', '0x10', '12 km', '1 2', 'Infinity'])(
    '"%s" is rejected',
    (text) => {
      expect(parseDecimal(text, separator)).toBeNull();
    },
  );

  test('a formatted number parses to the same number', () => {
    const thousandths = fc.integer().map((integer) => integer / 1000);
    fc.assert(
      fc.property(thousandths, (value) => {
        expect(parseDecimal(formatDecimalInput(value, separator), separator)).toBe(value);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['.', 1234],
  [',', 1.234],
])('1,234 follows the decimal separator "%s" of the locale', (separator, expected) => {
  expect(parseDecimal('1,234', separator)).toBe(expected);
});
