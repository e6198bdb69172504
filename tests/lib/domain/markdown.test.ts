import { convertMarkdownToHtml, convertMarkdownToText } from '@/lib/domain/markdown';
import { toggleLinePrefix, wrapSelection } from '@/lib/domain/markdownEditing';

test.each([
  ['**a**', '<strong>a</strong>'],
  ['*a*', '<em>a</em>'],
  ['- a', '<li>a</li>'],
  ['> a', '<blockquote>'],
  ['[a](https://example.com)', '<a href="https://example.com">'],
  ['[a](mailto:a@example.com)', '<a href="mailto:a@example.com">'],
])('%s is formatted', (markdown, expectedHtml) => {
  expect(convertMarkdownToHtml(markdown)).toContain(expectedHtml);
});

test('HTML stays text', () => {
  expect(convertMarkdownToHtml('<script>alert(1)</script>')).toBe(
    '<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>\n',
  );
});

test('a remote image is not embedded', () => {
  expect(convertMarkdownToHtml('![a](https://example.com/a.png)')).not.toContain('<img');
});

test.each([
  'javascript:alert(1)',
  'data:text/html,a',
  'heartwood://plans',
  '/plans',
  '//example.com',
])('%s does not become a link', (url) => {
  expect(convertMarkdownToHtml(`[a](${url})`)).not.toContain('<a ');
});

test('plain text drops the markers and keeps the words', () => {
  expect(convertMarkdownToText('**Up** early\n- tea\n- toast')).toBe('Up early\ntea\ntoast');
});

test('text after a long run of quote markers is kept', () => {
  expect(convertMarkdownToText(`${'>'.repeat(40)} best day\n\nand the rest`)).toMatch(
    /best day\s+and the rest/,
  );
});

test('wrapping leaves spaces outside the markers', () => {
  expect(
    wrapSelection({ text: 'a big day', selection: { start: 1, end: 6 } }, '**', '**', 'bold').text,
  ).toBe('a **big** day');
});

test('a line prefix is added to every selected line', () => {
  expect(
    toggleLinePrefix({ text: 'one\ntwo\nthree', selection: { start: 1, end: 5 } }, '- ').text,
  ).toBe('- one\n- two\nthree');
});

test('a line prefix is removed when the line has it', () => {
  expect(toggleLinePrefix({ text: '> one', selection: { start: 3, end: 3 } }, '> ').text).toBe(
    'one',
  );
});
