import { dequal } from 'dequal/lite';

import type { Id } from './ids';
import type { Row, TableName } from './types';

/** Parents precede their children. */
export const TABLE_NAMES = [
  'users',
  'visions',
  'vision_reviews',
  'goals',
  'routines',
  'routine_checks',
  'events',
  'todos',
  'diary_entries',
] as const satisfies readonly TableName[];

export type ForeignKey = {
  field: string;
  parentTable: TableName;
  onDelete: 'cascade' | 'unlink';
};

export const FOREIGN_KEYS: Partial<Record<TableName, ForeignKey>> = {
  vision_reviews: { field: 'vision_id', parentTable: 'visions', onDelete: 'cascade' },
  goals: { field: 'vision_id', parentTable: 'visions', onDelete: 'cascade' },
  routines: { field: 'goal_id', parentTable: 'goals', onDelete: 'cascade' },
  routine_checks: { field: 'routine_id', parentTable: 'routines', onDelete: 'cascade' },
  events: { field: 'series_id', parentTable: 'events', onDelete: 'cascade' },
  todos: { field: 'goal_id', parentTable: 'goals', onDelete: 'unlink' },
};

/** Fields that are valid only together, and therefore change and merge as one unit. */
const FIELD_GROUPS: Partial<Record<TableName, readonly (readonly string[])[]>> = {
  goals: [
    ['start_date', 'deadline'],
    ['status', 'completed_at', 'completed_on'],
  ],
  routines: [
    ['freq_type', 'freq_count', 'weekdays'],
    ['start_date', 'end_date'],
  ],
  events: [
    ['date', 'end_date', 'all_day', 'start_time', 'end_time'],
    ['series_id', 'original_date'],
  ],
  todos: [
    ['due_date', 'due_time', 'remind_min', 'rrule', 'repeat_from'],
    ['done', 'done_at'],
  ],
} satisfies { [Table in TableName]?: (keyof Row<Table>)[][] };

export function getParentId(row: Record<string, unknown>, foreignKey: ForeignKey): Id | null {
  const parentId = row[foreignKey.field];
  return typeof parentId === 'string' ? parentId : null;
}

/** Adds the remaining members of every field group that `fields` touches. */
export function expandFieldGroups(table: TableName, fields: readonly string[]): string[] {
  const touchedGroups = (FIELD_GROUPS[table] ?? []).filter((group) =>
    group.some((field) => fields.includes(field)),
  );
  return [...new Set([...fields, ...touchedGroups.flat()])];
}

/** The fields in which `after` differs from `before`, as whole groups, without `updated_at`. */
export function listChangedFields(
  table: TableName,
  before: Record<string, unknown>,
  after: Record<string, unknown>,
): string[] {
  const changed = Object.keys(after).filter(
    (field) => field !== 'updated_at' && !dequal(before[field], after[field]),
  );
  return expandFieldGroups(table, changed);
}

export function pickFields<Fields extends Record<string, unknown>>(
  row: Fields,
  fields: readonly string[],
): Partial<Fields> {
  return Object.fromEntries(fields.map((field) => [field, row[field]])) as Partial<Fields>;
}
