import { planDaylio } from '../daylio/planDaylio';
import { ImportError } from '../ImportError';
import { runSubtask, type Task } from '../task';
import type { ImportPlan, PlanContext } from '../types';
import { inferDateOrder, type DateSettings } from './dateCells';
import { planEventTable } from './planEventTable';
import { planTodoTable } from './planTodoTable';
import { hasColumns, hasHeading, readTable, type Table } from './table';

type TablePlanner = (
  table: Table,
  settings: DateSettings,
  context: PlanContext,
) => Task<ImportPlan>;

/** Outlook's table of tasks also has Subject and Start Date, but it has a due date and a status. */
function isEventTable(table: Table): boolean {
  if (!hasColumns(table, 'startDate') || hasColumns(table, 'date') || hasColumns(table, 'done')) {
    return false;
  }
  return hasHeading(table, /^subject$/i) || hasColumns(table, 'startTime');
}

function choosePlanner(table: Table): TablePlanner {
  if (hasHeading(table, /^(NumRepetitions|FrequencyNumerator)$/i)) {
    throw new ImportError('This is one part of a Loop export. Choose the whole zip instead.');
  }
  if (hasColumns(table, 'fullDate', 'mood')) return planDaylio;
  return isEventTable(table) ? planEventTable : planTodoTable;
}

export function* planTable(text: string, context: PlanContext): Task<ImportPlan> {
  const { today } = context;
  const table = yield* runSubtask(0, 0.15, readTable(text));
  const planRows = choosePlanner(table);
  const inferred = yield* runSubtask(0.15, 0.2, inferDateOrder(table.rows, today));
  const settings = { today, dateOrder: context.dateOrder ?? inferred.dateOrder };
  const plan = yield* runSubtask(0.2, 1, planRows(table, settings, context));
  return { ...plan, ambiguousDate: inferred.ambiguousDate };
}
