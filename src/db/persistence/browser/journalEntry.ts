import { dequal } from 'dequal/lite';

import { redirectOps } from '@domain/migrations/redirectOps';
import { upgradeQueueWithoutRows } from '@domain/migrations/upgradeOps';
import type { Id } from '@domain/records/ids';
import type { SyncOp } from '@domain/sync/protocol';

import { findRow } from '../../buckets';
import { unsavedOpsRecovered } from '../../replica/actions';
import type { Replica } from '../../replica/Replica';
import { diffQueues, type QueueDiff } from '../../replica/storedChanges';
import { settingsChanged, type DeviceSettings } from '../../settingsSlice';
import type { AppThunk } from '../../store';
import { STORE_VERSION } from '../migrations/upgradeStore';
import type { StoredState } from '../storedState';

/** An entry of store version 1 has no `version`. */
type JournalEntry = QueueDiff & { version?: number; userId?: Id; settings?: DeviceSettings };

/**
 * What the user has changed in `current` since `saved`, or undefined if nothing. A write of
 * `writing` may be under way, so the entry applies to either of the two.
 */
export function buildJournalEntry(
  saved: StoredState,
  writing: StoredState,
  current: StoredState,
): string | undefined {
  const { addedOps, removedOps } = diffQueues(saved, current);
  const entry: JournalEntry = {
    version: STORE_VERSION,
    userId: current.sync.account?.userId,
    addedOps,
    removedOps: [...removedOps, ...diffQueues(writing, current).removedOps],
    settings: dequal(current.settings, saved.settings) ? undefined : current.settings,
  };
  return addedOps.length > 0 || entry.settings ? JSON.stringify(entry) : undefined;
}

export function applyJournalEntry(json: string): AppThunk {
  return (dispatch, getState) => {
    const { version, userId, settings, addedOps, removedOps } = JSON.parse(json) as JournalEntry;
    if (settings) dispatch(settingsChanged(settings));
    if (userId !== getState().sync.account?.userId) return;
    const ops = version ? addedOps : upgradeVersion1Ops(addedOps, getState());
    dispatch(unsavedOpsRecovered({ addedOps: ops, removedOps }));
  };
}

/** The store is upgraded before the journal is read, so its routines are already joined. */
function upgradeVersion1Ops(ops: readonly SyncOp[], { records, sync }: Replica): SyncOp[] {
  return redirectOps(upgradeQueueWithoutRows(ops), {
    findRedirect: (_table, id) => sync.joinedRoutines[id],
    findRoutine: (id) => findRow<'routines'>(records.routines, id),
  });
}
