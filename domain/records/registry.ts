import type * as z from 'zod/mini';

import { deriveId, type Id } from './ids';
import { getMonth, getMonthRange } from '../dates/localDate';
import { breakSchema } from './schemas/break';
import { diaryEntrySchema } from './schemas/diaryEntry';
import { deriveOverrideId, eventSchema } from './schemas/event';
import { goalEntrySchema, goalSchema } from './schemas/goal';
import { importLogSchema, importSourceSchema } from './schemas/import';
import {
  routineCheckSchema,
  routineDaySchema,
  routineSchema,
  sumIncrements,
} from './schemas/routine';
import { listScheduleDependencies, todoListSchema, todoSchema } from './schemas/todo';
import { userSchema } from './schemas/user';
import { visionReviewSchema, visionSchema } from './schemas/vision';

/** The only bucket of a small table. */
export const SINGLE_BUCKET = 'all';

export const OPEN_TODOS_BUCKET = 'open';

/** Series, their exceptions, multi-day events, and events that continue into the next month. */
export const MULTI_DATE_EVENTS_BUCKET = 'multi-date';

/** `lines`: text, line by line. `items`: a list of objects with ids, item by item. */
export type MergeKind = 'lines' | 'items';

export type TableDefinition<Row, ParentTable extends string> = {
  schema: z.ZodMiniType<Row> & { shape: Record<string, z.ZodMiniType> };
  /** What users call the table's rows. */
  nouns: readonly [singular: string, plural: string];
  foreignKeys?: readonly {
    field: keyof Row & string;
    parentTable: ParentTable;
    onDelete: 'cascade' | 'unlink';
  }[];
  /** Fields that are valid only together, and therefore change and merge as one unit. */
  fieldGroups?: readonly (readonly (keyof Row & string)[])[];
  /** The other groups that an edit of `fields` writes too, each named by one of its fields. */
  listDependencies?: (row: Partial<Row>, fields: readonly string[]) => readonly string[];
  /** Fields whose concurrent edits are combined. In any other field the newest edit wins. */
  mergeKinds?: Partial<Record<keyof Row & string, MergeKind>>;
  /** The fields that follow from `merged`, the values of `mergeKinds` combined from `sources`. */
  getDerivedValues?: (merged: Partial<Row>, sources: readonly Partial<Row>[]) => Partial<Row>;
  /** The values other than defaults that a new row started from, and that its user did not set. */
  getInitialValues?: (row: Row) => Partial<Row>;
  /** The fields that take their value from `updated_at` when a device writes `row`. */
  getStampedValues?: (row: Row) => Partial<Row>;
  /** The id that `row` must have, or null if any id is valid. */
  getRequiredId?: (row: Row, userId: Id) => Id | null;
  /** The bucket in which a device keeps `row`. The default is `SINGLE_BUCKET`. */
  getBucketKey?: (row: Row) => string;
  /** Whether the fields that give a row's bucket also give its id, so that it can never move. */
  hasFixedBuckets?: boolean;
};

function defineTable<Schema extends z.ZodMiniType, ParentTable extends string = never>(
  schema: Schema,
  definition: Omit<TableDefinition<z.output<Schema>, ParentTable>, 'schema'>,
) {
  return { schema, ...definition };
}

