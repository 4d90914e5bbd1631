import { randomUUID } from 'node:crypto';

import { sumBy } from '@domain/collections';
import { formatKey, toChange, type SyncRecord } from '@domain/sync/syncRecord';

import type { Commit, Head, StoredRecord } from '../store/Store';

const NONCE_LENGTH = 12;

export function countBytes(records: readonly StoredRecord[]): number {
  return sumBy(records, ({ size }) => size);
}

function countRows(records: readonly SyncRecord[]): number {
  return sumBy(records, ({ row }) => (row ? 1 : 0));
}

/** Gives each of `written` the next version. `previous` includes every record that they replace. */
export function buildCommit(
  head: Head,
  previous: readonly StoredRecord[],
  written: readonly SyncRecord[],
  createdAt: Date,
): Commit {
  const previousByKey = new Map(previous.map((record) => [formatKey(record), record]));
  const replaced = written.flatMap((record) => previousByKey.get(formatKey(record)) ?? []);
  const records = written.map((record, index) => ({
    table: record.table,
    id: record.id,
    row: record.row,
    state: record.state,
    version: head.version + index + 1,
    size: Buffer.byteLength(JSON.stringify(toChange(record))),
  }));
  return {
    head: {
      version: head.version + records.length,
      nonce: randomUUID().slice(-NONCE_LENGTH),
      rowCount: head.rowCount + countRows(written) - countRows(replaced),
      byteCount: head.byteCount + countBytes(records) - countBytes(replaced),
    },
    records,
    createdAt,
  };
}
