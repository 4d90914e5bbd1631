import { formatCount, formatList } from '../text/text';

/** The rows that a delete cascades to. To-dos are unlinked, not deleted. */
export type DeletionCounts = {
  goalCount: number;
  routineCount: number;
  checkCount: number;
  todoCount: number;
};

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
      ? `This also deletes ${formatList(deleted)}.`
      : 'Nothing else is deleted with it.';

  if (todoCount === 0) return summary;
  return `${summary} ${formatCount(todoCount, 'to-do stays', 'to-dos stay')} on your list, without a goal.`;
}
