import { findTermSpans, foldText, matchesTerms, parseSearchTerms } from './search';

test.each([
  ['cafe', 'Book the Café', true],
  ['달리', '아침 달리기', true],
  ['STRASSE', 'Hauptstraße', true],
  ['lodz', 'Łódź', true],
  ['"spring"', 'The “spring” draft', true],
  ['“spring”', 'The "spring" draft', true],
  ["'final'", 'The ‘final’ logo', true],
  ['9-5', 'Studio 9–5', true],
  ['follow—up', 'Follow-up call', true],
  ['run easy', 'Easy run', true],
  ['run hard', 'Easy run', false],
  ['.*', 'Easy run', false],
])('query %s against %s is %s', (query, text, expected) => {
  expect(matchesTerms(foldText(text), parseSearchTerms(query))).toBe(expected);
});

test.each([
  ['cafe', '😀 Café crème', ['Café']],
  ['달리', '아침 달리기', ['달리']],
  ['ea asy', 'Easy tea', ['Easy', 'ea']],
])('locates %s in the original text %s', (query, text, expected) => {
  const spans = findTermSpans(text, parseSearchTerms(query));

  expect(spans.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
});

test('full-width letters and digits fold to ASCII', () => {
  expect(foldText('Ｒｏｏｍ３')).toBe('room3');
});
