import { formatCount } from '../text/text';

/** The rows that a delete cascades to. To-dos are unlinked, not deleted. */
export type DeletionCounts = {
  goalCount: number;
  routineCount: number;
  checkCount: number;
  todoCount: number;
};

function joinWithAnd(parts: readonly string[]): string {
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

/** The body of a delete confirmation, for users. */
export function describeDeletion({
  goalCount,
  routineCount,
  checkCount,
  todoCount,
}: DeletionCounts): string {
  const deleted = Object.entries({
    goal: goalCount,
    routine: routineCount,
    'check-off': checkCount,
  })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const summary =
    deleted.length > 0
      ? `This also deletes ${joinWithAnd(deleted)}.`
      : 'Nothing else is deleted with it.';

  if (todoCount === 0) return summary;
  return `${summary} ${formatCount(todoCount, 'to-do stays', 'to-dos stay')} on your list, without a goal.`;
}
