import type { CalendarOffset } from './vocabulary';
import type { DateRange, LocalDate, Weekday, WeekStart } from '../dates/localDate';
import type { LocalTime } from '../dates/localTime';
import type { Rule } from '../recurrence/rule';
import type { TextSpan } from '../text/search';

export type ScheduleContext = {
  today: LocalDate;
  weekStart: WeekStart;
  /** Whether 3/4 is 3 April. */
  isDayFirst: boolean;
  /** Whether 6:30 is always 06:30, as in another app's export. Otherwise it may be 18:30. */
  is24HourClock?: boolean;
  /** Whether "Friday at midnight" is 00:00 on Saturday, as for an event. Otherwise it is 23:59. */
  isMidnightNextDay?: boolean;
  /** A time before this one, typed without a date, means tomorrow. */
  currentTime?: LocalTime;
  /** The date for a time or repeat typed without one. Defaults to today. */
  defaultDate?: LocalDate | null;
};

/** `isTwelveHour` marks a time such as "at 8", which could be in either half of the day. */
export type ClockTime = { minuteOfDay: number; isTwelveHour: boolean };

/** Constraints on one date. All that are present must hold. */
export type DayParts = {
  date?: LocalDate;
  /** `date` was named as the end of its month, so a repeat from it stays on the last day. */
  isMonthEnd?: boolean;
  /** 1–12. */
  month?: number;
  dayOfMonth?: number;
  weekday?: Weekday;
  /** "Next week" or "in March". `defaultDate` applies when no other part selects a day of it. */
  period?: DateRange & { defaultDate: LocalDate | null };
  /** Added to the date that the other parts select: "a week from Friday". */
  offset?: CalendarOffset;
};

/** What a token states about a schedule. */
export type ScheduleParts = DayParts & {
  time?: ClockTime;
  endTime?: ClockTime;
  /** A word such as "morning". */
  dayPart?: string;
  durationMinutes?: number;
  rule?: Rule;
  /** The weekdays of a rule that another token states: "Mon, Wed at 6am every week". */
  includedWeekdays?: readonly Weekday[];
  excludedWeekdays?: readonly Weekday[];
  isFromCompletion?: boolean;
  /** The day is where a repeat starts ("from Monday"), and need not be one of its dates. */
  isLowerBound?: boolean;
  until?: DayParts;
  /** "For 3 weeks". */
  length?: CalendarOffset;
  /** "5 times". */
  count?: number;
  /** The words are about time, but no schedule expresses them: "every 3 workdays". */
  isUnsupported?: boolean;
};

export type Token = TextSpan & {
  parts: ScheduleParts;
  /** The words also have an ordinary meaning, as in "Sunday roast" or "look at 3 flats". */
  isAmbiguous: boolean;
};

/** Gets lowercase text in which the tokens of earlier tokenizers are replaced by `TOKEN_MASK`. */
export type Tokenizer = (text: string, context: ScheduleContext) => Token[];

export const TOKEN_MASK = '\uFFFC';

/** Lookarounds that require a token of an earlier tokenizer directly before or after a match. */
export const AFTER_TOKEN = `(?<=${TOKEN_MASK},? )`;
export const BEFORE_TOKEN = `(?= ${TOKEN_MASK})`;

type MatchParser = (match: string, context: ScheduleContext) => ScheduleParts;

/** Each of the regular expression `sources` matches whole words. A space stands for any whitespace. */
export function createTokenizer(sources: readonly string[], parseMatch: MatchParser): Tokenizer {
  const source = sources.join('|').replaceAll(' ', '(?:\\s+)');
  const pattern = new RegExp(`(?<![\\w'])(?:${source})(?![\\w'])`, 'g');
  return (text, context) =>
    Array.from(text.matchAll(pattern), ({ 0: match, index }) => ({
      start: index,
      end: index + match.length,
      parts: parseMatch(match.replace(/\s+/g, ' '), context),
      isAmbiguous: false,
    }));
}

export function createAmbiguousTokenizer(
  sources: readonly string[],
  parseMatch: MatchParser,
): Tokenizer {
  const tokenize = createTokenizer(sources, parseMatch);
  return (text, context) =>
    tokenize(text, context).map((token) => ({ ...token, isAmbiguous: true }));
}

export function hasDay(parts: DayParts): boolean {
  return (
    (parts.date ?? parts.dayOfMonth ?? parts.weekday ?? parts.period ?? parts.offset) !== undefined
  );
}

/** Whether `parts` select a day, by a date or by a repeat. */
export function statesDay(parts: ScheduleParts): boolean {
  return hasDay(parts) || parts.rule !== undefined;
}
