import type * as z from 'zod/mini';

import type { TABLES } from './registry';

export type TableName = keyof typeof TABLES;

type Schemas = { [Table in TableName]: (typeof TABLES)[Table]['schema'] };

type Rows = { [Table in TableName]: z.output<Schemas[Table]> };

export type Row<Table extends TableName = TableName> = Rows[Table];

/** A row without its timestamps, in which fields that have defaults are optional. */
export type RowInput<Table extends TableName> = Omit<
  z.input<Schemas[Table]>,
  'created_at' | 'updated_at'
>;

/** Every row of one account. */
export type RowsByTable = { [Table in TableName]: readonly Row<Table>[] };

export type User = Row<'users'>;
export type Vision = Row<'visions'>;
export type Goal = Row<'goals'>;
export type GoalEntry = Row<'goal_entries'>;
export type Routine = Row<'routines'>;
export type RoutineCheck = Row<'routine_checks'>;
export type RoutineDayRow = Row<'routine_days'>;
export type Break = Row<'breaks'>;
export type CalendarEvent = Row<'events'>;
export type TodoListRow = Row<'todo_lists'>;
export type Todo = Row<'todos'>;
export type DiaryEntry = Row<'diary_entries'>;
