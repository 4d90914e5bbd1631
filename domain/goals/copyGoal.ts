import {
  addDays,
  countDaysBetween,
  getEarliestDate,
  getLatestDate,
  type LocalDate,
} from '../dates/localDate';
import { getGoalTarget, type AmountProgress, type GoalTarget } from '../progress/amountProgress';
import { deriveId, deriveUnusedId, type Id } from '../records/ids';
import { insertRow, putRow, type Mutation } from '../records/mutations';
import type { Goal, Routine } from '../records/types';
import { addTiebreakKeys } from '../routines/routineOrder';
import { restoreVision } from '../visions/archive';

/** Keeps the offset of `date` from the goal's start, clamped to the dates of `copy`. */
function mapDate(date: LocalDate, source: Goal, copy: Goal): LocalDate {
  if (date >= source.deadline) return copy.deadline;
  const offset = Math.max(countDaysBetween(source.start_date, date), 0);
  return getEarliestDate(addDays(copy.start_date, offset), copy.deadline);
}

/** A routine that ended with its goal, as a continued one does, lasts as long as `copy`. */
function mapEndDate(date: LocalDate, source: Goal, copy: Goal): LocalDate {
  return date === source.completed_on ? copy.deadline : mapDate(date, source, copy);
}

function copyRoutine(routine: Routine, source: Goal, copy: Goal): Routine {
  const mappedStart = mapDate(routine.start_date, source, copy);
  const startDate = mappedStart < copy.deadline ? mappedStart : copy.start_date;

  return {
    ...routine,
    id: deriveId(copy.id, routine.id),
    goal_id: copy.id,
    earlier_frequencies: [],
    start_date: startDate,
    end_date:
      routine.end_date && getLatestDate(startDate, mapEndDate(routine.end_date, source, copy)),
    // An Undo recognizes the rows of one creation by their equal `created_at`.
    created_at: copy.created_at,
  };
}

/**
 * A `latest` goal restarts from its last reading, unless that reached the target: as a start, it
 * would equal the target or reverse the goal's direction.
 */
export function getCopyTarget(source: Goal, progress: AmountProgress | null): GoalTarget {
  const target = getGoalTarget(source);
  if (source.measure === 'total' || !progress || progress.remainingAmount === 0) return target;
  return { ...target, start_amount: progress.amount };
}

/** Derived, so that devices that copy `source` offline write one goal. `goals` are all goals. */
export function getNextCopyId(source: Goal, goals: readonly Goal[]): Id {
  return deriveUnusedId(source.id, 'copy', goals);
}

/**
 * Writes `copy`, whose id comes from `getNextCopyId`, with the `routines` of `source` at their last
 * frequency, in the given order, and moved to its dates.
 */
export function copyGoal(source: Goal, routines: readonly Routine[], copy: Goal): Mutation[] {
  const routineCopies = routines.map((routine) => copyRoutine(routine, source, copy));
  return [
    ...restoreVision(copy.vision_id),
    putRow('goals', copy),
    ...addTiebreakKeys(routineCopies).map((routine) => insertRow('routines', routine)),
  ];
}
