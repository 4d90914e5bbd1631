import { groupBy } from '../../collections';
import { addMonths } from '../../dates/localDate';
import { foldText } from '../../text/search';
import { ImportError } from '../ImportError';
import { matchEditedTodos, planTodos } from '../planTodos';
import type { SourceTodo } from '../sourceTodo';
import { mapItems, runSubtask, type Task } from '../task';
import { getDeviceZone } from '../timeZones';
import type { ImportPlan, PlanContext } from '../types';
import type { DateSettings } from './dateCells';
import { assignLists, planLists } from './planLists';
import type { ReaderContext } from './readSchedule';
import { readSpreadsheetRow, SPREADSHEET_COLUMNS } from './readSpreadsheet';
import { nestTickTickRows, readTickTickRow } from './readTickTick';
import { nestTodoistRows, readTodoistRow } from './readTodoist';
import { describeUnreadColumns, hasColumns, hasHeading, type Table, type TableRow } from './table';

type Dialect = {
  readRow(row: TableRow, context: ReaderContext): SourceTodo;
  nestRows?(todos: readonly SourceTodo[], rows: readonly TableRow[]): SourceTodo[];
};

const DIALECTS: Record<'todoist' | 'ticktick' | 'spreadsheet', Dialect> = {
  todoist: { readRow: readTodoistRow, nestRows: nestTodoistRows },
  ticktick: { readRow: readTickTickRow, nestRows: nestTickTickRows },
  spreadsheet: { readRow: readSpreadsheetRow },
};

function detectDialect(table: Table): keyof typeof DIALECTS {
  const isTickTick =
    hasColumns(table, 'listName', 'isAllDay') ||
    hasColumns(table, 'taskId', 'parentId', 'timeZone');
  if (isTickTick) return 'ticktick';
  const hasTaskRows = table.rows.some(({ type }) => type?.toLowerCase() === 'task');
  return hasHeading(table, /^content$/i) && (hasTaskRows || hasColumns(table, 'type', 'indent'))
    ? 'todoist'
    : 'spreadsheet';
}

export function* planTodoTable(
  table: Table,
  settings: DateSettings,
  context: PlanContext,
): Task<ImportPlan> {
  const format = detectDialect(table);
  const dialect = DIALECTS[format];
  const readerContext: ReaderContext = {
    ...settings,
    weekStart: context.rows.users[0]?.week_start ?? 'mon',
    deviceZone: getDeviceZone(context.timeZone),
    goalsByTitle: groupBy(context.rows.goals, ({ title }) => foldText(title)),
    preamble: table.preamble,
    latestFinishedDate: addMonths(context.today, 1),
  };
  const reading = mapItems(table.rows, (row) => dialect.readRow(row, readerContext));
  const rowTodos = yield* runSubtask(0, 0.3, reading);
  const todos = dialect.nestRows?.(rowTodos, table.rows) ?? rowTodos;
  if (todos.length === 0) {
    throw new ImportError('This file has headings, but no to-dos under them.');
  }

  const lists = yield* runSubtask(0.3, 0.35, assignLists(todos, context));
  const hasStableKeys =
    hasColumns(table, 'waylightId') ||
    (format === 'ticktick' && !todos.some(({ createdAt }) => createdAt));
  if (!hasStableKeys) yield* runSubtask(0.35, 0.45, matchEditedTodos(todos, context));
  const todoItems = yield* runSubtask(0.45, 0.98, planTodos(todos, context));
  const { items, mutations } = yield* runSubtask(0.98, 1, planLists(lists, todoItems, context));
  const notices = format === 'spreadsheet' ? describeUnreadColumns(table, SPREADSHEET_COLUMNS) : [];
  return { format, items: [...items, ...todoItems], mutations, notices, ambiguousDate: null };
}
