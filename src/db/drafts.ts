import { putRow, updateRow, type Mutation } from '@domain/records/mutations';
import { FOREIGN_KEYS, getParentId, listChangedFields, pickFields } from '@domain/records/tables';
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
  const foreignKey = FOREIGN_KEYS[table];
  const parentId = foreignKey && getParentId(fields, foreignKey);
  if (!parentId || selectRow(state, foreignKey.parentTable, parentId)) {
    return parseRow(table, fields);
  }

  if (foreignKey.onDelete === 'unlink') {
    return parseRow(table, { ...fields, [foreignKey.field]: null });
  }
  return {
    ok: false,
    errors: { [foreignKey.field]: 'That one has been deleted. Choose another.' },
  };
}

/**
 * Writes only the field groups that differ from `initialRow`, which keeps concurrent edits to the
 * other fields. A new row, or one that was deleted meanwhile, is written whole.
 */
export function buildSaveMutation<Table extends TableName>(
  state: RootState,
  table: Table,
  row: Row<Table>,
  initialRow: Row<Table> | undefined,
): Mutation {
  if (!initialRow || !selectRow(state, table, row.id)) return putRow(table, row);
  return updateRow(table, row.id, pickFields(row, listChangedFields(table, initialRow, row)));
}
