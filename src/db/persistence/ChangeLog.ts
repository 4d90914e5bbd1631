import { dequal } from 'dequal/lite';

import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { sumBy } from '@domain/collections';

import { applyWrites } from '../buckets';
import { MAX_VALUE_LENGTH, parseJson, type Buckets, type StoredBucket } from './chunks';

export const LOG_KEY_PREFIX = 'waylight/log/';

/** Every start reads the whole log, so it is compacted once it reaches either limit. */
const MAX_ENTRY_COUNT = 500;
const MAX_LOG_LENGTH = 500_000;

/**
 * The most characters that a compaction may rewrite for each one in the log. The log outgrows its
 * limits until that holds, so the mean cost of a save is independent of the buckets' sizes.
 */
const MAX_WRITE_AMPLIFICATION = 3;

/** Bounds the work spent on an entry that would exceed `MAX_VALUE_LENGTH` anyway. */
const MAX_CHANGES_PER_ENTRY = 1000;

const READ_BATCH_SIZE = 50;

/** Sets one key of one bucket, or removes the key if `value` is undefined. */
export type BucketChange = { bucket: string; key: string; value?: unknown };

/** `payloadIndex` is the index of the change whose value is also the `payload` of this value. */
type EncodedChange = BucketChange & { payloadIndex?: number };

type Entries = Record<string, unknown>;

export function getLogKeyPrefix(logId: string): string {
  return `${LOG_KEY_PREFIX}${logId}/`;
}

/** The changes since the last compaction. Each save appends one entry, under one key. */
export class ChangeLog {
  private readonly storage: KeyValueStorage;
  private readonly id: string;
  /** By bucket name: the latest value of each changed key. */
  private readonly values = new Map<string, Map<string, unknown>>();
  private entryCount = 0;
  private length = 0;

  constructor(storage: KeyValueStorage, id: string) {
    this.storage = storage;
    this.id = id;
  }

  /** `getStoredLength` returns the JSON length of a bucket's chunks. */
  isCompactionDue(getStoredLength: (bucketName: string) => number): boolean {
    if (this.entryCount < MAX_ENTRY_COUNT && this.length < MAX_LOG_LENGTH) return false;
    return sumBy(this.listBucketNames(), getStoredLength) <= MAX_WRITE_AMPLIFICATION * this.length;
  }

  listBucketNames(): string[] {
    return [...this.values.keys()];
  }

  /** Returns `bucket` itself if the log has no change to it. A changed array becomes an object. */
  applyChanges(name: string, bucket: StoredBucket): StoredBucket {
    const values = this.values.get(name);
    return values ? applyWrites(bucket as Entries, values) : bucket;
  }

  /** Reads the entries that this instance has neither read nor written. */
  async readNewEntries(): Promise<{ changedNames: Set<string>; isCorrupt: boolean }> {
    const entries: { changes?: BucketChange[]; length: number }[] = [];
    let batch: (string | null)[];
    do {
      const keys = Array.from({ length: READ_BATCH_SIZE }, (_, index) =>
        this.getKey(this.entryCount + entries.length + index),
      );
      batch = await this.storage.getMany(keys);
      while (batch.at(-1) === null) batch.pop();
      for (const json of batch) {
        entries.push({ changes: decodeEntry(json ?? ''), length: json?.length ?? 0 });
      }
    } while (batch.length === READ_BATCH_SIZE);

    for (const { changes = [], length } of entries) this.recordEntry(changes, length);
    const changes = entries.flatMap((entry) => entry.changes ?? []);
    return {
      changedNames: new Set(changes.map(({ bucket }) => bucket)),
      isCorrupt: entries.some((entry) => !entry.changes),
    };
  }

  /** Resolves to false, having written nothing, if `changes` are too large for one entry. */
  async tryAppend(changes: readonly BucketChange[]): Promise<boolean> {
    if (changes.length > MAX_CHANGES_PER_ENTRY) return false;
    const json = encodeEntry(changes);
    if (json.length > MAX_VALUE_LENGTH) return false;
    await this.storage.setMany([[this.getKey(this.entryCount), json]]);
    this.recordEntry(changes, json.length);
    return true;
  }

  private recordEntry(changes: readonly BucketChange[], length: number): void {
    for (const { bucket, key, value } of changes) {
      this.values.set(bucket, (this.values.get(bucket) ?? new Map()).set(key, value));
    }
    this.entryCount += 1;
    this.length += length;
  }

  private getKey(index: number): string {
    return `${getLogKeyPrefix(this.id)}${index}`;
  }
}

function diffBucket(bucket: string, before: Entries = {}, after: Entries = {}): BucketChange[] {
  const changedKeys = Object.keys(after).filter((key) => !dequal(after[key], before[key]));
  const removedKeys = Object.keys(before).filter((key) => !(key in after));
  return [...changedKeys, ...removedKeys].map((key) => ({ bucket, key, value: after[key] }));
}

/** Stops early once the changes are too many for one log entry. */
export function diffBuckets(before: Buckets, after: Buckets): BucketChange[] {
  const names: string[] = [];
  after.forEach((bucket, name) => bucket !== before.get(name) && names.push(name));
  before.forEach((_, name) => !after.has(name) && names.push(name));

  let changes: BucketChange[] = [];
  for (const name of names) {
    changes = changes.concat(
      diffBucket(name, before.get(name) as Entries, after.get(name) as Entries),
    );
    if (changes.length > MAX_CHANGES_PER_ENTRY) break;
  }
  return changes;
}

/** An op's payload is the row that is saved with it, so an entry holds that row only once. */
function encodeEntry(changes: readonly BucketChange[]): string {
  const indexes = new Map(changes.map(({ value }, index) => [value, index]));
  const encodedChanges = changes.map((change): EncodedChange => {
    const op = change.value as { payload?: object } | null | undefined;
    const payloadIndex = op?.payload && indexes.get(op.payload);
    return payloadIndex === undefined
      ? change
      : { ...change, value: { ...op, payload: undefined }, payloadIndex };
  });
  return JSON.stringify(encodedChanges);
}

/** Returns undefined if `json` is corrupt. */
function decodeEntry(json: string): BucketChange[] | undefined {
  const changes = parseJson<EncodedChange[]>(json);
  if (!Array.isArray(changes)) return undefined;
  return changes.map(({ payloadIndex, ...change }) =>
    payloadIndex === undefined
      ? change
      : {
          ...change,
          value: { ...(change.value as object), payload: changes[payloadIndex]?.value },
        },
  );
}
