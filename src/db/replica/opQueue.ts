import { splitIntoChunks, sumBy } from '@domain/collections';
import type { Row } from '@domain/records/types';
import { getOpKey } from '@domain/sync/ops';
import type { SyncOp } from '@domain/sync/protocol';
import { formatKey } from '@domain/sync/syncRecord';

/** Items in order, in immutable chunks, so that a write copies and stores only the last chunk. */
export type Chunks<Item> = readonly (readonly Item[])[];

export type OpQueue = Chunks<SyncOp>;

export const CHUNK_SIZE = 100;

export function countOps(queue: OpQueue): number {
  return sumBy(queue, (chunk) => chunk.length);
}

export function getLastOp(queue: OpQueue): SyncOp | undefined {
  return queue.at(-1)?.at(-1);
}

/** Stops after the op that reaches `maxCount` or `maxJsonLength`. */
export function listFirstOps(queue: OpQueue, maxCount: number, maxJsonLength: number): SyncOp[] {
  const ops: SyncOp[] = [];
  let jsonLength = 0;
  for (const chunk of queue) {
    for (const op of chunk) {
      ops.push(op);
      jsonLength += JSON.stringify(op).length;
      if (ops.length >= maxCount || jsonLength >= maxJsonLength) return ops;
    }
  }
  return ops;
}

/** By record key: the values that each edited row had before its pending edits. */
export function indexPendingBases(queue: OpQueue): Map<string, Partial<Row>> {
  const bases = new Map<string, Partial<Row>>();
  for (const op of queue.flat()) {
    if (op.op === 'delete' || !op.base) continue;
    const key = formatKey(getOpKey(op));
    bases.set(key, { ...op.base, ...bases.get(key) });
  }
  return bases;
}

export function appendItems<Item>(chunks: Chunks<Item>, items: readonly Item[]): Chunks<Item> {
  if (items.length === 0) return chunks;
  const lastItems = [...(chunks.at(-1) ?? []), ...items];
  return [...chunks.slice(0, -1), ...splitIntoChunks(lastItems, CHUNK_SIZE)];
}

export function prependOps(queue: OpQueue, ops: readonly SyncOp[]): OpQueue {
  return [...splitIntoChunks(ops, CHUNK_SIZE), ...queue];
}

export function replaceLastOp(queue: OpQueue, op: SyncOp): OpQueue {
  return [...queue.slice(0, -1), [...(queue.at(-1) ?? []).slice(0, -1), op]];
}

export function removeOps(queue: OpQueue, ops: readonly SyncOp[]): OpQueue {
  const remainingIds = new Set(ops.map((op) => op.id));
  return queue
    .map((chunk) => {
      if (remainingIds.size === 0) return chunk;
      const keptOps = chunk.filter((op) => !remainingIds.delete(op.id));
      return keptOps.length === chunk.length ? chunk : keptOps;
    })
    .filter((chunk) => chunk.length > 0);
}
