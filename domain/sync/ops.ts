import {
  hashText,
  includesDiaryText,
  isDiaryEntry,
  listTexts,
  mergeOtherVersions,
} from './diaryVersions';
import type { DeleteOp, SyncOp, UpsertOp } from './protocol';
import { getLaterStamp } from './stamps';
import type { Instant } from '../dates/instant';
import type { Id } from '../records/ids';
import { listChangedFields, pickFields } from '../records/tables';
import type { Row, TableName } from '../records/types';

/** The op that turns `before` into `after`. Without `before` it creates or restores the row. */
export function buildUpsertOp(id: string, table: TableName, after: Row, before?: Row): UpsertOp {
  const op: UpsertOp = {
    id,
    table,
    row_id: after.id,
    op: 'upsert',
    payload: after,
    created_at: after.updated_at,
  };
  if (!before) return op;

  const changed = listChangedFields(table, before, after);
  return isDiaryEntry(before) && includesDiaryText(changed)
    ? { ...op, changed, base_hashes: listTexts(before).map(hashText) }
    : { ...op, changed };
}

export function buildDeleteOp(id: string, table: TableName, rowId: Id, stamp: Instant): DeleteOp {
  return {
    id,
    table,
    row_id: rowId,
    op: 'delete',
    payload: { updated_at: stamp },
    created_at: stamp,
  };
}

/**
 * One op with the effect of two consecutive upserts of one row. `earlier` must never have been
 * sent. Its fields take the stamp of `later`, so combine only edits of the same fields.
 */
export function combineUpserts(earlier: UpsertOp, later: UpsertOp): UpsertOp {
  const changed = earlier.changed &&
    later.changed && [...new Set([...earlier.changed, ...later.changed])];
  return { ...later, changed, base_hashes: changed && (earlier.base_hashes ?? later.base_hashes) };
}

/** Copies `fields` from the op's payload to `row`. Diary text that either side loses is kept. */
export function applyFields(row: Row, op: UpsertOp, fields: readonly string[]): Row {
  const { payload, changed } = op;
  const updated_at = getLaterStamp(row.updated_at, payload.updated_at);
  const merged = { ...row, ...pickFields(payload, fields), updated_at } as Row;
  if (!isDiaryEntry(row) || !isDiaryEntry(payload) || !includesDiaryText(changed)) return merged;

  const edit = {
    entry: payload,
    baseHashes: op.base_hashes ?? [],
    writesBody: changed?.includes('body') ?? true,
  };
  const body = fields.includes('body') ? payload.body : row.body;
  return { ...merged, other_versions: mergeOtherVersions(row, edit, body) } as Row;
}

/**
 * What a device shows for one row: the pulled row (undefined if deleted) under the row's
 * unacknowledged ops, in queue order. If an op then loses, the next pull delivers the row again.
 */
export function overlayPendingOps(
  pulledRow: Row | undefined,
  ops: readonly SyncOp[],
): Row | undefined {
  return ops.reduce((row, op) => {
    if (op.op === 'delete') return undefined;
    if (!row) return op.changed ? undefined : op.payload;
    return applyFields(row, op, op.changed ?? Object.keys(op.payload));
  }, pulledRow);
}
