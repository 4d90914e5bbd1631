import { writeTable } from './writeTables';
import type { RowsByTable } from '../../records/types';
import { compareStrings } from '../../text/text';
import { indexRows } from '../planItem';
import type { Task } from '../task';

export function writeGoalEntries(rows: RowsByTable): Task<string> {
  const goals = indexRows<'goals'>(rows.goals);
  const entries = [...rows.goal_entries].sort(
    (left, right) =>
      compareStrings(left.date, right.date) || compareStrings(left.created_at, right.created_at),
  );
  return writeTable(entries, {
    Date: (entry) => entry.date,
    Goal: (entry) => goals.get(entry.goal_id)?.title,
    Measure: (entry) => goals.get(entry.goal_id)?.measure,
    Amount: (entry) => entry.amount,
    Unit: (entry) => goals.get(entry.goal_id)?.unit,
    Note: (entry) => entry.note,
  });
}
