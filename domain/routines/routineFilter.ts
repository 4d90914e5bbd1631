import { getActiveRange, getRoutineState, type RoutineState } from './routineState';
import type { LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import type { Goal, Routine } from '../records/types';
import { foldText, matchesTerms } from '../text/search';
import { compareStrings } from '../text/text';

export type RoutineEntry = { routine: Routine; goal: Goal; searchText: string };

type RoutineFilter = { terms: readonly string[]; goalId: Id | null };

type EntryComparator = (left: RoutineEntry, right: RoutineEntry) => number;

const getEndDate = ({ routine, goal }: RoutineEntry) => getActiveRange(routine, goal).end;

const COMPARATORS: Record<RoutineState, EntryComparator> = {
  scheduled: (left, right) => compareStrings(left.routine.start_date, right.routine.start_date),
  in_progress: ({ goal: left }, { goal: right }) =>
    compareStrings(left.created_at, right.created_at) || compareStrings(left.id, right.id),
  ended: (left, right) => compareStrings(getEndDate(right), getEndDate(left)),
};

export function buildRoutineEntry(routine: Routine, goal: Goal): RoutineEntry {
  return { routine, goal, searchText: foldText(`${routine.title}\n${goal.title}`) };
}

/** Scheduled routines are ordered by start, current ones by goal, and ended ones latest first. */
export function filterRoutinesByState(
  entries: readonly RoutineEntry[],
  { terms, goalId }: RoutineFilter,
  today: LocalDate,
): Record<RoutineState, Routine[]> {
  const matches = entries.filter(
    ({ goal, searchText }) =>
      (goalId === null || goal.id === goalId) && matchesTerms(searchText, terms),
  );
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
