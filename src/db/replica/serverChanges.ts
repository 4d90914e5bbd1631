import { groupBy } from '@domain/collections';
import type { Instant } from '@domain/dates/instant';
import {
  getDependencyRank,
  listParentLinks,
  pickFields,
  TABLE_NAMES,
} from '@domain/records/tables';
import type { Row } from '@domain/records/types';
import { buildWholeRowOp, getOpKey, isCopy } from '@domain/sync/ops';
import { overlayPendingOps } from '@domain/sync/overlayOps';
import {
  INITIAL_CURSOR,
  type Change,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type SyncOp,
  type UpsertOp,
} from '@domain/sync/protocol';
import { clampRow, inferStamps, stampEdit } from '@domain/sync/rowStamps';
import { getLaterStamp, UNWRITTEN_STAMP } from '@domain/sync/stamps';
import { formatKey } from '@domain/sync/syncRecord';

import type { TableBuckets } from '../buckets';
import { RecordsTransaction } from '../RecordsTransaction';
import { appendItems, indexBases, prependOps, removeOps } from './opQueue';
import {
  addRemovedRows,
  listPulledRemovals,
  mayUndoRemoval,
  pruneRemovedRows,
  recoverRemovedRows,
} from './removedRows';
import { updateSync, type RejectedOp, type Replica, type SyncState } from './Replica';
import { pruneStamps, StampIndex } from './StampIndex';

const MAX_SENT_DELETE_BUCKETS = 50;
const MAX_REJECTED_OPS = 1000;

export function applyPage(replica: Replica, page: PullResponse, opIdPrefix: string): Replica {
  const { sync } = replica;
  // An idle poll keeps the same state, and so causes no storage write.
  const isIdle = page.changes.length === 0 && page.cursor === sync.cursor;
  if (isIdle && !sync.missingRowsCause) return replica;

  const isQueueEmpty = sync.queue.length === 0;
  const serverStamp = page.changes.reduce(
    (stamp, change) => getLaterStamp(stamp, change.payload.updated_at),
    page.server_time,
  );
  const withRemovals = addRemovedRows(replica, listPulledRemovals(replica, page));
  const advanced = updateSync(withRemovals, {
    cursor: page.cursor,
    missingRowsCause: page.more ? sync.missingRowsCause : null,
    // Once no op or row has it, a stamp from a clock that ran ahead can be discarded.
    lastStamp:
      isQueueEmpty && !page.more ? serverStamp : getLaterStamp(sync.lastStamp, serverStamp),
    ...(sync.lastStamp > serverStamp && clampStamps(withRemovals.sync, serverStamp)),
    isRecoveryDue: sync.isRecoveryDue || mayUndoRemoval(withRemovals, page.changes),
  });
  const applied = applyServerChanges(advanced, page.changes);
  if (page.more) return applied;

  const completed = updateSync(applied, { pulledAt: page.server_time });
  if (!isQueueEmpty) return completed;
  const { isRecoveryDue } = completed.sync;
  return pruneRemovedRows(isRecoveryDue ? recoverRemovedRows(completed, opIdPrefix) : completed);
}

/** Sent again with a stamp from the future, a delete or a copy would undo work that came after it. */
function clampStamps({ sentDeletes, removedRows }: SyncState, updated_at: Instant) {
  const clampDelete = (op: SyncOp) =>
    op.op === 'delete' && op.payload.updated_at > updated_at
      ? { ...op, payload: { updated_at } }
      : op;
  return {
    sentDeletes: sentDeletes.map((bucket) => bucket.map(clampDelete)),
    removedRows: removedRows.map((bucket) =>
      bucket.map((entry) => ({ ...entry, row: clampRow(entry.row, updated_at) })),
    ),
  };
}

export function applyPushResponse(
  replica: Replica,
  request: PushRequest,
  response: PushResponse,
): Replica {
  const { sync } = replica;
  const messages = new Map(response.rejected.map(({ id, message }) => [id, message]));
  const rejectedOps = request.ops.flatMap((op) => {
    const message = messages.get(op.id);
    return message === undefined ? [] : [{ op, message }];
  });
  const acceptedOps = request.ops.filter((op) => !messages.has(op.id));
  const deletes = acceptedOps.filter((op) => op.op === 'delete');

  const acknowledged = updateSync(replica, {
    queue: removeOps(sync.queue, request.ops),
    cursor: sync.cursor === request.cursor ? (response.cursor ?? sync.cursor) : sync.cursor,
    sentDeletes: appendItems(sync.sentDeletes, deletes).slice(-MAX_SENT_DELETE_BUCKETS),
  });
  if (rejectedOps.length === 0) return acknowledged;

  const earlierOps = sync.rejectedOps.filter(({ op }) => !messages.has(op.id));
  const reverted = response.corrections
    ? applyServerChanges(acknowledged, response.corrections)
    : revertWithFullPull(acknowledged, rejectedOps);
  return updateSync(reverted, {
    rejectedOps: [...earlierOps, ...rejectedOps].slice(-MAX_REJECTED_OPS),
  });
}

