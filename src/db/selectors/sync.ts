import { countOps } from '../replica/opQueue';
import type { Account } from '../replica/Replica';
import type { SyncFailure } from '../statusSlice';
import type { RootState } from '../store';

export type SessionStatus = 'loading' | 'storageFailed' | 'storeTooNew' | 'signedOut' | 'signedIn';

export function selectSessionStatus(state: RootState): SessionStatus {
  if (state.status.storage !== 'ready') return state.status.storage;
  return selectAccount(state)?.hasSession ? 'signedIn' : 'signedOut';
}

/** Also set while signed out, if the session expired. */
export function selectAccount({ status, sync }: RootState): Account | null {
  return status.isStoringSession ? null : sync.account;
}

/** Until this is true, `records` holds only the buckets that Today needs for the current week. */
export function selectIsHistoryLoaded(state: RootState): boolean {
  return state.status.isHistoryLoaded;
}

export function selectIsFirstSyncPending(state: RootState): boolean {
  return state.sync.missingRowsCause === 'firstSync';
}

export function selectUnsentCount(state: RootState): number {
  return countOps(state.sync.queue);
}

export type SyncPhase = 'offline' | SyncFailure | 'receiving' | 'sending' | 'checking' | 'synced';

export function selectSyncPhase({ status, sync }: RootState): SyncPhase {
  if (!status.isOnline) return 'offline';
  if (status.syncFailure) return status.syncFailure;
  if (sync.missingRowsCause) return 'receiving';
  if (sync.queue.length > 0) return 'sending';
  return status.lastSyncedAt ? 'synced' : 'checking';
}

/** False while rows are still being read from storage or pulled. */
export function selectHasAllRows(state: RootState): boolean {
  return selectIsHistoryLoaded(state) && selectSyncPhase(state) !== 'receiving';
}
