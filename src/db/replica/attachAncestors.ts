import type { Row, TableName } from '@domain/records/types';
import { getBaseRow, getOpKey } from '@domain/sync/ops';
import type { SyncOp, TableRow } from '@domain/sync/protocol';
import { getEarlierStamp } from '@domain/sync/stamps';
import { formatKey, listOwnerKeys } from '@domain/sync/syncRecord';

import { indexBases, listEditBases } from './opQueue';
import { findRemovedRow, findRowCopy } from './removedRows';
import type { Replica } from './Replica';

/**
 * Adds to the upserts of one batch the rows that they are under, each once and without its pending
 * edits, and the time as of which these copies are current. From them the server rebuilds rows that
 * another device deleted before this work was done.
 */
export function attachAncestors(replica: Replica, ops: readonly SyncOp[]): SyncOp[] {
  const { queue, pulledAt } = replica.sync;
  const pendingBases = indexBases(listEditBases(queue.flat()));
  const visitedKeys = new Set<string>();

  function collectAncestors(table: TableName, fields: Partial<Row> | undefined): TableRow[] {
    return listOwnerKeys(table, fields).flatMap((key) => {
      if (visitedKeys.has(formatKey(key))) return [];
      visitedKeys.add(formatKey(key));
      const copy = findRowCopy(replica, key);
      if (!copy) return [];
      const row = getBaseRow({ payload: copy, base: pendingBases.get(formatKey(key)) });
      return [{ table: key.table, row }, ...collectAncestors(key.table, row)];
    });
  }

  return ops.map((op) => {
    if (op.op === 'delete') return op;
    const hasOwner = listOwnerKeys(op.table, op.payload).length > 0;
    if (!hasOwner && !op.changed) return op;

    const ancestors = [op.payload, op.base].flatMap((fields) => collectAncestors(op.table, fields));
    const pulled_at = [getOpKey(op), ...ancestors.map(({ table, row }) => ({ table, id: row.id }))]
      .map((key) => findRemovedRow(replica, key)?.pulledAt ?? pulledAt)
      .reduce(getEarlierStamp);
    const followsDelete = op.intent === 'create' && Boolean(findRemovedRow(replica, getOpKey(op)));
    return {
      pulled_at,
      ...op,
      ...(hasOwner && { ancestors }),
      ...(followsDelete && { follows_delete: true }),
    };
  });
}
