import { groupBy } from '@domain/collections';
import type { Instant } from '@domain/dates/instant';
import { getDependencyRank, TABLE_NAMES } from '@domain/records/tables';
import type { Row } from '@domain/records/types';
import { buildWholeRowOp, getBaseRow, getOpKey, overlayPendingOps } from '@domain/sync/ops';
import {
  INITIAL_CURSOR,
  MAX_PUSH_OPS,
  type Change,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type UpsertOp,
} from '@domain/sync/protocol';
import { listTextFields } from '@domain/sync/retainedParts';
import { getLaterStamp } from '@domain/sync/stamps';
import { formatKey } from '@domain/sync/syncRecord';

import type { TableBuckets } from '../buckets';
import { RecordsTransaction } from '../RecordsTransaction';
import {
  appendItems,
  indexBases,
  listEditBases,
  prependOps,
  removeOps,
  type OpQueue,
} from './opQueue';
import { addRemovedParts, type RowVersions } from './removedParts';
import {
  addRemovedRows,
  indexUnlinkedIds,
  listPulledRemovals,
  mayUndoRemoval,
  pruneRemovedRows,
  recoverRemovedRows,
} from './removedRows';
import { updateSync, type RejectedOp, type Replica } from './Replica';

const MAX_SENT_DELETE_BUCKETS = 50;
const MAX_REJECTED_OPS = 1000;

export function applyPage(replica: Replica, page: PullResponse, opIdPrefix: string): Replica {
  const { sync } = replica;
  // An idle poll keeps the same state, and so causes no storage write.
  const isIdle = page.changes.length === 0 && page.cursor === sync.cursor;
  if (isIdle && !sync.missingRowsCause && !sync.hasUnpulledPush) return replica;

  const isQueueEmpty = sync.queue.length === 0;
  const serverStamp = page.changes.reduce(
    (stamp, change) => getLaterStamp(stamp, change.payload.updated_at),
    page.server_time,
  );
  const withRemovals = addRemovedRows(replica, listPulledRemovals(replica, page));
  const advanced = updateSync(withRemovals, {
    cursor: page.cursor,
    missingRowsCause: page.more ? sync.missingRowsCause : null,
    // With nothing pending, a stamp from a clock that ran ahead can be discarded.
    lastStamp: isQueueEmpty ? serverStamp : getLaterStamp(sync.lastStamp, serverStamp),
    sentDeletes:
      sync.lastStamp > serverStamp ? clampStamps(sync.sentDeletes, serverStamp) : sync.sentDeletes,
    isRecoveryDue: sync.isRecoveryDue || mayUndoRemoval(withRemovals, page.changes),
  });
  const applied = applyServerChanges(advanced, page.changes);
  if (page.more) return applied;

  const completed = updateSync(applied, {
    pulledAt: page.server_time,
    hasUnpulledPush: false,
    unpulledEdits: [],
  });
  if (!isQueueEmpty) return completed;
  const { isRecoveryDue } = completed.sync;
  return pruneRemovedRows(isRecoveryDue ? recoverRemovedRows(completed, opIdPrefix) : completed);
}

/** Sent again with its stamp from the future, a delete would remove work that came after it. */
function clampStamps(deletes: OpQueue, updated_at: Instant): OpQueue {
  return deletes.map((bucket) =>
    bucket.map((op) =>
      op.op === 'delete' && op.payload.updated_at > updated_at
        ? { ...op, payload: { updated_at } }
        : op,
    ),
  );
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
    hasUnpulledPush: true,
    unpulledEdits: [...sync.unpulledEdits, ...listEditBases(acceptedOps)].slice(-MAX_PUSH_OPS),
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

/** The rows as the server had them: without pending edits, and without pending new rows. */
function listResendOps({ records, sync }: Replica): UpsertOp[] {
  const pendingBases = indexBases(listEditBases(sync.queue.flat()));
  const newRowOps = sync.queue.flat().filter((op) => op.op === 'upsert' && !op.changed);
  const newRowKeys = new Set(newRowOps.map((op) => formatKey(getOpKey(op))));
  const removedParts = groupBy(sync.removedParts.flat(), ({ key }) => key);
  const unlinkedIds = indexUnlinkedIds({ records, sync });

  return TABLE_NAMES.flatMap((table) => {
    const buckets: TableBuckets = records[table];
    const getKey = ({ id }: Row) => formatKey({ table, id });
    return Object.values(buckets)
      .flatMap((bucket) => Object.values(bucket))
      .filter((row) => !newRowKeys.has(getKey(row)))
      .map((row) => getBaseRow({ payload: row, base: pendingBases.get(getKey(row)) }))
      .sort((left, right) => getDependencyRank(table, left) - getDependencyRank(table, right))
      .map((row): UpsertOp => ({
        ...buildWholeRowOp('', table, row),
        intent: 'resend',
        pulled_at: sync.pulledAt,
        has_unpulled_push: sync.hasUnpulledPush,
        removed_hashes: removedParts.get(getKey(row))?.map(({ hash }) => hash),
        unlinked_ids: unlinkedIds.get(getKey(row)),
      }));
  });
}

/** Replaces each row with the server's, under the ops that are still pending for it. */
function applyServerChanges({ records, sync }: Replica, changes: readonly Change[]): Replica {
  const transaction = new RecordsTransaction(records);
  const pendingOps = groupBy(sync.queue.flat(), (op) => formatKey(getOpKey(op)));
  const textChanges: RowVersions[] = [];
  for (const { table, row_id: id, op, payload } of changes) {
    const ops = pendingOps.get(formatKey({ table, id })) ?? [];
    const after = overlayPendingOps(op === 'upsert' ? payload : undefined, ops);
    if (listTextFields(table).length > 0) {
      textChanges.push({ table, before: transaction.getRow(table, id), after });
    }
    transaction.setRow(table, id, after);
  }
  const removedParts = addRemovedParts(sync.removedParts, textChanges);
  return { records: transaction.getRecords(), sync: { ...sync, removedParts } };
}

/** Removes the rows that `rejectedOps` created. The pull restores those that they changed. */
function revertWithFullPull({ records, sync }: Replica, rejectedOps: RejectedOp[]): Replica {
  const transaction = new RecordsTransaction(records);
  for (const { op } of rejectedOps) {
    if (op.op === 'upsert' && !op.changed) transaction.deleteRow(op.table, op.row_id);
  }
  return { records: transaction.getRecords(), sync: { ...sync, cursor: INITIAL_CURSOR } };
}
