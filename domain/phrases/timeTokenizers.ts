import { tokenizeClockTimes } from './chronoTokenizers';
import {
  AFTER_TOKEN,
  BEFORE_TOKEN,
  createTokenizer,
  TOKEN_MASK,
  type ClockTime,
  type ScheduleParts,
  type Tokenizer,
} from './tokens';
import {
  CALENDAR_OFFSET,
  DAY_PART,
  NUMBER,
  NUMBER_WORD,
  parseCalendarOffset,
  parseNumber,
} from './vocabulary';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../dates/localTime';

const NOON = MINUTES_PER_DAY / 2;

const SPOKEN_MINUTES: Record<string, number> = {
  five: 5,
  ten: 10,
  quarter: 15,
  twenty: 20,
  half: 30,
};

const HOUR = `(?:1[0-2]|[1-9]|${NUMBER_WORD})`;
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
  const words = text.replace(/^a | ?(?:[ap]m|o'?clock)$/g, '').split(' ');
  const [hourText = '', minuteText = '0'] = words.at(-1)?.split('.') ?? [];
  const minutes = words.length > 1 ? (SPOKEN_MINUTES[words[0] ?? ''] ?? 0) : Number(minuteText);
  const hourStart = parseNumber(hourText) * MINUTES_PER_HOUR;
  const minuteOffset = words.includes('to') ? -minutes : minutes;
  if (!/[ap]m$/.test(text)) return { minuteOfDay: hourStart + minuteOffset, isTwelveHour: true };

  const minuteOfDay = (hourStart % NOON) + (text.endsWith('pm') ? NOON : 0) + minuteOffset;
  return { minuteOfDay: (minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY, isTwelveHour: false };
}

function parseHourRange(text: string): ScheduleParts {
  const [time, endTime] = text.split(/ ?(?:[-–]|to) ?/).map(parseSpokenTime);
  return { time, endTime };
}

/** These run before any date is read, because chrono takes "for 90 min" to be a point in time. */
export const LENGTH_TOKENIZERS: readonly Tokenizer[] = [
  createTokenizer(`for (?:about )?(?:${DURATION})`, parseDuration, { isAmbiguous: true }),
  createTokenizer(
    `for (?:(?:the next )?${CALENDAR_OFFSET}|the next (?:week|fortnight|month|year))`,
    (match) => ({ length: parseCalendarOffset(match) }),
    { isAmbiguous: true },
  ),
];

/** These run after the dates are read, because many times are recognizable only beside one. */
export const TIME_TOKENIZERS: readonly Tokenizer[] = [
  createTokenizer(`tonight|this ${DAY_PART}`, (match, { today }) => ({
    date: today,
    dayPart: match.replace('this ', ''),
  })),
  createTokenizer(
    `(?:(?:first thing )?in the |at |${AFTER_TOKEN})${DAY_PART}s?`,
    (match) => ({ dayPart: match.replace(/.* |s$/g, '') }),
    { isAmbiguous: true },
  ),
  createTokenizer(
    `(?:(?:(?:a )?quarter|five|ten|twenty) (?:past|to) |half (?:past )?)${HOUR}(?: ?[ap]m)?|` +
      `${NUMBER_WORD} (?:[ap]m|o'?clock)|(?<=\\bat )${NUMBER_WORD}`,
    (match) => ({ time: parseSpokenTime(match) }),
    { isAmbiguous: true },
  ),
  createTokenizer(
    '(?:12 ?)?(?:noon|midday|midnight)',
    (match) => {
      const minuteOfDay = match.endsWith('night') ? MINUTES_PER_DAY : NOON;
      return { time: { minuteOfDay, isTwelveHour: false } };
    },
    { isAmbiguous: true },
  ),
  tokenizeClockTimes,
  createTokenizer(`${AFTER_TOKEN}${HOUR} ?(?:[-–]|to) ?${HOUR}`, parseHourRange, {
    isAmbiguous: true,
  }),
  createTokenizer(
    `${AFTER_TOKEN}${HOUR}\\.[0-5][05]|(?<=@ ?|${TOKEN_MASK} (?:by|around|before|until|till) )${HOUR}`,
    (match) => ({ time: parseSpokenTime(match) }),
    { isAmbiguous: true },
  ),
  createTokenizer(`${AFTER_TOKEN}(?:${DURATION}|for \\d\\dm)`, parseDuration, {
    isAmbiguous: true,
  }),
  createTokenizer(
    `${AFTER_TOKEN}[ap]m`,
    (match) => ({ dayPart: match === 'am' ? 'morning' : 'afternoon' }),
    { isAmbiguous: true },
  ),
  createTokenizer(`${AFTER_TOKEN}(?:for )?${NUMBER} times`, (match) => ({
    count: parseNumber(match),
  })),
  // Times are floating, so one in another zone cannot be stored.
  createTokenizer(`${AFTER_TOKEN}(?:utc|gmt|bst|ces?t|[ecmp][sd]t|[ep]t|eastern|pacific)`, () => ({
    isUnsupported: true,
  })),
  // These belong to a phrase, and add nothing to it.
  createTokenizer(
    `${AFTER_TOKEN}(?:sharp|at the latest|first thing|onwards?)|first thing(?: on)?${BEFORE_TOKEN}|` +
      '(?<=\\bby )(?:eod|(?:the )?end of (?:the )?day)',
    () => ({}),
    { isAmbiguous: true },
  ),
];
