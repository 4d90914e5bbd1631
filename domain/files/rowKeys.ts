import type { AccountIndex } from './AccountIndex';
import type { Id } from '../records/ids';
import { TABLE_NAMES } from '../records/tables';
import type { Row, TableName } from '../records/types';

const CHECK_PREFIX = 'check/';

/** Unique across tables. It is the id, except for a check, whose logged day has the same id. */
export function getRowKey(table: TableName, id: Id): string {
  return table === 'routine_checks' ? `${CHECK_PREFIX}${id}` : id;
}

export function findRowByKey(
  key: string,
  account: AccountIndex,
): { table: TableName; row: Row } | undefined {
  const id = key.replace(CHECK_PREFIX, '');
  for (const table of TABLE_NAMES) {
    const row = getRowKey(table, id) === key && account.findRow(table, id);
    if (row) return { table, row };
  }
  return undefined;
}
