import { hashText, includesDiaryText } from './diaryVersions';
import { buildTombstone, mergeOp } from './mergeOp';
import { rejectOp, type OpResult, type ValidOp } from './parseOp';
import { MAX_PUSH_OPS, type Rejection } from './protocol';
import { getNextStamp } from './stamps';
import {
  formatKey,
  getUpdatedAt,
  listParentKeys,
  type RecordKey,
  type SyncRecord,
} from './syncRecord';
import { WorkingSet } from './WorkingSet';
import type { Instant } from '../dates/instant';
import { getParentId, listParentLinks, TABLE_NAMES } from '../records/tables';
import type { Row, TableName } from '../records/types';

type MergeContext = {
  now: Instant;
  /** A full account accepts only ops that make no record larger. */
  isAccountFull: boolean;
};

type BatchResult = {
  /** Includes records whose op lost, so that the device that sent it pulls the winner. */
  written: SyncRecord[];
  rejected: Rejection[];
};

function getOpKey(op: ValidOp): RecordKey {
  return { table: op.table, id: op.row_id };
}

function listOpParentKeys(op: ValidOp): RecordKey[] {
  return op.op === 'upsert' ? listParentKeys(op.table, op.payload) : [];
}

/** The parents that `after` has and `before` had not. */
function listNewParentKeys(
  table: TableName,
  before: Row | null | undefined,
  after: Row,
): RecordKey[] {
  return listParentLinks(table, after)
    .filter((link) => !before || getParentId(before, link) !== link.parentId)
    .map(({ parentTable, parentId }) => ({ table: parentTable, id: parentId }));
}

/** The distinct keys of the rows that `ops` write and of the parents that they name. */
export function listNamedKeys(ops: readonly ValidOp[]): RecordKey[] {
  const keys = [...ops.map(getOpKey), ...ops.flatMap(listOpParentKeys)];
  return [...new Map(keys.map((key) => [formatKey(key), key])).values()];
}

/** The rows that `ops` may delete: directly, or by moving them to a parent that is deleted. */
export function listCascadeRoots(
  namedRecords: readonly SyncRecord[],
  ops: readonly ValidOp[],
): RecordKey[] {
  const rows = new Map(namedRecords.map((record) => [formatKey(record), record.row]));
  return ops
    .filter((op) => {
      const row = rows.get(formatKey(getOpKey(op)));
      if (!row) return false;
      return op.op === 'delete' || listNewParentKeys(op.table, row, op.payload).length > 0;
    })
    .map(getOpKey);
}

/**
 * Merges one push into an account. `records` must hold the account's records for
 * `listNamedKeys(ops)` and all descendants of `listCascadeRoots`. No written row is an orphan.
 */
export function mergeBatch(
  records: readonly SyncRecord[],
  ops: readonly ValidOp[],
  context: MergeContext,
): BatchResult {
  const workingSet = new WorkingSet(records);
  const rejected: Rejection[] = [];
  const deferredOps: ValidOp[] = [];

  function applyOp(op: ValidOp): void {
    const result = resolveOp(workingSet, op, context);
    if (!result.ok) rejected.push({ id: op.id, message: result.message });
    else if (op.op === 'delete' || !result.value.row) writeSubtree(workingSet, result.value);
    else workingSet.writeRecord(result.value);
  }

  // A child that precedes its parent in the batch waits until the rest has been applied.
  for (const op of ops) {
    if (listOpParentKeys(op).some((key) => !workingSet.getRecord(key))) deferredOps.push(op);
    else applyOp(op);
  }
  deferredOps
    .sort((left, right) => TABLE_NAMES.indexOf(left.table) - TABLE_NAMES.indexOf(right.table))
    .forEach(applyOp);

  return { written: workingSet.listWrittenRecords(), rejected };
}

/** The state of the op's own record after the op. */
function resolveOp(
  workingSet: WorkingSet,
  op: ValidOp,
  { now, isAccountFull }: MergeContext,
): OpResult<SyncRecord> {
  const before = workingSet.getRecord(getOpKey(op));
  if (before?.state.receipts?.includes(getReceipt(op))) return { ok: true, value: before };

  const clampedOp = clampStamp(op, getNextStamp(now, before && getUpdatedAt(before)));
  const merged = mergeOp(before, clampedOp);
  if (!merged.ok) return merged;

  let after = merged.value;
  for (const parentKey of after.row ? listNewParentKeys(op.table, before?.row, after.row) : []) {
    const parent = workingSet.getRecord(parentKey);
    if (!parent) return rejectOp('What this belongs to could not be found.');
    if (nestsSeries(workingSet, after, parent)) {
      return rejectOp('A changed occurrence cannot have occurrences of its own.');
    }
    after = cascadeFromParent(after, parent);
  }
  if (isAccountFull && isLarger(after, before)) {
    return rejectOp('Your account is full. Delete what you no longer need to make room.');
  }

  // A replay would be clamped to a later stamp, or would offer superseded diary text again.
  const needsReceipt = clampedOp !== op || writesDiaryText(op);
  return { ok: true, value: needsReceipt ? addReceipt(after, op) : after };
}

/** A series and its exceptions are one level deep, which bounds the depth of a cascade. */
function nestsSeries(workingSet: WorkingSet, child: SyncRecord, parent: SyncRecord): boolean {
  if (child.table !== parent.table) return false;
  return (
    listParentKeys(parent.table, parent.row).some(({ table }) => table === parent.table) ||
    workingSet.listChildren(child).length > 0
  );
}

/** Writes `record` and its descendants: deleted with it, or unchanged if its delete lost. */
function writeSubtree(workingSet: WorkingSet, record: SyncRecord): void {
  const queue = [record];
  for (const parent of queue) {
    workingSet.writeRecord(parent);
    for (const child of workingSet.listChildren(parent)) {
      queue.push(cascadeFromParent(child, parent));
    }
  }
}

/** A cascade carries the stamp of the parent's delete, so that a later Undo wins over it. */
function cascadeFromParent(child: SyncRecord, parent: SyncRecord): SyncRecord {
  if (parent.row || !child.row) return child;
  const foreignKey = listParentLinks(child.table, child.row).find(
    ({ parentTable, parentId }) => parentTable === parent.table && parentId === parent.id,
  );
  if (!foreignKey) return child;
  if (foreignKey.onDelete === 'cascade') return buildTombstone(child, parent.state.stamp);

  // Unlinking is no edit: with a later `updated_at` the child would survive its own older delete.
  return { ...child, row: { ...child.row, [foreignKey.field]: null } };
}

function clampStamp<Op extends ValidOp>(op: Op, maxStamp: Instant): Op {
  if (op.payload.updated_at <= maxStamp) return op;
  return { ...op, payload: { ...op.payload, updated_at: maxStamp } };
}

function writesDiaryText(op: ValidOp): boolean {
  return op.table === 'diary_entries' && op.op === 'upsert' && includesDiaryText(op.changed);
}

function getReceipt(op: ValidOp): string {
  return hashText(`${op.id} ${op.payload.updated_at}`);
}

/** A device replays at most one batch, so a record keeps one batch's worth of receipts. */
function addReceipt(record: SyncRecord, op: ValidOp): SyncRecord {
  const receipts = [...(record.state.receipts ?? []), getReceipt(op)].slice(-MAX_PUSH_OPS);
  return { ...record, state: { ...record.state, receipts } };
}

function isLarger(after: SyncRecord, before: SyncRecord | undefined): boolean {
  return !before || JSON.stringify(after.row).length > JSON.stringify(before.row).length;
}
