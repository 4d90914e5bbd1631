import { toHalfWidth } from './text';

/** Offsets in UTF-16 code units; `end` is exclusive. */
export type TextSpan = { start: number; end: number };

const NON_ASCII = /[\u0080-\uFFFF]/;

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Marks that spell a
// different letter, such as Japanese voicing marks and Indic vowel signs, are kept.
const ACCENTS = /[\u0300-\u036F]|[\u0591-\u05BD]|[\u064B-\u0652]/g;

/** Lowercase letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/**
 * Removes case, accents, full width and the style of quotes and dashes. Apply it to both the query
 * and the searched text.
 */
export function foldText(text: string): string {
  const lowercase = text.toLowerCase();
  if (!NON_ASCII.test(lowercase)) return lowercase;
  return toHalfWidth(lowercase)
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(/[‘’‚‹›ʼ]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter] ?? letter);
}

/**
 * Splits `query` into folded terms. A blank query has none, and so matches everything. A currency
 * sign beside a number is dropped, because an amount is stored without its unit.
 */
export function parseSearchTerms(query: string): string[] {
  return foldText(query)
    .split(/\s+|\p{Sc}(?=\d)|(?<=\d)\p{Sc}/u)
    .filter(Boolean);
}

/** `foldedText` must come from `foldText`, so that callers can cache it. */
export function matchesTerms(foldedText: string, terms: readonly string[]): boolean {
  // A loop, because a callback would be allocated for each searched row.
  for (const term of terms) {
    if (!foldedText.includes(term)) return false;
  }
  return true;
}

/** Locates `terms` in the original `text`. The spans are sorted and do not overlap. */
export function findTermSpans(text: string, terms: readonly string[]): TextSpan[] {
  if (!NON_ASCII.test(text)) return joinSpans(listMatches(text.toLowerCase(), terms));

  // Folding changes lengths, so each folded code unit records the span it came from.
  const sourceSpans: TextSpan[] = [];
  let folded = '';
  let offset = 0;
  for (const character of text) {
    const span = { start: offset, end: offset + character.length };
    folded += foldText(character);
    while (sourceSpans.length < folded.length) sourceSpans.push(span);
    offset = span.end;
  }
  return joinSpans(
    listMatches(folded, terms).flatMap(({ start, end }) => sourceSpans.slice(start, end)),
  );
}

function listMatches(foldedText: string, terms: readonly string[]): TextSpan[] {
  const matches: TextSpan[] = [];
  for (const term of terms) {
    let start = foldedText.indexOf(term);
    while (start >= 0) {
      matches.push({ start, end: start + term.length });
      start = foldedText.indexOf(term, start + 1);
    }
  }
  return matches;
}

/** Sorts `spans`, and merges those that overlap or touch. */
function joinSpans(spans: readonly TextSpan[]): TextSpan[] {
  const joined: TextSpan[] = [];
  for (const span of [...spans].sort((left, right) => left.start - right.start)) {
    const previous = joined.at(-1);
    if (previous && previous.end >= span.start) previous.end = Math.max(previous.end, span.end);
    else joined.push({ ...span });
  }
  return joined;
}
