import { findNextRound, moveRound } from './schedule';
import { toLocalDate, type Instant } from '../dates/instant';
import { getLatestDate, type LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import {
  buildEditMutation,
  insertRow,
  retractCreation,
  retractRow,
  updateRow,
  type Mutation,
} from '../records/mutations';
import { listParentLinks } from '../records/tables';
import type { Todo } from '../records/types';
import { buildGeneratedHash, hashRound, matchesGeneratedHash } from '../sync/retractions';

export type FindTodo = (id: Id) => Todo | undefined;

const REPEAT_FIELDS = ['due_date', 'rrule', 'repeat_from'] as const;

/** Rounds are linked only by their ids, so the search past deleted ones needs a limit. */
export const MAX_ROUND_DISTANCE = 10;

const laterRoundIdsCache = new WeakMap<Todo, Id[]>();

/**
 * Depends on no date, so devices that complete a round on different days, or complete a different
 * number of rounds, extend the same chain.
 */
export function getSuccessorId(todo: Pick<Todo, 'id'>): Id {
  return deriveId(todo.id, 'successor');
}

function listLaterRoundIds(todo: Todo): Id[] {
  let ids = laterRoundIdsCache.get(todo);
  if (!ids) {
    ids = [];
    while (ids.length < MAX_ROUND_DISTANCE) ids.push(getSuccessorId({ id: ids.at(-1) ?? todo.id }));
    laterRoundIdsCache.set(todo, ids);
  }
  return ids;
}

/** The successor of `todo` or, if the user deleted that, the nearest round after it. */
export function findLaterRound(todo: Todo, findTodo: FindTodo): Todo | undefined {
  const successor = findTodo(getSuccessorId(todo));
  if (successor || todo.rrule === null) return successor;
  const id = listLaterRoundIds(todo).find((laterId) => findTodo(laterId));
  return id ? findTodo(id) : undefined;
}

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
    id: getSuccessorId(todo),
    checklist: resetChecklist(todo),
    done: false,
    done_at: null,
    created_at: now,
    updated_at: now,
  };
  return { ...successor, generated_hash: buildGeneratedHash(successor) };
}

/** Like `buildSuccessor`, but also null if `todo` already has a later round. */
export function buildMissingSuccessor(todo: Todo, now: Instant, findTodo: FindTodo): Todo | null {
  return findLaterRound(todo, findTodo) ? null : buildSuccessor(todo, now);
}

/** Idempotent. A later round that already exists is left as it is. */
export function completeTodo(todo: Todo, now: Instant, findTodo: FindTodo): Mutation[] {
  if (todo.done) return [];

  const completion = updateRow('todos', todo.id, { done: true, done_at: now });
  const successor = buildMissingSuccessor(todo, now, findTodo);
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
      matchesGeneratedHash({ ...successor, [field]: parentId }),
  );
}

/** Whether `successor` is still as completing `todo` created it. Manual order does not count. */
function isUntouched(successor: Todo, todo: Todo): boolean {
  if (successor.generated_hash)
    return matchesGeneratedHash(successor) && !hasClearedLink(successor, todo);

  // A round from store version 1 or from a file has no hash, and a file's steps have new ids.
  const checklist = successor.checklist.map((item, index) => ({
    ...item,
    id: todo.checklist[index]?.id ?? item.id,
  }));
  const generated = buildSuccessor(todo, todo.done_at ?? successor.created_at);
  return generated !== null && hashRound({ ...successor, checklist }) === hashRound(generated);
}

/** The successor of `todo`, unless it has been edited or completed, or has a later round itself. */
function findUntouchedSuccessor(todo: Todo, findTodo: FindTodo): Todo | undefined {
  const successor = findTodo(getSuccessorId(todo));
  if (!successor || !isUntouched(successor, todo)) return undefined;
  return findLaterRound(successor, findTodo) ? undefined : successor;
}

/** Spares another device's edit, which the server can tell only by stamps if `round` has no hash. */
function retractRound(round: Todo): Mutation {
  return round.generated_hash ? retractRow('todos', round.id) : retractCreation('todos', round);
}

/** Whether a repeat continues from `todo`. A reopened round can have a later one. */
export function isLastOpenRound(todo: Todo, findTodo: FindTodo): boolean {
  return todo.rrule !== null && !todo.done && !findLaterRound(todo, findTodo);
}

/** Whether reopening `todo` leaves a later round in place. */
export function hasTouchedSuccessor(todo: Todo, findTodo: FindTodo): boolean {
  return findLaterRound(todo, findTodo) !== undefined && !findUntouchedSuccessor(todo, findTodo);
}

/**
 * For an edit from `before` to `after` of a completed round: gives it the successor that its new
 * repeat asks for, unless the user has changed, completed or deleted that.
 */
export function regenerateSuccessor(before: Todo, after: Todo, findTodo: FindTodo): Mutation[] {
  if (!before.done || !after.done_at) return [];
  const generated = buildSuccessor(before, after.done_at);
  const revised = buildSuccessor(after, after.done_at);
  if (REPEAT_FIELDS.every((field) => generated?.[field] === revised?.[field])) return [];

  if (!findLaterRound(after, findTodo)) {
    return revised && !generated ? [insertRow('todos', revised)] : [];
  }
  const successor = findUntouchedSuccessor(before, findTodo);
  if (!successor) return [];
  if (!revised) return [retractRound(successor)];
  return [buildEditMutation('todos', successor, { ...revised, sort_key: successor.sort_key })];
}

/** Leaves a successor that has been edited, moved or completed. */
export function retractSuccessor(todo: Todo, findTodo: FindTodo): Mutation[] {
  const successor = findUntouchedSuccessor(todo, findTodo);
  return successor ? [retractRound(successor)] : [];
}

export function reopenTodo(todo: Todo, findTodo: FindTodo): Mutation[] {
  if (!todo.done) return [];
  const reopening = updateRow('todos', todo.id, { done: false, done_at: null });
  return [reopening, ...retractSuccessor(todo, findTodo)];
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
