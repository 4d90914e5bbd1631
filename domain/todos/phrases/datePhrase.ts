import { casual, GB } from 'chrono-node/en';

import { AT_END, BEFORE_PHRASE, compilePhrase } from './PhraseScanner';
import { resolveInstant, toLocalDate } from '../../dates/instant';
import {
  addMonths,
  getDayOfMonth,
  listDates,
  type LocalDate,
  type WeekStart,
} from '../../dates/localDate';
import { getNextWeekStart } from '../schedule';

/** `isDayFirst` says whether 3/4 is 3 April. */
export type DateContext = { today: LocalDate; weekStart: WeekStart; isDayFirst: boolean };

export const ORDINAL_DAY = '(?:[12]\\d|3[01]|[1-9])(?:st|nd|rd|th)';

const WEEKDAY_NAME = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
/** Omits "wed", "sat" and "sun", which are also ordinary words. */
const UNAMBIGUOUS_WEEKDAY = `(?:${WEEKDAY_NAME}|mon|tues?|thu|thurs?|fri)`;
export const WEEKDAY = `(?:${UNAMBIGUOUS_WEEKDAY}|wed|sat|sun)`;

const UNAMBIGUOUS_MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const MONTH = `(?:${UNAMBIGUOUS_MONTH}|may)`;
const DAY = `(?:${ORDINAL_DAY}|\\d{1,2})`;
const OPTIONAL_YEAR = '(?:,? 20\\d\\d)?';
export const DAY_OF_YEAR = `(?:${DAY} (?:of )?${MONTH}|${MONTH} ${DAY})`;

const PREPOSITION = '(?:(?:due |starting )?(?:on|by|from)|due|before|starting)';
export const QUANTITY = '(?:\\d{1,3}|an?|one|two|three|four|five|six|seven|eight|nine|ten)';

const UNAMBIGUOUS_DATES = [
  '(?:the )?day after tomorrow|today|tonight|tomorrow|tmrw?',
  `(?:this|next) (?:${WEEKDAY}|weekend)`,
  `${WEEKDAY} next week|next (?:week|month|year)`,
  `in ${QUANTITY} (?:day|week|month|year)s?`,
  `(?:the )?(?:${DAY} (?:of )?${UNAMBIGUOUS_MONTH}|${ORDINAL_DAY} (?:of )?may)${OPTIONAL_YEAR}`,
  `${UNAMBIGUOUS_MONTH} ${ORDINAL_DAY}${OPTIONAL_YEAR}`,
  '20\\d\\d-\\d\\d-\\d\\d|\\d{1,2}[/.]\\d{1,2}[/.]20\\d\\d',
].join('|');

/**
 * An allowlist of phrases. chrono-node alone would also read "sun" in "Buy sun cream" and "3/4" in
 * "Order 3/4 inch hose", so it receives only the phrase that this pattern found.
 */
export const DATE_PATTERN = compilePhrase(
  `(?:${PREPOSITION} |for )?(?:${UNAMBIGUOUS_DATES})`,
  `${PREPOSITION} (?:${UNAMBIGUOUS_WEEKDAY}|${DAY_OF_YEAR}${OPTIONAL_YEAR})`,
  `(?:for )?(?:${UNAMBIGUOUS_WEEKDAY}|${DAY_OF_YEAR}${OPTIONAL_YEAR})${AT_END}`,
  `(?:on|by|due) (?:${WEEKDAY}|the ${ORDINAL_DAY}|\\d{1,2}/\\d{1,2}(?:/\\d\\d)?)${AT_END}`,
  `(?:(?:at|by|before) )?(?:the )?end of (?:the )?month${AT_END}`,
  `${WEEKDAY}${BEFORE_PHRASE}`,
);

/** The first date from `today` on that falls on `day` of its month. */
function findDayOfMonth(day: number, today: LocalDate): LocalDate | null {
  const dates = listDates({ start: today, end: addMonths(today, 2) });
  return dates.find((date) => getDayOfMonth(date) === day) ?? null;
}

/** Returns null for a date that does not exist, such as "31 february". */
export function parseDatePhrase(phrase: string, context: DateContext): LocalDate | null {
  const { today, weekStart, isDayFirst } = context;
  const namesWeekday = new RegExp(`\\b${WEEKDAY}\\b`).test(phrase);
  if (phrase.endsWith('next week') && !namesWeekday) return getNextWeekStart(today, weekStart);

  const bareDay = /the (\d+)\w\w$/.exec(phrase)?.[1];
  if (bareDay) return findDayOfMonth(Number(bareDay), today);

  // The day-first parser reads "march 21" as March 2021, so it gets numeric dates only.
  const parser = isDayFirst && /\d[/.]\d/.test(phrase) ? GB : casual;
  const reference = new Date(resolveInstant(today, '09:00'));
  const date = parser.parseDate(phrase, reference, { forwardDate: true });
  return date && toLocalDate(date.toISOString());
}
