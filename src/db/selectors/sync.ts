import { countOps } from '../replica/opQueue';
import type { Account } from '../replica/Replica';
import type { RootState } from '../store';

export type SessionStatus = 'loading' | 'storageFailed' | 'storeTooNew' | 'signedOut' | 'signedIn';

export function selectSessionStatus({ status, sync }: RootState): SessionStatus {
  if (status.storage !== 'ready') return status.storage;
  return sync.account?.hasSession ? 'signedIn' : 'signedOut';
}

/** Also set while signed out, if the session expired. */
export function selectAccount(state: RootState): Account | null {
  return state.sync.account;
}

/** Until this is true, `records` holds only the buckets that Today needs for the current week. */
export function selectIsHistoryLoaded(state: RootState): boolean {
  return state.status.isHistoryLoaded;
}

export function selectIsFirstSyncPending(state: RootState): boolean {
  return !state.sync.hasAllRows;
}

export function selectUnsentCount(state: RootState): number {
  return countOps(state.sync.queue);
}

export type SyncPhase =
  'offline' | 'unreachable' | 'unavailable' | 'receiving' | 'sending' | 'synced';

export function selectSyncPhase({ status, sync }: RootState): SyncPhase {
  if (!status.isOnline) return 'offline';
  if (status.syncFailure) return status.syncFailure;
  if (!sync.hasAllRows) return 'receiving';
  return sync.queue.length > 0 ? 'sending' : 'synced';
}
