import { getExpectation, getPeriodTarget } from './expectation';
import { getFrequencyOn, getPeriod, getPeriodUnit, isQuota, type PeriodUnit } from './frequency';
import { memoizeByLog } from './memoizeByLog';
import {
  getLifetimeLog,
  isCheckedOn,
  isEndedByGoal,
  listBreaksOn,
  listCheckDates,
  type RoutineLog,
} from './routineLog';
import { sumBy } from '../collections';
import {
  getWeekRange,
  intersectRanges,
  isInRange,
  listDates,
  type DateRange,
  type LocalDate,
  type WeekStart,
} from '../dates/localDate';
import { formatCount } from '../text/text';

type PeriodCount = { period: DateRange; unit: PeriodUnit; checkCount: number; target: number };

export type DayCompletion = { doneCount: number; totalCount: number };

/** The count for the whole week or month that contains `date`. */
export function getPeriodCount(
  log: RoutineLog,
  date: LocalDate,
  weekStart: WeekStart,
): PeriodCount {
  const lifetimeLog = getLifetimeLog(log);
  const frequency = getFrequencyOn(lifetimeLog.routine, date);
  const period = getPeriod(frequency, date, weekStart);
  return {
    period,
    unit: getPeriodUnit(frequency),
    checkCount: listCheckDates(lifetimeLog, period).length,
    target: getPeriodTarget(lifetimeLog, frequency, period),
  };
}

/** A check on `date` does not by itself stop a routine being due; meeting its quota does. */
export function isDueOn(log: RoutineLog, date: LocalDate, weekStart: WeekStart): boolean {
  const expectation = getExpectation(log, date);
  if (expectation !== 'quota') return expectation === 'check';
  const { checkCount, target } = getPeriodCount(log, date, weekStart);
  return checkCount < target;
}

/** Due on `date`, not yet checked, and not ended by its goal. */
export function isPendingOn(log: RoutineLog, date: LocalDate, weekStart: WeekStart): boolean {
  return !isEndedByGoal(log) && !isCheckedOn(log, date) && isDueOn(log, date, weekStart);
}

/** The days of `range` that are pending if each of them is checked in turn. */
export function listPendingDates(
  log: RoutineLog,
  range: DateRange,
  weekStart: WeekStart,
): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const date of listDates(range).filter((day) => isPendingOn(log, day, weekStart))) {
    const { period, checkCount, target } = getPeriodCount(log, date, weekStart);
    const addedCount = dates.filter((day) => isInRange(day, period)).length;
    if (getExpectation(log, date) === 'check' || checkCount + addedCount < target) dates.push(date);
  }
  return dates;
}

const isMemoizedPendingOn = memoizeByLog(isPendingOn);

/** The planned days that are pending, from `date` to the end of its week. */
const listPlannedDatesFrom = memoizeByLog((log, date: LocalDate, weekStart: WeekStart) =>
  listDates(getWeekRange(date, weekStart)).filter(
    (day) => day >= date && log.dayRows.get(day)?.planned && isPendingOn(log, day, weekStart),
  ),
);

/**
 * While a quota or its `continuations` have pending planned days in the rest of the week, it reminds
 * only on those. The result does not depend on today, so a closed app reminds as an open one would.
 */
export function needsReminderOn(
  log: RoutineLog,
  date: LocalDate,
  weekStart: WeekStart,
  continuations: readonly RoutineLog[] = [],
): boolean {
  if (!isMemoizedPendingOn(log, date, weekStart)) return false;
  if (getExpectation(log, date) !== 'quota') return true;
  const plannedDates = [log, ...continuations].flatMap((quotaLog) =>
    listPlannedDatesFrom(quotaLog, date, weekStart),
  );
  return plannedDates.length === 0 || plannedDates.includes(date);
}

/** The routine's part in `date`'s ring, if any. A past rest day from a quota has none. */
const getRingPart = memoizeByLog((log, date: LocalDate, today: LocalDate, weekStart: WeekStart) => {
  if (isCheckedOn(log, date)) return 'done';
  const isOpen =
    date < today ? getExpectation(log, date) === 'check' : isPendingOn(log, date, weekStart);
  return isOpen ? 'open' : null;
});

export function getDayCompletion(
  logs: readonly RoutineLog[],
  date: LocalDate,
  today: LocalDate,
  weekStart: WeekStart,
): DayCompletion {
  const parts = logs.map((log) => getRingPart(log, date, today, weekStart));
  return {
    doneCount: parts.filter((part) => part === 'done').length,
    totalCount: parts.filter((part) => part !== null).length,
  };
}

/**
 * The checks that a quota lacked in its whole periods that ended from `start` to `end`, and before
 * `today`. No day's ring holds these misses.
 */
export const countQuotaShortfall = memoizeByLog(
  (log, start: LocalDate, end: LocalDate, today: LocalDate, weekStart: WeekStart) => {
    const { routine, activeRange } = getLifetimeLog(log);
    const isQuotaOn = (date: LocalDate) =>
      date >= activeRange.start && isQuota(getFrequencyOn(routine, date));
    const dates = listDates(intersectRanges({ start, end }, log.activeRange));
    const periodEnds = dates.filter((date) => {
      if (date >= today || !isQuotaOn(date)) return false;
      const frequency = getFrequencyOn(routine, date);
      const period = getPeriod(frequency, date, weekStart);
      if (date !== period.end || !isQuotaOn(period.start)) return false;
      return getPeriodUnit(getFrequencyOn(routine, period.start)) === getPeriodUnit(frequency);
    });
    return sumBy(periodEnds, (date) => {
      const { checkCount, target } = getPeriodCount(log, date, weekStart);
      return Math.max(target - checkCount, 0);
    });
  },
);

/** Whether `date` as a whole is marked as a break: breaks cover every routine that applies. */
export function isWholeDayBreak(logs: readonly RoutineLog[], date: LocalDate): boolean {
  const isExpected = (log: RoutineLog) =>
    ['check', 'quota'].includes(getExpectation(log, date)) &&
    (!isCheckedOn(log, date) || listBreaksOn(log, date).length === 0);
  return !logs.some(isExpected) && logs.some((log) => getExpectation(log, date) === 'break');
}

/** "2/3 this week", or "2/3 that week" if `today` is in another period than `date`. */
export function describePeriodCount(
  log: RoutineLog,
  date: LocalDate,
  today: LocalDate,
  weekStart: WeekStart,
): string {
  const { period, unit, checkCount, target } = getPeriodCount(log, date, weekStart);
  if (period.end < getLifetimeLog(log).activeRange.start) return 'not started yet';
  const count = checkCount === 0 && target === 0 ? 'on a break' : `${checkCount}/${target}`;
  return `${count} ${isInRange(today, period) ? 'this' : 'that'} ${unit}`;
}

export function isDayComplete({ doneCount, totalCount }: DayCompletion): boolean {
  return totalCount > 0 && doneCount === totalCount;
}

/** 0–1, or null on a day without routines. */
export function getCompletionShare({ doneCount, totalCount }: DayCompletion): number | null {
  return totalCount === 0 ? null : doneCount / totalCount;
}

/** "2 of 5 routines done". */
export function describeCompletion({ doneCount, totalCount }: DayCompletion): string {
  return totalCount === 0
    ? 'No routines'
    : `${doneCount} of ${formatCount(totalCount, 'routine')} done`;
}
