import { deleteRow, putRow, updateRow, type Mutation } from '@domain/records/mutations';
import { pickFields } from '@domain/records/tables';
import { buildDeleteOp, buildUpsertOp, combineUpserts } from '@domain/sync/ops';
import type { SyncOp, UpsertOp } from '@domain/sync/protocol';
import { getLaterStamp } from '@domain/sync/stamps';

import { RecordsTransaction } from '../RecordsTransaction';
import { resolveMutations, type RowChange } from '../resolveMutations';
import { appendOps, getLastOp, replaceLastOp, type OpQueue } from './opQueue';
import { updateSync, type Replica, type SyncState } from './Replica';

/** Applies `changes` and queues their ops. The server repeats cascades, so they need no ops. */
export function commitChanges(
  replica: Replica,
  changes: readonly RowChange[],
  opIdPrefix: string,
): Replica {
  const ops = changes
    .filter((change) => !change.cascadedFrom)
    .map((change, index) => buildOp(`${opIdPrefix}${index}`, change));
  return updateSync(applyChanges(replica, changes), {
    queue: enqueueOps(replica.sync, ops),
    unsentOpId: ops.at(-1)?.id ?? null,
  });
}

/** Applies and queues `ops`, which were made against another state of the same account. */
export function replayOps(replica: Replica, ops: readonly SyncOp[]): Replica {
  const stamps = new Map(ops.map((op) => [toMutation(op), op.payload.updated_at]));
  const changes = resolveMutations(
    replica.records,
    [...stamps.keys()],
    (mutation) => stamps.get(mutation) ?? replica.sync.lastStamp,
  );
  return updateSync(applyChanges(replica, changes), { queue: appendOps(replica.sync.queue, ops) });
}

function applyChanges({ records, sync }: Replica, changes: readonly RowChange[]): Replica {
  const transaction = new RecordsTransaction(records);
  const parentIds = new Set(sync.cascadedParentIds);
  let { lastStamp } = sync;
  for (const { table, id, after, stamp, cascadedFrom } of changes) {
    transaction.setRow(table, id, after);
    lastStamp = getLaterStamp(lastStamp, stamp);
    if (cascadedFrom) parentIds.add(cascadedFrom);
  }
  return {
    records: transaction.getRecords(),
    sync: { ...sync, lastStamp, cascadedParentIds: [...parentIds] },
  };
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
    ? appendOps(replaceLastOp(queue, combineUpserts(earlier, later)), otherOps)
    : appendOps(queue, ops);
}

function isSupersededBy(earlier: UpsertOp, later: UpsertOp): boolean {
  return (
    earlier.row_id === later.row_id &&
    earlier.changed !== undefined &&
    earlier.changed.every((field) => later.changed?.includes(field))
  );
}

function buildOp(opId: string, { table, id, before, after, stamp, importId }: RowChange): SyncOp {
  const op = after
    ? buildUpsertOp(opId, table, after, before)
    : buildDeleteOp(opId, table, id, stamp, before);
  return importId ? { ...op, import_id: importId } : op;
}

function toMutation(op: SyncOp): Mutation {
  if (op.op === 'delete') return deleteRow(op.table, op.row_id);
  return op.changed
    ? updateRow(op.table, op.row_id, pickFields(op.payload, op.changed))
    : putRow(op.table, op.payload);
}
