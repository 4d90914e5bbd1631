import { splitIntoChunks, sumBy } from '@domain/collections';
import type { Row } from '@domain/records/types';
import { getOpKey } from '@domain/sync/ops';
import type { SyncOp } from '@domain/sync/protocol';
import { formatKey } from '@domain/sync/syncRecord';

/** Items in order, in immutable buckets, so that a write copies only the last bucket. */
export type BucketList<Item> = readonly (readonly Item[])[];

export type OpQueue = BucketList<SyncOp>;

export const BUCKET_SIZE = 100;

export function countOps(queue: OpQueue): number {
  return sumBy(queue, (bucket) => bucket.length);
}

export function getLastOp(queue: OpQueue): SyncOp | undefined {
  return queue.at(-1)?.at(-1);
}

/** Stops after the op that reaches `maxCount` or `maxJsonLength`. */
export function listFirstOps(queue: OpQueue, maxCount: number, maxJsonLength: number): SyncOp[] {
  const ops: SyncOp[] = [];
  let jsonLength = 0;
  for (const bucket of queue) {
    for (const op of bucket) {
      ops.push(op);
      jsonLength += JSON.stringify(op).length;
      if (ops.length >= maxCount || jsonLength >= maxJsonLength) return ops;
    }
  }
  return ops;
}

/** By record key: the values that each row had before the first op of `queue` that changed them. */
export function indexBases(queue: OpQueue): Map<string, Partial<Row>> {
  const bases = new Map<string, Partial<Row>>();
  for (const op of queue.flat()) {
    if (op.op === 'delete' || !op.base) continue;
    const key = formatKey(getOpKey(op));
    bases.set(key, { ...op.base, ...bases.get(key) });
  }
  return bases;
}

export function appendItems<Item>(
  buckets: BucketList<Item>,
  items: readonly Item[],
): BucketList<Item> {
  if (items.length === 0) return buckets;
  const lastItems = [...(buckets.at(-1) ?? []), ...items];
  return [...buckets.slice(0, -1), ...splitIntoChunks(lastItems, BUCKET_SIZE)];
}

export function prependOps(queue: OpQueue, ops: readonly SyncOp[]): OpQueue {
  return [...splitIntoChunks(ops, BUCKET_SIZE), ...queue];
}

export function replaceLastOp(queue: OpQueue, op: SyncOp): OpQueue {
  return [...queue.slice(0, -1), [...(queue.at(-1) ?? []).slice(0, -1), op]];
}

export function removeOps(queue: OpQueue, ops: readonly SyncOp[]): OpQueue {
  const remainingIds = new Set(ops.map((op) => op.id));
  return queue
    .map((bucket) => {
      if (remainingIds.size === 0) return bucket;
      const keptOps = bucket.filter((op) => !remainingIds.delete(op.id));
      return keptOps.length === bucket.length ? bucket : keptOps;
    })
    .filter((bucket) => bucket.length > 0);
}
