import { mapItems, mapTasks, type Task } from '@domain/files/task';
import type { Id } from '@domain/records/ids';
import { mapTables, TABLE_NAMES } from '@domain/records/tables';
import type { Row, RowsByTable } from '@domain/records/types';
import type { RowStamps } from '@domain/sync/stamps';
import type { RecordKey } from '@domain/sync/syncRecord';

import type { Bucket } from '../buckets';
import { StampIndex } from '../replica/StampIndex';
import type { RootState } from '../store';
import { selectAccount, selectIsFirstSyncPending, selectIsHistoryLoaded } from './sync';

/** For event handlers on signed-in screens. */
export function selectUserId(state: RootState): Id {
  const account = selectAccount(state);
  if (!account) throw new Error('selectUserId requires a signed-in account.');
  return account.userId;
}

/** Whether every row of the account has arrived, from both storage and the first sync. */
export function selectIsAccountLoaded(state: RootState): boolean {
  return selectIsHistoryLoaded(state) && !selectIsFirstSyncPending(state);
}

export function selectRowStamps({ sync }: RootState, key: RecordKey): RowStamps | undefined {
  return new StampIndex(sync.rowStamps).getStamps(key);
}

/** Lists every row of the account, a bucket at a time. */
export function* collectRows({ records }: RootState): Task<RowsByTable> {
  const rows = mapTables((): Row[] => []);
  yield* mapTasks(TABLE_NAMES, (table) =>
    mapItems(Object.values<Bucket>(records[table]), (bucket) => {
      for (const row of Object.values(bucket)) rows[table].push(row);
    }),
  );
  return rows as RowsByTable;
}