/** Queues a copy of every row and each of `sentDeletes` that won, and restarts the pull. */
export function enqueueAllRows(replica: Replica, opIdPrefix: string): Replica {
  const { sync } = replica;
  const transaction = new RecordsTransaction(replica.records);
  const deletes = sync.sentDeletes.flat().filter((op) => !transaction.getRow(op.table, op.row_id));
  const ops = [...listResendOps(replica), ...deletes].map((op, index) => ({
    ...op,
    id: `${opIdPrefix}${index}`,
  }));
  return updateSync(replica, {
    cursor: INITIAL_CURSOR,
    queue: prependOps(sync.queue, ops),
    sentDeletes: [],
    removedRows: sync.removedRows.map((bucket) =>
      bucket.map((entry) => ({ ...entry, precedesRestore: true })),
    ),
  });
}

/** Leaves out the rows whose creation is still pending. */
function listResendOps({ records, sync }: Replica): UpsertOp[] {
  const pendingBases = indexBases(sync.queue);
  const stampIndex = new StampIndex(sync.rowStamps);
  const isCreation = (op: SyncOp) => op.op === 'upsert' && !op.changed && !isCopy(op);
  const newRowKeys = new Set(sync.queue.flat().filter(isCreation).map(getOpKey).map(formatKey));

  return TABLE_NAMES.flatMap((table) => {
    const buckets: TableBuckets = records[table];
    return Object.values(buckets)
      .flatMap((bucket) => Object.values(bucket))
      .filter(({ id }) => !newRowKeys.has(formatKey({ table, id })))
      .sort((left, right) => getDependencyRank(table, left) - getDependencyRank(table, right))
      .map((row) => {
        const key = { table, id: row.id };
        const stamps = stampIndex.getStamps(key);
        const op: UpsertOp = { ...buildWholeRowOp('', table, row), intent: 'resend', stamps };
        return omitPendingLinks(op, pendingBases.get(formatKey(key)));
      });
  });
}

/** A pending link can name a parent whose creation comes later in the queue. */
function omitPendingLinks(op: UpsertOp, base: Partial<Row> = {}): UpsertOp {
  const fields = listParentLinks(op.table, op.payload)
    .map(({ field }) => field)
    .filter((field) => field in base);
  if (fields.length === 0) return op;

  const payload = { ...op.payload, ...pickFields(base, fields) } as Row;
  const edit = { before: op.payload, after: payload, fields, stamp: UNWRITTEN_STAMP };
  const stamps = stampEdit(op.table, op.stamps ?? inferStamps(op.table, op.payload), edit);
  return { ...op, payload, stamps };
}

/** Replaces each row with the server's, under the ops that are still pending for it. */
function applyServerChanges({ records, sync }: Replica, changes: readonly Change[]): Replica {
  const transaction = new RecordsTransaction(records);
  const stampIndex = new StampIndex(sync.rowStamps);
  const pendingOps = groupBy(sync.queue.flat(), (op) => formatKey(getOpKey(op)));
  for (const change of changes) {
    const key = getOpKey(change);
    const ops = pendingOps.get(formatKey(key)) ?? [];
    const copy = overlayPendingOps(change, ops, stampIndex.getStamps(key));
    transaction.setRow(key.table, key.id, copy?.row);
    if (copy) stampIndex.setStamps(key, copy.stamps);
  }
  // The server has no record of a pending edit, so its stamps must stay.
  const buckets = stampIndex.getBuckets();
  const rowStamps = sync.queue.length === 0 ? pruneStamps(buckets) : buckets;
  return { records: transaction.getRecords(), sync: { ...sync, rowStamps } };
}

/** Removes the rows that `rejectedOps` created. The pull restores those that they changed. */
function revertWithFullPull({ records, sync }: Replica, rejectedOps: RejectedOp[]): Replica {
  const transaction = new RecordsTransaction(records);
  for (const { op } of rejectedOps) {
    if (op.op === 'upsert' && !op.changed) transaction.deleteRow(op.table, op.row_id);
  }
  return { records: transaction.getRecords(), sync: { ...sync, cursor: INITIAL_CURSOR } };
}
