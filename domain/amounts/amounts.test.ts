import {
  formatAmountInput,
  formatLocaleAmount,
  formatLocaleAmountOfTarget,
  parseAmount,
  sumAmounts,
} from './amounts';

describe('sumAmounts', () => {
  it.each([
    [[0.1, 0.2], 0.3],
    [[82, -80.55], 1.45],
    [[99_999_999_999.99, 0.01], 100_000_000_000],
    [Array(1000).fill(0.07), 70],
    [[], 0],
  ])('adds list %# exactly', (amounts, sum) => {
    expect(sumAmounts(amounts)).toBe(sum);
  });
});

describe('parseAmount', () => {
  it.each([
    ['en-GB', ' 5.25 ', 5.25],
    ['en-GB', '5,000', 5000],
    ['en-GB', '1,234,567.8', 1_234_567.8],
    ['en-GB', '2,5', 2.5],
    ['en-GB', '0,500', 0.5],
    ['en-GB', '.5', 0.5],
    ['en-GB', '5.', 5],
    ['en-GB', '+5', 5],
    ['en-GB', '−1,200', -1200],
    ['en-IN', '1,25,000', 125_000],
    ['de-DE', '5.000', 5000],
    ['de-DE', '1.234,56', 1234.56],
    ['de-DE', '80.5', 80.5],
    ['de-CH', '1’234.5', 1234.5],
    ['fr-FR', '1\u202f234,5', 1234.5],
    ['ja-JP', '１２．５', 12.5],
    ['ar-EG', '١٢٫٥', 12.5],
  ])('in %s reads "%s" as %d', (locale, text, amount) => {
    expect(parseAmount(text, locale)).toBe(amount);
  });

  it('returns null for a blank', () => {
    expect(parseAmount('  ', 'en-GB')).toBeNull();
  });

  it.each(['lots', '5 km', '1e3', '0x10', 'Infinity', '1.2.3', '1,2,3', '5 5', '-', '.'])(
    'returns NaN for "%s"',
    (text) => {
      expect(parseAmount(text, 'en-GB')).toBeNaN();
    },
  );

  it.each([
    ['£900', '£', 900],
    ['900 £', '£', 900],
    ['£ 1,200.50', '£', 1200.5],
    ['-£40', '£', -40],
    ['£-40', '£', -40],
    ['R$900', 'R$', 900],
    ['$.50', '$', 0.5],
    ['900km', 'km ', 900],
    ['900 KM', 'km', 900],
    ['8 fl. oz', 'fl. oz', 8],
    ['2100', '100', 2100],
  ])('reads "%s" in a field of "%s" as %d', (text, unit, amount) => {
    expect(parseAmount(text, 'en-GB', unit)).toBe(amount);
  });

  it.each([
    ['$900', '£'],
    ['£', '£'],
    ['9£00', '£'],
    ['£900£', '£'],
    ['900 km', 'm'],
    ['900 m', 'km'],
    ['900 km', ' '],
    ['1500ml', '500ml'],
    ['Rs.500', 'Rs'],
  ])('returns NaN for "%s" in a field of "%s"', (text, unit) => {
    expect(parseAmount(text, 'en-GB', unit)).toBeNaN();
  });

  it.each(['en-GB', 'de-DE', 'fr-FR', 'sv-SE', 'ar-EG', 'fa-IR', 'bn-BD'])(
    'reads back the input text of %s',
    (locale) => {
      expect(parseAmount(formatAmountInput(12_345.67, locale), locale)).toBe(12_345.67);
    },
  );
});

describe('formatLocaleAmount', () => {
  it.each([
    ['en-GB', 2140, 'pages', '2,140 pages'],
    ['en-GB', 2.25, null, '2.25'],
    ['en-GB', 1, 'kg', '1 kg'],
    ['en-GB', 1, 'glass', '1 glass'],
    ['en-GB', 1, 'glasses', '1 glass'],
    ['en-GB', -1, 'Books', '-1 Book'],
    ['en-GB', 1, 'cups of tea', '1 cup of tea'],
    ['en-GB', 1.5, 'miles', '1.5 miles'],
    ['en-GB', 2350, '£', '£2,350'],
    ['en-GB', -12.5, '$', '-$12.50'],
    ['de-DE', 80.5, 'kg', '80,5 kg'],
    ['de-DE', 2350, '€', '2.350\u00a0€'],
    ['pt-BR', 2350, 'R$', 'R$\u00a02.350'],
  ])('in %s writes %d %s as "%s"', (locale, amount, unit, text) => {
    expect(formatLocaleAmount(amount, unit, locale)).toBe(text);
  });

  it.each(['km', 'ms', 'm/s', 'lbs', 'class', 'series', 'fois', 'Glas', 'mês', 'milestones'])(
    'writes "%s" unchanged after 1',
    (unit) => {
      expect(formatLocaleAmount(1, unit, 'en-GB')).toBe(`1 ${unit}`);
    },
  );
});

describe('formatLocaleAmountOfTarget', () => {
  it('writes a unit once', () => {
    expect(formatLocaleAmountOfTarget(5, 8, 'glasses', 'en-GB')).toBe('5 of 8 glasses');
  });

  it('writes a currency sign on both amounts', () => {
    expect(formatLocaleAmountOfTarget(2350, 5000, '£', 'en-GB')).toBe('£2,350 of £5,000');
  });
});
