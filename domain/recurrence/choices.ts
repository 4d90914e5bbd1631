import { getPatternKey, isPatternDate } from './anchor';
import { createRule, formatRule, parseRule, type RuleFrequency, type Rule } from './rule';
import {
  countDaysInMonth,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getFirstWeekday,
  getMonthOfYear,
  getWeekday,
  type LocalDate,
  type Weekday,
  type WeekStart,
} from '../dates/localDate';
import { SHORTEST_MONTH_LENGTH } from '../dates/units';

/** How a monthly or yearly repeat derives its day from the start date. */
type DayPattern = 'dayOfMonth' | 'lastDay' | 'nthWeekday' | 'lastWeekday';

/** What the repeat picker edits. At most one of `until` and `count` is set. */
export type RepeatChoices = {
  frequency: RuleFrequency;
  interval: number;
  /** For a weekly repeat. Empty means the weekday of the start date. */
  weekdays: readonly Weekday[];
  dayPattern: DayPattern;
  until: LocalDate | null;
  count: number | null;
};

export const WORKING_WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5];

const LONGEST_MONTH_LENGTH = 31;
const LAST_POSITION = -1;

export function createChoices(
  frequency: RuleFrequency,
  choices: Partial<RepeatChoices> = {},
): RepeatChoices {
  const ends = { until: null, count: null };
  return { interval: 1, weekdays: [], dayPattern: 'dayOfMonth', ...ends, ...choices, frequency };
}

/** The patterns that `start` satisfies and that give distinct rules. */
export function listDayPatterns(frequency: RuleFrequency, start: LocalDate): DayPattern[] {
  const day = getDayOfMonth(start);
  const remainingDays = countDaysInMonth(start) - day;
  const patterns: DayPattern[] = ['dayOfMonth'];
  if (frequency === 'DAILY' || frequency === 'WEEKLY') return patterns;
  if (frequency === 'MONTHLY' && remainingDays === 0 && day < LONGEST_MONTH_LENGTH) {
    patterns.push('lastDay');
  }
  if (day <= SHORTEST_MONTH_LENGTH) patterns.push('nthWeekday');
  if (remainingDays < DAYS_PER_WEEK) patterns.push('lastWeekday');
  return patterns;
}

/** RFC 5545 skips a month that lacks `day`. "The last of the 28th to `day`" clamps instead. */
export function buildClampedDayParts(day: number): Pick<Rule, 'byMonthDay' | 'bySetPos'> {
  if (day <= SHORTEST_MONTH_LENGTH) return { byMonthDay: [], bySetPos: [] };
  if (day === LONGEST_MONTH_LENGTH) return { byMonthDay: [LAST_POSITION], bySetPos: [] };
  const length = day - SHORTEST_MONTH_LENGTH + 1;
  const byMonthDay = Array.from({ length }, (_, index) => SHORTEST_MONTH_LENGTH + index);
  return { byMonthDay, bySetPos: [LAST_POSITION] };
}

/** Several days of each month. The latest clamps, if all the others precede the 28th. */
export function buildDayListParts(days: readonly number[]): Pick<Rule, 'byMonthDay' | 'bySetPos'> {
  const earlyDays = days.filter((day) => day > 0 && day < SHORTEST_MONTH_LENGTH);
  const { byMonthDay, bySetPos } = buildClampedDayParts(Math.max(...days));
  if (byMonthDay.length === 0 || earlyDays.length < days.length - 1) {
    return { byMonthDay: [...days], bySetPos: [] };
  }
  const earlyPositions = bySetPos.length > 0 ? earlyDays.map((_, index) => index + 1) : [];
  return { byMonthDay: [...earlyDays, ...byMonthDay], bySetPos: [...earlyPositions, ...bySetPos] };
}

function buildDayParts({ frequency, dayPattern }: RepeatChoices, start: LocalDate): Partial<Rule> {
  const day = getDayOfMonth(start);
  const weekday = getWeekday(start);
  const byMonth = frequency === 'YEARLY' ? [getMonthOfYear(start)] : [];
  switch (dayPattern) {
    case 'nthWeekday':
      return { byMonth, byDay: [{ weekday, ordinal: Math.ceil(day / DAYS_PER_WEEK) }] };
    case 'lastWeekday':
      return { byMonth, byDay: [{ weekday, ordinal: LAST_POSITION }] };
    case 'lastDay':
      return { byMonth, byMonthDay: [LAST_POSITION] };
    case 'dayOfMonth':
      if (frequency === 'MONTHLY') return buildClampedDayParts(day);
      return start.endsWith('-02-29') ? { byMonth, byMonthDay: [LAST_POSITION] } : {};
  }
}

