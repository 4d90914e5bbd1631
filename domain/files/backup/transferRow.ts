import type { BackupRow } from './backupFile';
import type { Id } from '../../records/ids';
import { getTableDefinition, listParentLinks } from '../../records/tables';
import type { Row } from '../../records/types';

/**
 * Gives a row from another account the id and links that it has in the account `userId`. `mapId`
 * must be deterministic, so that links agree and a second restore finds the same rows.
 */
export function transferRow({ table, row }: BackupRow, userId: Id, mapId: (id: Id) => Id): Row {
  const links = listParentLinks(table, row).map(({ field, parentId }) => [field, mapId(parentId)]);
  const linkedRow: Row = { ...row, ...Object.fromEntries(links) };
  const id = getTableDefinition(table).getRequiredId?.(linkedRow, userId) ?? mapId(row.id);
  return { ...linkedRow, id };
}
