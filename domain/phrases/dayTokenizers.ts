import { CHRONO_DAY_TOKENIZERS } from './chronoTokenizers';
import {
  AFTER_TOKEN,
  BEFORE_TOKEN,
  createAmbiguousTokenizer,
  createTokenizer,
  TOKEN_MASK,
  type DayParts,
  type ScheduleContext,
  type Tokenizer,
} from './tokens';
import {
  addOffset,
  CALENDAR_OFFSET,
  MONTH,
  NUMBER,
  ORDINAL_DAY,
  parseCalendarOffset,
  parseMonth,
  parseNumber,
  parseWeekday,
  WEEKDAY,
} from './vocabulary';
import {
  addDays,
  buildDate,
  DAYS_PER_WEEK,
  getLatestDate,
  getMonthOfYear,
  getMonthRange,
  getWeekday,
  getWeekRange,
  getYear,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';

const FRIDAY = 5;

const RELATIVE_PERIOD = '(?:next (?:week|month|year)|(?:the )?(?:week|month) after next)';

/** The same day as `today` in the week, month or year that `text` names. */
function shiftToPeriod(text: string, today: LocalDate): LocalDate {
  if (!text.includes('next')) return today;
  return addOffset(today, parseCalendarOffset(text, text.includes('after') ? 2 : 1));
}

function parsePeriodRange(text: string, { today, weekStart }: ScheduleContext): DateRange {
  const [monthName] = new RegExp(`\\b${MONTH}\\b`).exec(text) ?? [];
  if (monthName) {
    const month = parseMonth(monthName);
    const year = getYear(today) + (month < getMonthOfYear(today) ? 1 : 0);
    return getMonthRange(buildDate(year, month, 1));
  }

  const date = shiftToPeriod(text, today);
  if (text.includes('week')) return getWeekRange(date, weekStart);
  if (text.includes('month')) return getMonthRange(date);
  return { start: buildDate(getYear(date), 1, 1), end: buildDate(getYear(date), 12, 31) };
}

/** A week ends on its Friday, unless that has passed. */
function parsePeriodEnd(text: string, context: ScheduleContext): LocalDate {
  const { start, end } = parsePeriodRange(text, context);
  const friday = addDays(start, FRIDAY - getWeekday(start));
  return text.includes('week') && friday >= context.today ? friday : end;
}

function parseDefaultDate(text: string, context: ScheduleContext): LocalDate | null {
  if (text.startsWith('this')) return parsePeriodEnd(text, context);
  if (text.includes('week')) return parsePeriodRange(text, context).start;
  return text.includes('next') ? shiftToPeriod(text, context.today) : null;
}

function parsePeriod(text: string, context: ScheduleContext): DayParts {
  const defaultDate = parseDefaultDate(text, context);
  return { period: { ...parsePeriodRange(text, context), defaultDate } };
}

function parseWeekend(text: string, { today }: ScheduleContext): DayParts {
  const end = addDays(getWeekRange(today, 'mon').end, text.includes('next') ? DAYS_PER_WEEK : 0);
  const start = addDays(end, -1);
  return { period: { start, end, defaultDate: getLatestDate(start, today) } };
}

function parsePeriodStart(text: string, context: ScheduleContext): DayParts {
  const { start } = parsePeriodRange(text, context);
  return text.includes('next') ? { date: start } : { month: getMonthOfYear(start), dayOfMonth: 1 };
}

function parseOffset(text: string): DayParts {
  return { offset: parseCalendarOffset(text, text.endsWith('before') ? -1 : 1) };
}

function getPeriodName(text: string): string {
  return text.replace(/.* of /, '');
}

export const DAY_TOKENIZERS: readonly Tokenizer[] = [
  // chrono does not know these, or reads them without regard to the week start.
  createAmbiguousTokenizer(
    [
      `(?:end|last day) of (?:(?:the |this |next )?(?:week|month|year)|${MONTH})`,
      '(?:month|year)[-\\s]end',
    ],
    (match, context) => ({
      date: parsePeriodEnd(getPeriodName(match), context),
      isMonthEnd: !match.includes('week'),
    }),
  ),
  createAmbiguousTokenizer(
    [`(?:start|beginning|first(?: day)?) of (?:${RELATIVE_PERIOD}|${MONTH})`],
    (match, context) => parsePeriodStart(getPeriodName(match), context),
  ),
  createTokenizer(['this (?:week|month)', RELATIVE_PERIOD], parsePeriod),
  createTokenizer(['(?:this|next|(?:at|on|over) the) weekend'], parseWeekend),
  createTokenizer(
    [`(?:with)?in ${CALENDAR_OFFSET}(?:'?s? time)?`, `${CALENDAR_OFFSET} from now`],
    parseOffset,
  ),
  createTokenizer(['tomorow', 'tommorr?ow', 'tmw', 'tmro'], (_match, { today }) => ({
    date: addDays(today, 1),
  })),

  ...CHRONO_DAY_TOKENIZERS,
  createAmbiguousTokenizer([WEEKDAY], (match) => ({ weekday: parseWeekday(match) })),

  // These have a meaning only beside a date or a preposition.
  createTokenizer(
    [
      `(?:${CALENDAR_OFFSET}|(?:the )?(?:day|week)) (?:after|before)${BEFORE_TOKEN}`,
      `${CALENDAR_OFFSET} from${BEFORE_TOKEN}`,
      `(?:${NUMBER}|a) (?:week|fortnight)s?(?: on)?${BEFORE_TOKEN}`,
    ],
    parseOffset,
  ),
  createAmbiguousTokenizer([`${AFTER_TOKEN}week`], parseOffset),
  createAmbiguousTokenizer(
    [
      `(?:(?<=\\b(?:the|on|by|due|until|from) )|${AFTER_TOKEN})${ORDINAL_DAY}(?: of the month)?`,
      `${ORDINAL_DAY}(?= of ${TOKEN_MASK})`,
      // After a possessive, it is a birthday: "Mum's 30th at 7pm".
      `(?<!(?:s|\\bmy|\\bour|\\bher) )${ORDINAL_DAY}(?=,? (?:at \\d|@\\s*\\d|[\\d:.]+[ap]m))`,
    ],
    (match) => ({ dayOfMonth: parseNumber(match) }),
  ),
  createAmbiguousTokenizer([`(?<=\\b(?:in|during|from|starting) )${MONTH}`], parsePeriod),
];
