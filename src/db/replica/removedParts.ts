import type { Row, TableName } from '@domain/records/types';
import { hashRemovedParts, MAX_REMOVED_HASHES } from '@domain/sync/retainedParts';
import { formatKey } from '@domain/sync/syncRecord';

import { appendItems, BUCKET_SIZE, type BucketList } from './opQueue';

/** A line or step that this device saw removed from the record with `key`. */
export type RemovedPart = { key: string; hash: string };

export type RowVersions = { table: TableName; before?: Row; after?: Row };

/** Records the parts that `changes` remove, and drops the oldest beyond `MAX_REMOVED_HASHES`. */
export function addRemovedParts(
  removedParts: BucketList<RemovedPart>,
  changes: readonly RowVersions[],
): BucketList<RemovedPart> {
  const entries = changes.flatMap(({ table, before, after }) => {
    if (!before || !after) return [];
    const key = formatKey({ table, id: after.id });
    return hashRemovedParts(table, before, after).map((hash) => ({ key, hash }));
  });
  if (entries.length === 0) return removedParts;
  return appendItems(removedParts, entries).slice(-MAX_REMOVED_HASHES / BUCKET_SIZE);
}
