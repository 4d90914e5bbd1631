import { countCodePoints, sanitizeText, truncateText } from './text';

test('counts an emoji as one code point', () => {
  expect(countCodePoints('a😀한')).toBe(3);
});

test('truncates without splitting a surrogate pair', () => {
  expect(truncateText('a😀😀', 2)).toBe('a😀');
});

test.each(['👨‍👩‍👧', '🇬🇧', '👍🏽', 'e\u0301'])(
  'truncates before %s rather than inside it',
  (grapheme) => {
    expect(truncateText(`ab${grapheme}`, 3)).toBe('ab');
  },
);

test('cuts a first grapheme that is longer than the limit', () => {
  expect(truncateText(`e${'\u0301'.repeat(10)}`, 3)).toBe('e\u0301\u0301');
});

test('removes NUL and replaces a lone surrogate', () => {
  expect(sanitizeText('a\0b\uD83D 😀')).toBe('ab\uFFFD 😀');
});
