import { findGap } from './routineMoves';
import { toLocalDate, type Instant } from '../dates/instant';
import {
  addDays,
  getEarliestDate,
  getLatestDate,
  isInRange,
  MAX_DATE,
  type LocalDate,
} from '../dates/localDate';
import { deriveId } from '../records/ids';
import { insertRow, updateRow, type Mutation } from '../records/mutations';
import type { Goal, Routine } from '../records/types';
import { getBreakRange } from '../routines/breakRanges';
import { getContinuationId, trimOverlap } from '../routines/lineage';
import type { RoutineLog } from '../routines/routineLog';

type Continuation = {
  /** Built with the goal still active, so that it has the checks after `closingDate`. */
  log: RoutineLog;
  closingDate: LocalDate;
  targetGoal: Goal;
};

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
 * breaks from that day on. The original gets `closingDate` as its end, so that reopening or redating
 * its goal cannot make the two overlap. A routine that has not started is moved instead. The days
 * since an ended one was last due become a break.
 */
export function continueRoutine(continuation: Continuation, now: Instant): Mutation[] {
  const { log, closingDate, targetGoal } = continuation;
  const { routine, checkDates, dayRows, breaks } = log;
  const start = getContinuationStart(routine, closingDate);
  const continuedFields = {
    goal_id: targetGoal.id,
    start_date: start,
    end_date: getEndDate(continuation, start),
  };
  if (routine.start_date > closingDate) return [updateRow('routines', routine.id, continuedFields)];

  const id = getContinuationId(routine);
  const stamps = { created_at: now, updated_at: now };
  const buildChildFields = (name: string) => ({
    ...stamps,
    id: deriveId(id, name),
    routine_id: id,
  });
  const gap = findGap(routine, continuedFields, toLocalDate(now));
  const gapBreaks = gap ? [{ start_date: gap.start, end_date: gap.end, reason: null }] : [];

  return [
    updateRow('routines', routine.id, { end_date: getEarliestDate(closingDate, routine.end_date) }),
    insertRow('routines', {
      ...routine,
      ...stamps,
      ...continuedFields,
      id,
      earlier_frequencies: routine.earlier_frequencies.filter(({ end_date }) => end_date >= start),
    }),
    ...checkDates
      .filter((date) => date >= start)
      .map((date) => insertRow('routine_checks', { ...buildChildFields(date), date })),
    ...[...dayRows.values()]
      .filter(({ date }) => date >= start)
      .map((row) => insertRow('routine_days', { ...row, ...buildChildFields(row.date) })),
    ...breaks
      .filter((row) => row.routine_id !== null && getBreakRange(row).end >= start)
      .flatMap((row) =>
        row.start_date < start
          ? [
              updateRow('breaks', row.id, { end_date: closingDate }),
              insertRow('breaks', { ...row, ...buildChildFields(row.id) }),
            ]
          : [updateRow('breaks', row.id, { routine_id: id })],
      ),
    ...gapBreaks.map((fields) =>
      insertRow('breaks', { ...fields, ...buildChildFields('initial-gap') }),
    ),
  ];
}

/**
 * Makes `continuation` follow an earlier `closingDate` of the goal of `routine`, so that no day is
 * left between the two. A continuation whose start the user has moved stays.
 */
export function backdateContinuation(
  routine: Routine,
  continuation: Routine,
  closingDate: LocalDate,
): Mutation[] {
  const previousEnd = addDays(continuation.start_date, -1);
  const end_date = getLatestDate(closingDate, routine.start_date);
  if (routine.end_date !== previousEnd || end_date >= previousEnd) return [];
  const movedRange = { start: addDays(end_date, 1), end: previousEnd };
  const earlier_frequencies = [
    ...routine.earlier_frequencies.filter((frequency) => isInRange(frequency.end_date, movedRange)),
    ...continuation.earlier_frequencies.filter((frequency) => frequency.end_date > previousEnd),
  ];
  return [
    updateRow('routines', routine.id, { end_date }),
    updateRow('routines', continuation.id, { start_date: movedRange.start, earlier_frequencies }),
  ];
}

/** Ends the routine among `routines` that `continuation` continues, if the two would both run. */
export function endPredecessor(continuation: Routine, routines: readonly Routine[]): Mutation[] {
  const routine = routines.find((candidate) => getContinuationId(candidate) === continuation.id);
  if (!routine || routine.start_date >= continuation.start_date) return [];
  const { end_date } = trimOverlap(routine, continuation);
  return end_date === routine.end_date ? [] : [updateRow('routines', routine.id, { end_date })];
}
