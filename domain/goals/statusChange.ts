import { isCompleted, type CompletedGoal } from './completedGoals';
import { resolveInstant, toLocalDate, toLocalTime, type Instant } from '../dates/instant';
import { getEarliestDate, type DateRange, type LocalDate } from '../dates/localDate';
import { deleteRow, updateRow, type Mutation } from '../records/mutations';
import type { Goal, Routine, Todo } from '../records/types';
import type { FieldErrors } from '../records/validation';
import type { RoutineLog } from '../routines/routineLog';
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

/** The checks that closing on `date` leaves outside the goal of `logs`. */
export function countChecksAfter(logs: readonly RoutineLog[], date: LocalDate): number {
  return logs.flatMap((log) => log.checkDates).filter((checkDate) => checkDate > date).length;
}

/** Refuses a start that the user moved past the closing day. */
export function validateStartDate(
  before: Goal,
  after: Pick<Goal, 'status' | 'start_date'> & { completed_on: LocalDate },
): FieldErrors {
  const isMovedPastClosing =
    after.status !== 'active' &&
    after.start_date > after.completed_on &&
    after.start_date !== before.start_date;
  return isMovedPastClosing
    ? { start_date: `The start must be on or before the day it was ${after.status}.` }
    : {};
}

export function isNewlyAchieved(before: Goal, after: Goal): after is CompletedGoal {
  return after.status === 'achieved' && before.status !== 'achieved';
}

/** The stored note, unless it is known to be for another outcome than `status`. */
export function getDefaultNote(goal: Goal, status: Goal['status']): string {
  const lastOutcome = isCompleted(goal) ? goal.status : (goal.reopened_from ?? status);
  return status === 'active' || status === lastOutcome ? (goal.closing_note ?? '') : '';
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

/** A goal that is closed before its planned start begins on its closing day. */
function alignStartDate({ id, start_date, completed_on }: CompletedGoal): Mutation[] {
  return start_date > completed_on ? [updateRow('goals', id, { start_date: completed_on })] : [];
}

function recordReopening({ id, status }: Goal): Mutation[] {
  return status === 'active' ? [] : [updateRow('goals', id, { reopened_from: status })];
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
  if (!isCompleted(after)) return [...recordReopening(before), ...restoreVision(after.vision_id)];
  if (after.completed_on === before.completed_on) return [];
  const dateMutations = [...alignCompletionInstant(after, now), ...alignStartDate(after)];
  if (isCompleted(before)) return dateMutations;
  return [
    ...dateMutations,
    ...applyTodoAction(openTodos, todoAction, now),
    // Otherwise a vision whose `archived` this goal overrode would leave Plan with it.
    ...restoreVision(after.vision_id),
  ];
}
