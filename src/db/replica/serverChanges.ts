import { groupBy } from '@domain/collections';
import { TABLE_NAMES } from '@domain/records/tables';
import type { Row } from '@domain/records/types';
import { buildResendOp, overlayPendingOps } from '@domain/sync/ops';
import {
  INITIAL_CURSOR,
  type Change,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '@domain/sync/protocol';
import { getLaterStamp } from '@domain/sync/stamps';

import type { TableBuckets } from '../buckets';
import { RecordsTransaction } from '../RecordsTransaction';
import { appendOps, prependOps, removeOps } from './opQueue';
import { updateSync, type RejectedOp, type Replica } from './Replica';

const MAX_SENT_DELETE_CHUNKS = 50;
const MAX_REJECTED_OPS = 1000;

export function applyPage(replica: Replica, page: PullResponse): Replica {
  const { sync } = replica;
  // An idle poll keeps the same state, and so causes no storage write.
  if (page.changes.length === 0 && page.cursor === sync.cursor && !sync.missingRowsCause) {
    return replica;
  }

  const isQueueEmpty = sync.queue.length === 0;
  const serverStamp = page.changes.reduce(
    (stamp, change) => getLaterStamp(stamp, change.payload.updated_at),
    page.server_time,
  );
  const advanced = updateSync(replica, {
    cursor: page.cursor,
    missingRowsCause: page.more ? sync.missingRowsCause : null,
    // With nothing pending, a stamp from a clock that ran ahead can be discarded.
    lastStamp: isQueueEmpty ? serverStamp : getLaterStamp(sync.lastStamp, serverStamp),
  });
  const applied = applyServerChanges(advanced, page.changes);
  return isQueueEmpty && !page.more ? updateSync(applied, { cascadedParentIds: [] }) : applied;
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
  const deletes = request.ops.filter((op) => op.op === 'delete' && !messages.has(op.id));

  const acknowledged = updateSync(replica, {
    queue: removeOps(sync.queue, request.ops),
    cursor: sync.cursor === request.cursor ? (response.cursor ?? sync.cursor) : sync.cursor,
    sentDeletes: appendOps(sync.sentDeletes, deletes).slice(-MAX_SENT_DELETE_CHUNKS),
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

/** Queues every row and every op of `sentDeletes` with its own stamp, and restarts the pull. */
export function enqueueAllRows(replica: Replica, opIdPrefix: string): Replica {
  const upserts = TABLE_NAMES.flatMap((table) => {
    const buckets: TableBuckets = replica.records[table];
    return Object.values(buckets)
      .flatMap((bucket) => Object.values(bucket))
      .sort((left, right) => Number(isEventException(left)) - Number(isEventException(right)))
      .map((row) => buildResendOp('', table, row));
  });
  const ops = [...upserts, ...replica.sync.sentDeletes.flat()].map((op, index) => ({
    ...op,
    id: `${opIdPrefix}${index}`,
  }));
  return updateSync(replica, {
    cursor: INITIAL_CURSOR,
    queue: prependOps(replica.sync.queue, ops),
    sentDeletes: [],
  });
}

function isEventException(row: Row): boolean {
  return 'series_id' in row && row.series_id !== null;
}

/** Replaces each row with the server's, under the ops that are still pending for it. */
function applyServerChanges({ records, sync }: Replica, changes: readonly Change[]): Replica {
  if (changes.length === 0) return { records, sync };

  const transaction = new RecordsTransaction(records);
  const pendingOps = groupBy(sync.queue.flat(), (op) => op.row_id);
  const cascadedParentIds = new Set(sync.cascadedParentIds);
  let { cursor } = sync;
  for (const { table, row_id: id, op, payload } of changes) {
    const row = overlayPendingOps(op === 'upsert' ? payload : undefined, pendingOps.get(id) ?? []);
    // The parent survived, for example because another device had moved it. The children that
    // this device removed with it did not change on the server, so only a full pull returns them.
    if (row && cascadedParentIds.has(id) && !transaction.getRow(table, id)) cursor = INITIAL_CURSOR;
    transaction.setRow(table, id, row);
  }
  return { records: transaction.getRecords(), sync: { ...sync, cursor } };
}

/** Removes the rows that `rejectedOps` created. The pull restores those that they changed. */
function revertWithFullPull({ records, sync }: Replica, rejectedOps: RejectedOp[]): Replica {
  const transaction = new RecordsTransaction(records);
  for (const { op } of rejectedOps) {
    if (op.op === 'upsert' && !op.changed) transaction.deleteRow(op.table, op.row_id);
  }
  return { records: transaction.getRecords(), sync: { ...sync, cursor: INITIAL_CURSOR } };
}
