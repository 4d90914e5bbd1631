import { describeRecordCount } from '../records/labels';
import type { TableName } from '../records/types';
import { formatCount, formatList } from '../text/text';

/** The rows that a delete cascades to. To-dos are unlinked, not deleted. */
export type DeletionCounts = {
  reviewCount?: number;
  goalCount: number;
  entryCount: number;
  routineCount: number;
  checkCount: number;
  /** Days of a routine that have an amount or a note. */
  loggedDayCount: number;
  breakCount: number;
  todoCount: number;
};

/** The body of a delete confirmation, for users. */
export function describeDeletion({
  reviewCount = 0,
  goalCount,
  entryCount,
  routineCount,
  checkCount,
  loggedDayCount,
  breakCount,
  todoCount,
}: DeletionCounts): string {
  const counts: [TableName, number][] = [
    ['goals', goalCount],
    ['goal_entries', entryCount],
    ['routines', routineCount],
    ['routine_checks', checkCount],
    ['routine_days', loggedDayCount],
    ['breaks', breakCount],
    ['vision_reviews', reviewCount],
  ];
  const deleted = counts
    .filter(([, count]) => count > 0)
    .map(([table, count]) => describeRecordCount(table, count));
  const summary =
    deleted.length > 0
      ? `This also deletes ${formatList(deleted)}.`
      : 'Nothing else is deleted with it.';

  if (todoCount === 0) return summary;
  return `${summary} ${formatCount(todoCount, 'to-do stays', 'to-dos stay')} on your list, without a goal.`;
}
