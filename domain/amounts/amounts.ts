import { sumBy } from '../collections';
import { toAsciiDigits, toHalfWidth } from '../text/text';

const HUNDREDTHS_PER_UNIT = 100;

/** "£", "€" or "R$". */
const CURRENCY_SIGN_PATTERN = /^[A-Z]{0,2}\p{Sc}$/u;

/** Listed, because a final "s" does not make a plural: "ms", "series", "fois". */
const PLURAL_UNIT_PATTERNS = [
  /^(class|glass|sketch)es(?=$| of )/i,
  /^(book|call|chapter|friend|lesson|line|page|word)s(?=$| of )/i,
  /^(day|hour|min|minute|night|second|session|time|week)s(?=$| of )/i,
  /^(lap|length|mile|rep|run|set|step|workout|(?:pull|push|sit)-?up)s(?=$| of )/i,
  /^(bottle|cup|litre|liter|meal|portion|serving)s(?=$| of )/i,
];

/** A grouped integer, such as "12,500" or "1,25,000", and an optional fraction. By decimal sign. */
const GROUPED_NUMBER_PATTERNS = {
  '.': /^(-?[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(\d*))?$/,
  ',': /^(-?[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d*))?$/,
};

const UNGROUPED_NUMBER_PATTERN = /^-?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;

const SIGN_PREFIX_PATTERN = /^[-−–+]? ?$/;

const formatters = new Map<string, Intl.NumberFormat>();

function formatInLocale(value: number, locale: string, options: Intl.NumberFormatOptions): string {
  const key = JSON.stringify([locale, options]);
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(locale, options);
  formatters.set(key, formatter);
  return formatter.format(value);
}

export function toHundredths(amount: number): number {
  return Math.round(amount * HUNDREDTHS_PER_UNIT);
}

/** Exact, because it adds whole hundredths. Negate an amount to subtract it. */
export function sumAmounts(amounts: readonly number[]): number {
  return sumBy(amounts, toHundredths) / HUNDREDTHS_PER_UNIT;
}

function normalizeNumberText(text: string): string {
  return toAsciiDigits(toHalfWidth(text))
    .trim()
    .replace(/[\s’٬]/g, ' ')
    .replace('٫', '.')
    .replace(/^[-−–] ?/, '-')
    .replace(/^\+ ?/, '');
}

/** Removes `unit`, in any case, from the end of `text` or from its start, after any sign. */
function removeUnit(text: string, unit: string): string {
  const lowerText = toHalfWidth(text).trim().toLowerCase();
  const lowerUnit = toHalfWidth(unit).trim().toLowerCase();
  const index = lowerText.lastIndexOf(lowerUnit);
  if (index < 0) return text;

  const before = lowerText.slice(0, index);
  const after = lowerText.slice(index + lowerUnit.length);
  // "1500ml" is not 1 of "500ml", and "Rs.500" is not 0.5 of "Rs".
  const isSuffix = after === '' && !/^\d/.test(lowerUnit);
  const hasAbbreviationPeriod = after.startsWith('.') && !isCurrencySign(unit.trim());
  const isPrefix = SIGN_PREFIX_PATTERN.test(before) && !hasAbbreviationPeriod;
  return isSuffix || isPrefix ? before.trim() + after : text;
}

/**
 * The locale's group separator is read as a decimal sign where it cannot be grouping, because some
 * keyboards offer only one of the two.
 */
function parseNumber(text: string, locale: string): number {
  const normalized = normalizeNumberText(text);
  const decimalSign = formatInLocale(0.5, locale, {}).includes(',') ? ',' : '.';
  const [, integer, fraction = ''] = GROUPED_NUMBER_PATTERNS[decimalSign].exec(normalized) ?? [];
  if (integer !== undefined) return Number(`${integer.replace(/[^-\d]/g, '')}.${fraction}`);
  return UNGROUPED_NUMBER_PATTERN.test(normalized) ? Number(normalized.replace(',', '.')) : NaN;
}

/** Null for a blank `text`, and NaN unless it is a number, alone or with `unit`. */
export function parseAmount(
  text: string,
  locale: string,
  unit: string | null = null,
): number | null {
  if (text.trim() === '') return null;
  const amount = parseNumber(text, locale);
  return Number.isNaN(amount) && unit ? parseNumber(removeUnit(text, unit), locale) : amount;
}

export function isCurrencySign(unit: string): boolean {
  return CURRENCY_SIGN_PATTERN.test(unit);
}

/** The singular of a known plural `unit` after 1, and otherwise `unit` as the user typed it. */
export function inflectUnit(unit: string, amount: number): string {
  if (Math.abs(amount) !== 1) return unit;
  const pattern = PLURAL_UNIT_PATTERNS.find((candidate) => candidate.test(unit));
  return pattern ? unit.replace(pattern, '$1') : unit;
}

/** The text of an input that holds `amount`: "2140.5". */
export function formatAmountInput(amount: number, locale: string): string {
  return formatInLocale(amount, locale, { useGrouping: false, maximumFractionDigits: 2 });
}

/** "2,140.5 km", "2,140.5" without a `unit`, or "£2,140.50" if `unit` is a currency sign. */
export function formatLocaleAmount(amount: number, unit: string | null, locale: string): string {
  if (unit && isCurrencySign(unit)) {
    const digitCount = Number.isInteger(amount) ? 0 : 2;
    // A sign does not identify one currency, so it is substituted into the locale's euro format.
    return formatInLocale(amount, locale, {
      style: 'currency',
      currency: 'EUR',
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }).replace(/€|EUR/, () => unit);
  }
  const number = formatInLocale(amount, locale, { maximumFractionDigits: 2 });
  return unit ? `${number} ${inflectUnit(unit, amount)}` : number;
}

/** "5 of 8 glasses" or "£2,350 of £5,000". */
export function formatLocaleAmountOfTarget(
  amount: number,
  target: number,
  unit: string | null,
  locale: string,
): string {
  const leadingUnit = unit && isCurrencySign(unit) ? unit : null;
  return `${formatLocaleAmount(amount, leadingUnit, locale)} of ${formatLocaleAmount(target, unit, locale)}`;
}
