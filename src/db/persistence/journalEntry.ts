import { dequal } from 'dequal/lite';

import type { Id } from '@domain/records/ids';

import type { StoredState } from './partitions';
import { unsavedOpsRecovered } from '../replica/actions';
import { diffQueues, type QueueDiff } from '../replica/storedChanges';
import { settingsChanged, type DeviceSettings } from '../settingsSlice';
import type { AppThunk } from '../store';

type JournalEntry = QueueDiff & { userId?: Id; settings?: DeviceSettings };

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
    userId: current.sync.account?.userId,
    addedOps,
    removedOps: [...removedOps, ...diffQueues(writing, current).removedOps],
    settings: dequal(current.settings, saved.settings) ? undefined : current.settings,
  };
  return addedOps.length > 0 || entry.settings ? JSON.stringify(entry) : undefined;
}

export function applyJournalEntry(json: string): AppThunk {
  return (dispatch, getState) => {
    const { userId, settings, ...queueDiff } = JSON.parse(json) as JournalEntry;
    if (settings) dispatch(settingsChanged(settings));
    if (userId === getState().sync.account?.userId) dispatch(unsavedOpsRecovered(queueDiff));
  };
}
