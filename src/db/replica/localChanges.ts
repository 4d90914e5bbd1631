import { isDerivedId } from '@domain/records/ids';
import { deleteRow, insertRow, putRow, updateRow, type Mutation } from '@domain/records/mutations';
import { pickFields } from '@domain/records/tables';
import { canCombineEdits } from '@domain/sync/mergeValues';
import {
  buildDeleteOp,
  buildUpsertOp,
  buildWholeRowOp,
  combineEdits,
  isCopy,
  isInsert,
  listRecoveredLinkFields,
} from '@domain/sync/ops';
import type { DeleteOp, SyncOp, UpsertOp } from '@domain/sync/protocol';
import { buildBlankRow } from '@domain/sync/retractions';
import { inferStamps, stampInsertion, stampRowChange } from '@domain/sync/rowStamps';
import { stampSkip } from '@domain/sync/skippedTicks';
import {
  getEarlierStamp,
  getLaterStamp,
  UNWRITTEN_STAMP,
  type RowStamps,
} from '@domain/sync/stamps';

import { RecordsTransaction } from '../RecordsTransaction';
import { resolveMutations, type RowChange } from '../resolveMutations';
import { appendItems, getLastOp, replaceLastOp, type OpQueue } from './opQueue';
import { addRemovedRows, listLocalRemovals } from './removedRows';
import { updateSync, type Replica, type SyncState } from './Replica';
import { StampIndex } from './StampIndex';

/** Applies `changes` and queues their ops. The server repeats cascades, so they need no ops. */
export function commitChanges(
  replica: Replica,
  changes: readonly RowChange[],
  opIdPrefix: string,
): Replica {
  const ops = changes
    .filter((change) => !change.cascadedFrom)
    .map((change, index) => buildOp(`${opIdPrefix}${index}`, change, replica.sync));
  const queue = enqueueOps(replica.sync, ops);
  return applyChanges(updateSync(replica, { queue, unsentOpId: ops.at(-1)?.id ?? null }), changes);
}

/** Applies and queues `ops`, which were made against another state of the same account. */
export function replayOps(replica: Replica, ops: readonly SyncOp[]): Replica {
  const stamps = new Map(
    ops.flatMap((op) => toMutations(op).map((mutation) => [mutation, op.payload.updated_at])),
  );
  const changes = resolveMutations(
    replica.records,
    [...stamps.keys()],
    (mutation) => stamps.get(mutation) ?? replica.sync.lastStamp,
  );
  return updateSync(applyChanges(replica, changes), {
    queue: appendItems(replica.sync.queue, ops),
  });
}

function applyChanges(replica: Replica, changes: readonly RowChange[]): Replica {
  const { records, sync } = addRemovedRows(replica, listLocalRemovals(changes));
  const transaction = new RecordsTransaction(records);
  const stampIndex = new StampIndex(sync.rowStamps);
  let { lastStamp } = sync;
  for (const change of changes) {
    transaction.setRow(change.table, change.id, change.after);
    stampIndex.setStamps(change, stampChange(change, stampIndex.getStamps(change)));
    lastStamp = getLaterStamp(lastStamp, change.stamp);
  }
  const rowStamps = stampIndex.getBuckets();
  return { records: transaction.getRecords(), sync: { ...sync, lastStamp, rowStamps } };
}

/** The row's stamps after `change`. A deleted row keeps them for its Undo. */
function stampChange(change: RowChange, stamps: RowStamps | undefined): RowStamps | undefined {
  const { table, before, after, stamp, mutation, cascadedFrom } = change;
  // Once a link is cleared, `inferStamps` can no longer tell that the row's creation set it.
  if (cascadedFrom && before && after && isDerivedId(before.id)) {
    return stamps ?? inferStamps(table, before);
  }
  if (!after || cascadedFrom) return stamps;
  // The stamp that the link has now can be that of another device's edit, pulled since the delete.
  if (before && 'isRecovery' in mutation) {
    return stampRowChange(table, stamps, { before, after, stamp: UNWRITTEN_STAMP });
  }
  if (before) {
    const editStamps = stampRowChange(table, stamps, { before, after, stamp });
    return 'isSkip' in mutation ? stampSkip(editStamps, stamp) : editStamps;
  }
  if ('isUndelete' in mutation) return stamps ?? inferStamps(table, mutation.row);
  return mutation.kind === 'insert' ? stampInsertion(table, after) : undefined;
}