function toRule(choices: RepeatChoices, start: LocalDate, firstWeekday: Weekday): Rule {
  const { frequency, interval, until, count } = choices;
  const rule = createRule(frequency, { interval, until, count });
  if (frequency === 'DAILY') return rule;
  if (frequency !== 'WEEKLY') return { ...rule, ...buildDayParts(choices, start) };

  const byDay = [...choices.weekdays].sort().map((weekday) => ({ weekday, ordinal: 0 }));
  // WKST changes the dates only when weeks are skipped.
  return interval > 1 && byDay.length > 0 ? { ...rule, byDay, firstWeekday } : { ...rule, byDay };
}

/** The RRULE for `choices`. A day that a shorter month lacks clamps to that month's end. */
export function buildRule(choices: RepeatChoices, start: LocalDate, weekStart: WeekStart): string {
  return formatRule(toRule(choices, start, getFirstWeekday(weekStart)));
}

/** The inverse of `buildRule`. Returns null for a rule that the picker cannot express. */
export function parseChoices(rrule: string, start: LocalDate): RepeatChoices | null {
  const rule = parseRule(rrule);
  if (!rule) return null;

  const { frequency, interval, until, count } = rule;
  const weekdays = frequency === 'WEEKLY' ? rule.byDay.map(({ weekday }) => weekday) : [];
  const expected = getPatternKey(rrule, start);
  const choices = listDayPatterns(frequency, start)
    .map((dayPattern) => ({ frequency, interval, weekdays, dayPattern, until, count }))
    .find((candidate) => getPatternKey(buildRule(candidate, start, 'sun'), start) === expected);
  return choices ?? null;
}

const FALLBACK_PATTERNS: Record<DayPattern, DayPattern> = {
  dayOfMonth: 'dayOfMonth',
  lastDay: 'dayOfMonth',
  nthWeekday: 'lastWeekday',
  lastWeekday: 'nthWeekday',
};

/** One date for each day of the month, apart from the last, that the end of February can stand for. */
const CLAMPED_DATES = ['2000-01-30', '2000-02-29'];

/** As `parseChoices`, for a `start` that is clamped, such as 28 February for the 30th. */
function parseClampedChoices(rrule: string, start: LocalDate): RepeatChoices | null {
  if (!isPatternDate(rrule, start, start)) return null;
  return CLAMPED_DATES.map((date) => parseChoices(rrule, date)).find(Boolean) ?? null;
}

/**
 * The rule for a series whose start moves to `nextStart`: "every Tuesday" moved to a Wednesday
 * becomes "every Wednesday". A rule with several weekdays, or beyond the picker, is unchanged.
 */
export function moveRule(rrule: string, start: LocalDate, nextStart: LocalDate): string {
  const rule = parseRule(rrule);
  const choices = parseChoices(rrule, start) ?? parseClampedChoices(rrule, start);
  if (!rule || !choices || start === nextStart) return rrule;

  const followsStart = choices.weekdays.length === 1 && choices.weekdays[0] === getWeekday(start);
  const weekdays = followsStart ? [getWeekday(nextStart)] : choices.weekdays;
  const dayPattern = listDayPatterns(choices.frequency, nextStart).includes(choices.dayPattern)
    ? choices.dayPattern
    : FALLBACK_PATTERNS[choices.dayPattern];
  return formatRule(toRule({ ...choices, weekdays, dayPattern }, nextStart, rule.firstWeekday));
}

/** The common repeats for `start`, from the most frequent to the least. */
export function listPresets(start: LocalDate): RepeatChoices[] {
  return [
    createChoices('DAILY'),
    createChoices('WEEKLY', { weekdays: WORKING_WEEKDAYS }),
    createChoices('WEEKLY'),
    createChoices('WEEKLY', { interval: 2 }),
    ...listDayPatterns('MONTHLY', start).map((dayPattern) =>
      createChoices('MONTHLY', { dayPattern }),
    ),
    createChoices('YEARLY'),
  ];
}
