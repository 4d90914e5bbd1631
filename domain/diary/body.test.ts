import { appendMoment, getExcerpt } from './body';

test.each([
  ['', '08:15 – '],
  ['Frost.\n', 'Frost.\n\n08:15 – '],
  ['08:15 – ', '08:15 – '],
])('appendMoment turns %j into %j', (body, expected) => {
  expect(appendMoment(body, '08:15')).toBe(expected);
});

test('getExcerpt joins lines', () => {
  expect(getExcerpt('\nFrost.\n\nThaw.')).toBe('Frost. Thaw.');
});

test('getExcerpt marks a shortened text', () => {
  expect(getExcerpt('a'.repeat(500))).toBe(`${'a'.repeat(240)}…`);
});
