import { compareRoutineOrder, type RoutineEntry } from './routineOrder';
import { getActiveRange, getRoutineState, type RoutineState } from './routineState';
import type { LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import type { Routine } from '../records/types';
import { matchesRow } from '../search/matching';
import { compareStrings } from '../text/text';

type RoutineFilter = { terms: readonly string[]; goalId: Id | null };

type EntryComparator = (left: RoutineEntry, right: RoutineEntry) => number;

const getEndDate = ({ routine, goal }: RoutineEntry) => getActiveRange(routine, goal).end;

const COMPARATORS: Record<RoutineState, EntryComparator> = {
  scheduled: (left, right) => compareStrings(left.routine.start_date, right.routine.start_date),
  in_progress: compareRoutineOrder,
  ended: (left, right) => compareStrings(getEndDate(right), getEndDate(left)),
};

/** Scheduled routines are ordered by start, current ones by the user, and ended ones latest first. */
export function filterRoutinesByState(
  entries: readonly RoutineEntry[],
  { terms, goalId }: RoutineFilter,
  today: LocalDate,
): Record<RoutineState, Routine[]> {
  const matches = entries
    .filter(({ goal }) => goalId === null || goal.id === goalId)
    .filter(({ routine, goal }) => matchesRow(routine, terms) || matchesRow(goal, terms));
  const listRoutines = (state: RoutineState) =>
    matches
      .filter(({ routine, goal }) => getRoutineState(routine, goal, today) === state)
      .sort(COMPARATORS[state])
      .map(({ routine }) => routine);

  return {
    scheduled: listRoutines('scheduled'),
    in_progress: listRoutines('in_progress'),
    ended: listRoutines('ended'),
  };
}
