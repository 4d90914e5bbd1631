import { getActiveRange } from './routineState';
import { getEarliestDate, isInRange, type DateRange, type LocalDate } from '../dates/localDate';
import type { Goal, Routine, RoutineCheck } from '../records/types';

/** A routine joined with everything that its counts, streaks and progress depend on. */
export type RoutineLog = {
  routine: Routine;
  goal: Goal;
  activeRange: DateRange;
  /** Ascending. Excludes checks that an edit left outside `activeRange`. */
  checkDates: readonly LocalDate[];
};

export function buildRoutineLog(
  routine: Routine,
  goal: Goal,
  checks: readonly RoutineCheck[],
): RoutineLog {
  const activeRange = getActiveRange(routine, goal);
  const checkDates = checks
    .map((check) => check.date)
    .filter((date) => isInRange(date, activeRange))
    .sort();
  return { routine, goal, activeRange, checkDates };
}

/** Binary search for the index of the first date that is not before `date`. */
function findLowerBound(sortedDates: readonly LocalDate[], date: LocalDate): number {
  let low = 0;
  let high = sortedDates.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedDates[middle] ?? date) < date) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function isCheckedOn({ checkDates }: RoutineLog, date: LocalDate): boolean {
  return checkDates[findLowerBound(checkDates, date)] === date;
}

/** The latest check before `date`. */
export function findCheckBefore(
  { checkDates }: RoutineLog,
  date: LocalDate,
): LocalDate | undefined {
  return checkDates[findLowerBound(checkDates, date) - 1];
}

/** Ascending. */
export function listCheckDates(log: RoutineLog, range: DateRange): LocalDate[] {
  const { checkDates } = log;
  const endIndex = findLowerBound(checkDates, range.end) + Number(isCheckedOn(log, range.end));
  return checkDates.slice(findLowerBound(checkDates, range.start), endIndex);
}

/** Dates without a check are absent from the result. */
export function countChecksByDate(
  logs: readonly RoutineLog[],
  range: DateRange,
): Map<LocalDate, number> {
  const counts = new Map<LocalDate, number>();
  for (const date of logs.flatMap((log) => listCheckDates(log, range))) {
    counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return counts;
}

/** The latest day up to `today` on which the routine applies, or null if there is none yet. */
export function findLastActiveDate(
  { activeRange }: RoutineLog,
  today: LocalDate,
): LocalDate | null {
  const date = getEarliestDate(today, activeRange.end);
  return date < activeRange.start ? null : date;
}
