import type { Instant } from '../dates/instant';
import { addDays, type LocalDate } from '../dates/localDate';
import type { Mutation } from '../records/mutations';
import type { Todo } from '../records/types';
import { completeTodo } from '../todos/actions';
import { findLaterRound, type TodoIndex } from '../todos/rounds';
import { findNextRound, isLaterRound, listFollowingDates } from '../todos/schedule';

// A reminder for a following date has the id of the round that was open when it was scheduled,
// because its own round had no row yet.

/** The round that the reminder of `todo` for `date` opens: never an earlier one that is done. */
export function findReminderRound(todo: Todo, date: LocalDate, todos: TodoIndex): Todo {
  const isEarlierRound = todo.done && (todo.due_date ?? date) < date;
  const successor = isEarlierRound && findLaterRound(todo, todos);
  return successor ? findReminderRound(successor, date, todos) : todo;
}

/** Completes the round that the reminder of `todo` for `date` is about. Idempotent. */
export function completeRound(
  todo: Todo,
  date: LocalDate,
  now: Instant,
  todos: TodoIndex,
): Mutation[] {
  if (isLaterRound(todo, date)) return [];
  const isFollowingDate = listFollowingDates(todo, { start: date, end: date }).length > 0;
  if (!isFollowingDate) return completeTodo(todo, now, todos);
  if (todo.done_at === null) {
    return completeTodo({ ...todo, ...findNextRound(todo, addDays(date, -1)) }, now, todos);
  }

  const successor = findLaterRound(todo, todos);
  return successor?.due_date && successor.due_date <= date
    ? completeRound(successor, date, now, todos)
    : [];
}
