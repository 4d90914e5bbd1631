import { buildRoutineCheck } from './checks';
import { isSameFrequency } from './frequency';
import { listCheckDates, type RoutineLog } from './routineLog';
import { getRoutineState } from './routineState';
import type { Instant } from '../dates/instant';
import { addDays, getEarliestDate, MAX_DATE, type LocalDate } from '../dates/localDate';
import { countExpectedChecks } from '../progress/expectedChecks';
import { getRoutineProgress } from '../progress/progress';
import { deriveId, type Id } from '../records/ids';
import { deleteRow, putRow, updateRow, type Mutation } from '../records/mutations';
import type { Routine } from '../records/types';

/**
 * Whether saving `edited` must ask "From now on" or "Correct its history". The two differ only
 * for a routine with checks that has both days behind it and days ahead of it.
 */
export function needsFrequencyChoice(log: RoutineLog, edited: Routine, today: LocalDate): boolean {
  const { routine, goal, checkDates } = log;
  return (
    !isSameFrequency(routine, edited) &&
    checkDates.length > 0 &&
    routine.start_date < today &&
    getRoutineState(edited, goal, today) !== 'ended'
  );
}

/** Today, or tomorrow if starting today would take a routine below 100%. */
export function getSuccessorStart(log: RoutineLog, edited: Routine, today: LocalDate): LocalDate {
  if (edited.start_date > today) return edited.start_date;

  const { checkCount, percent } = getRoutineProgress(log, today);
  const expectedCount =
    countExpectedChecks(log.routine, { start: log.routine.start_date, end: addDays(today, -1) }) +
    countExpectedChecks(edited, { start: today, end: today });
  const losesFullProgress = percent === 100 && checkCount < expectedCount;
  return losesFullProgress && edited.end_date !== today ? addDays(today, 1) : today;
}

type SuccessorOptions = { successorId: Id; today: LocalDate; now: Instant };

/** "From now on": ends the routine, and continues it as `edited` under `successorId`. */
export function changeFrequencyFromNow(
  log: RoutineLog,
  edited: Routine,
  { successorId, today, now }: SuccessorOptions,
): Mutation[] {
  const { id, end_date } = log.routine;
  const start = getSuccessorStart(log, edited, today);
  const movedDates = listCheckDates(log, { start, end: MAX_DATE });

  return [
    updateRow('routines', id, { end_date: getEarliestDate(addDays(start, -1), end_date) }),
    putRow('routines', {
      ...edited,
      id: successorId,
      predecessor_id: id,
      start_date: start,
      created_at: now,
    }),
    ...movedDates.flatMap((date) => [
      deleteRow('routine_checks', deriveId(id, date)),
      putRow('routine_checks', buildRoutineCheck(successorId, date, now)),
    ]),
  ];
}
