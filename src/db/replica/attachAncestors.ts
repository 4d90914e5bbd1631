import type { Row, TableName } from '@domain/records/types';
import { getBaseRow } from '@domain/sync/ops';
import type { SyncOp, TableRow } from '@domain/sync/protocol';
import { formatKey, listParentKeys } from '@domain/sync/syncRecord';

import { indexBases } from './opQueue';
import { findRowCopy } from './removedRows';
import type { Replica } from './Replica';

/**
 * Adds to the upserts of one batch the rows that they are under or link to, each once and without
 * its pending edits. From them the server rebuilds rows that another device has deleted meanwhile.
 */
export function attachAncestors(replica: Replica, ops: readonly SyncOp[]): SyncOp[] {
  const pendingBases = indexBases(replica.sync.queue);
  const visitedKeys = new Set<string>();

  function collectAncestors(table: TableName, fields: Partial<Row> | undefined): TableRow[] {
    return listParentKeys(table, fields).flatMap((key) => {
      if (visitedKeys.has(formatKey(key))) return [];
      visitedKeys.add(formatKey(key));
      const copy = findRowCopy(replica, key);
      if (!copy) return [];
      const row = getBaseRow({ payload: copy, base: pendingBases.get(formatKey(key)) });
      return [{ table: key.table, row }, ...collectAncestors(key.table, row)];
    });
  }

  return ops.map((op) => {
    if (op.op === 'delete' || listParentKeys(op.table, op.payload).length === 0) return op;

    const ancestors = [op.payload, op.base].flatMap((fields) => collectAncestors(op.table, fields));
    return { ...op, ancestors };
  });
}
