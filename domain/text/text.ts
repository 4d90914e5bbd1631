import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_TITLE_LENGTH = 80;
export const MAX_TEXT_LENGTH = 10_000;

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const SURROGATE_PAIR_OR_HALF = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const FULL_WIDTH_FORM = /[\uFF01-\uFF5E]/g;

/** The zeros of the Arabic-Indic, Persian, Devanagari, Bengali, Tibetan, Myanmar and Ol Chiki digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xf20, 0x1040, 0x1c50];

/** The length that every limit uses. It equals PostgreSQL's `char_length`. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function isBlank(text: string): boolean {
  return !/\S/.test(text);
}

/**
 * The longest run of whole graphemes that starts `text` and has at most `maxLength` code points.
 * A first grapheme that exceeds `maxLength` by itself is cut, so that the result is never empty.
 */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;

  let prefix = '';
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    length += countCodePoints(grapheme);
    if (length > maxLength) return prefix || Array.from(grapheme).slice(0, maxLength).join('');
    prefix += grapheme;
  }
  return prefix;
}

/** Removes NUL and replaces lone surrogates with U+FFFD; PostgreSQL can store neither. */
export function sanitizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PAIR_OR_HALF, (match) => (match.length === 2 ? match : '\uFFFD'));
}

/** Code-unit order, for dates, times, instants, ids and sort keys. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** `formatCount(2, 'goal')` returns "2 goals". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count} ${pluralizeNoun(count, singular, plural)}`;
}

/** "a, b and c" */
export function formatList(items: readonly string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

/** Replaces full-width forms, such as "３", with their ASCII characters. Offsets are unchanged. */
export function toHalfWidth(text: string): string {
  return text.replace(FULL_WIDTH_FORM, (character) => character.normalize('NFKC'));
}

/** Replaces the digits of other scripts, such as "٣", with their ASCII digits. */
export function toAsciiDigits(text: string): string {
  return text.replace(/\D/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}
