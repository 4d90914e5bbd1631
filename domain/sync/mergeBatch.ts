import { linkToParents, listNewParentKeys, writeSubtree } from './cascades';
import { hashText, includesDiaryText } from './diaryVersions';
import {
  buildDeletion,
  detachFromImport,
  detachFromUndoneParent,
  getSubtreeWorkStamp,
  mergeDelete,
  omitImportedTexts,
} from './mergeDelete';
import { isMergedAgainstBase } from './mergeFields';
import {
  buildImpliedCheckOps,
  listRoutineDayKeys,
  omitUndoneAmounts,
  restoreCheckedAmounts,
} from './mergeRoutineDays';
import { hasSameValues, mergeUpsert } from './mergeUpsert';
import { getOpKey, isCopy } from './ops';
import {
  rejectOp,
  type OpResult,
  type ValidDeleteOp,
  type ValidOp,
  type ValidUpsertOp,
} from './parseOp';
import { MAX_PUSH_OPS, type Rejection, type TableRow } from './protocol';
import { buildBlankRow } from './retractions';
import { Revivals } from './Revivals';
import { omitRetractedCreations, squashOps } from './squashOps';
import { getLaterStamp, getNextStamp, UNWRITTEN_STAMP } from './stamps';
import {
  buildTombstone,
  formatKey,
  getUpdatedAt,
  getWorkStamp,
  isLive,
  listOwnerKeys,
  listParentKeys,
  type RecordKey,
  type SyncRecord,
} from './syncRecord';
import { WorkingSet } from './WorkingSet';
import type { Instant } from '../dates/instant';
import { JOINED_ROUTINE_MESSAGE, mayBeJoined } from '../migrations/routineChains';
import { getDependencyRank } from '../records/tables';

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

function listAncestors(ops: readonly ValidOp[]): TableRow[] {
  return ops.flatMap((op) => (op.op === 'upsert' && op.ancestors) || []);
}

function listOpParentKeys(op: ValidOp): RecordKey[] {
  if (op.op === 'delete') return [];
  return [op.payload, op.base].flatMap((fields) => listParentKeys(op.table, fields));
}

