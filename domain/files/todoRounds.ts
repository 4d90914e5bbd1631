import type { AccountIndex } from './AccountIndex';
import { skipItem } from './planItem';
import type { Snapshot } from './snapshots';
import type { SourceTodo } from './sourceTodo';
import { mapItems, runSubtask, type Task } from './task';
import type { PlanItem } from './types';
import type { Id } from '../records/ids';
import { insertRow, type Mutation } from '../records/mutations';
import type { Todo } from '../records/types';
import {
  buildMissingSuccessor,
  findLaterRound,
  getSuccessorId,
  MAX_ROUND_DISTANCE,
  regenerateSuccessor,
  retractSuccessor,
} from '../todos/actions';

/** Bounds the search for a repeat whose early rounds the user has deleted. */
const MAX_DELETED_ROUND_COUNT = 100;

/** The earliest stored round of the repeat that began with `firstId`. */
export function findEarliestRound(firstId: Id, account: AccountIndex): Todo | undefined {
  let id = firstId;
  for (let count = 0; count < MAX_DELETED_ROUND_COUNT; count += 1) {
    const round = account.findRow('todos', id);
    if (round) return round;
    id = getSuccessorId({ id });
  }
  return undefined;
}

/** `first`, and the rounds that completing it and its successors has created. */
export function listRounds(first: Todo, account: AccountIndex): Todo[] {
  const rounds = [first];
  // Iterating over an array also visits the rounds that are added meanwhile.
  for (const round of rounds) {
    const successor = round.done && round.rrule && findLaterRound(round, account.findTodo);
    if (successor) rounds.push(successor);
  }
  return rounds;
}

/**
 * The round that `todo` describes, of the repeat that an import began with `first`. Waylight's export
 * has a row for each round, whereas another app's one row stands for the current round.
 */
export function findDescribedRound(
  { exportedId, fields, isSingleRound }: SourceTodo,
  first: Todo,
  snapshot: Snapshot | undefined,
  account: AccountIndex,
): Todo {
  if (exportedId) return first;
  const rounds = listRounds(first, account);
  const last = rounds.at(-1) ?? first;
  if (fields.done) {
    const completedRound = rounds.find(({ due_date }) => due_date === fields.due_date);
    return completedRound ?? (isSingleRound ? first : last);
  }

  const reopensFirst = isSingleRound && snapshot?.done;
  const changesRepeatOfFirst =
    rounds.length === 2 &&
    fields.due_date === first.due_date &&
    fields.rrule !== undefined &&
    fields.rrule !== first.rrule;
  return reopensFirst || changesRepeatOfFirst ? first : last;
}

/** The to-do as `mutations` leave it, if they write one. */
function findWrittenTodo(mutations: readonly Mutation[], account: AccountIndex): Todo | undefined {
  const mutation = mutations.find(({ table }) => table === 'todos');
  if (!mutation || mutation.kind === 'delete') return undefined;
  if (mutation.kind !== 'update') return mutation.row as Todo;
  return { ...account.findRow('todos', mutation.id), ...mutation.patch } as Todo;
}

/**
 * Adds to `item`, which changes the round `stored`, what the editor does: completing a round creates
 * its successor, and reopening it or changing its repeat reaches an untouched one.
 */
export function addSuccessorChanges(item: PlanItem, stored: Todo, account: AccountIndex): PlanItem {
  const updated = findWrittenTodo(item.mutations, account);
  if (!updated) return item;
  return { ...item, mutations: [...item.mutations, ...planSuccessor(stored, updated, account)] };
}

function planSuccessor(stored: Todo, updated: Todo, account: AccountIndex): Mutation[] {
  if (!updated.done_at) return stored.done ? retractSuccessor(stored, account.findTodo) : [];
  if (stored.done) return regenerateSuccessor(stored, updated, account.findTodo);
  const successor = buildMissingSuccessor(updated, updated.done_at, account.findTodo);
  return successor ? [insertRow('todos', successor)] : [];
}

/** The later rounds of `round` that a file has, up to the first that is open here. */
export function listLaterFileRoundIds(
  round: Todo,
  isDoneById: ReadonlyMap<Id, boolean>,
  account: AccountIndex,
): Id[] {
  const laterIds: Id[] = [];
  const maxGap = round.rrule ? MAX_ROUND_DISTANCE : 1;
  let laterId = getSuccessorId(round);
  for (let gap = 0; gap < maxGap; laterId = getSuccessorId({ id: laterId })) {
    gap = isDoneById.has(laterId) ? 0 : gap + 1;
    if (gap === 0) laterIds.push(laterId);
    if (account.findRow('todos', laterId)?.done === false) break;
  }
  return laterIds;
}

/** The rounds that are open here and done in a file, by the id of each later round of that file. */
export function* indexOpenRounds(
  isDoneById: ReadonlyMap<Id, boolean>,
  account: AccountIndex,
): Task<Map<Id, Todo>> {
  const openRounds = new Map<Id, Todo>();
  yield* mapItems([...isDoneById], ([id, isDone]) => {
    const round = account.findRow('todos', id);
    if (!isDone || !round || round.done) return;
    for (const laterId of listLaterFileRoundIds(round, isDoneById, account)) {
      openRounds.set(laterId, round);
    }
  });
  return openRounds;
}

/** The round of a repeat that `item` adds, or reopens. */
function findNewRound({ table, mutations }: PlanItem, account: AccountIndex): Todo | undefined {
  const round = table === 'todos' ? findWrittenTodo(mutations, account) : undefined;
  if (!round?.rrule) return undefined;
  const stored = account.findRow('todos', round.id);
  return !stored || (stored.done && !round.done) ? round : undefined;
}

/**
 * Leaves out each of `items` that would add a second open round to a repeat, or a round after its
 * open one. `isDoneById` has the status of every to-do in Waylight's own export or backup, and
 * `openRounds` is the result of `indexOpenRounds` for it.
 */
export function* skipDoubledRounds(
  items: readonly PlanItem[],
  isDoneById: ReadonlyMap<Id, boolean>,
  openRounds: ReadonlyMap<Id, Todo>,
  account: AccountIndex,
): Task<PlanItem[]> {
  const completedIds = new Set<Id>();
  const collecting = mapItems(items, ({ table, mutations }) => {
    const todo = table === 'todos' && findWrittenTodo(mutations, account);
    if (todo && todo.done) completedIds.add(todo.id);
  });
  yield* runSubtask(0, 0.5, collecting);

  const checking = mapItems(items, (item) => {
    const round = findNewRound(item, account);
    if (!round || !isDoneById.has(round.id)) return item;

    const laterRound = round.done ? undefined : findLaterRound(round, account.findTodo);
    const retractsLaterRound = item.mutations.some(({ id }) => id === laterRound?.id);
    if (laterRound && !isDoneById.has(laterRound.id) && !retractsLaterRound) {
      return skipItem(item, 'It has been done since, and its next round is here.');
    }
    const openRound = openRounds.get(round.id);
    if (!openRound) return item;
    return completedIds.has(openRound.id)
      ? { ...item, isOnlyForChanges: true }
      : skipItem(item, 'An earlier round is still open here.');
  });
  return yield* runSubtask(0.5, 1, checking);
}