/** Every synced table. Parents precede their children. */
export const TABLES = {
  users: defineTable(userSchema, {
    nouns: ['set of settings', 'sets of settings'],
    getRequiredId: (_user, userId) => userId,
  }),

  visions: defineTable(visionSchema, {
    nouns: ['vision', 'visions'],
    mergeKinds: { description: 'lines' },
  }),

  vision_reviews: defineTable(visionReviewSchema, {
    nouns: ['vision review', 'vision reviews'],
    foreignKeys: [{ field: 'vision_id', parentTable: 'visions', onDelete: 'cascade' }],
    getRequiredId: (review) => deriveId(review.vision_id, review.date),
    getBucketKey: (review) => getMonth(review.date),
    hasFixedBuckets: true,
  }),

  goals: defineTable(goalSchema, {
    nouns: ['goal', 'goals'],
    foreignKeys: [{ field: 'vision_id', parentTable: 'visions', onDelete: 'cascade' }],
    fieldGroups: [
      ['start_date', 'deadline'],
      ['status', 'completed_at', 'completed_on'],
      ['target_amount', 'start_amount', 'unit', 'measure'],
    ],
    mergeKinds: { closing_note: 'lines' },
  }),

  goal_entries: defineTable(goalEntrySchema, {
    nouns: ['logged entry', 'logged entries'],
    foreignKeys: [{ field: 'goal_id', parentTable: 'goals', onDelete: 'cascade' }],
    mergeKinds: { note: 'lines' },
    getBucketKey: (entry) => entry.goal_id,
  }),

  routines: defineTable(routineSchema, {
    nouns: ['routine', 'routines'],
    foreignKeys: [{ field: 'goal_id', parentTable: 'goals', onDelete: 'cascade' }],
    fieldGroups: [
      ['freq_type', 'freq_count', 'weekdays', 'earlier_frequencies'],
      ['start_date', 'end_date'],
      ['daily_amount', 'unit'],
    ],
  }),

  routine_checks: defineTable(routineCheckSchema, {
    nouns: ['check-off', 'check-offs'],
    foreignKeys: [{ field: 'routine_id', parentTable: 'routines', onDelete: 'cascade' }],
    getRequiredId: (check) => deriveId(check.routine_id, check.date),
    getBucketKey: (check) => check.routine_id,
    hasFixedBuckets: true,
  }),

  routine_days: defineTable(routineDaySchema, {
    nouns: ['logged day', 'logged days'],
    foreignKeys: [{ field: 'routine_id', parentTable: 'routines', onDelete: 'cascade' }],
    mergeKinds: { note: 'lines', increments: 'items' },
    getDerivedValues: ({ increments }, sources) =>
      increments && sources.some((source) => source.increments?.length)
        ? { amount: sumIncrements(increments) }
        : {},
    getRequiredId: (day) => deriveId(day.routine_id, day.date),
    getBucketKey: (day) => day.routine_id,
    hasFixedBuckets: true,
  }),

  breaks: defineTable(breakSchema, {
    nouns: ['break', 'breaks'],
    foreignKeys: [{ field: 'routine_id', parentTable: 'routines', onDelete: 'cascade' }],
    fieldGroups: [['start_date', 'end_date']],
  }),

  events: defineTable(eventSchema, {
    nouns: ['event', 'events'],
    foreignKeys: [
      { field: 'series_id', parentTable: 'events', onDelete: 'cascade' },
      { field: 'goal_id', parentTable: 'goals', onDelete: 'unlink' },
    ],
    fieldGroups: [
      ['date', 'end_date', 'rrule', 'original_schedule'],
      ['all_day', 'start_time', 'end_time', 'continuation_end_time'],
      ['series_id', 'original_date', 'this_and_following'],
      ['cancelled', 'cancelled_at', 'sequence'],
    ],
    // A former series is deleted by cancelling it, which must lose to a newer edit as a delete does.
    listDependencies: ({ series_id }, fields) =>
      series_id === null && fields.length > 0 ? ['cancelled'] : [],
    mergeKinds: { note: 'lines' },
    getInitialValues: ({ inherited }) => ({ ...inherited, inherited }),
    getStampedValues: ({ cancelled, this_and_following, cancelled_at, updated_at }) => ({
      cancelled_at: cancelled && this_and_following ? (cancelled_at ?? updated_at) : null,
    }),
    getRequiredId: ({ series_id, original_date, this_and_following }) =>
      series_id && original_date && deriveOverrideId(series_id, original_date, this_and_following),
    getBucketKey: (event) =>
      event.rrule !== null ||
      event.series_id !== null ||
      event.end_date !== null ||
      (event.continuation_end_time && event.date === getMonthRange(event.date).end)
        ? MULTI_DATE_EVENTS_BUCKET
        : getMonth(event.date),
  }),

  todo_lists: defineTable(todoListSchema, {
    nouns: ['list', 'lists'],
    // A second device's creation of the same list must not revert a rename or a reorder.
    getInitialValues: ({ title, sort_key }) => ({ title, sort_key }),
  }),

  todos: defineTable(todoSchema, {
    nouns: ['to-do', 'to-dos'],
    foreignKeys: [
      { field: 'goal_id', parentTable: 'goals', onDelete: 'unlink' },
      { field: 'list_id', parentTable: 'todo_lists', onDelete: 'unlink' },
    ],
    fieldGroups: [
      ['due_date', 'series_date'],
      ['due_time', 'remind_min'],
      ['rrule', 'repeat_from'],
      ['done', 'done_at'],
    ],
    listDependencies: listScheduleDependencies,
    mergeKinds: { note: 'lines', checklist: 'items' },
    // The month of `done_at` is its UTC month, so that the key is the same in every time zone.
    getBucketKey: (todo) => (todo.done_at === null ? OPEN_TODOS_BUCKET : getMonth(todo.done_at)),
  }),

  diary_entries: defineTable(diaryEntrySchema, {
    nouns: ['diary entry', 'diary entries'],
    getRequiredId: (entry, userId) => deriveId(userId, entry.date),
    getBucketKey: (entry) => getMonth(entry.date),
    hasFixedBuckets: true,
  }),

  import_sources: defineTable(importSourceSchema, {
    nouns: ['note of an import', 'notes of an import'],
    fieldGroups: [['target_id', 'snapshots', 'modified_at']],
    getBucketKey: (source) => source.id.charAt(0),
    hasFixedBuckets: true,
  }),

  import_logs: defineTable(importLogSchema, {
    nouns: ['recent import', 'recent imports'],
    getBucketKey: (log) => log.import_id,
  }),
};
