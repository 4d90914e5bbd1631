import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  type LocalDate,
  type Weekday,
} from '../dates/localDate';
import { MONTHS_PER_YEAR } from '../dates/units';

// The uppercase exports are regular expression sources without capturing groups.

export type CalendarOffset = { months: number; days: number };

const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

const UNIT_OFFSETS = {
  day: { months: 0, days: 1 },
  week: { months: 0, days: DAYS_PER_WEEK },
  fortnight: { months: 0, days: 2 * DAYS_PER_WEEK },
  month: { months: 1, days: 0 },
  year: { months: MONTHS_PER_YEAR, days: 0 },
};

/** Only at the start of a clause, because some are also nouns: "oil change", "business plan". */
const ARRANGING_VERB = new RegExp(
  '(?:^|[,:|]|\\b(?:to|and|please) )\\s*(?:cancel|confirm|(?:re)?book|reserve|reschedule|' +
    'rearrange|postpone|move|change|decline|skip|prep(?:are)?|plan)\\s+$',
);

export const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
export const WEEKDAY = `(?:${FULL_WEEKDAY}|mon|tues?|weds?|thurs?|thu|fri|sat|sun)`;
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:tember|t)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const ORDINAL_DAY = '(?:[12]\\d|3[01]|[1-9])(?:st|nd|rd|th)';
export const DAY_PART = '(?:morning|lunchtime|afternoon|evening|night)';
export const NUMBER_WORD = `(?:${NUMBER_WORDS.join('|')})`;
export const HOUR = `(?:1[0-2]|[1-9]|${NUMBER_WORD})`;
export const NUMBER = `(?:[1-9]\\d{0,2}|${NUMBER_WORD}|(?:a )?couple of)`;
export const CALENDAR_UNIT = `(?:${Object.keys(UNIT_OFFSETS).join('|')})`;
export const CALENDAR_OFFSET = `(?:${NUMBER}|a) ${CALENDAR_UNIT}s?`;

/** The first number in `text`, in digits or as a word. Without one, as in "a week", it is 1. */
export function parseNumber(text: string): number {
  const [word = 'one'] =
    new RegExp(`\\d+(?:\\.\\d+)?|\\b${NUMBER_WORD}\\b|couple`).exec(text) ?? [];
  if (word === 'couple') return 2;
  return NUMBER_WORDS.includes(word) ? NUMBER_WORDS.indexOf(word) + 1 : Number(word);
}

/** Whether a number after `text` may be a price: "Sell shares at 1500". */
export function hasPriceVerb(text: string): boolean {
  return /\b(?:sell|price|bid|cap)\b/.test(text);
}

/** Whether a date or time between `text` and a noun describes that noun: "Cancel 3pm meeting". */
export function introducesAttribute(text: string): boolean {
  return /'s\s+$/.test(text) || ARRANGING_VERB.test(text);
}

export function parseWeekday(name: string): Weekday {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3));
}

/** 1–12. */
export function parseMonth(name: string): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1;
}

/** Parses "3 weeks" or "a fortnight". A `factor` of -1 gives an offset into the past. */
export function parseCalendarOffset(text: string, factor = 1): CalendarOffset {
  const [, unit] = Object.entries(UNIT_OFFSETS).find(([name]) => text.includes(name)) ?? [];
  const { months, days } = unit ?? UNIT_OFFSETS.day;
  const count = factor * parseNumber(text);
  return { months: count * months, days: count * days };
}

export function addOffset(date: LocalDate, { months, days }: CalendarOffset): LocalDate {
  return addDays(addMonths(date, months), days);
}
