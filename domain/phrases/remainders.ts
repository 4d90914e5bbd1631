import { MISSPELT_WORD } from './misspellings';
import type { Phrase } from './phrases';
import { statesDay, TOKEN_MASK } from './tokens';
import {
  CALENDAR_UNIT,
  DAY_PART,
  FULL_WEEKDAY,
  hasPriceVerb,
  HOUR,
  introducesAttribute,
  MONTH,
  NUMBER,
  ORDINAL_DAY,
  WEEKDAY,
} from './vocabulary';
import { maskSpans } from '../text/spans';

// The remainder is the text outside the selected phrases. These patterns are deliberately broader
// than the tokenizers: a false match leaves the text as a title, and a miss saves half a schedule.

/** The phrase continues in words that were not read: "every day except holidays", "at 3 or 4". */
const UNREAD_CONTINUATIONS = [
  /^,?\s+(?:(?:at|on|in|by|near|around|before|towards?) the )?(?:start|beginning|middle|end)(?: of the month)?\s*(?:$|[|,]|at\b)/,
  /^,?\s+(?:mid[- ]month|on payday)\b/,
  /^,?\s+\(?(?:except|excluding|but not|apart from|unless|until|till?|starting|ending|ago|of)\b/,
  /^\s+(?:after next|(?:and|or) (?:a half|so|earlier|later|morning|afternoon|evening|night|\d+ (?:day|hour|min)))/,
  /^,?\s*(?:(?:at|around|about|by|from|or|to|and|[@~–-])\s*)?\d[\d:.]*(?:[ap]|h\d*|st|nd|rd|th)?\s*(?:$|[|,])/,
];

/** The phrase begins with words that were not read: "at 3 or 4 tomorrow", "12 and 13 May". */
const UNREAD_BEGINNINGS = [
  { before: /\b(?:day|week)s?\s+$/, words: /^(?:before|after)\b.*\b(?:every|each)\b/ },
  { before: /\b(?:late|mid)\s+$/, words: /^(?:every|each)\s+(?:month|quarter|year)\b/ },
  { before: /\b(?:start|beginning|middle|end|week|weekend) of\s+$/, words: /^(?:every|each)\b/ },
  { before: /\b(?:at|between)\s+\d\d?(?::\d\d)?[aph]?(?:\s+(?:or|and)\s+[\d:]+)?\s+$/, words: /^/ },
  { before: /(?<!\S)\d\d?(?:st|nd|rd|th)?,?\s+(?:and|or|&)\s+$/, words: /^(?:the\s+)?\d/ },
  { before: /\b(?:between|btwn?|until|till?|than|w\/[bc]|on or)\s+$/, words: /^/ },
  { before: /\b(?:late|mid|end)\s+$/, words: /^(?:this|next)\s+(?:week|month|year)\b/ },
];

/** Each of the regular expression `sources` matches whole words. */
function createWordPattern(sources: readonly string[]): RegExp {
  return new RegExp(`(?<![\\w'£$€#]|\\d[.:/-])(?:${sources.join('|')})(?![\\w'%]|[.:/-]\\d)`, 'g');
}

const TIME_FRAGMENTS = createWordPattern([
  '\\d[\\d:.;/]{0,4}(?: ?[ap]\\.?m|[- ]?ish)',
  // "am" or "pm" with a neighboring key: "3pn".
  '\\d[\\d:.]{0,4}(?:[ap]n|[os]m)',
  '\\d\\d?[:;h]\\d[05][ap]?',
  // Up to "5h" is a length, as in "Study 2h".
  '(?:[6-9]|[01]\\d|2[0-3]) ?h',
  '\\d{3,4} ?(?:h|hrs)',
  "o'? ?clock",
  `(?:half|past|quarter (?:to|after|of|till?)) ${HOUR}`,
  `${HOUR}[- ](?:fifteen|thirty|forty|ish)`,
]);

/** Includes misspellings, such as "wensday" and "tomorro". */
const DAY_FRAGMENTS = createWordPattern([
  `(?!${FULL_WEEKDAY}|weekday)(?:mo|tu|te|we|th|fr|fi|sa|su)[a-z]{1,5}day`,
  '(?!tomorrow)(?:to?m+[oa]?r+[oa]?w?|2m[or]+w?|tomoz|2day|tdy|fri?dy|(?:to|2)nite)',
  `${MONTH}\\d\\d?`,
  MISSPELT_WORD,
]);

const REPEAT_FRAGMENTS = createWordPattern([
  `(?:every|evry|each) (?:\\S+ )?(?:${CALENDAR_UNIT}|${DAY_PART}|${WEEKDAY}|wk|mo|mth|yr)s?`,
  'm/?w/?f|m-f|t/?th',
  `(?:once|twice|times) (?:a|per) ${CALENDAR_UNIT}`,
]);

/** These are ordinary words, except directly beside a phrase. */
const ADJACENT_FRAGMENTS = createWordPattern([
  'every|twice|hourly|alternate|alternating|(?:bi|semi)-?(?:monthly|annually)|recurring',
  'nxt|nex|ever|(?:nest|net) (?:week|month)|we?ks?|eo[wm]',
  `(?<!s )${ORDINAL_DAY}`,
]);

/** Beside a phrase that has no time, these may be its time: "Dentist 1430 tomorrow". */
const ADJACENT_TIME_FRAGMENTS = createWordPattern([
  `${HOUR}(?:[ap]| [0-5][05]| ?[-–] ?${HOUR})?`,
  '(?:[01]?\\d|2[0-3])[.,:][0-5]\\d',
  // "2026" is a year, but "2030" may be a time.
  '(?!(?:19|20)\\d[^05])(?:[01]?\\d|2[0-3])[0-5]\\d',
  `(?<!\\bi )[ap]m|afternoon|arvo|(?:lunch|tea)time|(?:mid|early|late)[- ](?:morning|afternoon|evening)`,
]);

/** Beside a phrase that has no day, these may be its day. Months that are also names are omitted. */
const ADJACENT_DAY_FRAGMENTS = createWordPattern([
  '\\d\\d?[./-]\\d\\d?(?:[./-]\\d{0,4})?',
  '(?:jan|feb)[a-z]+ry|march|july|august|(?:sep|oct|nov|dec)(?:[a-z]+ber)?|feb|aug|sept',
  '\\d\\d? (?:jna|fbe|mra|arp|mya|jnu|jlu|agu|spe|otc|nvo|dce)|mno|teu|wde|tuh|fir',
  `${NUMBER} ${CALENDAR_UNIT}s?|weekend|payday|easter|halloween|nye`,
  "(?:christmas|xmas|boxing|(?:year|valentine|mother|father)'?s) (?:day|eve)",
]);

const CONNECTOR = '(?:[\\s,()@~–-]|\\b(?:at|on|in|by|around|about|approx|from|before|after|or)\\b)';
const PHRASE_BEFORE = new RegExp(`${TOKEN_MASK}${CONNECTOR}*$`);
const PHRASE_AFTER = new RegExp(`^${CONNECTOR}*${TOKEN_MASK}`);
const CLAUSE_END = /^\s*(?:$|[^\w\s]|(?:with|at|in|on|for|to|and|or|about)\b)/;
const TIME_PREPOSITION = /(?:\b(?:at|around)\s+|[@~]\s*)$/;

/** After one of these words, a fragment names something: "the 7:45". */
const DETERMINER_PREFIX = /\b(?:an?|the|my|our|your|his|their)\s+$/;

/** After one of these words, a number is an identifier: "room 4", "pages 10 to 12". */
const LABEL_PREFIX = new RegExp(
  '\\b(?:(?:chapter|page|question|section|unit|module|item|slide|step|episode)s?|ch|part|season|' +
    'level|phase|stage|sprint|grade|week|year|room|flat|floor|gate|platform|terminal|ward|route|' +
    'number|invoice|ticket|issue|form|size|version|draft|revision|milestone|batch)' +
    '\\s+(?:\\d+(?:,| and| to| &)\\s+)*$',
);

/** A number at the end of this text counts or identifies something: "Watch Dune 2", "table for 4". */
const QUANTITY_PREFIX = new RegExp(
  '\\b(?:read|watch|buy|order|pay|owe|send|give|transfer|refund|finish|install)\\b(?!.*\\b(?:at|with)\\b)|' +
    '\\b(?:for|of|x|call|ring)\\s+$',
);

/** The remainder on either side of a fragment. */
type Fragment = { before: string; after: string };

function namesSomething({ before, after }: Fragment): boolean {
  const precedesNoun = /^\s+[a-z]/.test(after) && !CLAUSE_END.test(after);
  return DETERMINER_PREFIX.test(before) || (precedesNoun && introducesAttribute(before));
}

function findFragments(remainder: string, pattern: RegExp): Fragment[] {
  return Array.from(remainder.matchAll(pattern), ({ 0: match, index }) => ({
    before: remainder.slice(0, index),
    after: remainder.slice(index + match.length),
  })).filter((fragment) => !namesSomething(fragment));
}

/** In "tomorrow 2 lemons", the fragment belongs to the noun after it. */
function isBesidePhrase({ before, after }: Fragment): boolean {
  return PHRASE_AFTER.test(after) || (PHRASE_BEFORE.test(before) && CLAUSE_END.test(after));
}

function hasAmbiguousTime(remainder: string): boolean {
  return findFragments(remainder, ADJACENT_TIME_FRAGMENTS).some((fragment) => {
    const { before, after } = fragment;
    const hasPreposition = TIME_PREPOSITION.test(before) && CLAUSE_END.test(after);
    const isQuantity =
      LABEL_PREFIX.test(before) || QUANTITY_PREFIX.test(before) || hasPriceVerb(before);
    return (hasPreposition || isBesidePhrase(fragment)) && !isQuantity;
  });
}

function isPartlyRead({ start, end }: Phrase, text: string): boolean {
  return (
    UNREAD_CONTINUATIONS.some((pattern) => pattern.test(text.slice(end))) ||
    UNREAD_BEGINNINGS.some(
      ({ before, words }) =>
        before.test(text.slice(0, start)) && words.test(text.slice(start, end)),
    )
  );
}

/** Whether reading `phrases` would leave a part of the schedule in the title. */
export function hasUnreadRemainder(phrases: readonly Phrase[], text: string): boolean {
  const remainder = maskSpans(text, phrases, TOKEN_MASK);
  const hasFragment = (pattern: RegExp) => findFragments(remainder, pattern).length > 0;
  const hasAdjacentFragment = (pattern: RegExp) =>
    findFragments(remainder, pattern).some(isBesidePhrase);
  const isTimeRead = phrases.some(({ parts }) => parts.time);
  const isDayRead = phrases.some(({ parts }) => statesDay(parts));

  return (
    phrases.some((phrase) => isPartlyRead(phrase, text)) ||
    [DAY_FRAGMENTS, REPEAT_FRAGMENTS].some(hasFragment) ||
    [TIME_FRAGMENTS, ADJACENT_FRAGMENTS].some(hasAdjacentFragment) ||
    (!isTimeRead && (hasFragment(TIME_FRAGMENTS) || hasAmbiguousTime(remainder))) ||
    (!isDayRead && hasAdjacentFragment(ADJACENT_DAY_FRAGMENTS))
  );
}
