import type { AccountIndex } from './AccountIndex';
import { skipItem } from './planItem';
import type { Snapshot } from './snapshots';
import type { SourceTodo } from './sourceTodo';
import { mapItems, runSubtask, type Task } from './task';
import type { PlanContext, PlanItem } from './types';
import type { Id } from '../records/ids';
import { insertRow, type Mutation } from '../records/mutations';
import type { Todo } from '../records/types';
import { buildMissingSuccessor, regenerateSuccessor, retractSuccessor } from '../todos/actions';
import { findLaterRound, listLaterRounds, type Round, type TodoIndex } from '../todos/rounds';

/** The to-dos of Waylight's own export or backup, under their ids in the account. */
type FileTodos = TodoIndex<Round & Partial<Pick<Todo, 'done'>>>;

/** A deleted round has lost its link, so only its id leads to the rounds after it. */
const MAX_DELETED_ROUND_COUNT = 100;

/** The nearest stored round after the round `id`, which the user may have deleted. */
export function findRoundAfter(id: Id, { todos }: AccountIndex): Todo | undefined {
  return findLaterRound(todos.findTodo(id) ?? { id }, todos, MAX_DELETED_ROUND_COUNT);
}

/** `first` and its later rounds, up to the first that is open or has no repeat. */
export function listRounds(first: Todo, account: AccountIndex): Todo[] {
  const continues = ({ done, rrule }: Todo) => done && rrule !== null;
  if (!continues(first)) return [first];
  const rounds = [first, ...listLaterRounds(first, account.todos)];
  const lastIndex = rounds.findIndex((round) => !continues(round));
  return lastIndex < 0 ? rounds : rounds.slice(0, lastIndex + 1);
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
  if (!updated.done_at) return stored.done ? retractSuccessor(stored, account.todos) : [];
  if (stored.done) return regenerateSuccessor(stored, updated, account.todos);
  const successor = buildMissingSuccessor(updated, updated.done_at, account.todos);
  return successor ? [insertRow('todos', successor)] : [];
}

/**
 * By the id of a file's round: the earlier round that is open here and has no later one. The file
 * has that round done, or lacks it.
 */
export function* indexOpenRounds(
  fileTodos: FileTodos,
  { rows, account }: PlanContext,
): Task<Map<Id, Todo>> {
  const openRounds = new Map<Id, Todo>();
  yield* mapItems(rows.todos, (round) => {
    const isPastInFile = fileTodos.findTodo(round.id)?.done ?? round.rrule !== null;
    if (round.done || !isPastInFile || findLaterRound(round, account.todos)) return;
    for (const { id } of listLaterRounds(round, fileTodos)) openRounds.set(id, round);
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
 * open one. `openRounds` is the result of `indexOpenRounds` for `fileTodos`.
 */
export function* skipDoubledRounds(
  items: readonly PlanItem[],
  fileTodos: FileTodos,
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
    if (!round || !fileTodos.findTodo(round.id)) return item;

    const laterRound = round.done ? undefined : findLaterRound(round, account.todos);
    const retractsLaterRound = item.mutations.some(({ id }) => id === laterRound?.id);
    if (laterRound && !fileTodos.findTodo(laterRound.id) && !retractsLaterRound) {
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
