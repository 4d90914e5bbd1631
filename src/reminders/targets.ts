import { commitMutations } from '@/db/commitMutations';
import { selectEventTarget } from '@/db/selectors/events';
import { selectContinuation } from '@/db/selectors/goalHistory';
import { selectRoutineLog } from '@/db/selectors/routines';
import { selectTodoIndex } from '@/db/selectors/todos';
import type { AppThunk, RootState } from '@/db/store';
import { toLocalDate, type Instant } from '@domain/dates/instant';
import { findOccurrenceRowId } from '@domain/events/trackTarget';
import type { Id } from '@domain/records/ids';
import type { Mutation } from '@domain/records/mutations';
import { completeRound, findReminderRound } from '@domain/reminders/completeRound';
import type { ReminderTarget } from '@domain/reminders/types';
import { addCheck } from '@domain/routines/checks';
import { completeTodo } from '@domain/todos/actions';
import { getSeriesDate } from '@domain/todos/schedule';

/**
 * `target` with the id that its record has now. A repeating to-do may have a later round, and an
 * edit of a series may have put the occurrence in another row.
 */
export function resolveTarget(state: RootState, target: ReminderTarget): ReminderTarget {
  return { ...target, id: findCurrentId(state, target) ?? target.id };
}

/** Whether `target` is about a series that no longer has its occurrence. */
export function isOccurrenceMissing(state: RootState, { kind, id, date }: ReminderTarget): boolean {
  const series = kind === 'event' && selectEventTarget(state, id, date)?.series;
  return series ? findOccurrenceRowId(series, id, date) === undefined : false;
}

function findCurrentId(state: RootState, { kind, id, date }: ReminderTarget): Id | undefined {
  if (kind === 'event') {
    const series = selectEventTarget(state, id, date)?.series;
    return series ? findOccurrenceRowId(series, id, date) : undefined;
  }
  const todos = selectTodoIndex(state);
  const todo = kind === 'todo' ? todos.findTodo(id) : undefined;
  return todo && findReminderRound(todo, date, todos).id;
}

/** Idempotent. A routine is checked on the reminder's date, however late the response arrives. */
export function completeTarget(target: ReminderTarget, now: Instant): AppThunk {
  return (dispatch, getState) => {
    dispatch(commitMutations(buildMutations(getState(), target, now)));
  };
}

/** The date may belong to a continuation that was created after the reminder was scheduled. */
function checkRoutine(state: RootState, target: ReminderTarget, now: Instant): Mutation[] {
  const log = selectRoutineLog(state, target.id);
  if (!log) return [];
  const continuation = selectContinuation(state, log.routine);
  return continuation && continuation.start_date <= target.date
    ? checkRoutine(state, { ...target, id: continuation.id }, now)
    : addCheck(log, target.date, toLocalDate(now), now);
}

function buildMutations(state: RootState, target: ReminderTarget, now: Instant): Mutation[] {
  if (target.kind === 'routine') return checkRoutine(state, target, now);
  const todos = selectTodoIndex(state);
  const todo = todos.findTodo(target.id);
  if (!todo) return [];
  const isSameRound = getSeriesDate(todo) === target.seriesDate;
  return isSameRound
    ? completeTodo(todo, now, todos)
    : completeRound(todo, target.date, now, todos);
}
