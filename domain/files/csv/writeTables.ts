import Papa from 'papaparse';

import type { RowsByTable } from '../../records/types';
import { mapPredecessors, omitCopiedRows } from '../../routines/lineage';
import { compareStrings } from '../../text/text';
import { compareManualOrder } from '../../todos/manualOrder';
import { indexRows } from '../planItem';
import { mapItems, type Task } from '../task';

type Columns<Item> = Record<string, (item: Item) => string | number | null | undefined>;

/** Excel reads a file as UTF-8 only if it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that already starts with apostrophes is escaped too, so that an import can reverse it. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

export function* writeTable<Item>(items: readonly Item[], columns: Columns<Item>): Task<string> {
  const writeLine = (cells: unknown[]) => Papa.unparse([cells], { escapeFormulae: FORMULA_START });
  const getters = Object.values(columns);
  const lines = yield* mapItems(items, (item) =>
    writeLine(getters.map((getCell) => getCell(item))),
  );
  return BYTE_ORDER_MARK + [writeLine(Object.keys(columns)), ...lines, ''].join('\r\n');
}

export function writeTodos(rows: RowsByTable): Task<string> {
  const goals = indexRows<'goals'>(rows.goals);
  const lists = indexRows<'todo_lists'>(rows.todo_lists);
  return writeTable([...rows.todos].sort(compareManualOrder), {
    Title: (todo) => todo.title,
    'Due date': (todo) => todo.due_date,
    'Due time': (todo) => todo.due_time,
    Done: (todo) => (todo.done ? 'yes' : 'no'),
    'Completed at': (todo) => todo.done_at,
    Priority: (todo) => (todo.priority === 'none' ? null : todo.priority),
    Goal: (todo) => goals.get(todo.goal_id ?? '')?.title,
    Note: (todo) => todo.note,
    Checklist: (todo) =>
      todo.checklist.map(({ title, done }) => `[${done ? 'x' : ' '}] ${title}`).join('\n'),
    Repeat: (todo) => todo.rrule,
    'Repeat from': (todo) => todo.rrule && todo.repeat_from,
    'Reminder (minutes)': (todo) => todo.remind_min,
    'Waylight ID': (todo) => todo.id,
    List: (todo) => lists.get(todo.list_id ?? '')?.title,
    'Length (minutes)': (todo) => todo.duration_min,
    'Show early (days)': (todo) => todo.lead_days,
    'Series date': (todo) => todo.rrule && todo.series_date,
    'Waylight round': (todo) => todo.first_round_id && `${todo.first_round_id}/${todo.round_index}`,
  });
}

export function writeChecks(rows: RowsByTable): Task<string> {
  const routines = indexRows<'routines'>(rows.routines);
  const goals = indexRows<'goals'>(rows.goals);
  const visions = indexRows<'visions'>(rows.visions);
  const predecessors = mapPredecessors(Object.fromEntries(routines));
  const checks = omitCopiedRows(rows.routine_checks, predecessors)
    .map(({ date, routine_id }) => {
      const routine = routines.get(routine_id);
      return { date, routine, goal: routine && goals.get(routine.goal_id) };
    })
    .sort((left, right) => compareStrings(left.date, right.date));
  return writeTable(checks, {
    Date: ({ date }) => date,
    Routine: ({ routine }) => routine?.title,
    Goal: ({ goal }) => goal?.title,
    Vision: ({ goal }) => goal && visions.get(goal.vision_id)?.title,
  });
}
