import type { Instant } from '../dates/instant';
import { addDays, type LocalDate } from '../dates/localDate';
import type { Mutation } from '../records/mutations';
import type { Todo } from '../records/types';
import { buildSuccessor, completeTodo, type FindTodo } from '../todos/actions';
import { findNextRound, isLaterRound, listFollowingDates } from '../todos/schedule';

/**
 * Completes the round that the reminder of `todo` for `date` is about. Idempotent. A reminder for a
 * following date has the id of `todo`, because that round had no row when it was scheduled.
 */
export function completeRound(
  todo: Todo,
  date: LocalDate,
  now: Instant,
  findTodo: FindTodo,
): Mutation[] {
  if (isLaterRound(todo, date)) return [];
  const isFollowingDate = listFollowingDates(todo, { start: date, end: date }).length > 0;
  if (!isFollowingDate) return completeTodo(todo, now, findTodo);
  if (todo.done_at === null) {
    return completeTodo({ ...todo, ...findNextRound(todo, addDays(date, -1)) }, now, findTodo);
  }

  const generated = buildSuccessor(todo, todo.done_at);
  const successor = generated && findTodo(generated.id);
  return successor?.due_date && successor.due_date <= date
    ? completeRound(successor, date, now, findTodo)
    : [];
}
