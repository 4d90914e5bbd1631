import type { AccountIndex } from './AccountIndex';
import type { ComparedChange } from './importLog';
import { mapItems, type Task } from './task';
import { findRoundAfter } from './todoRounds';
import { addToGroup } from '../collections';
import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import type { Todo } from '../records/types';
import { findLaterRound, getSuccessorId, listLaterRounds } from '../todos/rounds';

// The Undo of an import must leave a repeating to-do exactly one open round.

type UndoScope = {
  account: AccountIndex;
  importedAt: Instant;
  /** The rows that the import added, by whether they stay. */
  keptIds: ReadonlySet<Id>;
  deletedIds: ReadonlySet<Id>;
  /** From `findObsoleteSuccessorId`. */
  obsoleteIds: ReadonlySet<Id>;
};

/** Links each completed round that the import added to its later round, and that back to it. */
export function* linkRounds(
  changes: readonly ComparedChange[],
  account: AccountIndex,
): Task<Map<Id, Id[]>> {
  const links = new Map<Id, Id[]>();
  yield* mapItems(changes, ({ id, before }) => {
    const round = before ? undefined : account.findRow('todos', id);
    const laterRound = round?.done && round.rrule && findLaterRound(round, account.todos);
    if (!laterRound) return;
    addToGroup(links, id, laterRound.id);
    addToGroup(links, laterRound.id, id);
  });
  return links;
}

/**
 * The round after one that `change` completed, if Undo cannot reopen that one, because the user has
 * deleted it or completed it again.
 */
export function findIrreplaceableRound(
  { table, id, after }: ComparedChange,
  account: AccountIndex,
): Todo | undefined {
  if (table !== 'todos' || !after?.done) return undefined;
  const round = account.findRow('todos', id);
  const isOpenAfterUndo = round && (!round.done || round.done_at === after.done_at);
  return isOpenAfterUndo ? undefined : findRoundAfter(id, account);
}

/** The id after a round that `change` edited, unless Undo leaves that round completed. */
export function findObsoleteSuccessorId({ table, id, before, after, row }: ComparedChange) {
  if (table !== 'todos' || !before || !after) return undefined;
  const isDoneAfterUndo = row ? (before.done ?? (row as Todo).done) : after.done !== false;
  return isDoneAfterUndo ? undefined : getSuccessorId({ id });
}

/** `change` without what would reopen or restore a round whose repeat has moved on or back since. */
export function omitDoubledRound(change: ComparedChange, scope: UndoScope): ComparedChange {
  const { account, importedAt, keptIds, deletedIds, obsoleteIds } = scope;
  const { table, before, after, row } = change;
  if (table !== 'todos' || before?.done !== false) return change;

  const round = (row ?? before) as Todo;
  const laterRound =
    round.rrule && listLaterRounds(round, account.todos).find(({ id }) => !deletedIds.has(id));
  const hasContinued =
    laterRound && (keptIds.has(laterRound.id) || laterRound.created_at >= importedAt);
  const isObsolete = !after && obsoleteIds.has(change.id);
  if (!hasContinued && !isObsolete) return change;

  const { done, done_at, ...otherFields } = before;
  return { ...change, before: row && otherFields, isEdited: true };
}
