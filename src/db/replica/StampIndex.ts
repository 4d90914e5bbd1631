import { weakMapMemoize } from '@reduxjs/toolkit';

import type { TableName } from '@domain/records/types';
import type { RowStamps } from '@domain/sync/stamps';
import { formatKey, type RecordKey } from '@domain/sync/syncRecord';

import { appendItems, BUCKET_SIZE, type BucketList } from './opQueue';

const MAX_ENTRY_COUNT = 1000;

/** Only `created_at` changes in their rows, which the Undo of one delete can write by the thousand. */
export const UNSTAMPED_TABLES: readonly TableName[] = ['routine_checks', 'vision_reviews'];

/** It replaces any entry with the same record key in an earlier bucket. */
export type StampEntry = { key: string; stamps?: RowStamps };

/** Buckets are immutable, so each is indexed once. */
const indexBucket = weakMapMemoize(
  (bucket: readonly StampEntry[]) => new Map(bucket.map((entry) => [entry.key, entry])),
);

/** `buckets` without the oldest beyond `MAX_ENTRY_COUNT`. */
export function pruneStamps(buckets: BucketList<StampEntry>): BucketList<StampEntry> {
  const maxBucketCount = MAX_ENTRY_COUNT / BUCKET_SIZE;
  return buckets.length > maxBucketCount ? buckets.slice(-maxBucketCount) : buckets;
}

/** A copy-on-write view of `SyncState.rowStamps`. A write changes only the last bucket. */
export class StampIndex {
  private readonly buckets: BucketList<StampEntry>;
  private lastEntries: Map<string, StampEntry> | undefined;

  constructor(buckets: BucketList<StampEntry>) {
    this.buckets = buckets;
  }

  /** Undefined for a row that is as it was created, or whose entry has been dropped. */
  getStamps(recordKey: RecordKey): RowStamps | undefined {
    const key = formatKey(recordKey);
    if (this.lastEntries?.has(key)) return this.lastEntries.get(key)?.stamps;
    const bucket = this.buckets.findLast((entries) => indexBucket(entries).has(key));
    return bucket && indexBucket(bucket).get(key)?.stamps;
  }

  setStamps(recordKey: RecordKey, stamps: RowStamps | undefined): void {
    if (UNSTAMPED_TABLES.includes(recordKey.table) || stamps === this.getStamps(recordKey)) return;
    const key = formatKey(recordKey);
    this.lastEntries ??= new Map(indexBucket(this.buckets.at(-1) ?? []));
    this.lastEntries.set(key, { key, stamps });
  }

  getBuckets(): BucketList<StampEntry> {
    if (!this.lastEntries) return this.buckets;
    const lastBuckets = appendItems([], [...this.lastEntries.values()]);
    return [...this.buckets.slice(0, -1), ...lastBuckets];
  }
}
