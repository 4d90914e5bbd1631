import type { Id } from './ids';
import { getMergeKind, listChangedFields, pickFields } from './tables';
import type { Row, TableName } from './types';

/**
 * One intended write. Domain functions return mutations; the store applies them, cascades
 * deletes, stamps `updated_at`, queues the sync operations and derives the undo.
 */
export type Mutation =
  | ({ kind: 'put'; table: TableName; id: Id; row: Row; isUndelete?: true } & Recovery)
  | { kind: 'insert'; table: TableName; id: Id; row: Row }
  | ({ kind: 'update'; table: TableName; id: Id } & Edit & Undo & Recovery)
  | ({ kind: 'delete'; table: TableName; id: Id; isRetraction?: true; createdRow?: Row } & Undo);

/** `isSkip` also unticks the steps of a to-do that other devices ticked before it. */
type Edit = { patch: Partial<Row>; base?: Partial<Row>; isSkip?: true };

/** `undoneRow` is the row as the undone write left it. Edits made since then are kept. */
type Undo = { undoneRow?: Row };

/** `isRecovery` reverts a cascade. Like the cascade, it is no edit, so it keeps `updated_at`. */
type Recovery = { isRecovery?: true };

export type CommitOptions = {
  /** For writes that are no new edit, such as a restore: rows keep their `updated_at`, so newer edits win. */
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

/**
 * Has no effect if the row no longer exists. The patched row must satisfy its schema. With `base`,
 * the values that `patch` was made against, text and checklists merge with changes made since.
 */
export function updateRow<Table extends TableName>(
  table: Table,
  id: Id,
  patch: Partial<Row<Table>>,
  base?: Partial<Row<Table>>,
): Mutation {
  return { kind: 'update', table, id, patch, base };
}

/** Applies the difference between `before` and `after` to a row that may have changed since. */
export function buildEditMutation(table: TableName, before: Row, after: Row): Mutation {
  const fields = listChangedFields(table, before, after);
  const mergedFields = fields.filter((field) => getMergeKind(table, field));
  const base = mergedFields.length > 0 ? pickFields(before, mergedFields) : undefined;
  return updateRow(table, after.id, pickFields(after, fields), base);
}

export function deleteRow(table: TableName, id: Id): Mutation {
  return { kind: 'delete', table, id };
}

/**
 * Takes back the creation of a row with a derived id. Unlike `deleteRow`, it leaves a row that holds
 * a user's work, and any device can create the row again.
 */
export function retractRow(table: TableName, id: Id): Mutation {
  return { kind: 'delete', table, id, isRetraction: true };
}

/** Retracts only the creation that wrote `row`: other work on or under its id keeps the row. */
export function retractCreation(table: TableName, row: Row): Mutation {
  return { kind: 'delete', table, id: row.id, isRetraction: true, createdRow: row };
}

/** Takes back a `deleteRow`. Unlike `putRow`, it overwrites no later edit, here or on the server. */
export function undeleteRow(table: TableName, row: Row): Mutation {
  return { kind: 'put', table, id: row.id, row, isUndelete: true };
}
