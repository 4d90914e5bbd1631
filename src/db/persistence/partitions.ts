import { TABLE_NAMES } from '@domain/records/tables';
import type { TableName } from '@domain/records/types';

import type { Records } from '../buckets';
import type { OpQueue } from '../replica/opQueue';
import { EMPTY_REPLICA, type Replica, type SyncState } from '../replica/Replica';
import { settingsSlice, type DeviceSettings } from '../settingsSlice';
import type { Partitions } from './PartitionStore';

export type StoredState = Replica & { settings: DeviceSettings };

/** The small values, which are stored in the manifest itself. */
export type Header = {
  settings: DeviceSettings;
  sync: Omit<SyncState, 'queue' | 'unsentOpId' | 'sentDeletes' | 'rejectedOps' | 'inactiveQueues'>;
};

export const RECORDS_PREFIX = 'records/';
export const QUEUE_PREFIX = 'queue/';
const SENT_DELETES_PREFIX = 'sent-deletes/';
const REJECTED_OPS_NAME = 'rejected-ops';
const INACTIVE_QUEUES_NAME = 'inactive-queues';

export function getPartitionName(table: TableName, bucketKey: string): string {
  return `${RECORDS_PREFIX}${table}/${bucketKey}`;
}

export function splitState({ records, sync, settings }: StoredState) {
  const { queue, unsentOpId, sentDeletes, rejectedOps, inactiveQueues, ...syncHeader } = sync;
  const header: Header = { settings, sync: syncHeader };

  const partitions: Partitions = new Map();
  partitions.set(REJECTED_OPS_NAME, rejectedOps);
  partitions.set(INACTIVE_QUEUES_NAME, inactiveQueues);
  queue.forEach((chunk, index) => partitions.set(`${QUEUE_PREFIX}${index}`, chunk));
  sentDeletes.forEach((chunk, index) => partitions.set(`${SENT_DELETES_PREFIX}${index}`, chunk));
  for (const table of TABLE_NAMES) {
    for (const [key, bucket] of Object.entries<object>(records[table])) {
      partitions.set(getPartitionName(table, key), bucket);
    }
  }
  return { header, partitions };
}

/** The inverse of `splitState`. Whatever is absent gets its initial value. */
export function joinState(header: Header | undefined, partitions: Partitions): StoredState {
  const joinQueue = (prefix: string) =>
    listByPrefix(partitions, prefix).map(([, chunk]) => chunk) as OpQueue;
  const sync = {
    ...EMPTY_REPLICA.sync,
    ...header?.sync,
    queue: joinQueue(QUEUE_PREFIX),
    sentDeletes: joinQueue(SENT_DELETES_PREFIX),
    rejectedOps: partitions.get(REJECTED_OPS_NAME) ?? [],
    inactiveQueues: partitions.get(INACTIVE_QUEUES_NAME) ?? {},
  } as SyncState;
  const settings = { ...settingsSlice.getInitialState(), ...header?.settings };
  return { records: joinRecords(partitions), sync, settings };
}

export function joinRecords(partitions: Partitions): Records {
  return Object.fromEntries(
    TABLE_NAMES.map((table) => [
      table,
      Object.fromEntries(listByPrefix(partitions, getPartitionName(table, ''))),
    ]),
  ) as Records;
}

function listByPrefix(partitions: Partitions, prefix: string): [suffix: string, value: object][] {
  return [...partitions]
    .filter(([name]) => name.startsWith(prefix))
    .map(([name, value]) => [name.slice(prefix.length), value]);
}
