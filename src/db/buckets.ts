import { getMonth } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import type { Row, TableName } from '@domain/records/types';

/**
 * Rows are partitioned into immutable buckets. A write copies only the buckets that it touches, so
 * selectors and storage both detect a change by comparing bucket references.
 */
export type Bucket<Table extends TableName = TableName> = Readonly<Record<Id, Row<Table>>>;

export type TableBuckets<Table extends TableName = TableName> = Readonly<
  Record<string, Bucket<Table>>
>;

export type Records = { readonly [Table in TableName]: TableBuckets<Table> };

/** The only bucket of a small table. */
export const SINGLE_BUCKET = 'all';

export const OPEN_TODOS_BUCKET = 'open';

/** Events that affect more than one date: series, their exceptions, and multi-day events. */
export const MULTI_DATE_EVENTS_BUCKET = 'multi-date';

export const EMPTY_RECORDS: Records = {
  users: {},
  visions: {},
  vision_reviews: {},
  goals: {},
  routines: {},
  routine_checks: {},
  events: {},
  todos: {},
  diary_entries: {},
};

const BUCKET_KEY_GETTERS: { [Table in TableName]: (row: Row<Table>) => string } = {
  users: () => SINGLE_BUCKET,
  visions: () => SINGLE_BUCKET,
  vision_reviews: (review) => getMonth(review.date),
  goals: () => SINGLE_BUCKET,
  routines: () => SINGLE_BUCKET,
  routine_checks: (check) => check.routine_id,
  events: (event) =>
    event.rrule !== null || event.series_id !== null || event.end_date !== null
      ? MULTI_DATE_EVENTS_BUCKET
      : getMonth(event.date),
  // The month of `done_at` is its UTC month, so that the key is the same in every time zone.
  todos: (todo) => (todo.done_at === null ? OPEN_TODOS_BUCKET : getMonth(todo.done_at)),
  diary_entries: (entry) => getMonth(entry.date),
};

export function getBucketKey<Table extends TableName>(table: Table, row: Row<Table>): string {
  return BUCKET_KEY_GETTERS[table](row);
}

/** Whether the fields that give a row's bucket also give its id, so that it can never move. */
export function hasFixedBuckets(table: TableName): boolean {
  return table === 'routine_checks' || table === 'vision_reviews' || table === 'diary_entries';
}

export function findRow<Table extends TableName>(
  buckets: TableBuckets<Table>,
  id: Id,
): Row<Table> | undefined {
  return Object.values(buckets).find((bucket) => Object.hasOwn(bucket, id))?.[id];
}
