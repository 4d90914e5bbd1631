import { findLaterRound, getSuccessorId, identifySuccessor, type TodoIndex } from './rounds';
import { findNextRound, moveRound } from './schedule';
import { toLocalDate, type Instant } from '../dates/instant';
import { getLatestDate, type LocalDate } from '../dates/localDate';
import type { Id } from '../records/ids';
import {
  buildEditMutation,
  insertRow,
  retractCreation,
  retractRow,
  updateRow,
  type Mutation,
} from '../records/mutations';
import { ROUND_LINK_FIELDS } from '../records/schemas/todo';
import { listParentLinks, pickFields } from '../records/tables';
import type { Todo } from '../records/types';
import { buildGeneratedHash, hashRound, isEditedRound } from '../sync/retractions';

const REPEAT_FIELDS = ['due_date', 'rrule', 'repeat_from'] as const;

function resetChecklist(todo: Todo): Todo['checklist'] {
  return todo.checklist.map((item) => ({ ...item, done: false }));
}

/** The round that completing `todo` at `now` creates, or null if it does not repeat again. */
export function buildSuccessor(todo: Todo, now: Instant): Todo | null {
  const nextRound = findNextRound(todo, toLocalDate(now));
  if (!nextRound) return null;
  const successor = {
    ...todo,
    ...nextRound,
    ...identifySuccessor(todo),
    checklist: resetChecklist(todo),
    done: false,
    done_at: null,
    created_at: now,
    updated_at: now,
  };
  return { ...successor, generated_hash: buildGeneratedHash(successor) };
}

/** Like `buildSuccessor`, but also null if `todo` already has a later round. */
export function buildMissingSuccessor(todo: Todo, now: Instant, todos: TodoIndex): Todo | null {
  return findLaterRound(todo, todos) ? null : buildSuccessor(todo, now);
}

/** Idempotent. A later round that already exists is left as it is. */
export function completeTodo(todo: Todo, now: Instant, todos: TodoIndex): Mutation[] {
  if (todo.done) return [];

  const completion = updateRow('todos', todo.id, { done: true, done_at: now });
  const successor = buildMissingSuccessor(todo, now, todos);
  return successor ? [completion, insertRow('todos', successor)] : [completion];
}

/**
 * For an edit from `before` to `after` of a round that was completed while its editor was open:
 * makes the successor what it would be had the edit been saved first.
 */
export function reviseSuccessor(before: Todo, after: Todo, doneAt: Instant): Mutation[] {
  const generated = buildSuccessor(before, doneAt);
  const revised = buildSuccessor(after, doneAt);
  if (!generated) return revised ? [insertRow('todos', revised)] : [];
  if (!revised) return [retractRow('todos', generated.id)];
  return [buildEditMutation('todos', generated, revised)];
}

/** Whether the user cleared a link that `successor` inherited. A delete clears it in `todo` too. */
function hasClearedLink(successor: Todo, todo: Todo): boolean {
  return listParentLinks('todos', todo).some(
    ({ field, parentId }) =>
      successor[field as keyof Todo] === null &&
      !isEditedRound({ ...successor, [field]: parentId }),
  );
}

/** Whether `successor` is still as completing `todo` created it. Manual order does not count. */
function isUntouched(successor: Todo, todo: Todo): boolean {
  if (successor.generated_hash) {
    return !isEditedRound(successor) && !hasClearedLink(successor, todo);
  }

  // A round from store version 1 or from a file has no hash, and a file's steps have new ids.
  const checklist = successor.checklist.map((item, index) => ({
    ...item,
    id: todo.checklist[index]?.id ?? item.id,
  }));
  const generated = buildSuccessor(todo, todo.done_at ?? successor.created_at);
  return generated !== null && hashRound({ ...successor, checklist }) === hashRound(generated);
}

/** The successor of `todo`, unless it has been edited or completed, or has a later round itself. */
function findUntouchedSuccessor(todo: Todo, todos: TodoIndex): Todo | undefined {
  const successor = todos.findTodo(getSuccessorId(todo));
  if (!successor || !isUntouched(successor, todo)) return undefined;
  return findLaterRound(successor, todos) ? undefined : successor;
}

/** Spares another device's edit, which the server can tell only by stamps if `round` has no hash. */
function retractRound(round: Todo): Mutation {
  return round.generated_hash ? retractRow('todos', round.id) : retractCreation('todos', round);
}

/** Whether a repeat continues from `todo`. A reopened round can have a later one. */
export function isLastOpenRound(todo: Todo, todos: TodoIndex): boolean {
  return todo.rrule !== null && !todo.done && !findLaterRound(todo, todos);
}

/** Whether reopening `todo` leaves a later round in place. */
export function hasTouchedSuccessor(todo: Todo, todos: TodoIndex): boolean {
  return findLaterRound(todo, todos) !== undefined && !findUntouchedSuccessor(todo, todos);
}

/**
 * For an edit from `before` to `after` of a completed round: gives it the successor that its new
 * repeat asks for, unless the user has changed, completed or deleted that.
 */
export function regenerateSuccessor(before: Todo, after: Todo, todos: TodoIndex): Mutation[] {
  if (!before.done || !after.done_at) return [];
  const generated = buildSuccessor(before, after.done_at);
  const revised = buildSuccessor(after, after.done_at);
  if (REPEAT_FIELDS.every((field) => generated?.[field] === revised?.[field])) return [];

  if (!findLaterRound(after, todos)) {
    return revised && !generated ? [insertRow('todos', revised)] : [];
  }
  const successor = findUntouchedSuccessor(before, todos);
  if (!successor) return [];
  if (!revised) return [retractRound(successor)];
  const keptValues = pickFields(successor, ['sort_key', ...ROUND_LINK_FIELDS]);
  return [buildEditMutation('todos', successor, { ...revised, ...keptValues })];
}

/** Leaves a successor that has been edited, moved or completed. */
export function retractSuccessor(todo: Todo, todos: TodoIndex): Mutation[] {
  const successor = findUntouchedSuccessor(todo, todos);
  return successor ? [retractRound(successor)] : [];
}

export function reopenTodo(todo: Todo, todos: TodoIndex): Mutation[] {
  if (!todo.done) return [];
  const reopening = updateRow('todos', todo.id, { done: false, done_at: null });
  return [reopening, ...retractSuccessor(todo, todos)];
}

/** The round that follows if `todo` is skipped, or null if there is none to skip to. */
export function findRoundAfterSkip(todo: Todo, today: LocalDate) {
  if (todo.done) return null;
  // A skipped round has no completion date, so it counts as completed when it was due.
  const isFromCompletion = todo.repeat_from === 'completion';
  return findNextRound(todo, isFromCompletion ? getLatestDate(today, todo.due_date) : today);
}

/** Turns `todo` into its next round, without recording a completion. */
export function skipTodo(todo: Todo, today: LocalDate): Mutation[] {
  const nextRound = findRoundAfterSkip(todo, today);
  if (!nextRound) return [];
  const patch = { ...nextRound, checklist: resetChecklist(todo) };
  return [{ kind: 'update', table: 'todos', id: todo.id, patch, isSkip: true }];
}

/** Keeps the time of day. A null `date` also clears the time, the reminder and the repeat. */
export function rescheduleTodo(todo: Todo, date: LocalDate | null): Mutation {
  return updateRow('todos', todo.id, moveRound(todo, date));
}

export function toggleChecklistItem(todo: Todo, itemId: Id): Mutation {
  const checklist = todo.checklist.map((item) =>
    item.id === itemId ? { ...item, done: !item.done } : item,
  );
  return updateRow('todos', todo.id, { checklist });
}
