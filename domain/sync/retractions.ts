import { hashValue } from './digests';
import { ROUND_LINK_FIELDS } from '../records/schemas/todo';
import { getDefaultValues, listChangedFields, listParentLinks } from '../records/tables';
import type { CalendarEvent, Row, TableName, Todo } from '../records/types';

// Another device can have written to a row with a derived id. Taking back the creation of such a
// row must therefore remove only what that creation wrote.

const UNHASHED_ROUND_FIELDS = ['created_at', 'sort_key', 'generated_hash', ...ROUND_LINK_FIELDS];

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

/**
 * The `generated_hash` of a new round: its hash, followed by the hash that each delete of its list
 * or goal would leave. Such a delete clears the link, but is no edit of the round.
 */
export function buildGeneratedHash(round: Todo): string {
  const variants = [round];
  for (const { field } of listParentLinks('todos', round)) {
    variants.push(...variants.map((variant) => ({ ...variant, [field]: null })));
  }
  return variants.map(hashRound).join(',');
}

export function isGeneratedRound(row: Row): row is Todo & { generated_hash: string } {
  return 'generated_hash' in row && row.generated_hash !== null;
}

/** Whether `row` is a generated round that has changed in more than a cleared list or goal. */
export function isEditedRound(row: Row): boolean {
  return isGeneratedRound(row) && !row.generated_hash.split(',').includes(hashRound(row));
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

/** False while a generated round holds a user's work. A cleared link counts as work. */
export function canRetract(row: Row): boolean {
  return !isGeneratedRound(row) || row.generated_hash.split(',')[0] === hashRound(row);
}
