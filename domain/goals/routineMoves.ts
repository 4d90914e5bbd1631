import type { GoalDates } from './deadline';
import type { Instant } from '../dates/instant';
import {
  addDays,
  countDaysBetween,
  getEarliestDate,
  getLatestDate,
  type DateRange,
  type LocalDate,
} from '../dates/localDate';
import { updateRow, type Mutation } from '../records/mutations';
import type { Routine } from '../records/types';
import { skipDays } from '../routines/breaks';
import { findCheckBefore, type RoutineLog } from '../routines/routineLog';

type RoutineDates = Pick<Routine, 'start_date' | 'end_date'>;

export type RoutineMove = {
  log: RoutineLog;
  dates: RoutineDates;
  /** Becomes a break. */
  gap: DateRange | null;
};

/** A start follows the goal's if it equalled it or would precede it, unless a check is earlier. */
function getMovedStart(log: RoutineLog, goalStart: LocalDate): LocalDate {
  const { start_date: start } = log.routine;
  // An earlier start would overlap the predecessor, and so end the streak.
  if (log.lineage && goalStart < start) return start;

  const { start_date: previousGoalStart } = log.goal;
  const followsGoal =
    start === previousGoalStart || (start > previousGoalStart && start < goalStart);
  return followsGoal && findCheckBefore(log, goalStart) === undefined ? goalStart : start;
}

/** An end on the deadline follows it. Any other end is postponed as far as the start is. */
function getMovedEnd(log: RoutineLog, start: LocalDate, deadline: LocalDate): LocalDate | null {
  const { start_date, end_date } = log.routine;
  if (end_date === log.goal.deadline) {
    return getLatestDate(deadline, start, log.checkDates.at(-1) ?? null);
  }
  return end_date && addDays(end_date, Math.max(countDaysBetween(start_date, start), 0));
}

/** The past days that `dates` add to a routine that had ended. */
export function findGap(routine: Routine, dates: RoutineDates, today: LocalDate): DateRange | null {
  if (routine.end_date === null) return null;
  const start = getLatestDate(addDays(routine.end_date, 1), dates.start_date);
  const end = getEarliestDate(addDays(today, -1), dates.end_date);
  return start <= end ? { start, end } : null;
}

/**
 * The changes to offer when the goal of `logs` is about to get `goalDates`. None of them leaves a
 * check outside its routine's dates.
 */
export function listRoutineMoves(
  logs: readonly RoutineLog[],
  goalDates: GoalDates,
  today: LocalDate,
): RoutineMove[] {
  return logs.flatMap((log) => {
    const { routine } = log;
    const start_date = getMovedStart(log, goalDates.start_date);
    const end_date = getMovedEnd(log, start_date, goalDates.deadline);
    if (start_date === routine.start_date && end_date === routine.end_date) return [];
    const dates = { start_date, end_date };
    return [{ log, dates, gap: findGap(routine, dates, today) }];
  });
}

export function moveRoutines(moves: readonly RoutineMove[], now: Instant): Mutation[] {
  return moves.flatMap(({ log, dates, gap }) => [
    updateRow('routines', log.routine.id, dates),
    ...(gap ? skipDays(log, gap, now) : []),
  ]);
}
