import { commitMutations } from '@/db/commitMutations';
import { selectContinuation } from '@/db/selectors/goalHistory';
import { selectRoutineLog } from '@/db/selectors/routines';
import { selectTodoIndex } from '@/db/selectors/todos';
import type { AppThunk, RootState } from '@/db/store';
import { toLocalDate, type Instant } from '@domain/dates/instant';
import type { Mutation } from '@domain/records/mutations';
import { completeRound, findReminderRound } from '@domain/reminders/completeRound';
import type { ReminderTarget } from '@domain/reminders/types';
import { addCheck } from '@domain/routines/checks';

/** What a tap on the reminder opens. A repeating to-do may have a later round by then. */
export function resolveTarget(state: RootState, target: ReminderTarget): ReminderTarget {
  const todos = selectTodoIndex(state);
  const todo = target.kind === 'todo' && todos.findTodo(target.id);
  return todo ? { ...target, id: findReminderRound(todo, target.date, todos).id } : target;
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
  return todo ? completeRound(todo, target.date, now, todos) : [];
}
