import { sumBy } from '@domain/collections';
import type { TableName } from '@domain/records/types';

import type { RootState } from '../store';
import { selectEventCount } from './events';
import { selectBucketRows } from './rows';

/** The length of the unfiltered list of `table`, in which a series of events appears once. */
export function selectListLength(state: RootState, table: TableName): number {
  if (table === 'events') return selectEventCount(state);
  return sumBy(
    Object.keys(state.records[table]),
    (bucketKey) => selectBucketRows(state, table, bucketKey).length,
  );
}
