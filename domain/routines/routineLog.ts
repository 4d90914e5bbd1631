import { getBreakRange, listBreakRanges } from './breakRanges';
import { getActiveRange } from './routineState';
import { findPartitionPoint } from '../collections';
import { getEarliestDate, isInRange, type DateRange, type LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import type { Break, Goal, Routine, RoutineCheck, RoutineDayRow } from '../records/types';

/** A routine joined with everything that its counts, streaks and progress depend on. */
export type RoutineLog = {
  routine: Routine;
  goal: Goal;
  activeRange: DateRange;
  /** Ascending. Excludes checks that an edit left outside `activeRange`. */
  checkDates: readonly LocalDate[];
  /** The routine's own breaks, and those for every routine. */
  breaks: readonly Break[];
  /** The days of `breaks` that are not checked. Ascending and disjoint. */
  breakRanges: readonly DateRange[];
  dayRows: ReadonlyMap<LocalDate, RoutineDayRow>;
  /** Set for a routine that was carried on from other goals. */
  lineage?: { predecessors: readonly Routine[]; lifetimeLog: RoutineLog };
  /** Set for a routine that has a continuation under another goal. */
  isContinued?: boolean;
};

export function buildRoutineLog(
  routine: Routine,
  goal: Goal,
  checks: readonly RoutineCheck[],
  breaks: readonly Break[],
  dayRows: readonly RoutineDayRow[],
): RoutineLog {
  const activeRange = getActiveRange(routine, goal);
  const checkDates = checks
    .map((check) => check.date)
    .filter((date) => isInRange(date, activeRange))
    .sort();
  return {
    routine,
    goal,
    activeRange,
    checkDates,
    breaks,
    breakRanges: listBreakRanges(breaks, checkDates),
    dayRows: new Map(dayRows.map((row) => [row.date, row])),
  };
}

/** The routine and its predecessors as one log. Streaks and period counts read it; progress does not. */
export function getLifetimeLog(log: RoutineLog): RoutineLog {
  return log.lineage?.lifetimeLog ?? log;
}

/** `logs` without those that another of them continues, directly or through other goals. */
export function omitPredecessors(logs: readonly RoutineLog[]): RoutineLog[] {
  const predecessors = logs.flatMap(({ lineage }) => lineage?.predecessors ?? []);
  const predecessorIds = new Set(predecessors.map(({ id }) => id));
  return logs.filter(({ routine }) => !predecessorIds.has(routine.id));
}

/** Those of `logs` that continue `log`, directly or through other goals. */
export function listContinuationLogs(log: RoutineLog, logs: readonly RoutineLog[]): RoutineLog[] {
  if (!log.isContinued) return [];
  return logs.filter(({ lineage }) =>
    lineage?.predecessors.some(({ id }) => id === log.routine.id),
  );
}

/** False for a continued routine, which stays due on the closing day because its streak goes on. */
export function isEndedByGoal({ goal, isContinued }: RoutineLog): boolean {
  return goal.status !== 'active' && !isContinued;
}

/** The ids that a check or a day row for `date` can have: its own, and those under predecessors. */
export function listDayIds({ routine, lineage }: RoutineLog, date: LocalDate): Id[] {
  const endedPredecessors = lineage?.predecessors.filter(
    ({ end_date }) => (end_date ?? date) < date,
  );
  return [routine, ...(endedPredecessors ?? [])].map(({ id }) => deriveId(id, date));
}

/** The index of the first date that is not before `date`. */
function findLowerBound(sortedDates: readonly LocalDate[], date: LocalDate): number {
  return findPartitionPoint(sortedDates, (candidate) => candidate < date);
}

export function isBreakDay({ breakRanges }: RoutineLog, date: LocalDate): boolean {
  const range = breakRanges[findPartitionPoint(breakRanges, ({ end }) => end < date)];
  return range !== undefined && range.start <= date;
}

/** The breaks whose dates include `date`, whether or not it is checked. */
export function listBreaksOn({ breaks }: RoutineLog, date: LocalDate): Break[] {
  return breaks.filter((row) => isInRange(date, getBreakRange(row)));
}

export function isCheckedOn({ checkDates }: RoutineLog, date: LocalDate): boolean {
  return checkDates[findLowerBound(checkDates, date)] === date;
}

/** Any day of the active range up to `today` can be checked, including a day off. */
export function canCheckOn(log: RoutineLog, date: LocalDate, today: LocalDate): boolean {
  return date <= today && isInRange(date, log.activeRange);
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