/** The distinct keys of the rows that `ops` write or carry, and of the parents that these name. */
export function listNamedKeys(ops: readonly ValidOp[]): RecordKey[] {
  const keys = [
    ...ops.map(getOpKey),
    ...ops.flatMap(listOpParentKeys),
    ...listRoutineDayKeys(ops),
    ...listAncestors(ops).flatMap(({ table, row }) => listParentKeys(table, row)),
  ];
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
 * Yields after each op, because a full push of long texts takes seconds.
 */
export function* mergeBatch(
  records: readonly SyncRecord[],
  ops: readonly ValidOp[],
  context: MergeContext,
): Generator<void, BatchResult> {
  const workingSet = new WorkingSet(records);
  const revivals = new Revivals(workingSet, listAncestors(ops), context.now);
  const rejected: Rejection[] = [];
  const newOps: ValidOp[] = [];
  const deferredOps: ValidUpsertOp[] = [];

  function handleUpsert(op: ValidUpsertOp): void {
    detachFromImport(workingSet, op);
    detachFromUndoneParent(workingSet, op);
    if (!context.isAccountFull) revivals.reviveRows(op);
    const { message } = applyUpsert(workingSet, op, context);
    if (message) rejected.push({ id: op.id, message });
  }

  function handleDelete(op: ValidDeleteOp): void {
    const record = workingSet.getRecord(getOpKey(op));
    if (op.may_be_partial && isLive(record) && mayBeJoined(record.row)) {
      rejected.push({ id: op.id, message: JOINED_ROUTINE_MESSAGE });
      writeSubtree(workingSet, record);
    } else {
      applyDelete(workingSet, op, context.now);
    }
  }

  for (const op of omitRetractedCreations(workingSet, ops)) {
    const record = workingSet.getRecord(getOpKey(op));
    if (record?.state.receipts?.includes(getReceipt(op))) writeSubtree(workingSet, record);
    else newOps.push(op);
    yield;
  }

  // A child that precedes its parent in the batch waits until the rest has been applied.
  const hasUnknownParent = ({ table, payload }: ValidUpsertOp) =>
    listParentKeys(table, payload).some((key) => !workingSet.getRecord(key));
  for (const op of squashOps(omitUndoneAmounts(newOps))) {
    if (op.op === 'delete') handleDelete(op);
    else if (hasUnknownParent(op)) deferredOps.push(op);
    else handleUpsert(op);
    yield;
  }
  const getRank = ({ table, payload }: ValidUpsertOp) => getDependencyRank(table, payload);
  for (const op of deferredOps.sort((left, right) => getRank(left) - getRank(right))) {
    handleUpsert(op);
    yield;
  }
  revivals.repeatDeletes();

  restoreCheckedAmounts(workingSet, newOps);
  for (const op of buildImpliedCheckOps(workingSet, newOps)) {
    if (op.op === 'delete') applyDelete(workingSet, op, context.now);
    else applyUpsert(workingSet, op, context);
  }

  return { written: workingSet.listWrittenRecords(), rejected };
}

function applyDelete(workingSet: WorkingSet, op: ValidDeleteOp, now: Instant): void {
  const key = getOpKey(op);
  const before = workingSet.getRecord(key) ?? buildTombstone(key, UNWRITTEN_STAMP);
  const latestStamp = getSubtreeWorkStamp(workingSet, before, true);
  const clampedOp = clampStamp(op, getNextStamp(now, latestStamp));

  const isFromOtherImport = op.import_id && op.import_id !== before.state.import_id;
  const merged =
    before.row && isFromOtherImport
      ? before
      : mergeDelete(workingSet, before, buildDeletion(before, clampedOp, now));
  const after = omitImportedTexts(merged, op);

  // A replay would be clamped to a later stamp, could outlast the work that this op lost to, or
  // could remove a generated row or diary text that has been put back.
  const mayBePutBack = before.state.is_generated || (op.is_retraction && op.base_hashes);
  const needsReceipt = clampedOp !== op || isLive(after) || mayBePutBack;
  writeSubtree(workingSet, needsReceipt ? addReceipt(after, op) : after);
}

function applyUpsert(
  workingSet: WorkingSet,
  op: ValidUpsertOp,
  { now, isAccountFull }: MergeContext,
): OpResult<SyncRecord> {
  const before = workingSet.getRecord(getOpKey(op));
  const clampedOp = clampStamp(op, getMaxStamp(before, op, now));
  const stamp = clampedOp.payload.updated_at;
  const merged = mergeUpsert(before, clampedOp, now);
  if (!merged.ok) return merged;
  const linked = linkToParents(workingSet, merged.value, before?.row);
  if (!linked.ok) return linked;

  const after = linked.value;
  if (isAccountFull && isLarger(merged.value, before, op)) {
    return rejectOp('Your account is full. Delete what you no longer need to make room.');
  }
  if (op.ancestors && !isCopy(op) && after.state.cascaded_from && stamp > after.state.stamp) {
    return rejectOp('What this belongs to was deleted on another device.');
  }

  const needsReceipt = clampedOp !== op || changesOnReplay(op);
  const record = needsReceipt && !merged.message ? addReceipt(after, op) : after;
  if (record.row) workingSet.writeRecord(record);
  else writeSubtree(workingSet, record);
  if (op.changed) stampFormerOwners(workingSet, clampedOp);
  return merged;
}

/** Moving a row away is work on the row that it was under. */
function stampFormerOwners(workingSet: WorkingSet, { table, base, payload }: ValidUpsertOp): void {
  for (const key of listOwnerKeys(table, base)) {
    const owner = workingSet.getRecord(key);
    if (!isLive(owner)) continue;
    const work_stamp = getLaterStamp(getWorkStamp(owner), payload.updated_at);
    workingSet.writeRecord({ ...owner, state: { ...owner.state, work_stamp } });
  }
}

/** A restore can lose the receipt of a clamped creation, whose replay must not get a later stamp. */
function getMaxStamp(record: SyncRecord | undefined, op: ValidUpsertOp, now: Instant): Instant {
  const isFutureCreation = op.intent === 'create' && op.payload.updated_at > now;
  if (isFutureCreation && isLive(record) && hasSameValues(record, op)) return record.row.updated_at;
  return getNextStamp(now, record && getUpdatedAt(record));
}

function clampStamp<Op extends ValidOp>(op: Op, maxStamp: Instant): Op {
  if (op.payload.updated_at <= maxStamp) return op;
  return { ...op, payload: { ...op.payload, updated_at: maxStamp } };
}

/** Whether a replay could add again what a later op removed. */
function changesOnReplay(op: ValidUpsertOp): boolean {
  if (isCopy(op)) return false;
  if (op.intent === 'create' && buildBlankRow(op.table, op.payload)) return true;
  if (op.table === 'diary_entries') return includesDiaryText(op.changed);
  return op.fields.some((field) => isMergedAgainstBase(op, field));
}

function getReceipt(op: ValidOp): string {
  return hashText(`${op.id} ${op.payload.updated_at}`);
}

/** A device replays at most one batch, so a record keeps one batch's worth of receipts. */
function addReceipt(record: SyncRecord, op: ValidOp): SyncRecord {
  const receipts = [...(record.state.receipts ?? []), getReceipt(op)].slice(-MAX_PUSH_OPS);
  return { ...record, state: { ...record.state, receipts } };
}

/** Item stamps count for an op with `stamps`, because its client chooses their size. */
function isLarger(after: SyncRecord, before: SyncRecord | undefined, op: ValidUpsertOp): boolean {
  const getSize = ({ row, state }: SyncRecord) =>
    JSON.stringify(op.stamps ? [row, state.item_stamps] : row).length;
  return !before || getSize(after) > getSize(before);
}
