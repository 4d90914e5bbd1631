import { resolveInstant, toLocalDate, toLocalTime, type Instant } from '../dates/instant';
import { getEarliestDate, type DateRange, type LocalDate } from '../dates/localDate';
import { deleteRow, updateRow, type Mutation } from '../records/mutations';
import type { Goal, Routine, Todo } from '../records/types';
import { getRoutineState } from '../routines/routineState';
import type { GoalOutcome } from './completedGoals';

export type OpenTodoAction = 'keep' | 'complete' | 'delete';

type Closing = { outcome: GoalOutcome; date: LocalDate; note: string | null };

/** The dates on which `goal` can be recorded as completed. */
export function getClosingRange(goal: Goal, today: LocalDate): DateRange {
  return { start: getEarliestDate(goal.start_date, today), end: today };
}

/** The routines that closing `goal` ends, which are also those that reopening it resumes. */
export function listUnendedRoutines(
  goal: Goal,
  routines: readonly Routine[],
  today: LocalDate,
): Routine[] {
  const activeGoal: Goal = { ...goal, status: 'active' };
  return routines.filter((routine) => getRoutineState(routine, activeGoal, today) !== 'ended');
}

/** Routines need no write, because their state is derived from the goal's. */
export function closeGoal(goal: Goal, { outcome, date, note }: Closing, now: Instant): Mutation[] {
  // A backdated goal takes an instant on that date, because the list sorts by `completed_at`.
  const completedAt = date === toLocalDate(now) ? now : resolveInstant(date, toLocalTime(now));
  return [
    updateRow('goals', goal.id, {
      status: outcome,
      completed_at: completedAt,
      completed_on: date,
      closing_note: note,
    }),
  ];
}

/** Completing a repeating to-do here ends its series. */
export function settleOpenTodos(
  todos: readonly Todo[],
  action: OpenTodoAction,
  now: Instant,
): Mutation[] {
  switch (action) {
    case 'keep':
      return [];
    case 'complete':
      return todos.map((todo) => updateRow('todos', todo.id, { done: true, done_at: now }));
    case 'delete':
      return todos.map((todo) => deleteRow('todos', todo.id));
  }
}
