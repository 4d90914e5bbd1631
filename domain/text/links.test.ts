import { findLinks } from './links';

const listHrefs = (text) => findLinks(text).map(({ href }) => href);

test.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(http://example.com/a_(b))', 'http://example.com/a_(b)'],
  ['Https://example.com', 'https://example.com'],
  ['Book at www.example.com', 'https://www.example.com'],
  ['[Form](https://example.com/form)', 'https://example.com/form'],
  ['Ask ann@example.com, then wait', 'mailto:ann@example.com'],
  ['mailto:ann@example.com', 'mailto:ann@example.com'],
  ['Ring tel:+442079460000 first', 'tel:+442079460000'],
])('finds the link in %j', (text, href) => {
  expect(listHrefs(text)).toEqual([href]);
});

test.each([
  'javascript:alert(1)',
  'file:///home/notes',
  'ftp://example.com',
  'waylight://todos',
  'Pay 3.50 at 10:30',
  'Tel: ask at the desk',
])('finds no link in %j', (text) => {
  expect(listHrefs(text)).toEqual([]);
});

test('lists a repeated link once', () => {
  expect(listHrefs('https://example.com or example.com')).toEqual(['https://example.com']);
});
