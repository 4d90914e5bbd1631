import { hashValue } from './digests';
import { getDefaultValues, listChangedFields } from '../records/tables';
import type { CalendarEvent, Row, TableName, Todo } from '../records/types';

// Another device can have written to a row with a derived id. Taking back the creation of such a
// row must therefore remove only what that creation wrote.

const UNHASHED_ROUND_FIELDS = ['created_at', 'sort_key', 'generated_hash'];

/** Leaves out default values, so that a field added to the schema changes no hash. */
export function hashRound(todo: Todo): string {
  const values: Record<string, unknown> = {
    ...todo,
    checklist: todo.checklist.map(({ id, title, done }) => [id, title, done]),
  };
  const fields = listChangedFields('todos', getDefaultValues('todos'), todo)
    .filter((field) => !UNHASHED_ROUND_FIELDS.includes(field))
    .sort();
  return hashValue(fields.map((field) => [field, values[field]]));
}

/** A routine day or an event override without the values that users set. Otherwise undefined. */
export function buildBlankRow(table: TableName, row: Row): Row | undefined {
  const defaults = getDefaultValues(table);
  if (table === 'routine_days') return { ...row, ...defaults };
  if (table !== 'events') return undefined;

  const event = row as CalendarEvent;
  const { inherited, series_id, original_date, this_and_following } = event;
  const identity = { series_id, original_date, this_and_following };
  return inherited ? { ...event, ...defaults, ...inherited, ...identity, inherited } : undefined;
}

/** False while a generated round holds a user's work. */
export function canRetract(row: Row): boolean {
  return !('generated_hash' in row) || [null, hashRound(row)].includes(row.generated_hash);
}
