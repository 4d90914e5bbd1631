import { matchesRow } from './matching';
import { parseSearchTerms } from '../text/search';

describe('matchesRow', () => {
  test.each(['title', 'description', 'closing_note', 'location', 'note', 'body'])(
    'searches the %s field',
    (field) => {
      expect(matchesRow({ [field]: 'By the harbour' }, ['harbour'])).toBe(true);
    },
  );

  test('searches checklist steps', () => {
    expect(matchesRow({ title: 'Pack', checklist: [{ title: 'Passport' }] }, ['passport'])).toBe(
      true,
    );
  });

  test('accepts terms that occur in different fields', () => {
    expect(matchesRow({ title: 'Dentist', note: 'Bring the form' }, ['form', 'dentist'])).toBe(
      true,
    );
  });

  test('requires every term', () => {
    expect(matchesRow({ title: 'Dentist' }, ['dentist', 'form'])).toBe(false);
  });

  test('does not match the text of a null field', () => {
    expect(matchesRow({ title: 'Dentist', note: null }, ['null'])).toBe(false);
  });

  test.each([
    ['CAFE', 'Café'],
    ['달리', '달리기'],
  ])('finds %s in %s', (query, title) => {
    expect(matchesRow({ title }, parseSearchTerms(query))).toBe(true);
  });
});

test('matches the other versions of a diary entry', () => {
  expect(matchesRow({ body: 'Frost', other_versions: ['Heavy rain'] }, ['rain'])).toBe(true);
});

test.each(['1200.5', '1,200.50', '1.200,50', '£1,200', '1200€'])('%s finds an amount', (query) => {
  expect(matchesRow({ amount: 1200.5 }, parseSearchTerms(query))).toBe(true);
});
