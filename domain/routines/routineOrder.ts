import { generateNKeysBetween } from 'fractional-indexing';

import { toInstant, type Instant } from '../dates/instant';
import { updateRow, type Mutation } from '../records/mutations';
import type { Goal, Routine } from '../records/types';
import { compareStrings } from '../text/text';

export type RoutineEntry = { routine: Routine; goal: Goal };

/** Starts a `sort_key` that the user did not choose. No fractional index starts with it. */
const TIEBREAK_PREFIX = '~';

function getChosenKey({ sort_key }: Routine): string | null {
  return sort_key?.startsWith(TIEBREAK_PREFIX) ? null : sort_key;
}

export function compareRoutineCreation(left: Routine, right: Routine): number {
  return (
    compareStrings(left.created_at, right.created_at) ||
    compareStrings(left.sort_key ?? '', right.sort_key ?? '') ||
    compareStrings(left.title, right.title)
  );
}

/** The user's order. Routines that were never placed follow, by goal and then by creation. */
export function compareRoutineOrder(left: RoutineEntry, right: RoutineEntry): number {
  const leftKey = getChosenKey(left.routine);
  const rightKey = getChosenKey(right.routine);
  return (
    Number(leftKey === null) - Number(rightKey === null) ||
    compareStrings(leftKey ?? '', rightKey ?? '') ||
    compareStrings(left.goal.created_at, right.goal.created_at) ||
    compareStrings(left.goal.id, right.goal.id) ||
    compareRoutineCreation(left.routine, right.routine)
  );
}

/**
 * `routines` with sort keys that keep their order although they share one `created_at`. Those that
 * the user never placed stay unplaced.
 */
export function addTiebreakKeys(routines: readonly Routine[]): Routine[] {
  const sortKeys = generateNKeysBetween(null, null, routines.length);
  return routines.map((routine, index) => ({
    ...routine,
    sort_key: getChosenKey(routine) ?? `${TIEBREAK_PREFIX}${sortKeys[index]}`,
  }));
}

/** The `created_at` of the routine at `index` of several created at `now`, which keeps their order. */
export function getOrderedCreationInstant(now: Instant, index: number): Instant {
  return toInstant(Date.parse(now) + index);
}

/** Moves one of `routines`, which are in display order, and writes the sort keys that change. */
export function reorderRoutine(
  routines: readonly Routine[],
  fromIndex: number,
  toIndex: number,
): Mutation[] {
  if (!routines[fromIndex] || !routines[toIndex] || fromIndex === toIndex) return [];
  const reordered = [...routines];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  const sortKeys = generateNKeysBetween(null, null, routines.length);
  return reordered.flatMap(({ id, sort_key }, index) =>
    sort_key === sortKeys[index] ? [] : updateRow('routines', id, { sort_key: sortKeys[index] }),
  );
}
