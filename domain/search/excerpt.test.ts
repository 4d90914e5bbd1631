import { getMatchExcerpt } from './excerpt';
import { sanitizeText } from '../text/text';

describe('getMatchExcerpt', () => {
  test('returns a short text whole, on one line', () => {
    expect(getMatchExcerpt('Frost on\nthe river', ['river'])).toBe('Frost on the river');
  });

  test('returns null without a match', () => {
    expect(getMatchExcerpt('Frost on the river', ['sea'])).toBeNull();
  });

  test('returns null without terms', () => {
    expect(getMatchExcerpt('Frost on the river', [])).toBeNull();
  });

  test('starts at a whole word shortly before a late match', () => {
    const text = `${'A long and quiet morning. '.repeat(100)}Lunch at the Café.`;
    expect(getMatchExcerpt(text, ['cafe'])).toBe('…morning. Lunch at the Café.');
  });

  test('does not start with the separator between two fields', () => {
    const text = 'Long run, felt better after. · Lab overran again. Titration';
    expect(getMatchExcerpt(text, ['titration'])).toBe('…Lab overran again. Titration');
  });

  test('ends with an ellipsis when the text continues', () => {
    expect(getMatchExcerpt(`Heron. ${'Rain again. '.repeat(50)}`, ['heron'])).toMatch(/^Heron.*…$/);
  });

  test('contains the match at every offset', () => {
    for (let offset = 0; offset < 700; offset += 1) {
      expect(getMatchExcerpt(`${'ß'.repeat(offset)}heron`, ['heron'])).toContain('heron');
    }
  });

  test('never splits a surrogate pair', () => {
    const excerpt = getMatchExcerpt(`${'😀'.repeat(100)}-heron${'😀'.repeat(200)}`, ['heron']);
    expect(sanitizeText(excerpt)).toBe(excerpt);
  });
});
