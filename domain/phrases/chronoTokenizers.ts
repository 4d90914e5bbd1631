import { casual, Chrono, GB, type ParsedResult } from 'chrono-node/en';

import type {
  ClockTime,
  DayParts,
  ScheduleContext,
  ScheduleParts,
  Token,
  Tokenizer,
} from './tokens';
import { MONTH, ORDINAL_DAY, WEEKDAY } from './vocabulary';
import { resolveInstant } from '../dates/instant';
import { buildDate, type LocalDate } from '../dates/localDate';
import { MINUTES_PER_HOUR } from '../dates/localTime';

// Without refiners, chrono returns each date and time separately. Its own merging would hide a
// contradiction such as a wrong weekday, and reads "from 10 May until 20 May" as 10:00 on 20 May.
const MONTH_FIRST_PARSER = new Chrono({ parsers: casual.parsers, refiners: [] });

/** For numeric dates only, because it reads "Jan 22" as January 2022. */
const DAY_FIRST_PARSER = new Chrono({ parsers: GB.parsers, refiners: [] });

const MERIDIEM = /\d\s*[ap]\.?m/;

const BEFORE_END_DATE = `(?=\\s+(?:until|till?|to|through)\\s+\\d\\w*\\s+(?:of\\s+)?${MONTH})`;

/** chrono takes the last number of these times for a day: "9:15 until 18 Dec", "at 9 Dec 18". */
const DAY_LIKE_TIME = new RegExp(
  [
    '\\b\\d\\d?[:.]\\d\\d\\b',
    `(?<=\\b(?:at|by|around)\\s+|@\\s*)\\d\\d?${BEFORE_END_DATE}`,
    `\\b\\d\\d?\\s*(?:[-–]|to)\\s*\\d\\d?${BEFORE_END_DATE}`,
    `(?<=\\bat\\s+|@\\s*)\\d\\d?(?=\\s+${MONTH}\\s+(?:${ORDINAL_DAY}|\\d\\d?\\b(?![:.]\\d)))`,
  ].join('|'),
  'g',
);

type ParsedComponents = ParsedResult['start'];

type ResultFilter = {
  /** Selects the results of one kind, and the part of a result's text that becomes the token. */
  pattern: RegExp;
  /** Returns null to discard the result. */
  getParts: (result: ParsedResult, match: string) => ScheduleParts | null;
  isAmbiguous: (match: string) => boolean;
  followsLocale?: boolean;
  /** Matches text that is hidden from chrono. */
  maskPattern?: RegExp;
};

/** Keeps the longest of any tokens that overlap. */
function removeOverlaps(tokens: readonly Token[]): Token[] {
  const getLength = (token: Token) => token.end - token.start;
  const kept: Token[] = [];
  for (const token of [...tokens].sort((left, right) => getLength(right) - getLength(left))) {
    if (kept.every(({ start, end }) => end <= token.start || start >= token.end)) kept.push(token);
  }
  return kept;
}

function getReferenceDate({ today, currentTime = '12:00' }: ScheduleContext): Date {
  return new Date(resolveInstant(today, currentTime));
}

function createChronoTokenizer(filter: ResultFilter): Tokenizer {
  function toTokens(result: ParsedResult): Token[] {
    const match = filter.pattern.exec(result.text);
    const parts = match && filter.getParts(result, match[0]);
    if (!match || !parts) return [];
    const start = result.index + match.index;
    const end = start + match[0].length;
    return [{ start, end, parts, isAmbiguous: filter.isAmbiguous(match[0]) }];
  }

  return (text, context) => {
    const parser =
      filter.followsLocale && context.isDayFirst ? DAY_FIRST_PARSER : MONTH_FIRST_PARSER;
    const maskedText = filter.maskPattern
      ? text.replace(filter.maskPattern, (match) => '|'.repeat(match.length))
      : text;
    return removeOverlaps(parser.parse(maskedText, getReferenceDate(context)).flatMap(toTokens));
  };
}

/** The result may not exist, as with "31 February 2027". */
function getDate(components: ParsedComponents): LocalDate {
  return buildDate(
    components.get('year') ?? 0,
    components.get('month') ?? 0,
    components.get('day') ?? 0,
  );
}

