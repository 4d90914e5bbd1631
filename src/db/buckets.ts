import { weakMapMemoize } from '@reduxjs/toolkit';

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
