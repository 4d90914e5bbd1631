import { dequal } from 'dequal/lite';

import type { Id } from '@domain/records/ids';
import {
  getParentId,
  getTableDefinition,
  listParentLinks,
  type ForeignKey,
} from '@domain/records/tables';
import type { Row, TableName } from '@domain/records/types';

import {
  applyWrites,
  findRow,
  getBucketKey,
  listRowsByParent,
  type Bucket,
  type Records,
  type TableBuckets,
} from './buckets';

/** Undefined marks an id that has no row. */
type RowsById = Map<Id, Row | undefined>;

/** A lookup by id probes every bucket. After this many, indexing the table is cheaper. */
const MAX_UNINDEXED_LOOKUPS = 250;

/**
 * `Records` under a set of writes. Only `getRecords` copies buckets. Indexes are built on demand, so
 * a single write reads no history and a bulk write stays linear.
 */
export class RecordsTransaction {
  private readonly initialRecords: Record<TableName, TableBuckets>;
  /** By table and bucket key. */
  private readonly writes = new Map<TableName, Record<string, RowsById>>();
  /** The rows that were read or written. */
  private readonly rowIndexes: Partial<Record<TableName, RowsById>> = {};
  private readonly fullyIndexedTables = new Set<TableName>();
  /** Where the last lookup found its row. The rows of one commit often share a bucket. */
  private readonly lastBuckets: Partial<Record<TableName, Bucket>> = {};
  /** The ids of written rows, by parent id. Entries are only added, so readers must verify them. */
  private readonly childIndexes: Partial<Record<TableName, Map<Id, Set<Id>>>> = {};

  constructor(records: Records) {
    this.initialRecords = records;
  }

  getRecords(): Records {
    let records = this.initialRecords;
    for (const [table, writesByBucket] of this.writes) {
      const buckets: Record<string, Bucket> = { ...records[table] };
      for (const [key, rows] of Object.entries(writesByBucket)) {
        buckets[key] = applyWrites(buckets[key] ?? {}, rows);
      }
      records = { ...records, [table]: buckets };
    }
    return records as Records;
  }

  getRow(table: TableName, id: Id): Row | undefined {
    const index = this.getRowIndex(table);
    if (index.has(id) || this.fullyIndexedTables.has(table)) return index.get(id);

    const buckets = this.initialRecords[table];
    if (index.size < MAX_UNINDEXED_LOOKUPS) {
      const row = this.lastBuckets[table]?.[id] ?? findRow(buckets, id);
      if (row) this.lastBuckets[table] = buckets[getBucketKey(table, row)];
      index.set(id, row);
    } else {
      for (const bucket of Object.values(buckets)) this.indexRows(table, Object.values(bucket));
      this.fullyIndexedTables.add(table);
    }
    return index.get(id);
  }

  /** As `getRow` for the id of `row`, but looks in the bucket of `row` first. */
  getCurrentVersion(table: TableName, row: Row): Row | undefined {
    if (!this.getRowIndex(table).has(row.id)) {
      const initialRow = this.initialRecords[table][getBucketKey(table, row)]?.[row.id];
      if (initialRow || getTableDefinition(table).hasFixedBuckets) return initialRow;
    }
    return this.getRow(table, row.id);
  }

  /** The rows of `table` whose `foreignKey` is `parentId`. */
  listChildren(table: TableName, foreignKey: ForeignKey, parentId: Id): Row[] {
    if (!this.childIndexes[table]) {
      this.childIndexes[table] = new Map();
      for (const row of this.getRowIndex(table).values()) if (row) this.indexChild(table, row);
    }
    const initialRows = listRowsByParent(this.initialRecords[table], foreignKey.field, parentId);
    this.indexRows(table, initialRows);
    const writtenIds = this.childIndexes[table].get(parentId) ?? [];
    return [...new Set([...initialRows.map(({ id }) => id), ...writtenIds])].flatMap((id) => {
      const row = this.getRow(table, id);
      return row && getParentId(row, foreignKey) === parentId ? [row] : [];
    });
  }

  /** An equal row, such as the server's echo of a local write, leaves every reference unchanged. */
  putRow(table: TableName, row: Row): void {
    const currentRow = this.getCurrentVersion(table, row);
    if (dequal(currentRow, row)) return;

    if (currentRow) this.recordWrite(table, currentRow, undefined);
    this.recordWrite(table, row, row);
    this.indexChild(table, row);
  }

  deleteRow(table: TableName, id: Id): void {
    const row = this.getRow(table, id);
    if (row) this.recordWrite(table, row, undefined);
  }

  /** Puts `row`, or deletes the row with `id` if `row` is undefined. */
  setRow(table: TableName, id: Id, row: Row | undefined): void {
    if (row) this.putRow(table, row);
    else this.deleteRow(table, id);
  }

  /** Sets the entry that `row` has in its bucket to `value`. */
  private recordWrite(table: TableName, row: Row, value: Row | undefined): void {
    const writesByBucket = this.writes.get(table) ?? {};
    this.writes.set(table, writesByBucket);
    (writesByBucket[getBucketKey(table, row)] ??= new Map()).set(row.id, value);
    this.getRowIndex(table).set(row.id, value);
  }

  private getRowIndex(table: TableName): RowsById {
    return (this.rowIndexes[table] ??= new Map());
  }

  private indexRows(table: TableName, initialRows: readonly Row[]): void {
    const index = this.getRowIndex(table);
    for (const row of initialRows) if (!index.has(row.id)) index.set(row.id, row);
  }

  private indexChild(table: TableName, row: Row): void {
    const index = this.childIndexes[table];
    if (!index) return;
    for (const { parentId } of listParentLinks(table, row)) {
      index.set(parentId, (index.get(parentId) ?? new Set<Id>()).add(row.id));
    }
  }
}
