import { getActiveRange, getRoutineState, type RoutineState } from './routineState';
import type { LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import type { Goal, Routine } from '../records/types';
import { matchesRow } from '../search/matching';
import { compareStrings } from '../text/text';

export type RoutineEntry = { routine: Routine; goal: Goal };

type RoutineFilter = { terms: readonly string[]; goalId: Id | null };

type EntryComparator = (left: RoutineEntry, right: RoutineEntry) => number;

/** Oldest goal first. Entries of the same goal compare as equal. */
export const compareByGoal: EntryComparator = ({ goal: left }, { goal: right }) =>
  compareStrings(left.created_at, right.created_at) || compareStrings(left.id, right.id);

const getEndDate = ({ routine, goal }: RoutineEntry) => getActiveRange(routine, goal).end;

const COMPARATORS: Record<RoutineState, EntryComparator> = {
  scheduled: (left, right) => compareStrings(left.routine.start_date, right.routine.start_date),
  in_progress: compareByGoal,
  ended: (left, right) => compareStrings(getEndDate(right), getEndDate(left)),
};

/** Scheduled routines are ordered by start, current ones by goal, and ended ones latest first. */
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
