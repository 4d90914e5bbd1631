import { generateNKeysBetween } from 'fractional-indexing';

import { toInstant, type Instant } from '../dates/instant';
import { updateRow, type Mutation } from '../records/mutations';
import type { Goal, Routine } from '../records/types';
import { compareStrings } from '../text/text';

export type RoutineEntry = { routine: Routine; goal: Goal };

/** The user's order. Routines that were never placed follow, by goal and then by creation. */
export function compareRoutineOrder(left: RoutineEntry, right: RoutineEntry): number {
  return (
    Number(left.routine.sort_key === null) - Number(right.routine.sort_key === null) ||
    compareStrings(left.routine.sort_key ?? '', right.routine.sort_key ?? '') ||
    compareStrings(left.goal.created_at, right.goal.created_at) ||
    compareStrings(left.goal.id, right.goal.id) ||
    compareStrings(left.routine.created_at, right.routine.created_at)
  );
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
