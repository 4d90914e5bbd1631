import { selectSharedRowCopies } from '@/db/selectors/goalHistory';
import { deleteRow } from '@domain/records/mutations';

export function createRenameAction(table) {
  return ({ editRow, text }) => editRow(table, () => ({ title: text }));
}

export function createTextAction(table, field) {
  return ({ editRow, editLines }) => editRow(table, (row) => ({ [field]: editLines(row[field]) }));
}

export function createLinkAction(table, field, parentTable) {
  return ({ editRow, withRow }) =>
    withRow(parentTable, ({ id }) => editRow(table, () => ({ [field]: id })));
}

export function createDeleteAction(table) {
  return ({ state, now, withRow }) =>
    withRow(table, ({ id }) => [...selectSharedRowCopies(state, [id], now), deleteRow(table, id)]);
}
