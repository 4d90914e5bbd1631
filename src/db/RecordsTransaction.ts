import { dequal } from 'dequal/lite';

import type { Id } from '@domain/records/ids';
import {
  getParentId,
  getTableDefinition,
  listParentLinks,
  type ForeignKey,
} from '@domain/records/tables';
import type { Row, TableName } from '@domain/records/types';

import { findRow, getBucketKey, type Records } from './buckets';

type MutableRecords = Record<TableName, Record<string, Record<Id, Row>>>;

/** A lookup by id probes every bucket. After this many, indexing the table is cheaper. */
const MAX_UNINDEXED_LOOKUPS = 250;

/**
 * A copy-on-write view of `Records`: each table and bucket is copied at most once. Indexes are
 * built on demand, so a single write reads no history and a bulk write stays linear.
 */
export class RecordsTransaction {
  private readonly initialRecords: Records;
  private tables: MutableRecords;
  private readonly copies = new Set<object>();
  /** The rows that were read or written. Undefined marks an id that has no row. */
  private readonly rowIndexes: Partial<Record<TableName, Map<Id, Row | undefined>>> = {};
  private readonly fullyIndexedTables = new Set<TableName>();
  /** Child ids by parent id. Entries are only added, so readers must verify them. */
  private readonly childIndexes: Partial<Record<TableName, Map<Id, Set<Id>>>> = {};

  constructor(records: Records) {
    this.initialRecords = records;
    this.tables = records;
  }

  getRecords(): Records {
    return this.tables as Records;
  }

  getRow(table: TableName, id: Id): Row | undefined {
    const index = this.getRowIndex(table);
    if (index.has(id) || this.fullyIndexedTables.has(table)) return index.get(id);

    if (index.size < MAX_UNINDEXED_LOOKUPS) {
      index.set(id, findRow<TableName>(this.initialRecords[table], id));
    } else {
      for (const row of this.listRows(table)) index.set(row.id, row);
      this.fullyIndexedTables.add(table);
    }
    return index.get(id);
  }

  /** The rows of `table` whose `foreignKey` is `parentId`. */
  listChildren(table: TableName, foreignKey: ForeignKey, parentId: Id): Row[] {
    if (!this.childIndexes[table]) {
      this.childIndexes[table] = new Map();
      for (const row of this.listRows(table)) this.indexChild(table, row);
    }
    return [...(this.childIndexes[table].get(parentId) ?? [])].flatMap((id) => {
      const row = this.getRow(table, id);
      return row && getParentId(row, foreignKey) === parentId ? [row] : [];
    });
  }

  /** An equal row, such as the server's echo of a local write, leaves every reference unchanged. */
  putRow(table: TableName, row: Row): void {
    const key = getBucketKey(table, row);
    const storedRow = this.tables[table][key]?.[row.id];
    if (dequal(storedRow, row)) return;

    const mayHaveMoved = !getTableDefinition(table).hasFixedBuckets && !storedRow;
    if (mayHaveMoved) this.deleteRow(table, row.id);
    this.copyBucket(table, key)[row.id] = row;
    this.getRowIndex(table).set(row.id, row);
    this.indexChild(table, row);
  }

  deleteRow(table: TableName, id: Id): void {
    const row = this.getRow(table, id);
    if (!row) return;
    delete this.copyBucket(table, getBucketKey(table, row))[id];
    this.getRowIndex(table).set(id, undefined);
  }

  /** Puts `row`, or deletes the row with `id` if `row` is undefined. */
  setRow(table: TableName, id: Id, row: Row | undefined): void {
    if (row) this.putRow(table, row);
    else this.deleteRow(table, id);
  }

  private getRowIndex(table: TableName): Map<Id, Row | undefined> {
    return (this.rowIndexes[table] ??= new Map());
  }

  private listRows(table: TableName): Row[] {
    return Object.values(this.tables[table]).flatMap((bucket) => Object.values(bucket));
  }

  private indexChild(table: TableName, row: Row): void {
    const index = this.childIndexes[table];
    if (!index) return;
    for (const { parentId } of listParentLinks(table, row)) {
      index.set(parentId, (index.get(parentId) ?? new Set<Id>()).add(row.id));
    }
  }

  private copyBucket(table: TableName, key: string): Record<Id, Row> {
    this.tables = this.copyOnce(this.tables);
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