/** Repeated edits of the same fields, as from an autosave, occupy one op until it is sent. */
function enqueueOps({ queue, unsentOpId }: SyncState, ops: readonly SyncOp[]): OpQueue {
  const earlier = getLastOp(queue);
  const [later, ...otherOps] = ops;
  const canCombine =
    earlier?.id === unsentOpId &&
    earlier.op === 'upsert' &&
    later?.op === 'upsert' &&
    isSupersededBy(earlier, later);
  return canCombine
    ? appendItems(replaceLastOp(queue, combineEdits(earlier, later)), otherOps)
    : appendItems(queue, ops);
}

function isSupersededBy(earlier: UpsertOp, later: UpsertOp): boolean {
  const versions = { base: earlier.base ?? {}, current: earlier.payload, incoming: later.payload };
  return (
    earlier.table === later.table &&
    earlier.row_id === later.row_id &&
    !earlier.is_skip &&
    earlier.changed !== undefined &&
    earlier.changed.every(
      (field) => later.changed?.includes(field) && canCombineEdits(later.table, field, versions),
    )
  );
}

function buildOp(opId: string, change: RowChange, sync: SyncState): SyncOp {
  const { table, id, before, after, stamp, mutation, importId } = change;
  const op = after
    ? buildUpsertOp(opId, table, after, before)
    : buildDeleteOp(opId, table, id, stamp, before);
  if (importId) return { ...op, import_id: importId };
  if (op.op === 'delete') return 'isRetraction' in mutation ? buildRetractionOp(op, change) : op;
  if ('isSkip' in mutation) return { ...op, is_skip: true };
  if ('isRecovery' in mutation) return buildRecoveryOp(op, sync);

  // `base_hashes` already says what a diary entry's creation or undelete adds.
  if (op.changed || op.base_hashes) return op;
  if (mutation.kind === 'insert') {
    const intent = hasDeleted(sync, change) ? 'reinsert' : 'insert';
    return { ...op, intent, pulled_at: sync.pulledAt };
  }
  // An edit that changes nothing revives the row, and overwrites no field if the row survived.
  if ('isUndelete' in mutation) return buildUpsertOp(opId, table, op.payload, mutation.row);
  if (!buildBlankRow(table, op.payload)) return { ...op, intent: 'create' };
  const follows_delete = hasDeleted(sync, change) || undefined;
  return { ...op, intent: 'create', pulled_at: sync.pulledAt, follows_delete };
}

/** A copy in which no field counts as written. The stamped one follows from `removedRows`. */
function buildRecoveryOp({ id, table, payload }: UpsertOp, { pulledAt }: SyncState): UpsertOp {
  const op = buildWholeRowOp(id, table, payload);
  return { ...op, intent: 'recover', stamps: { stamp: UNWRITTEN_STAMP }, pulled_at: pulledAt };
}

function buildRetractionOp(op: DeleteOp, { before, mutation }: RowChange): DeleteOp {
  const createdRow = mutation.kind === 'delete' && mutation.createdRow;
  if (!createdRow || !before) return { ...op, is_retraction: true };
  // The stamp of `before` is earlier if the server has clamped that of `createdRow`.
  const updated_at = getEarlierStamp(createdRow.updated_at, before.updated_at);
  return {
    ...op,
    is_retraction: true,
    creation: { created_at: createdRow.created_at, updated_at },
  };
}

function hasDeleted({ sentDeletes, queue }: SyncState, { table, id }: RowChange): boolean {
  return [...sentDeletes, ...queue].some((bucket) =>
    bucket.some(
      (op) => op.op === 'delete' && !op.is_retraction && op.row_id === id && op.table === table,
    ),
  );
}

function toMutations(op: SyncOp): Mutation[] {
  const { table, row_id: id } = op;
  if (op.op === 'delete') return [deleteRow(table, id)];
  if (isInsert(op) || isCopy(op) || op.changed?.length === 0) {
    return [insertRow(table, op.payload), ...buildLinkRecoveries(op)];
  }
  return [
    op.changed
      ? updateRow(table, id, pickFields(op.payload, op.changed))
      : putRow(table, op.payload),
  ];
}

/** Through `undoneRow`, each mutation restores its link only if that is empty. */
function buildLinkRecoveries(op: UpsertOp): Mutation[] {
  return listRecoveredLinkFields(op).map((field) => ({
    ...updateRow(op.table, op.row_id, pickFields(op.payload, [field])),
    undoneRow: { ...op.payload, [field]: null },
    isRecovery: true,
  }));
}
