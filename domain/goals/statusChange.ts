import { isCompleted, type CompletedGoal } from './completedGoals';
import { resolveInstant, toLocalDate, toLocalTime, type Instant } from '../dates/instant';
import { getEarliestDate, type DateRange, type LocalDate } from '../dates/localDate';
import { deleteRow, updateRow, type Mutation } from '../records/mutations';
import type { Goal, Routine, Todo } from '../records/types';
import { getRoutineState } from '../routines/routineState';
import { restoreVision } from '../visions/archive';

export type OpenTodoAction = 'keep' | 'complete' | 'delete';

type StatusChange = {
  before: Goal;
  /** Validated, so its completion fields agree with its status. */
  after: Goal;
  openTodos: readonly Todo[];
  todoAction: OpenTodoAction;
};

/** The dates on which `goal` can be recorded as completed. */
export function getClosingRange(goal: Goal, today: LocalDate): DateRange {
  return { start: getEarliestDate(goal.start_date, today), end: today };
}

export function toReopenedGoal(goal: Goal): Goal {
  return { ...goal, status: 'active', completed_at: null, completed_on: null };
}

/** The routines that closing `goal` ends, which are also those that reopening it resumes. */
export function listUnendedRoutines(
  goal: Goal,
  routines: readonly Routine[],
  today: LocalDate,
): Routine[] {
  const activeGoal = toReopenedGoal(goal);
  return routines.filter((routine) => getRoutineState(routine, activeGoal, today) !== 'ended');
}

/** Moves `completed_at` onto the chosen date, because the list of completed goals sorts by it. */
function alignCompletionInstant(goal: CompletedGoal, now: Instant): Mutation[] {
  if (toLocalDate(goal.completed_at) === goal.completed_on) return [];
  return [
    updateRow('goals', goal.id, {
      completed_at: resolveInstant(goal.completed_on, toLocalTime(now)),
    }),
  ];
}

/** Completing a repeating to-do here ends its series. */
function applyTodoAction(todos: readonly Todo[], action: OpenTodoAction, now: Instant): Mutation[] {
  switch (action) {
    case 'keep':
      return [];
    case 'complete':
      return todos.map((todo) => updateRow('todos', todo.id, { done: true, done_at: now }));
    case 'delete':
      return todos.map((todo) => deleteRow('todos', todo.id));
  }
}

/**
 * The writes that follow the goal's own when it is closed, redated or reopened. Routines need
 * none, because their state is derived from the goal's.
 */
export function listStatusEffects(
  { before, after, openTodos, todoAction }: StatusChange,
  now: Instant,
): Mutation[] {
  if (!isCompleted(after)) return restoreVision(after.vision_id);
  if (after.completed_on === before.completed_on) return [];
  if (isCompleted(before)) return alignCompletionInstant(after, now);
  return [
    ...alignCompletionInstant(after, now),
    ...applyTodoAction(openTodos, todoAction, now),
    // Otherwise a vision whose `archived` this goal overrode would leave Plan with it.
    ...restoreVision(after.vision_id),
  ];
}
