import { dequal } from 'dequal/lite';

import type { Id } from './ids';
import { buildEditMutation, type Mutation } from './mutations';
import { getMergeKind, listChangedFields, pickFields } from './tables';
import type { Row, TableName } from './types';

type Item = { id: Id };

/** Leaves out instants, which also differ when two devices did the same thing. */
function listEditedFields(table: TableName, before: Row, after: Row): string[] {
  const fields = Object.keys(before).filter((field) => !field.endsWith('_at'));
  return listChangedFields(table, before, pickFields(after, fields));
}

function getItems(fields: Record<string, unknown>, field: string): Item[] {
  return fields[field] as Item[];
}

/**
 * The part of `mutation` that overwrites no edit made between its `undoneRow` and `row`, the current
 * version. Undefined if no part is left.
 */
export function rebaseUndo(mutation: Mutation, row: Row | undefined): Mutation | undefined {
  if (!row || !('undoneRow' in mutation) || !mutation.undoneRow) return mutation;

  const { table, undoneRow } = mutation;
  const editedFields = listEditedFields(table, undoneRow, row);
  if (editedFields.length === 0) return mutation;
  if (mutation.kind === 'delete') return undefined;

  const before: Record<string, unknown> = { ...undoneRow };
  const after: Record<string, unknown> = { ...undoneRow, ...mutation.patch };
  for (const field of editedFields) {
    const mergeKind = getMergeKind(table, field);
    if (mergeKind === undefined) after[field] = before[field];
    if (mergeKind !== 'items') continue;

    const findItem = (source: Row, id: Id) =>
      getItems(source, field).find((item) => item.id === id);
    const isUnedited = ({ id }: Item) => dequal(findItem(undoneRow, id), findItem(row, id));
    before[field] = getItems(before, field).filter(isUnedited);
    after[field] = getItems(after, field).filter(isUnedited);
  }
  return buildEditMutation(table, before as Row, after as Row);
}
