import type { Instant } from '../dates/instant';
import { addDays, getLatestDate, MAX_DATE, type LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import { insertRow, type Mutation } from '../records/mutations';
import type { Goal, Routine } from '../records/types';
import { getBreakRange } from '../routines/breakRanges';
import type { RoutineLog } from '../routines/routineLog';

type Continuation = {
  /** Built with the goal still active, so that it has the checks after `closingDate`. */
  log: RoutineLog;
  closingDate: LocalDate;
  targetGoal: Goal;
};

/** Derived, so that devices that continue `routine` offline write one row. */
export function getContinuationId(routine: Routine): Id {
  return deriveId(routine.id, 'continuation');
}

export function getContinuationStart(routine: Routine, closingDate: LocalDate): LocalDate {
  return getLatestDate(addDays(closingDate, 1), routine.start_date);
}

/** An end on the closed goal's deadline follows the target's. An end before `start` is dropped. */
function getEndDate({ log, targetGoal }: Continuation, start: LocalDate): LocalDate | null {
  const { end_date } = log.routine;
  const endDate = end_date === log.goal.deadline ? targetGoal.deadline : end_date;
  return (endDate ?? MAX_DATE) < start ? null : endDate;
}

/**
 * Copies a routine to `targetGoal` from the day after `closingDate`, with its checks, day rows and
 * breaks from that day on. The closed goal's rows do not change.
 */
export function continueRoutine(continuation: Continuation, now: Instant): Mutation[] {
  const { routine, checkDates, dayRows, breaks } = continuation.log;
  const id = getContinuationId(routine);
  const start = getContinuationStart(routine, continuation.closingDate);
  const stamps = { created_at: now, updated_at: now };
  const buildChildFields = (name: string) => ({
    ...stamps,
    id: deriveId(id, name),
    routine_id: id,
  });

  return [
    insertRow('routines', {
      ...routine,
      ...stamps,
      id,
      goal_id: continuation.targetGoal.id,
      earlier_frequencies: routine.earlier_frequencies.filter(({ end_date }) => end_date >= start),
      start_date: start,
      end_date: getEndDate(continuation, start),
    }),
    ...checkDates
      .filter((date) => date >= start)
      .map((date) => insertRow('routine_checks', { ...buildChildFields(date), date })),
    ...[...dayRows.values()]
      .filter(({ date }) => date >= start)
      .map((row) => insertRow('routine_days', { ...row, ...buildChildFields(row.date) })),
    ...breaks
      .filter((row) => row.routine_id === routine.id && getBreakRange(row).end >= start)
      .map((row) => insertRow('breaks', { ...row, ...buildChildFields(row.id) })),
  ];
}
