import { weakMapMemoize } from '@reduxjs/toolkit';

import { groupBy, sumBy } from '@domain/collections';
import { isInRange } from '@domain/dates/localDate';
import { getActualRange, type CompletedGoal } from '@domain/goals/completedGoals';
import type { DeletionCounts } from '@domain/goals/deletion';
import type { Id } from '@domain/records/ids';
import type { DiaryEntry, Goal, Routine, RoutineCheck, Todo } from '@domain/records/types';
import { isLoggedDay } from '@domain/routines/routineDays';
import { getActiveRange } from '@domain/routines/routineState';

import type { RootState } from '../store';
import { selectRangeDiaryEntries } from './diary';
import { selectGoalRoutines } from './routines';
import { selectBucketRows, selectRows } from './rows';

// The selectors that return arrays build a new one on each call. Subscribe with `shallowEqual`.

const groupTodosByGoal = weakMapMemoize((todos: readonly Todo[]) =>
  groupBy(todos, (todo) => todo.goal_id),
);

// Cheaper than a `RoutineLog`, which sorts its checks.
const countActiveChecks = weakMapMemoize(
  (routine: Routine, goal: Goal, checks: readonly RoutineCheck[]) => {
    const range = getActiveRange(routine, goal);
    return sumBy(checks, (check) => Number(isInRange(check.date, range)));
  },
);

function selectChecks(state: RootState, routine: Routine): readonly RoutineCheck[] {
  return selectBucketRows(state, 'routine_checks', routine.id);
}

/** The checks that count towards the progress of `goals`. */
export function selectCountedCheckTotal(state: RootState, goals: readonly CompletedGoal[]): number {
  return sumBy(goals, (goal) =>
    sumBy(selectGoalRoutines(state, goal.id), (routine) =>
      countActiveChecks(routine, goal, selectChecks(state, routine)),
    ),
  );
}

/** Open and done, unordered. */
export function selectLinkedTodos(state: RootState, goalId: Id): Todo[] {
  return Object.keys(state.records.todos).flatMap(
    (bucketKey) => groupTodosByGoal(selectBucketRows(state, 'todos', bucketKey)).get(goalId) ?? [],
  );
}

/** The entries from the goal's start to its completion, newest first. */
export function selectGoalDiaryEntries(state: RootState, goal: CompletedGoal): DiaryEntry[] {
  return selectRangeDiaryEntries(state, getActualRange(goal)).reverse();
}

/** Counts the rows that depend on `routines`. */
export function selectRoutineHistoryCounts(state: RootState, routines: readonly Routine[]) {
  const dayRows = routines.flatMap(({ id }) => selectBucketRows(state, 'routine_days', id));
  const breaks = selectRows(state, 'breaks').filter(({ routine_id }) =>
    routines.some(({ id }) => id === routine_id),
  );
  return {
    checkCount: sumBy(routines, (routine) => selectChecks(state, routine).length),
    loggedDayCount: dayRows.filter(isLoggedDay).length,
    breakCount: breaks.length,
  };
}

/** Counts `goals` themselves and every row that depends on them. */
export function selectDeletionCounts(state: RootState, goals: readonly Goal[]): DeletionCounts {
  const routines = goals.flatMap((goal) => selectGoalRoutines(state, goal.id));
  return {
    goalCount: goals.length,
    entryCount: sumBy(goals, (goal) => selectBucketRows(state, 'goal_entries', goal.id).length),
    routineCount: routines.length,
    ...selectRoutineHistoryCounts(state, routines),
    todoCount: sumBy(goals, (goal) => selectLinkedTodos(state, goal.id).length),
  };
}
