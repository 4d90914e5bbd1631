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
import { deriveId, isDerivedId } from '../records/ids';
import { insertRow, updateRow, type Mutation } from '../records/mutations';
import type { Break, Goal, Routine } from '../records/types';
import { getBreakRange } from '../routines/breakRanges';
import { deriveSkipId, isSkip, listBreaksInRange, skipDays } from '../routines/breaks';
import { buildRoutineCheck } from '../routines/checks';
import { getContinuationId } from '../routines/lineage';
import { getLifetimeLog, type RoutineLog } from '../routines/routineLog';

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

/** Inserts under `continued` the checks and day rows of `log` from its start on. */
function copyDays(
  { checkDates, dayRows }: RoutineLog,
  continued: Routine,
  now: Instant,
): Mutation[] {
  const { id, start_date: start } = continued;
  const buildFields = (date: LocalDate) => buildRoutineCheck(id, date, now);
  return [
    ...checkDates
      .filter((date) => date >= start)
      .map((date) => insertRow('routine_checks', buildFields(date))),
    ...[...dayRows.values()]
      .filter(({ date }) => date >= start)
      .map((row) => insertRow('routine_days', { ...row, ...buildFields(row.date) })),
  ];
}

/**
 * Moves to `continued` the `breaks` of one routine that reach its start, so that no delete of a
 * predecessor cascades to them. They stay whole, and a predecessor still reads their earlier days.
 */
export function moveBreaks(breaks: readonly Break[], continued: Routine): Mutation[] {
  return breaks
    .filter((row) => row.routine_id !== null && getBreakRange(row).end >= continued.start_date)
    .map(({ id }) => updateRow('breaks', id, { routine_id: continued.id }));
}

/**
 * Copies a routine to `targetGoal` from the day after `closingDate`, with its checks, day rows and
 * breaks from that day on. The original gets `closingDate` as its end.
 * A routine that has not started is moved instead. The days since an ended one was last due become a
 * break.
 */
export function continueRoutine(continuation: Continuation, now: Instant): Mutation[] {
  const { log, closingDate, targetGoal } = continuation;
  const { routine } = log;
  const start = getContinuationStart(routine, closingDate);
  const continuedFields = {
    goal_id: targetGoal.id,
    start_date: start,
    end_date: getEndDate(continuation, start),
  };
  if (routine.start_date > closingDate) return [updateRow('routines', routine.id, continuedFields)];

  const continued = {
    ...routine,
    ...continuedFields,
    id: getContinuationId(routine),
    created_at: now,
    updated_at: now,
    earlier_frequencies: routine.earlier_frequencies.filter(({ end_date }) => end_date >= start),
  };
  const gap = findGap(routine, { ...continued, start_date: routine.start_date }, toLocalDate(now));

  return [
    updateRow('routines', routine.id, { end_date: getEarliestDate(closingDate, routine.end_date) }),
    insertRow('routines', continued),
    ...copyDays(log, continued, now),
    ...moveBreaks(log.breaks, continued),
    ...(gap && gap.end >= start ? skipDays(log, gap, now, continued.id) : []),
  ];
}

/**
 * Makes `continuation` follow an earlier `closingDate` of the goal of `log`, so that no day is
 * left between the two. A continuation whose start the user has moved stays.
 */
export function backdateContinuation(
  log: RoutineLog,
  continuation: Routine,
  closingDate: LocalDate,
  now: Instant,
): Mutation[] {
  const { routine } = log;
  const previousEnd = addDays(continuation.start_date, -1);
  const end_date = getLatestDate(closingDate, routine.start_date);
  if (routine.end_date !== previousEnd || end_date >= previousEnd) return [];
  const movedRange = { start: addDays(end_date, 1), end: previousEnd };
  const earlier_frequencies = [
    ...routine.earlier_frequencies.filter((frequency) => isInRange(frequency.end_date, movedRange)),
    ...continuation.earlier_frequencies.filter((frequency) => frequency.end_date > previousEnd),
  ];
  const backdated = { ...continuation, start_date: movedRange.start };
  const ownBreaks = log.breaks.filter(({ routine_id }) => routine_id === routine.id);
  return [
    updateRow('routines', routine.id, { end_date }),
    updateRow('routines', continuation.id, { start_date: movedRange.start, earlier_frequencies }),
    ...copyDays(log, backdated, now),
    ...moveBreaks(ownBreaks, backdated),
  ];
}

/** `losesPredecessor` is false if only routines before its direct predecessor are deleted. */
export type SurvivingContinuation = { log: RoutineLog; losesPredecessor: boolean };

/**
 * A break that the user added to the direct predecessor moves, so that another device's edit still
 * reaches it. Any other is copied, under an id that is the same on every device.
 */
function transferBreak({ routine, lineage }: RoutineLog, row: Break, now: Instant): Mutation {
  if (!isDerivedId(row.id) && row.routine_id === lineage?.predecessors.at(-1)?.id) {
    return updateRow('breaks', row.id, { routine_id: routine.id });
  }
  const id =
    isDerivedId(row.id) && isSkip(row)
      ? deriveSkipId(routine.id, row.start_date, [])
      : deriveId(routine.id, row.id);
  return insertRow('breaks', { ...row, id, routine_id: routine.id, created_at: now });
}

/** The `rows` of `log` that are stored under one of its predecessors. */
export function listInheritedRows<Item extends Pick<Break, 'routine_id'>>(
  { lineage }: RoutineLog,
  rows: readonly Item[],
): Item[] {
  return rows.filter(({ routine_id }) => lineage?.predecessors.some(({ id }) => id === routine_id));
}

/** Stores under a continuation what its `log` reads from predecessors, before one of them is deleted. */
export function copyInheritedRows(
  { log, losesPredecessor }: SurvivingContinuation,
  now: Instant,
): Mutation[] {
  const { routine, dayRows } = log;
  const breaks = losesPredecessor ? listInheritedRows(log, log.breaks) : [];
  return [
    ...copyDays(log, routine, now),
    ...listInheritedRows(log, [...dayRows.values()]).map(
      ({ date, amount, increments, note, planned }) =>
        updateRow('routine_days', deriveId(routine.id, date), {
          amount,
          increments,
          note,
          planned,
        }),
    ),
    ...breaks.map((row) => transferBreak(log, row, now)),
  ];
}

/** Stores under a routine its days of the breaks of its continuations, before the next one is deleted. */
export function copyContinuationBreaks(log: RoutineLog, now: Instant): Mutation[] {
  const { routine, lineage } = log;
  const { breaks, activeRange } = getLifetimeLog(log);
  const keptOwnerIds = [null, routine.id, ...(lineage?.predecessors ?? []).map(({ id }) => id)];
  return listBreaksInRange(breaks, activeRange)
    .filter(({ routine_id }) => !keptOwnerIds.includes(routine_id))
    .map((row) =>
      insertRow('breaks', {
        ...row,
        id: deriveId(routine.id, row.id),
        routine_id: routine.id,
        end_date: getEarliestDate(getBreakRange(row).end, routine.end_date),
        created_at: now,
      }),
    );
}
