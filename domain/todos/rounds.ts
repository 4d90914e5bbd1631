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

/** Over ten years of daily rounds. A link that names a greater distance counts as damaged. */
const MAX_LINKED_DISTANCE = 4000;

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

function compareRounds(left: Round, right: Round): number {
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

/** The rounds among `todos` that have a link: one group for each repeat, by `round_index`. */
export function groupLinkedRounds<Item extends Round>(todos: readonly Item[]): Item[][] {
  const linkedRounds = todos.filter((todo) => todo.first_round_id).sort(compareRounds);
  return [...groupBy(linkedRounds, (round) => round.first_round_id).values()];
}

/** The `findLinkedRound` for results of `groupLinkedRounds`. A repeat can have several `groups`. */
export function indexLinkedRounds<Item extends Round>(groups: readonly Item[][]) {
  const groupsByFirstId = groupBy(groups, (rounds) => rounds[0]?.first_round_id);
  return (firstId: Id, roundIndex: number): Item | undefined => {
    const isNotLater = (round: Item) => getRoundIndex(round) <= roundIndex;
    return groupsByFirstId
      .get(firstId)
      ?.flatMap((rounds) => rounds[findPartitionPoint(rounds, isNotLater)] ?? [])
      .sort(compareRounds)[0];
  };
}

export function indexTodos<Item extends Round>(todos: readonly Item[]): TodoIndex<Item> {
  const todosById = new Map(todos.map((todo) => [todo.id, todo]));
  const findLinkedRound = indexLinkedRounds(groupLinkedRounds(todos));
  return { findTodo: (id) => todosById.get(id), findLinkedRound };
}

/** The ids of the `count` rounds after `round`, nearest first. Each is derived once, on demand. */
function* iterateLaterIds(round: Round, count: number): Generator<Id> {
  const laterIds = laterIdsCache.get(round) ?? [];
  laterIdsCache.set(round, laterIds);
  for (let index = 0; index < count; index += 1) {
    yield (laterIds[index] ??= getSuccessorId({ id: laterIds[index - 1] ?? round.id }));
  }
}

function findRoundWithin<Item extends Round>(
  round: Round,
  maxDistance: number,
  { findTodo }: TodoIndex<Item>,
): Item | undefined {
  for (const id of iterateLaterIds(round, maxDistance)) {
    const laterRound = findTodo(id);
    if (laterRound) return laterRound;
  }
  return undefined;
}

/** How many rounds after `round` the links place a later one, or 0 if they name none. */
function getLinkedDistance(
  round: Round,
  { findLinkedRound }: TodoIndex<Round>,
  maxUnlinkedDistance: number,
): number {
  if (round.first_round_id) {
    const laterRound = findLinkedRound(round.first_round_id, getRoundIndex(round));
    return laterRound ? compareRounds(laterRound, round) : 0;
  }

  // The links of a repeat that is older than links name its last round without one.
  const ids = [round.id, ...iterateLaterIds(round, maxUnlinkedDistance)];
  for (const [distance, id] of ids.entries()) {
    const laterRound = findLinkedRound(id, 0);
    if (laterRound) return distance + getRoundIndex(laterRound);
  }
  return 0;
}

/**
 * The successor of `round` or, if the user deleted that, the nearest round after it. Only its id makes
 * a to-do a later round. A link, which an edited file can falsify, says how far to search.
 */
export function findLaterRound<Item extends Round>(
  round: Round,
  todos: TodoIndex<Item>,
  maxUnlinkedDistance = MAX_UNLINKED_DISTANCE,
): Item | undefined {
  if (round.rrule === null) return findRoundWithin(round, 1, todos);
  const nearRound = findRoundWithin(round, maxUnlinkedDistance, todos);
  if (nearRound) return nearRound;

  const distance = getLinkedDistance(round, todos, maxUnlinkedDistance);
  return distance <= MAX_LINKED_DISTANCE ? findRoundWithin(round, distance, todos) : undefined;
}

/** All rounds after `round`, nearest first. */
export function listLaterRounds<Item extends Round>(round: Round, todos: TodoIndex<Item>): Item[] {
  const laterRounds: Item[] = [];
  let laterRound = findLaterRound(round, todos);
  while (laterRound) {
    laterRounds.push(laterRound);
    laterRound = findLaterRound(laterRound, todos);
  }
  return laterRounds;
}
