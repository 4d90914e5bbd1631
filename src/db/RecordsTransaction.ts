import type { Id } from '@domain/records/ids';
import type { Row, TableName } from '@domain/records/types';

import { findRow, getBucketKey, type Records } from './buckets';

type MutableRecords = Record<TableName, Record<string, Record<Id, Row>>>;

/** A copy-on-write view of `Records`: each table and bucket is copied at most once. */
export class RecordsTransaction {
  private readonly tables: MutableRecords;
  private readonly copies = new Set<object>();

  constructor(records: Records) {
    this.tables = { ...records };
  }

  getRecords(): Records {
    return this.tables as Records;
  }

  getRow(table: TableName, id: Id): Row | undefined {
    return findRow(this.tables[table], id);
  }

  putRow(table: TableName, row: Row): void {
    const key = getBucketKey(table, row);
    if (!this.tables[table][key]?.[row.id]) this.deleteRow(table, row.id);
    this.copyBucket(table, key)[row.id] = row;
  }

  deleteRow(table: TableName, id: Id): void {
    const row = this.getRow(table, id);
    if (row) delete this.copyBucket(table, getBucketKey(table, row))[id];
  }

  private copyBucket(table: TableName, key: string): Record<Id, Row> {
    const buckets = (this.tables[table] = this.copyOnce(this.tables[table]));
    return (buckets[key] = this.copyOnce(buckets[key] ?? {}));
  }

  private copyOnce<Value extends object>(value: Value): Value {
    if (this.copies.has(value)) return value;
    const copy = { ...value };
    this.copies.add(copy);
    return copy;
  }
}
