import { weakMapMemoize } from '@reduxjs/toolkit';

import type { WeekStart } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import type { Row, TableName, User } from '@domain/records/types';

import { findRow, type Bucket, type TableBuckets } from '../buckets';
import type { RootState } from '../store';

const EMPTY_BUCKET = {};

export const listBucketRows = weakMapMemoize((bucket: Bucket) => Object.values(bucket));

const listTableRows = weakMapMemoize((buckets: TableBuckets) =>
  Object.values(buckets).flatMap((bucket) => listBucketRows(bucket)),
);

export function selectRow<Table extends TableName>(
  state: RootState,
  table: Table,
  id: Id | null | undefined,
): Row<Table> | undefined {
  return id ? findRow<Table>(state.records[table], id) : undefined;
}

/** The rows of one bucket, unordered. The array is stable until that bucket changes. */
export function selectBucketRows<Table extends TableName>(
  state: RootState,
  table: Table,
  bucketKey: string,
): readonly Row<Table>[] {
  return listBucketRows(state.records[table][bucketKey] ?? EMPTY_BUCKET) as Row<Table>[];
}

/** Every row of `table`, unordered. Any write to the table rebuilds the array. */
export function selectRows<Table extends TableName>(
  state: RootState,
  table: Table,
): readonly Row<Table>[] {
  return listTableRows(state.records[table]) as Row<Table>[];
}

export function selectUser(state: RootState): User | undefined {
  return selectRows(state, 'users')[0];
}

export function selectWeekStart(state: RootState): WeekStart {
  return selectUser(state)?.week_start ?? 'mon';
}
