import type { PlanItem } from './types';
import { putRow } from '../records/mutations';
import type { Row } from '../records/types';

/** The item for a new row that a file's items need as their parent. It must precede them. */
export function planAddition<Table extends 'visions' | 'goals' | 'todo_lists'>(
  table: Table,
  row: Row<Table>,
): PlanItem {
  const label = { table, title: row.title, date: null };
  const mutations = [putRow(table, row)];
  return { ...label, outcome: 'added', reason: null, adaptations: [], mutations };
}
