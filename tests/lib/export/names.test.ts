import fc from 'fast-check';
import { convertToFileName, createNameAllocator } from '@/lib/export/names';

test.each([
  ['Date nights', 'Date-nights'],
  ['../x', 'x'],
  ['C:\\Windows\\x', 'C-Windows-x'],
  ['<script>', 'script'],
  ['=1+1', '1-1'],
  ['..', 'Untitled'],
  ['❤️', 'Untitled'],
  ['nul', 'nul_'],
  ['旅行 हिन्दी cafe\u0301', '旅行-हिन्दी-café'],
])('the name %s becomes the file name %s', (name, expected) => {
  expect(convertToFileName(name)).toBe(expected);
});

test('any text becomes one short path segment', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (text) => {
      const fileName = convertToFileName(text);
      expect(fileName).toMatch(/^[^\p{C}\s./\\:*?"<>|]+$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThan(200);
    }),
  );
});

test('repeated names are numbered, whatever their case', () => {
  const names = ['Trips', 'trips', 'Trips (2)', 'Trips'].map(createNameAllocator());
  expect(names).toEqual(['Trips', 'trips (2)', 'Trips (2) (2)', 'Trips (3)']);
});
