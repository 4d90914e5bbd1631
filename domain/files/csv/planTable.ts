import { ImportError } from '../ImportError';
import { planTodos } from '../planTodos';
import type { SourceTodo } from '../sourceTodo';
import { mapItems, runSubtask, type Task } from '../task';
import { getDeviceZone } from '../timeZones';
import type { PlanContext, ImportPlan } from '../types';
import { inferDateOrder } from './dateCells';
import type { ReaderContext } from './readSchedule';
import { readSpreadsheetRow, SPREADSHEET_COLUMNS } from './readSpreadsheet';
import { nestTickTickRows, readTickTickRow } from './readTickTick';
import { nestTodoistRows, readTodoistRow } from './readTodoist';
import { readTable, type Column, type Table, type TableRow } from './table';

type Dialect = {
  readRow(row: TableRow, context: ReaderContext): SourceTodo;
  nestRows?(todos: readonly SourceTodo[], rows: readonly TableRow[]): SourceTodo[];
  listNotices(table: Table): string[];
};

const DIALECTS: Record<'todoist' | 'ticktick' | 'spreadsheet', Dialect> = {
  todoist: {
    readRow: readTodoistRow,
    nestRows: nestTodoistRows,
    listNotices: ({ rows }) =>
      rows.some(({ type }) => type?.toLowerCase() === 'section')
        ? ['Waylight has no sections, so all to-dos join one list.']
        : [],
  },
  ticktick: {
    readRow: readTickTickRow,
    nestRows: nestTickTickRows,
    listNotices: ({ rows }) =>
      rows.some(({ listName }) => listName !== rows[0]?.listName)
        ? ['Waylight has one to-do list, so your lists are joined.']
        : [],
  },
  spreadsheet: {
    readRow: readSpreadsheetRow,
    listNotices({ headers }) {
      const unread = headers.filter(
        ({ text, column }) => text && !(column && SPREADSHEET_COLUMNS.includes(column)),
      );
      return unread.length > 0
        ? [`Columns left out: ${unread.map(({ text }) => text).join(', ')}.`]
        : [];
    },
  },
};

function detectDialect({ headers, rows }: Table): keyof typeof DIALECTS {
  const hasColumns = (...columns: Column[]) =>
    columns.every((column) => headers.some((header) => header.column === column));
  if (hasColumns('listName', 'isAllDay') || hasColumns('taskId', 'parentId', 'timeZone')) {
    return 'ticktick';
  }
  const hasContentColumn = headers.some(({ text }) => text.toLowerCase() === 'content');
  const hasTaskRows = rows.some(({ type }) => type?.toLowerCase() === 'task');
  return hasContentColumn && (hasTaskRows || hasColumns('type', 'indent'))
    ? 'todoist'
    : 'spreadsheet';
}

export function* planTable(text: string, context: PlanContext): Task<ImportPlan> {
  const table = readTable(text);
  const format = detectDialect(table);
  const dialect = DIALECTS[format];

  const dateTexts = table.rows.flatMap((row) =>
    [row.date, row.deadline, row.doneAt, row.createdAt].map((cell) => cell ?? ''),
  );
  const { dateOrder, ambiguousDate } = inferDateOrder(dateTexts, context.today);
  const readerContext: ReaderContext = {
    today: context.today,
    dateOrder: context.dateOrder ?? dateOrder,
    weekStart: context.rows.users[0]?.week_start ?? 'mon',
    deviceZone: getDeviceZone(context.timeZone),
    goals: context.rows.goals,
  };

  const rowTodos = yield* runSubtask(
    0.1,
    0.5,
    mapItems(table.rows, (row) => dialect.readRow(row, readerContext)),
  );
  const todos = dialect.nestRows?.(rowTodos, table.rows) ?? rowTodos;
  if (todos.length === 0) {
    throw new ImportError('This file has headings, but no to-dos under them.');
  }

  const items = yield* runSubtask(0.5, 1, planTodos(todos, context));
  return { format, items, notices: dialect.listNotices(table), ambiguousDate };
}
