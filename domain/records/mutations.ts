import type { Id } from './ids';
import type { Row, TableName } from './types';

/**
 * One intended write. Domain functions return mutations; the store applies them, cascades
 * deletes, stamps `updated_at`, queues the sync operations and derives the undo.
 */
export type Mutation =
  | { kind: 'put'; table: TableName; id: Id; row: Row }
  | { kind: 'insert'; table: TableName; id: Id; row: Row }
  | { kind: 'update'; table: TableName; id: Id; patch: Partial<Row> }
  | { kind: 'delete'; table: TableName; id: Id };

export type CommitOptions = {
  /** For a restore and its undo: rows keep their `updated_at`, so that newer edits still win. */
  keepStamps?: boolean;
  /** For the rows that an import adds, and for their undo: the `import_id` of each op. */
  importId?: Id;
};

/** Inserts `row`, or replaces the row that has its id. */
export function putRow<Table extends TableName>(table: Table, row: Row<Table>): Mutation {
  return { kind: 'put', table, id: row.id, row };
}

/**
 * Inserts a generated row with a derived id, such as the next round of a to-do. It never overwrites
 * the row that has that id, here or on the server, nor revives one that another device deleted.
 */
export function insertRow<Table extends TableName>(table: Table, row: Row<Table>): Mutation {
  return { kind: 'insert', table, id: row.id, row };
}

/** Has no effect if the row no longer exists. The patched row must satisfy its schema. */
export function updateRow<Table extends TableName>(
  table: Table,
  id: Id,
  patch: Partial<Row<Table>>,
): Mutation {
  return { kind: 'update', table, id, patch };
}

export function deleteRow(table: TableName, id: Id): Mutation {
  return { kind: 'delete', table, id };
}
