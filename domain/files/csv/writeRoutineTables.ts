import { writeTable } from './writeTables';
import type { RowsByTable } from '../../records/types';
import { mapPredecessors, omitCopiedRows } from '../../routines/lineage';
import { isLoggedDay } from '../../routines/routineDays';
import { compareStrings } from '../../text/text';
import { indexRows } from '../planItem';
import type { Task } from '../task';

export function writeRoutineDays(rows: RowsByTable): Task<string> {
  const routines = indexRows<'routines'>(rows.routines);
  const predecessors = mapPredecessors(Object.fromEntries(routines));
  const days = omitCopiedRows(rows.routine_days, predecessors)
    .filter(isLoggedDay)
    .sort((left, right) => compareStrings(left.date, right.date));
  return writeTable(days, {
    Date: (day) => day.date,
    Routine: (day) => routines.get(day.routine_id)?.title,
    Amount: (day) => day.amount,
    Unit: (day) => day.amount && routines.get(day.routine_id)?.unit,
    Note: (day) => day.note,
  });
}

export function writeBreaks(rows: RowsByTable): Task<string> {
  const routines = indexRows<'routines'>(rows.routines);
  const breaks = [...rows.breaks].sort((left, right) =>
    compareStrings(left.start_date, right.start_date),
  );
  return writeTable(breaks, {
    'First day': (row) => row.start_date,
    'Last day': (row) => row.end_date,
    Routine: (row) => (row.routine_id ? routines.get(row.routine_id)?.title : 'All routines'),
    Reason: (row) => row.reason,
  });
}
