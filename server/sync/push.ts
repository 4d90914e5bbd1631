import { toInstant } from '@domain/dates/instant';
import type { Id } from '@domain/records/ids';
import { listCascadeRoots, listNamedKeys, mergeBatch } from '@domain/sync/mergeBatch';
import { getOpId, parseOp, parseOpKey, type ValidOp } from '@domain/sync/parseOp';
import type { Change, Cursor, PushResponse, Rejection } from '@domain/sync/protocol';
import { buildTombstone, formatKey, toChange, type RecordKey } from '@domain/sync/syncRecord';

import { buildCommit } from './commit';
import { formatCursor, parseCursor, type CursorState } from './cursor';
import { followRedirects } from './followRedirects';
import { runInSlices } from './runInSlices';
import { readVerifiedSnapshot } from './snapshot';
import type { ServerContext } from '../ServerContext';
import {
  InvalidDataError,
  type AccountRecords,
  type Checkpoint,
  type StoredRecord,
} from '../store/Store';

type Batch = { userId: Id; ops: readonly ValidOp[]; cursor: CursorState };
type BatchOutcome = { head: Checkpoint; rejected: Rejection[] };

export async function pushOps(
  context: ServerContext,
  userId: Id,
  request: { ops: readonly unknown[]; cursor?: Cursor },
): Promise<PushResponse> {
  const cursor = parseCursor(request.cursor);
  const { ops, invalid } = await runInSlices(parseOps(request.ops, userId));
  const { head, rejected } = await applyStorableOps(context, { userId, ops, cursor });

  const response: PushResponse = { rejected: [...invalid, ...rejected] };
  if (request.cursor !== undefined) response.cursor = formatCursor(cursor.pulledVersion, head);
  if (response.rejected.length > 0) {
    const rejectedIds = new Set(response.rejected.map(({ id }) => id));
    const rejectedOps = request.ops.filter((op) => rejectedIds.has(getOpId(op)));
    response.corrections = await readCorrections(context, userId, rejectedOps);
  }
  return response;
}

function* parseOps(inputs: readonly unknown[], userId: Id) {
  const ops: ValidOp[] = [];
  const invalid: Rejection[] = [];
  for (const input of inputs) {
    const result = parseOp(input, userId);
    if (result.ok) ops.push(result.value);
    else invalid.push({ id: getOpId(input), message: result.message });
    yield;
  }
  return { ops, invalid };
}

/**
 * An op that passes its schema but not the database's constraints would fail its batch on every
 * retry and block the device's queue. Bisecting the batch isolates and rejects it.
 */
async function applyStorableOps(context: ServerContext, batch: Batch): Promise<BatchOutcome> {
  try {
    return await applyBatch(context, batch);
  } catch (error) {
    if (!(error instanceof InvalidDataError)) throw error;

    if (batch.ops.length === 1) {
      context.log.error({ err: error.cause }, 'The store refused an op that passed validation');
      const { head } = await applyBatch(context, { ...batch, ops: [] });
      const message = 'The server could not save this change.';
      return { head, rejected: batch.ops.map(({ id }) => ({ id, message })) };
    }
    const middle = Math.ceil(batch.ops.length / 2);
    const first = await applyStorableOps(context, { ...batch, ops: batch.ops.slice(0, middle) });
    const second = await applyStorableOps(context, { ...batch, ops: batch.ops.slice(middle) });
    return { head: second.head, rejected: [...first.rejected, ...second.rejected] };
  }
}

function applyBatch({ store, clock, limits }: ServerContext, batch: Batch): Promise<BatchOutcome> {
  return store.lockRecords(batch.userId, async (records) => {
    const snapshot = await readVerifiedSnapshot(records, listNamedKeys(batch.ops), batch.cursor);
    const redirectedOps = await followRedirects(records, snapshot.records, batch);
    const ops = redirectedOps ?? batch.ops;
    const { head, records: named } = redirectedOps
      ? await readVerifiedSnapshot(records, listNamedKeys(ops))
      : snapshot;
    const previous = named.concat(await readDescendants(records, listCascadeRoots(named, ops)));

    const now = new Date(clock());
    const mergeSteps = mergeBatch(previous, ops, {
      now: now.toISOString(),
      isAccountFull:
        head.rowCount >= limits.account.maxRows || head.byteCount >= limits.account.maxBytes,
    });
    const { written, rejected } = await runInSlices(mergeSteps);
    if (written.length === 0) return { head, rejected };

    const commit = buildCommit(head, previous, written, now);
    await records.writeCommit(commit);
    return { head: commit.head, rejected };
  });
}

async function readDescendants(
  records: AccountRecords,
  parents: readonly RecordKey[],
): Promise<StoredRecord[]> {
  if (parents.length === 0) return [];
  const children = await records.readChildren(parents);
  return children.concat(await readDescendants(records, children));
}

/** The stored state of the rows that `rejectedOps` name, for the device to return to. */
async function readCorrections(
  { store, clock }: ServerContext,
  userId: Id,
  rejectedOps: readonly unknown[],
): Promise<Change[]> {
  const now = toInstant(clock());
  const keys = rejectedOps.flatMap((op) => parseOpKey(op) ?? []);
  const corrections = new Map(keys.map((key) => [formatKey(key), buildTombstone(key, now)]));

  const snapshot = await readVerifiedSnapshot(store.getRecords(userId), [...corrections.values()]);
  for (const record of snapshot.records) corrections.set(formatKey(record), record);
  return [...corrections.values()].map(toChange);
}
