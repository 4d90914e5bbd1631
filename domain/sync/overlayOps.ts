import { mergeInitialValues } from './mergeCopies';
import { rebasePatch, type Fields } from './mergeValues';
import { applyFields, getCreationEdit, isCopy, isInsert, listRecoveredLinkFields } from './ops';
import type { Change, SyncOp, UpsertOp } from './protocol';
import { inferStamps, stampRowChange } from './rowStamps';
import { applyPendingSkip } from './skippedTicks';
import { UNWRITTEN_STAMP, type RowStamps } from './stamps';
import { pickFields } from '../records/tables';
import type { Row } from '../records/types';

/** A row on a device. It has no stamps while it is as it was created. */
export type DeviceCopy = { row: Row; stamps?: RowStamps };

/**
 * What a device holds for one row: the pulled `change` under the row's unacknowledged `ops`, in
 * queue order. If an op then loses, the next pull delivers the row again. An upsert of a deleted
 * row restores the device's own version, whose stamps are `deviceStamps`.
 */
export function overlayPendingOps(
  change: Change,
  ops: readonly SyncOp[],
  deviceStamps?: RowStamps,
): DeviceCopy | undefined {
  const pulled = change.op === 'upsert' ? applyPendingSkip(change, ops) : undefined;
  let copy: DeviceCopy | undefined = pulled && { row: pulled.payload, stamps: pulled.stamps };
  for (const op of ops) {
    if (op.op === 'delete') copy = undefined;
    else copy = copy ? overlayUpsert(copy, op) : { row: op.payload, stamps: deviceStamps };
  }
  return copy;
}

function overlayUpsert(copy: DeviceCopy, op: UpsertOp): DeviceCopy {
  if (op.import_id) return copy;
  if (isCopy(op)) return overlayRecoveredLinks(copy, op);
  if (isInsert(op)) return overlayInitialValues(copy, op);
  if (op.intent !== 'create') return overlayEdit(copy, op);

  const edit = { ...op, ...getCreationEdit(op.table, op.payload) };
  return overlayEdit(overlayInitialValues(copy, edit), edit);
}

/** The links count as unwritten, because it may be another device's edit that cleared them. */
function overlayRecoveredLinks(copy: DeviceCopy, op: UpsertOp): DeviceCopy {
  const { row: before, stamps } = copy;
  const fields = listRecoveredLinkFields(op).filter((field) => (before as Fields)[field] === null);
  if (fields.length === 0) return copy;

  const after = { ...before, ...pickFields(op.payload, fields) } as Row;
  const change = { before, after, stamp: UNWRITTEN_STAMP };
  return { row: after, stamps: stampRowChange(op.table, stamps, change) };
}

function overlayInitialValues(copy: DeviceCopy, creation: UpsertOp): DeviceCopy {
  const { row, stamps = inferStamps(creation.table, row) } = copy;
  return stamps.creation_stamp ? mergeInitialValues({ row, stamps }, creation) : copy;
}

/** An edit also stamps the values that `before` already has. */
function overlayEdit({ row: before, stamps }: DeviceCopy, op: UpsertOp): DeviceCopy {
  const { table, payload, changed = Object.keys(payload), base = {} } = op;
  const stamp = payload.updated_at;
  const versions = { base, current: before, incoming: pickFields(payload, changed) };
  const patch = rebasePatch(table, versions, stamp);
  const after = applyFields(before, { ...op, payload: { ...payload, ...patch } }, changed);
  return {
    row: after,
    stamps: stampRowChange(table, stamps, { before, after, stamp }, op.changed),
  };
}
