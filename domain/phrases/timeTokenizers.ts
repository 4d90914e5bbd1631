import { tokenizeClockTimes } from './chronoTokenizers';
import {
  AFTER_TOKEN,
  BEFORE_TOKEN,
  createAmbiguousTokenizer,
  createTokenizer,
  TOKEN_MASK,
  type ClockTime,
  type ScheduleParts,
  type Tokenizer,
} from './tokens';
import {
  CALENDAR_OFFSET,
  DAY_PART,
  HOUR,
  NUMBER,
  NUMBER_WORD,
  parseCalendarOffset,
  parseNumber,
} from './vocabulary';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../dates/localTime';

const NOON = MINUTES_PER_DAY / 2;

const SPOKEN_MINUTES: Record<string, number> = {
  quarter: 15,
  twenty: 20,
  'twenty-five': 25,
  half: 30,
};

const DAY_PART_ALIASES: Record<string, string> = { am: 'morning', pm: 'afternoon', eve: 'evening' };

const BEFORE_DATE = `(?= (?:on )?${TOKEN_MASK})`;
const CLOCK_HOUR = '(?:2[0-3]|[01]?\\d)';
const DOTTED_TIME = `${CLOCK_HOUR}\\.[0-5][05]`;
const BARE_TIME = `(?:${DOTTED_TIME}|${CLOCK_HOUR}|${NUMBER_WORD})`;
const RANGE_SEPARATOR = ' ?(?:[-–]|to|till?|until) ?';
const BARE_RANGE = `(?:${BARE_TIME}${RANGE_SEPARATOR}|between ${BARE_TIME} and )${BARE_TIME}`;
const MINUTES_TO_HOUR = `(?:5|10|20|25) to ${HOUR}`;
const COMPACT_TIME = '(?:[01]\\d|2[0-3])h?[0-5][05]';
const YEAR_RANGE = `(?:19|20)\\d\\d${RANGE_SEPARATOR}20\\d\\d`;
const COMPACT_RANGE = `(?!${YEAR_RANGE})${COMPACT_TIME}${RANGE_SEPARATOR}${COMPACT_TIME}`;
const HOURS = `(?:\\d\\d?(?:\\.\\d+)? ?|(?:${NUMBER}|an)(?: and a half)? )(?:hours?|hrs?|h)`;
const MINUTES = `${NUMBER} ?(?:minutes?|mins?)`;
const DURATION = `half an hour|${HOURS}(?: and a half|(?: and)? ?${MINUTES}| ?\\d\\dm|\\d\\d)?|${MINUTES}`;

function parseDuration(text: string): ScheduleParts {
  if (text.includes('half an')) return { durationMinutes: MINUTES_PER_HOUR / 2 };

  const [hourText = '', minuteText] = text.split(/hours?|hrs?|(?<=\d ?)h/);
  if (minuteText === undefined) return { durationMinutes: parseNumber(text) };
  const hours = parseNumber(hourText) + (text.includes('half') ? 0.5 : 0);
  const minutes = /\d|min/.test(minuteText) ? parseNumber(minuteText) : 0;
  return { durationMinutes: Math.round(hours * MINUTES_PER_HOUR) + minutes };
}

