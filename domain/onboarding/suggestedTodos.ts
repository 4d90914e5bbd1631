import type { Instant } from '../dates/instant';
import type { LocalDate } from '../dates/localDate';
import { deriveId, type Id } from '../records/ids';
import { insertRow, type Mutation } from '../records/mutations';
import { buildRow } from '../records/validation';
import { createSortKeys } from '../todos/manualOrder';

/** The first is due `today`. The ids are derived, so a repeated call adds nothing. */
export function addSuggestedTodos(
  goalId: Id,
  titles: readonly string[],
  today: LocalDate,
  now: Instant,
): Mutation[] {
  const sortKeys = createSortKeys(now, titles.length);
  return titles.map((title, index) => {
    const due_date = index === 0 ? today : null;
    const fields = { title, goal_id: goalId, due_date, sort_key: sortKeys[index] };
    return insertRow('todos', buildRow('todos', { id: deriveId(goalId, title), ...fields }, now));
  });
}
