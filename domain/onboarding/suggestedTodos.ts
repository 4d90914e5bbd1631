import type { Instant } from '../dates/instant';
import { deriveId, type Id } from '../records/ids';
import { insertRow, type Mutation } from '../records/mutations';
import { buildRow } from '../records/validation';
import { createSortKeys } from '../todos/manualOrder';

/** The ids are derived, so a repeated call adds nothing. */
export function addSuggestedTodos(goalId: Id, titles: readonly string[], now: Instant): Mutation[] {
  const sortKeys = createSortKeys(now, titles.length);
  return titles.map((title, index) => {
    const fields = { title, goal_id: goalId, sort_key: sortKeys[index] };
    return insertRow('todos', buildRow('todos', { id: deriveId(goalId, title), ...fields }, now));
  });
}
