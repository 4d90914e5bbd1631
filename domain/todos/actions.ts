import { findNextOccurrence, moveOccurrence } from './schedule';
import { toLocalDate, type Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import { deleteRow, putRow, updateRow, type Mutation } from '../records/mutations';
import type { Todo } from '../records/types';
import { getDetailText } from '../search/matching';

export type FindTodo = (id: Id) => Todo | undefined;

/** Derived, so that devices that complete the same to-do offline write the same successor. */
function getSuccessorId(todo: Todo): Id {
  return deriveId(todo.id, 'successor');
}

/** The to-do that completing `todo` at `now` creates, or null if it does not repeat again. */
export function buildSuccessor(todo: Todo, now: Instant): Todo | null {
  const occurrence = findNextOccurrence(todo, toLocalDate(now));
  if (!occurrence) return null;
  return {
    ...todo,
    ...occurrence,
    id: getSuccessorId(todo),
    checklist: todo.checklist.map((item) => ({ ...item, done: false })),
    created_at: now,
    updated_at: now,
  };
}

/** Idempotent. A successor that already exists is left as it is. */
export function completeTodo(todo: Todo, now: Instant, findTodo: FindTodo): Mutation[] {
  if (todo.done) return [];

  const completion = updateRow('todos', todo.id, { done: true, done_at: now });
  const successor = buildSuccessor(todo, now);
  if (!successor || findTodo(successor.id)) return [completion];
  return [completion, putRow('todos', successor)];
}

function hasSameText(left: Todo, right: Todo): boolean {
  return left.title === right.title && getDetailText(left) === getDetailText(right);
}

/** Deletes the successor, unless it is done or has text of its own. */
export function reopenTodo(todo: Todo, findTodo: FindTodo): Mutation[] {
  if (!todo.done) return [];

  const reopening = updateRow('todos', todo.id, { done: false, done_at: null });
  const successor = todo.rrule === null ? undefined : findTodo(getSuccessorId(todo));
  if (!successor || successor.done || !hasSameText(todo, successor)) return [reopening];
  return [reopening, deleteRow('todos', successor.id)];
}

/** Keeps the time of day. A null `date` also clears the time, the reminder and the repeat. */
export function rescheduleTodo(todo: Todo, date: LocalDate | null): Mutation {
  return updateRow('todos', todo.id, moveOccurrence(todo, date));
}

export function toggleChecklistItem(todo: Todo, itemId: Id): Mutation {
  const checklist = todo.checklist.map((item) =>
    item.id === itemId ? { ...item, done: !item.done } : item,
  );
  return updateRow('todos', todo.id, { checklist });
}
