import { getExpectation, getPeriodTarget } from './expectation';
import { getFrequencyOn, getPeriod, getPeriodUnit, type PeriodUnit } from './frequency';
import {
  getLifetimeLog,
  isCheckedOn,
  listBreaksOn,
  listCheckDates,
  type RoutineLog,
} from './routineLog';
import {
  getWeekRange,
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

/** Due on `date`, not yet checked, and part of an active goal. */
export function isPendingOn(log: RoutineLog, date: LocalDate, weekStart: WeekStart): boolean {
  return log.goal.status === 'active' && !isCheckedOn(log, date) && isDueOn(log, date, weekStart);
}

/** A quota with pending planned days in the week of `date` reminds only on those. */
export function needsReminderOn(
  log: RoutineLog,
  date: LocalDate,
  today: LocalDate,
  weekStart: WeekStart,
): boolean {
  if (!isPendingOn(log, date, weekStart)) return false;
  if (getExpectation(log, date) !== 'quota') return true;
  const plannedDates = listDates(getWeekRange(date, weekStart)).filter(
    (day) => day >= today && log.dayRows.get(day)?.planned && isPendingOn(log, day, weekStart),
  );
  return plannedDates.length === 0 || plannedDates.includes(date);
}

/** Whether the routine is part of `date`'s ring. A past rest day from a quota is not. */
function countsTowardDay(
  log: RoutineLog,
  date: LocalDate,
  today: LocalDate,
  weekStart: WeekStart,
): boolean {
  if (isCheckedOn(log, date)) return true;
  if (date < today) return getExpectation(log, date) === 'check';
  return isPendingOn(log, date, weekStart);
}

export function getDayCompletion(
  logs: readonly RoutineLog[],
  date: LocalDate,
  today: LocalDate,
  weekStart: WeekStart,
): DayCompletion {
  const counted = logs.filter((log) => countsTowardDay(log, date, today, weekStart));
  return {
    doneCount: counted.filter((log) => isCheckedOn(log, date)).length,
    totalCount: counted.length,
  };
}

/** Whether `date` as a whole is marked as a break: breaks cover every routine that applies. */
export function isWholeDayBreak(logs: readonly RoutineLog[], date: LocalDate): boolean {
  const expectations = logs
    .filter((log) => !isCheckedOn(log, date) || listBreaksOn(log, date).length === 0)
    .map((log) => getExpectation(log, date));
  return (
    expectations.includes('break') &&
    !expectations.includes('check') &&
    !expectations.includes('quota')
  );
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
