import { compareRoutineOrder } from './routineOrder';
import { getEarliestDate, MAX_DATE, type DateRange, type LocalDate } from '../dates/localDate';
import type { Goal, Routine } from '../records/types';

export const ROUTINE_STATES = ['scheduled', 'in_progress', 'ended'] as const;

export type RoutineState = (typeof ROUTINE_STATES)[number];

export const STATES_BY_RELEVANCE: readonly RoutineState[] = ['in_progress', 'scheduled', 'ended'];

export const ROUTINE_STATE_LABELS: Record<RoutineState, string> = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  ended: 'Ended',
};

/** A completed goal ends all its routines, including those that have not started. */
export function getRoutineState(routine: Routine, goal: Goal, today: LocalDate): RoutineState {
  if (goal.status !== 'active' || (routine.end_date ?? MAX_DATE) < today) return 'ended';
  return today < routine.start_date ? 'scheduled' : 'in_progress';
}

/**
 * The days on which `routine` applies: from its start to its end or its goal's completion,
 * whichever comes first. An open end is `MAX_DATE`.
 */
export function getActiveRange(routine: Routine, goal: Goal): DateRange {
  return {
    start: routine.start_date,
    end: getEarliestDate(MAX_DATE, routine.end_date, goal.completed_on),
  };
}

/** In progress, then scheduled, then ended. Each state is in the user's order. */
export function sortByState(routines: readonly Routine[], goal: Goal, today: LocalDate): Routine[] {
  const ordered = [...routines].sort((left, right) =>
    compareRoutineOrder({ routine: left, goal }, { routine: right, goal }),
  );
  return STATES_BY_RELEVANCE.flatMap((state) =>
    ordered.filter((routine) => getRoutineState(routine, goal, today) === state),
  );
}
