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

/** The op that turns `before` into `after`. Without `before` it creates the row, or undeletes it. */
export function buildUpsertOp(id: string, table: TableName, after: Row, before?: Row): UpsertOp {
  const op = buildResendOp(id, table, after);
  if (before) op.changed = listChangedFields(table, before, after);
  if (isDiaryEntry(after) && includesDiaryText(op.changed)) op.base_hashes = hashTexts(before);
  return op;
}

/** The op that offers a row, as it is, to a server that may have lost it. */
export function buildResendOp(id: string, table: TableName, row: Row): UpsertOp {
  return { id, table, row_id: row.id, op: 'upsert', payload: row, created_at: row.updated_at };
}

/** With `before`, deleting a diary entry removes only the texts that the device has seen. */
export function buildDeleteOp(
  id: string,
  table: TableName,
  rowId: Id,
  stamp: Instant,
  before?: Row,
): DeleteOp {
  const payload = { updated_at: stamp };
  const op: DeleteOp = { id, table, row_id: rowId, op: 'delete', payload, created_at: stamp };
  if (before && isDiaryEntry(before)) op.base_hashes = hashTexts(before);
  return op;
}

function hashTexts(row: Row | undefined): string[] {
  return row && isDiaryEntry(row) ? listTexts(row).map(hashText) : [];
}

/**
 * One op with the effect of two consecutive upserts of one row. `earlier` must never have been
 * sent. Its fields take the stamp of `later`, so combine only edits of the same fields.
 */
export function combineUpserts(earlier: UpsertOp, later: UpsertOp): UpsertOp {
  const changed = earlier.changed &&
    later.changed && [...new Set([...earlier.changed, ...later.changed])];
  return { ...later, changed, base_hashes: earlier.base_hashes ?? later.base_hashes };
}

/** Copies `fields` from the op's payload to `row`. Diary text that either side loses is kept. */
export function applyFields(
  row: Row,
  op: Pick<UpsertOp, 'payload' | 'changed' | 'base_hashes'>,
  fields: readonly string[],
): Row {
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
    if (op.import_id) return row;
    return applyFields(row, op, op.changed ?? Object.keys(op.payload));
  }, pulledRow);
}
