import { resolveDay } from './resolveDay';
import { resolveTime } from './resolveTime';
import { hasDay, type ScheduleContext, type ScheduleParts } from './tokens';
import { addOffset } from './vocabulary';
import {
  addDays,
  getLatestDate,
  getMonthOfYear,
  listWeekdays,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import {
  fromMinuteOfDay,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalTime,
} from '../dates/localTime';
import { buildRule, createChoices } from '../recurrence/choices';
import { findNextOccurrenceDate } from '../recurrence/expand';
import { formatRule, type Rule } from '../recurrence/rule';

export type Schedule = {
  /** For a repeat, its first date. */
  date: LocalDate;
  /** The last day of a range such as "10–12 May". The end of a repeat is in its rule. */
  endDate: LocalDate | null;
  time: LocalTime | null;
  /** At most a day. It may extend past midnight. */
  durationMinutes: number | null;
  rrule: string | null;
  isFromCompletion: boolean;
};

const FEBRUARY = 2;
const LAST_DAY_OF_MONTH = -1;

function namesDays(rule: Rule): boolean {
  return rule.byDay.length > 0 || rule.byMonthDay.length > 0;
}

function isEveryDay(rule?: Rule): boolean {
  return rule?.frequency === 'DAILY' && rule.interval === 1;
}

function findFirstOccurrence(rule: Rule, date: LocalDate): LocalDate | null {
  if (!namesDays(rule)) return date;
  const dayBefore = addDays(date, -1);
  return findNextOccurrenceDate(formatRule({ ...rule, interval: 1 }), dayBefore, dayBefore);
}

/** The week or month that bounds a repeat: "every day next week". */
function getRepeatPeriod({ rule, period, weekday, dayOfMonth, date }: ScheduleParts) {
  return rule && (weekday ?? dayOfMonth ?? date) === undefined ? period : undefined;
}

/** The period with which a repeat ends, unless it only says when the repeat starts. */
function getEndPeriod(parts: ScheduleParts) {
  const { isLowerBound, rule } = parts;
  return isLowerBound || rule?.frequency === 'YEARLY' ? undefined : getRepeatPeriod(parts);
}

/** A repeat from "2 days before Friday" counts from a Friday that is at least 2 days from `today`. */
function getSearchStart({ rule, offset }: ScheduleParts, today: LocalDate): LocalDate {
  if (!rule || !offset) return today;
  return getLatestDate(today, addOffset(today, { months: -offset.months, days: -offset.days }));
}

/** `earliestDate` is today, or tomorrow if the time has passed. */
function resolveFirstDate(
  parts: ScheduleParts,
  earliestDate: LocalDate,
  { today, defaultDate }: ScheduleContext,
): LocalDate | null {
  const { rule, isLowerBound } = parts;
  const period = getRepeatPeriod(parts);
  if (rule && period) return findFirstOccurrence(rule, getLatestDate(period.start, earliestDate));

  if (!hasDay(parts)) {
    const impliedDate = defaultDate && defaultDate !== today ? defaultDate : earliestDate;
    return rule ? findFirstOccurrence(rule, impliedDate) : impliedDate;
  }

  const isWeekdayAlone = parts.dayOfMonth === undefined && parts.offset === undefined;
  const date = resolveDay(parts, isWeekdayAlone ? earliestDate : getSearchStart(parts, today));
  if (!date || !rule) return date;
  const firstOccurrence = findFirstOccurrence(rule, date);
  return isLowerBound || firstOccurrence === date ? firstOccurrence : null;
}

/** Each end that `parts` state, as a date, or as null if it cannot be resolved. */
function listEndDates(parts: ScheduleParts, firstDate: LocalDate): (LocalDate | null)[] {
  const { until, length } = parts;
  return [
    until && resolveDay(until, firstDate),
    length && addDays(addOffset(firstDate, length), -1),
    getEndPeriod(parts)?.end,
  ].filter((date) => date !== undefined);
}

/** Whether `parts` name the days of a repeat, or both the first and the last day of a range. */
function namesLaterDays(parts: ScheduleParts, firstDate: LocalDate): boolean {
  const { rule, length } = parts;
  const namesLastDay = !length && listEndDates(parts, firstDate).length > 0;
  return rule ? namesDays(rule) || (hasDay(parts) && namesLastDay) : namesLastDay;
}

/** A rule that takes its day from `firstDate` is built as the picker would, to clamp at month ends. */
function formatRepeat(rule: Rule, firstDate: LocalDate, weekStart: WeekStart): string {
  if (namesDays(rule)) return formatRule(rule);
  const { frequency, interval, until, count } = rule;
  return buildRule(createChoices(frequency, { interval, until, count }), firstDate, weekStart);
}

/** Only a rule that repeats each day, or by weeks on no named day, can take a list of weekdays. */
function applyInclusions(parts: ScheduleParts): ScheduleParts {
  const { rule, includedWeekdays } = parts;
  if (!includedWeekdays) return parts;

  const takesWeekdays = rule?.frequency === 'WEEKLY' ? !namesDays(rule) : isEveryDay(rule);
  if (!rule || !takesWeekdays) return { ...parts, isUnsupported: true };
  const byDay = includedWeekdays.map((weekday) => ({ weekday, ordinal: 0 }));
  return { ...parts, rule: { ...rule, frequency: 'WEEKLY', byDay } };
}

/** Only a rule that repeats each day, or on named weekdays, can leave some out. */
function applyExclusions(parts: ScheduleParts): ScheduleParts {
  const { rule, excludedWeekdays } = parts;
  if (!excludedWeekdays) return parts;

  const namedWeekdays = rule?.frequency === 'WEEKLY' ? rule.byDay.map((day) => day.weekday) : [];
  const byDay = (isEveryDay(rule) ? listWeekdays('sun') : namedWeekdays)
    .filter((weekday) => !excludedWeekdays.includes(weekday))
    .map((weekday) => ({ weekday, ordinal: 0 }));
  if (!rule || byDay.length === 0) return { ...parts, isUnsupported: true };
  return { ...parts, rule: { ...rule, frequency: 'WEEKLY', byDay } };
}

/** A repeat from "the end of April" is on the last day of longer months too. */
function applyMonthEnd(parts: ScheduleParts): ScheduleParts {
  const { rule, date, isMonthEnd, offset } = parts;
  if (!rule || !date || !isMonthEnd || namesDays(rule)) return parts;

  const isEachFebruary = rule.frequency === 'YEARLY' && getMonthOfYear(date) === FEBRUARY;
  if (rule.frequency !== 'MONTHLY' && !isEachFebruary) return parts;
  if (offset) return { ...parts, isUnsupported: true };
  const byMonth = isEachFebruary ? [FEBRUARY] : [];
  return { ...parts, rule: { ...rule, byMonth, byMonthDay: [LAST_DAY_OF_MONTH] } };
}

/** Whether a repeat would end with a period that holds at most one of its dates. */
export function endsBeforeRepeating(statedParts: ScheduleParts): boolean {
  const parts = applyInclusions(statedParts);
  const period = getEndPeriod(parts);
  if (!parts.rule || !period) return false;
  const firstDate = findFirstOccurrence(parts.rule, period.start);
  const nextDate =
    firstDate && findNextOccurrenceDate(formatRule(parts.rule), firstDate, firstDate);
  return !nextDate || nextDate > period.end;
}

/** Returns null if `statedParts` contradict each other, or state what a schedule cannot hold. */
export function resolveSchedule(
  statedParts: ScheduleParts,
  text: string,
  context: ScheduleContext,
): Schedule | null {
  const { today, currentTime = '00:00', weekStart, is24HourClock, isMidnightNextDay } = context;
  const parts = applyMonthEnd(applyExclusions(applyInclusions(statedParts)));
  const { rule, count = null, isFromCompletion = false } = parts;
  const timing = resolveTime(parts, text, is24HourClock);
  if (!timing || parts.isUnsupported) return null;

  // Midnight on a named day is its last minute, so that a to-do stays on that day.
  const isEndOfDay =
    !isMidnightNextDay && timing.startMinute === MINUTES_PER_DAY && (hasDay(parts) || rule);
  const startMinute = isEndOfDay ? MINUTES_PER_DAY - 1 : timing.startMinute;
  const isAfterMidnight = startMinute !== null && startMinute >= MINUTES_PER_DAY;
  const hasPassed = startMinute !== null && startMinute < toMinuteOfDay(currentTime);

  const namedDate = resolveFirstDate(parts, hasPassed ? addDays(today, 1) : today, context);
  if (!namedDate || (isAfterMidnight && namesLaterDays(parts, namedDate))) return null;
  const date = isAfterMidnight ? addDays(namedDate, 1) : namedDate;

  const endDates = listEndDates(parts, date);
  const [until = null] = endDates;
  const endCount = endDates.length + (count === null ? 0 : 1);
  if (endCount > 1 || endDates.some((endDate) => endDate === null || endDate < date)) return null;

  return {
    date,
    endDate: rule ? null : until,
    time: startMinute === null ? null : fromMinuteOfDay(startMinute % MINUTES_PER_DAY),
    durationMinutes: timing.durationMinutes,
    rrule: rule ? formatRepeat({ ...rule, until, count }, date, weekStart) : null,
    isFromCompletion,
  };
}
