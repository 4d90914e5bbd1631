import { randomUUID } from 'node:crypto';

import { sumBy } from '@domain/collections';
import { formatKey, toChange, type SyncRecord } from '@domain/sync/syncRecord';

import type { Commit, Head } from '../store/Store';

const NONCE_LENGTH = 12;

function measureRecord(record: SyncRecord): number {
  return Buffer.byteLength(JSON.stringify(toChange(record)));
}

function countRows(records: readonly SyncRecord[]): number {
  return sumBy(records, ({ row }) => (row ? 1 : 0));
}

/** Gives each of `written` the next version. `previous` includes every record that they replace. */
export function buildCommit(
  head: Head,
  previous: readonly SyncRecord[],
  written: readonly SyncRecord[],
  createdAt: Date,
): Commit {
  const previousByKey = new Map(previous.map((record) => [formatKey(record), record]));
  const replaced = written.flatMap((record) => previousByKey.get(formatKey(record)) ?? []);
  const records = written.map((record, index) => ({
    ...record,
    version: head.version + index + 1,
    size: measureRecord(record),
  }));
  const addedBytes = sumBy(records, ({ size }) => size) - sumBy(replaced, measureRecord);
  return {
    head: {
      version: head.version + records.length,
      nonce: randomUUID().slice(-NONCE_LENGTH),
      rowCount: head.rowCount + countRows(written) - countRows(replaced),
      byteCount: head.byteCount + addedBytes,
    },
    records,
    createdAt,
  };
}