function getDayParts(components: ParsedComponents, hasYear: boolean): DayParts {
  if (hasYear) return { date: getDate(components) };
  return { month: components.get('month') ?? 1, dayOfMonth: components.get('day') ?? 1 };
}

function getMinuteOfDay(components: ParsedComponents): number {
  return (components.get('hour') ?? 0) * MINUTES_PER_HOUR + (components.get('minute') ?? 0);
}

/** `text` starts with the hour as it was typed. A leading zero implies the 24-hour clock. */
function getClockTime(components: ParsedComponents, text: string): ClockTime {
  const isTwelveHour = /^(?:[1-9]|1[0-2])(?!\d)/.test(text) && !MERIDIEM.test(text);
  return { minuteOfDay: getMinuteOfDay(components), isTwelveHour };
}

const tokenizeNumericDates = createChronoTokenizer({
  pattern:
    /^(?:\d\d?\/\d\d?(?:\/(?:20)?\d\d)?|\d\d?[.-]\d\d?[.-]20\d\d|20\d\d[/.-]\d\d?[/.-]\d\d?)$/,
  getParts: ({ start }) => getDayParts(start, start.isCertain('year')),
  isAmbiguous: (match) => !/20\d\d/.test(match),
  followsLocale: true,
});

const tokenizeNamedDates = createChronoTokenizer({
  // Omits a final number that chrono takes for a two-digit year: "22 Jan 10-11am".
  pattern: new RegExp(
    `\\b${MONTH}\\b\\W+(?:the )?\\w+(?:\\s*(?:[-–]|to)\\s*\\w+)?(?:\\W+20\\d\\d)?(?<=^${MONTH}.*)|` +
      `\\b(?!on\\b)\\w.*?${MONTH}\\b(?:\\W+20\\d\\d)?`,
  ),
  getParts: ({ start, end }, match) => {
    if (!start.isCertain('day')) return null;
    const hasYear = /20\d\d/.test(match);
    return { ...getDayParts(start, hasYear), ...(end && { until: getDayParts(end, hasYear) }) };
  },
  isAmbiguous: (match) => /^\d+ ma[ry]$|^\D+\d\d?$/.test(match),
  maskPattern: DAY_LIKE_TIME,
});

const tokenizeCasualDays = createChronoTokenizer({
  pattern: new RegExp(
    `^(?:today|(?:(?:the )?day after )?tomorrow|tmrw?)$|\\bnext\\s+${WEEKDAY}\\b`,
  ),
  getParts: ({ start }) => ({ date: getDate(start) }),
  isAmbiguous: () => false,
});

const tokenizeDelays = createChronoTokenizer({
  pattern: /^in\s.*(?:hour|hr|\dh|minute|min)s?$|^.*(?:hour|minute|min)s? from now$/,
  getParts: ({ start }) => ({
    date: getDate(start),
    time: { minuteOfDay: getMinuteOfDay(start), isTwelveHour: false },
  }),
  isAmbiguous: () => true,
});

export const tokenizeClockTimes = createChronoTokenizer({
  pattern: /(?:between\s+)?\d.*/,
  getParts: ({ start, end, text }, match) => {
    const hasClockSyntax = MERIDIEM.test(text) || /\d:\d|clock|^(?:at|between)\s.*\d$/.test(text);
    const isRange = end && text.startsWith('from');
    if (!start.isCertain('hour') || start.isCertain('day')) return null;
    if (!hasClockSyntax && !isRange) return null;

    const time = getClockTime(start, match.replace(/^\D+/, ''));
    const endText = match.replace(/^.*[^\d:.](?=\d)/, '');
    return end ? { time, endTime: getClockTime(end, endText) } : { time };
  },
  isAmbiguous: (match) => !MERIDIEM.test(match) && !match.includes('clock'),
});

export const CHRONO_DAY_TOKENIZERS: readonly Tokenizer[] = [
  tokenizeNumericDates,
  tokenizeNamedDates,
  tokenizeCasualDays,
  tokenizeDelays,
];
