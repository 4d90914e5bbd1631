import { findPartitionPoint, groupBy } from '../collections';
import { deriveId, type Id } from '../records/ids';
import type { Todo } from '../records/types';

/** What identifies a to-do's position in its repeat. Stored rows and files can lack the link. */
export type Round = Pick<Todo, 'id'> &
  Partial<Pick<Todo, 'rrule' | 'first_round_id' | 'round_index'>>;

export type TodoIndex<Item extends Round = Todo> = {
  findTodo: (id: Id) => Item | undefined;
  /** The round that links to `firstId` with the lowest `round_index` above `roundIndex`. */
  findLinkedRound: (firstId: Id, roundIndex: number) => Item | undefined;
};

/** A round from an earlier version has no link. Only its id leads to it, so that search has a limit. */
const MAX_UNLINKED_DISTANCE = 10;

const laterIdsCache = new WeakMap<Round, Id[]>();

/**
 * Depends on no date, so devices that complete a round on different days, or complete a different
 * number of rounds, extend the same chain.
 */
export function getSuccessorId(round: Round): Id {
  return deriveId(round.id, 'successor');
}

function getRoundIndex(round: Round): number {
  return round.round_index ?? 0;
}

export function compareRounds(left: Round, right: Round): number {
  return getRoundIndex(left) - getRoundIndex(right);
}

/** The id and the link of the round after `round`. A round without a link counts as the first. */
export function identifySuccessor(round: Round) {
  return {
    id: getSuccessorId(round),
    first_round_id: round.first_round_id ?? round.id,
    round_index: getRoundIndex(round) + 1,
  };
}

/** The `findLinkedRound` of an index of `todos`. */
export function indexLinkedRounds<Item extends Round>(todos: readonly Item[]) {
  const linkedRounds = todos.filter((todo) => todo.first_round_id).sort(compareRounds);
  const roundsByFirstId = groupBy(linkedRounds, (round) => round.first_round_id);
  return (firstId: Id, roundIndex: number): Item | undefined => {
    const rounds = roundsByFirstId.get(firstId);
    return rounds?.[findPartitionPoint(rounds, (round) => getRoundIndex(round) <= roundIndex)];
  };
}

export function indexTodos<Item extends Round>(todos: readonly Item[]): TodoIndex<Item> {
  const todosById = new Map(todos.map((todo) => [todo.id, todo]));
  return { findTodo: (id) => todosById.get(id), findLinkedRound: indexLinkedRounds(todos) };
}

/** The successor of `round` or, if the user deleted that, the nearest round after it. */
export function findLaterRound<Item extends Round>(
  round: Round,
  { findTodo, findLinkedRound }: TodoIndex<Item>,
  maxUnlinkedDistance = MAX_UNLINKED_DISTANCE,
): Item | undefined {
  const laterIds = laterIdsCache.get(round) ?? [];
  laterIdsCache.set(round, laterIds);
  for (let index = 0; index < maxUnlinkedDistance; index += 1) {
    const id = (laterIds[index] ??= getSuccessorId({ id: laterIds[index - 1] ?? round.id }));
    const laterRound = findTodo(id);
    if (laterRound || round.rrule === null) return laterRound;
  }
  if (round.first_round_id) return findLinkedRound(round.first_round_id, getRoundIndex(round));

  // The links of a repeat that is older than links name its last round without one.
  const firstId = [round.id, ...laterIds].find((id) => findLinkedRound(id, 0));
  return firstId ? findLinkedRound(firstId, 0) : undefined;
}

/** All rounds after `round`, nearest first. It ends even if an edited file's links form a cycle. */
export function listLaterRounds<Item extends Round>(round: Round, todos: TodoIndex<Item>): Item[] {
  const laterRounds = new Set<Item>();
  let laterRound = findLaterRound(round, todos);
  while (laterRound && !laterRounds.has(laterRound)) {
    laterRounds.add(laterRound);
    laterRound = findLaterRound(laterRound, todos);
  }
  return [...laterRounds];
}
