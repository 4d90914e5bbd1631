import { dequal } from 'dequal/lite';

import type { Id } from './ids';
import { buildEditMutation, type Mutation } from './mutations';
import { getMergeKind, listWrittenFields } from './tables';
import type { Row } from './types';

type Fields = Record<string, unknown>;
type Item = { id: Id };

/** Leaves out instants, which also differ when two devices did the same thing. */
function listEditedFields(before: Fields, after: Fields): string[] {
  return Object.keys(before).filter(
    (field) => !field.endsWith('_at') && !dequal(before[field], after[field]),
  );
}

function getItems(fields: Fields, field: string): Item[] {
  return fields[field] as Item[];
}

/**
 * The part of `mutation` that overwrites no edit made between its `undoneRow` and `row`, the current
 * version. Undefined if no part is left.
 */
export function rebaseUndo(mutation: Mutation, row: Row | undefined): Mutation | undefined {
  if (!row || !('undoneRow' in mutation) || !mutation.undoneRow) return mutation;

  const { table, undoneRow } = mutation;
  const editedFields = listEditedFields(undoneRow, row);
  if (editedFields.length === 0) return mutation;
  if (mutation.kind === 'delete') return undefined;

  const reverted = { ...undoneRow, ...mutation.patch };
  const conflictingFields = Object.keys(mutation.patch).filter((field) =>
    listWrittenFields(table, reverted, [field]).some((written) => editedFields.includes(written)),
  );
  const before: Fields = { ...undoneRow };
  const after: Fields = { ...reverted };
  for (const field of conflictingFields) {
    const mergeKind = getMergeKind(table, field);
    if (mergeKind === undefined) before[field] = after[field] = (row as Fields)[field];
    if (mergeKind !== 'items') continue;

    const findItem = (source: Row, id: Id) =>
      getItems(source, field).find((item) => item.id === id);
    const isUnedited = ({ id }: Item) => dequal(findItem(undoneRow, id), findItem(row, id));
    before[field] = getItems(before, field).filter(isUnedited);
    after[field] = getItems(after, field).filter(isUnedited);
  }
  return { ...mutation, ...buildEditMutation(table, before as Row, after as Row) };
}