/** Parses "seven", "8.30", "half past 3" or "quarter to five pm". */
function parseSpokenTime(text: string): ClockTime {
  const words = text
    .replace(/^a | ?(?:[ap]m|o'?clock|-?ish)$/g, '')
    .replace('twenty five', 'twenty-five')
    .split(' ');
  const [firstWord = ''] = words;
  const [hourText = '', minuteText = '0'] = words.at(-1)?.split('.') ?? [];
  const minutes =
    words.length > 1 ? (SPOKEN_MINUTES[firstWord] ?? parseNumber(firstWord)) : Number(minuteText);
  const hourStart = parseNumber(hourText) * MINUTES_PER_HOUR;
  const minuteOffset = words.includes('to') ? -minutes : minutes;
  const isTwelveHour = hourStart <= NOON && !hourText.startsWith('0');
  if (!/[ap]m$/.test(text)) return { minuteOfDay: hourStart + minuteOffset, isTwelveHour };

  const minuteOfDay = (hourStart % NOON) + (text.endsWith('pm') ? NOON : 0) + minuteOffset;
  return { minuteOfDay: (minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY, isTwelveHour: false };
}

function parseHourRange(text: string): ScheduleParts {
  const [time, endTime] = text.match(new RegExp(BARE_TIME, 'g'))?.map(parseSpokenTime) ?? [];
  return { time, endTime };
}

/** Parses "0700", "14h", "14h30" or "1400-2200", which use the 24-hour clock. */
function parseCompactTimes(text: string): ScheduleParts {
  const [time, endTime] = Array.from(text.matchAll(/(\d\d)h?(\d\d)?/g), ([, hour, minute = 0]) => ({
    minuteOfDay: Number(hour) * MINUTES_PER_HOUR + Number(minute),
    isTwelveHour: false,
  }));
  return endTime ? { time, endTime } : { time };
}

function parseDayPart(text: string): ScheduleParts {
  const word = text.replace(/.* |s$/g, '');
  return { dayPart: DAY_PART_ALIASES[word] ?? word };
}

function parseNamedTime(text: string): ScheduleParts {
  const minuteOfDay = text.endsWith('midnight') ? MINUTES_PER_DAY : NOON;
  return { time: { minuteOfDay, isTwelveHour: false } };
}

/** These run before any date is read, because chrono takes "for 90 min" to be a point in time. */
export const LENGTH_TOKENIZERS: readonly Tokenizer[] = [
  createAmbiguousTokenizer([`for (?:about )?(?:${DURATION})`], parseDuration),
  createAmbiguousTokenizer(
    [`for (?:the next )?${CALENDAR_OFFSET}`, 'for the next (?:week|fortnight|month|year)'],
    (match) => ({ length: parseCalendarOffset(match) }),
  ),
];

/** These run after the dates are read, because many times are recognizable only beside one. */
export const TIME_TOKENIZERS: readonly Tokenizer[] = [
  createTokenizer(['tonight', `this ${DAY_PART}`], (match, { today }) => ({
    date: today,
    ...parseDayPart(match),
  })),
  createAmbiguousTokenizer(
    [
      `(?:(?:first thing )?in the|at) ${DAY_PART}s?`,
      `${AFTER_TOKEN}(?:(?:early |late )?${DAY_PART}s?|eve)`,
    ],
    parseDayPart,
  ),
  createAmbiguousTokenizer(
    [
      `(?:(?:a )?quarter|five|ten|twenty(?:[-\\s]five)?|half) (?:past|to) ${HOUR}(?: ?[ap]m)?`,
      `(?:5|10|20|25) past ${HOUR}(?: ?[ap]m)?`,
      `(?:(?<=\\bat )|${AFTER_TOKEN})half ${HOUR}`,
      `half ${HOUR}${BEFORE_DATE}`,
      `${NUMBER_WORD} (?:[ap]m|o'?clock)`,
      `(?<=\\bat )${NUMBER_WORD}`,
    ],
    (match) => ({ time: parseSpokenTime(match) }),
  ),
  // "10 to 6" is either 5:50 or a range.
  createAmbiguousTokenizer(
    [
      `(?<=\\bat )${MINUTES_TO_HOUR} ?[ap]m`,
      `(?<!\\bfrom |[:.])${MINUTES_TO_HOUR}(?![:.]\\d| [ap]\\.?m)`,
    ],
    () => ({ isUnsupported: true }),
  ),
  createAmbiguousTokenizer(['(?:12 ?)?(?:noon|midday|midnight)'], parseNamedTime),
  createAmbiguousTokenizer(
    [
      `(?:${AFTER_TOKEN}|(?<=\\b(?:at|from) ))${COMPACT_RANGE}`,
      `${COMPACT_RANGE}${BEFORE_DATE}`,
      `(?<=\\bat )(?:${COMPACT_TIME}(?: ?hrs)?|(?:[01]\\d|2[0-3])h)`,
      // Without "at", only a leading zero or an "h" distinguishes a time from a number.
      `${AFTER_TOKEN}(?=0|\\d\\dh)${COMPACT_TIME}`,
      `(?=0|\\d\\dh)${COMPACT_TIME}${BEFORE_DATE}`,
    ],
    parseCompactTimes,
  ),
  tokenizeClockTimes,
  createAmbiguousTokenizer(
    [`${AFTER_TOKEN}(?:from )?${BARE_RANGE}`, `${BARE_RANGE}${BEFORE_DATE}`],
    parseHourRange,
  ),
  createAmbiguousTokenizer(
    [
      `(?:${AFTER_TOKEN}|(?<=\\b(?:at|around) ))${BARE_TIME}-?ish`,
      `${BARE_TIME}-?ish${BEFORE_DATE}`,
      `${AFTER_TOKEN}${DOTTED_TIME}`,
      `(?:${DOTTED_TIME}|(?<=\\b(?:by|around|before|after) )${HOUR})${BEFORE_DATE}`,
      `(?<=@ ?|\\bat (?:about|around) )${BARE_TIME}`,
      `(?<=${TOKEN_MASK} (?:by|around|before|after|until|till) )${BARE_TIME}`,
    ],
    (match) => ({ time: parseSpokenTime(match) }),
  ),
  createTokenizer(
    [
      `(?:${DURATION}) (?:before|after)${BEFORE_TOKEN}`,
      // Times are floating, so one in another zone cannot be stored.
      `${AFTER_TOKEN}(?:utc|gmt|bst|ces?t|[ecmp][sd]t|[ep]t|eastern|pacific)`,
    ],
    () => ({ isUnsupported: true }),
  ),
  // "14h" is more likely a time than a length.
  createAmbiguousTokenizer(
    [`${AFTER_TOKEN}(?!\\d\\dh|[6-9]h(?![or]))(?:${DURATION}|for \\d\\dm)`],
    parseDuration,
  ),
  createAmbiguousTokenizer([`${AFTER_TOKEN}[ap]m`], parseDayPart),
  createTokenizer([`${AFTER_TOKEN}(?:for )?${NUMBER} times`], (match) => ({
    count: parseNumber(match),
  })),
  // These belong to a phrase, and add nothing to it.
  createAmbiguousTokenizer(
    [
      `${AFTER_TOKEN}(?:sharp|(?:at the )?latest|all[-\\s]day|first thing|onwards?|eod|cob)`,
      `(?<=${TOKEN_MASK}[-\\s])ish`,
      `(?:first thing(?: on)?|all[-\\s]day(?: on)?|eod|cob|(?<=\\bby )(?:the )?end of)${BEFORE_TOKEN}`,
      '(?<=\\bby )(?:eod|(?:the )?end of (?:the )?day)',
    ],
    () => ({}),
  ),
];
