/** Few English words are one keystroke away from these, so any single error counts. */
const DISTINCTIVE_WORDS = (
  'today tomorrow tonight monday tuesday wednesday thursday friday saturday sunday weekday ' +
  'weekend fortnight morning afternoon evening midnight monthly january february september ' +
  'october november december'
).split(' ');

/** A wrong or extra letter makes an English word of these, as in "dairy", "match" and "text". */
const SHORT_WORDS = (
  'every next daily weekly yearly days week weeks month months hours ' +
  'march april june july august'
).split(' ');

/** English words and names that the patterns below would also match. */
const ORDINARY_WORDS = 'frida sundae sundry toddy mourning moaning eventing moth mach daly'.split(
  ' ',
);

/** Two adjacent letters are swapped, or an inner letter is missing. */
function listSwapsAndOmissions(word: string): string[] {
  return Array.from(word.slice(1), (letter, index) => {
    const [before, after] = [word.slice(0, index), word.slice(index + 2)];
    const swap = `${before}${letter}${word.charAt(index)}${after}`;
    return index > 0 && word.length > 4 ? [swap, `${before}${letter}${after}`] : [swap];
  }).flat();
}

/** Regular expression sources in which one letter is wrong, missing or followed by an extra one. */
function listLetterErrors(word: string): string[] {
  return Array.from(
    word,
    (letter, index) => `${word.slice(0, index)}${letter}?[a-z]?${word.slice(index + 1)}`,
  );
}

const CORRECT_WORDS = [...DISTINCTIVE_WORDS, ...SHORT_WORDS];
const ERRORS = [
  ...CORRECT_WORDS.flatMap(listSwapsAndOmissions),
  ...DISTINCTIVE_WORDS.flatMap(listLetterErrors),
];

/** A regular expression source for a schedule word with one typing error: "todya", "evrey". */
export const MISSPELT_WORD =
  `(?!(?:${[...CORRECT_WORDS, ...ORDINARY_WORDS].join('|')})s?\\b)` + `(?:${ERRORS.join('|')})`;
