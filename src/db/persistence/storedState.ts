import { weakMapMemoize } from '@reduxjs/toolkit';

import { mapTables, TABLE_NAMES } from '@domain/records/tables';
import type { TableName } from '@domain/records/types';
import type { SyncOp } from '@domain/sync/protocol';

import type { Records, TableBuckets } from '../buckets';
import { EMPTY_REPLICA, type RemovedRow, type Replica, type SyncState } from '../replica/Replica';
import { settingsSlice, type DeviceSettings } from '../settingsSlice';
import type { Buckets, StoredBucket } from './chunks';

export type StoredState = Replica & { settings: DeviceSettings };

export const SETTINGS_NAME = 'settings';
/** The small fields of `SyncState`, such as the account and the cursor. */
export const SYNC_NAME = 'sync';
const REJECTED_OPS_NAME = 'rejected-ops';
export const INACTIVE_QUEUES_NAME = 'inactive-queues';
export const RECORDS_PREFIX = 'records/';

/** The fields of `SyncState` that are lists of buckets. A bucket's name ends with its index. */
export const LIST_PREFIXES = {
  queue: 'queue/',
  sentDeletes: 'sent-deletes/',
  rowStamps: 'row-stamps/',
  removedRows: 'removed-rows/',
};

const LIST_FIELDS = Object.keys(LIST_PREFIXES) as (keyof typeof LIST_PREFIXES)[];

const listDeletes = weakMapMemoize((ops: readonly SyncOp[]) =>
  ops.filter((op) => op.op === 'delete'),
);

/** Entries leave from any index, and the log would store an array's later items again. */
const keyRemovedRows = weakMapMemoize((entries: readonly RemovedRow[]) =>
  Object.fromEntries(
    entries.map((entry) => {
      const { table, row, removedAt, parent, isUnlink } = entry;
      return [[table, row.id, removedAt, isUnlink && parent?.id].join(), entry];
    }),
  ),
);

function getBucketName(table: TableName, bucketKey: string): string {
  return `${RECORDS_PREFIX}${table}/${bucketKey}`;
}

/** Memoized, so that a save builds and hashes no names for the tables that it leaves unchanged. */
const listNamedBuckets = weakMapMemoize((buckets: TableBuckets, table: TableName) =>
  Object.entries(buckets).map(([key, bucket]) => ({ name: getBucketName(table, key), bucket })),
);

/** The rows can rebuild the upserts of a corrupt queue bucket, but its deletes need a copy. */
export function getDeletesCopyName(queueBucketName: string): string {
  return `deletes-of-${queueBucketName}`;
}

export function splitState({ records, sync, settings }: StoredState): Buckets {
  const { unsentOpId, rejectedOps, inactiveQueues, ...otherFields } = sync;
  const smallFields = Object.entries(otherFields).filter(([field]) => !(field in LIST_PREFIXES));
  const buckets: Buckets = new Map<string, StoredBucket>([
    [SETTINGS_NAME, settings],
    [SYNC_NAME, Object.fromEntries(smallFields)],
    [REJECTED_OPS_NAME, rejectedOps],
    [INACTIVE_QUEUES_NAME, inactiveQueues],
  ]);
  for (const field of LIST_FIELDS) {
    const list =
      field === 'removedRows'
        ? sync.removedRows.map((entries) => keyRemovedRows(entries))
        : sync[field];
    list.forEach((bucket, index) => buckets.set(`${LIST_PREFIXES[field]}${index}`, bucket));
  }
  sync.queue.forEach((ops, index) => {
    const deletes = listDeletes(ops);
    const copyName = getDeletesCopyName(`${LIST_PREFIXES.queue}${index}`);
    if (deletes.length > 0) buckets.set(copyName, deletes);
  });
  for (const table of TABLE_NAMES) {
    listNamedBuckets(records[table], table).forEach(({ name, bucket }) =>
      buckets.set(name, bucket),
    );
  }
  return buckets;
}

/** The inverse of `splitState`. Whatever is absent gets its initial value. */
export function joinState(buckets: Buckets): StoredState {
  const lists = LIST_FIELDS.map((field) => [field, joinList(buckets, LIST_PREFIXES[field])]);
  const sync: SyncState = {
    ...EMPTY_REPLICA.sync,
    ...buckets.get(SYNC_NAME),
    ...Object.fromEntries(lists),
    rejectedOps: toArray(buckets.get(REJECTED_OPS_NAME) ?? []),
    inactiveQueues: buckets.get(INACTIVE_QUEUES_NAME) ?? {},
  };
  const settings = { ...settingsSlice.getInitialState(), ...buckets.get(SETTINGS_NAME) };
  return { records: joinRecords(buckets), sync, settings };
}

export function isRemovedRowsName(bucketName: string): boolean {
  return bucketName.startsWith(LIST_PREFIXES.removedRows);
}

export function joinRecords(buckets: Buckets): Records {
  return mapTables((table) =>
    Object.fromEntries(listByPrefix(buckets, getBucketName(table, ''))),
  ) as Records;
}

function joinList(buckets: Buckets, prefix: string): unknown[][] {
  return listByPrefix(buckets, prefix)
    .sort(([leftIndex], [rightIndex]) => Number(leftIndex) - Number(rightIndex))
    .map(([, bucket]) => toArray(bucket))
    .filter((items) => items.length > 0);
}

function toArray(bucket: StoredBucket): unknown[] {
  return Array.isArray(bucket) ? bucket : Object.values(bucket);
}

function listByPrefix(buckets: Buckets, prefix: string): [suffix: string, bucket: StoredBucket][] {
  return [...buckets]
    .filter(([name]) => name.startsWith(prefix))
    .map(([name, bucket]) => [name.slice(prefix.length), bucket]);
}
