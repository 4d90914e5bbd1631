import { weakMapMemoize } from '@reduxjs/toolkit';

import { groupBy } from '@domain/collections';
import type { Id } from '@domain/records/ids';
import { SINGLE_BUCKET } from '@domain/records/registry';
import { getTableDefinition, mapTables } from '@domain/records/tables';
import type { Row, TableName } from '@domain/records/types';

/**
 * Rows are grouped into immutable buckets. A write copies only the buckets that it touches, so
 * selectors and storage both detect a change by comparing bucket references.
 */
export type Bucket<Table extends TableName = TableName> = Readonly<Record<Id, Row<Table>>>;

export type TableBuckets<Table extends TableName = TableName> = Readonly<
  Record<string, Bucket<Table>>
>;

export type Records = { readonly [Table in TableName]: TableBuckets<Table> };

export const EMPTY_RECORDS: Records = mapTables(() => ({}));

export function getBucketKey<Table extends TableName>(table: Table, row: Row<Table>): string {
  return getTableDefinition(table).getBucketKey?.(row) ?? SINGLE_BUCKET;
}

const listBuckets = weakMapMemoize((buckets: TableBuckets) => Object.values(buckets));

export function findRow<Table extends TableName>(
  buckets: TableBuckets<Table>,
  id: Id,
): Row<Table> | undefined {
  const bucket = listBuckets(buckets).find((candidate) => Object.hasOwn(candidate, id));
  return bucket?.[id] as Row<Table> | undefined;
}

const indexBucketByField = weakMapMemoize((bucket: Bucket, field: string) =>
  groupBy(Object.values(bucket), (row) => (row as Record<string, unknown>)[field]),
);

const listFieldIndexes = weakMapMemoize((buckets: TableBuckets, field: string) =>
  listBuckets(buckets).map((bucket) => indexBucketByField(bucket, field)),
);

/** The rows whose `field` is `parentId`. After a write, only its buckets are indexed again. */
export function listRowsByParent(buckets: TableBuckets, field: string, parentId: Id): Row[] {
  return listFieldIndexes(buckets, field)
    .filter((index) => index.has(parentId))
    .flatMap((index) => index.get(parentId) ?? []);
}

/** A copy of `bucket` with `writes` applied. An undefined value removes its key. */
export function applyWrites<Value>(
  bucket: Readonly<Record<string, Value>>,
  writes: ReadonlyMap<string, Value | undefined>,
): Record<string, Value> {
  // A spread would create a hidden class for each id, and take several times as long.
  const copy: Record<string, Value> = Object.assign({}, bucket);
  for (const [key, value] of writes) {
    if (value === undefined) delete copy[key];
    else copy[key] = value;
  }
  return copy;
}
