import type * as z from 'zod/mini';

import type { diaryEntrySchema } from './schemas/diaryEntry';
import type { eventSchema } from './schemas/event';
import type { goalSchema } from './schemas/goal';
import type { routineCheckSchema, routineSchema } from './schemas/routine';
import type { todoSchema } from './schemas/todo';
import type { userSchema } from './schemas/user';
import type { visionReviewSchema, visionSchema } from './schemas/vision';

type Schemas = {
  users: typeof userSchema;
  visions: typeof visionSchema;
  vision_reviews: typeof visionReviewSchema;
  goals: typeof goalSchema;
  routines: typeof routineSchema;
  routine_checks: typeof routineCheckSchema;
  events: typeof eventSchema;
  todos: typeof todoSchema;
  diary_entries: typeof diaryEntrySchema;
};

export type TableName = keyof Schemas;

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
export type Routine = Row<'routines'>;
export type RoutineCheck = Row<'routine_checks'>;
export type CalendarEvent = Row<'events'>;
export type Todo = Row<'todos'>;
export type DiaryEntry = Row<'diary_entries'>;
