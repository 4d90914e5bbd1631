import type { Id } from '@domain/records/ids';
import { TABLE_NAMES } from '@domain/records/tables';
import type { RowsByTable } from '@domain/records/types';

import type { RootState } from '../store';
import { selectRows } from './rows';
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

/** For event handlers: it builds a new object on every call. */
export function selectRowsByTable(state: RootState): RowsByTable {
  return Object.fromEntries(
    TABLE_NAMES.map((table) => [table, selectRows(state, table)]),
  ) as RowsByTable;
}
