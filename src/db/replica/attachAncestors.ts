import type { Row, TableName } from '@domain/records/types';
import { getBaseRow } from '@domain/sync/ops';
import type { SyncOp, TableRow } from '@domain/sync/protocol';
import { formatKey, listOwnerKeys, type RecordKey } from '@domain/sync/syncRecord';

import { findRow } from '../buckets';
import { indexPendingBases } from './opQueue';
import type { Replica } from './Replica';

/**
 * Adds to the upserts of one batch the rows that they are under, each once and without its pending
 * edits. From these the server rebuilds rows that another device deleted before this work was done.
 */
export function attachAncestors({ records, sync }: Replica, ops: readonly SyncOp[]): SyncOp[] {
  const pendingBases = indexPendingBases(sync.queue);
  const visitedKeys = new Set<string>();

  function findCopy({ table, id }: RecordKey): Row | undefined {
    return (
      findRow<TableName>(records[table], id) ??
      sync.removedRows.flat().findLast((entry) => entry.table === table && entry.row.id === id)?.row
    );
  }

  function collectAncestors(table: TableName, fields: Partial<Row> | undefined): TableRow[] {
    return listOwnerKeys(table, fields).flatMap((key) => {
      if (visitedKeys.has(formatKey(key))) return [];
      visitedKeys.add(formatKey(key));
      const copy = findCopy(key);
      if (!copy) return [];
      const row = getBaseRow({ payload: copy, base: pendingBases.get(formatKey(key)) });
      return [{ table: key.table, row }, ...collectAncestors(key.table, row)];
    });
  }

  return ops.map((op) => {
    if (op.op === 'delete' || op.intent === 'recover') return op;
    if (listOwnerKeys(op.table, op.payload).length === 0) return op;
    const ancestors = [op.payload, op.base].flatMap((fields) => collectAncestors(op.table, fields));
    return { ...op, ancestors };
  });
}
