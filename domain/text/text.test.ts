import { countCodePoints, sanitizeText, truncateText } from './text';

test('counts an emoji as one code point', () => {
  expect(countCodePoints('a😀한')).toBe(3);
});

test('truncates without splitting a surrogate pair', () => {
  expect(truncateText('a😀😀', 2)).toBe('a😀');
});

test('removes NUL and replaces a lone surrogate', () => {
  expect(sanitizeText('a\0b\uD83D 😀')).toBe('ab\uFFFD 😀');
});
