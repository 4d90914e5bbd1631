import { buildEditMutation, putRow, type Mutation } from '@domain/records/mutations';
import { listParentLinks } from '@domain/records/tables';
import type { Row, TableName } from '@domain/records/types';
import { parseRow, type ParseResult } from '@domain/records/validation';

import { selectRow } from './selectors/rows';
import type { RootState } from './store';

/** Validates an editor's fields. Empty text becomes null, and the parent row must still exist. */
export function parseDraft<Table extends TableName>(
  state: RootState,
  table: Table,
  draft: Record<string, unknown>,
): ParseResult<Row<Table>> {
  const fields = Object.fromEntries(
    Object.entries(draft).map(([name, value]) => [name, value === '' ? null : value]),
  );
  for (const { field, parentTable, parentId, onDelete } of listParentLinks(table, fields)) {
    if (selectRow(state, parentTable, parentId)) continue;
    if (onDelete === 'cascade') {
      return { ok: false, errors: { [field]: 'That one has been deleted. Choose another.' } };
    }
    fields[field] = null;
  }
  return parseRow(table, fields);
}

/** `row` without the links that `parseDraft` clears, so that clearing them counts as no edit. */
export function clearDeletedLinks<Table extends TableName>(
  state: RootState,
  table: Table,
  row: Row<Table>,
): Row<Table> {
  const deletedLinks = listParentLinks(table, row).filter(
    ({ parentTable, parentId, onDelete }) =>
      onDelete === 'unlink' && !selectRow(state, parentTable, parentId),
  );
  return { ...row, ...Object.fromEntries(deletedLinks.map(({ field }) => [field, null])) };
}

/**
 * Writes only what differs from `initialRow`, which keeps concurrent edits to other fields, lines
 * and steps. A new row, or one that was deleted meanwhile, is written whole.
 */
export function buildSaveMutation<Table extends TableName>(
  state: RootState,
  table: Table,
  row: Row<Table>,
  initialRow: Row<Table> | undefined,
): Mutation {
  if (!initialRow || !selectRow(state, table, row.id)) return putRow(table, row);
  return buildEditMutation(table, clearDeletedLinks(state, table, initialRow), row);
}
