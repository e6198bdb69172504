import { appendTags, getTagKey } from '@/lib/domain/tags';

test.each(['CAFÉ', 'cafe\u0301', '#Café', ' ＃café '])('%s is the same tag as Café', (tag) => {
  expect(getTagKey(tag)).toBe(getTagKey('Café'));
});

test.each([
  ['Straße', 'STRASSE'],
  ['ΟΔΟΣ', 'οδος'],
  ['İstanbul', 'istanbul'],
])('%s is the same tag as %s', (first, second) => {
  expect(getTagKey(first)).toBe(getTagKey(second));
});

test.each(['旅行', "l'été", 'road trip', 'C#'])('%s is kept whole', (tag) => {
  expect(appendTags([], tag)).toEqual([tag]);
});

test.each(['sea, sun', 'sea，sun', '#sea #sun', 'sea,,sun,'])('"%s" is two tags', (text) => {
  expect(appendTags([], text)).toEqual(['sea', 'sun']);
});

test('a tag that is already present is not added again', () => {
  expect(appendTags(['Café'], 'CAFÉ')).toEqual(['Café']);
});
