import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeviceOccurrence } from '@domain/calendar/dayContents';
import type { Instant } from '@domain/dates/instant';

export type SyncFailure =
  'unreachable' | 'unavailable' | 'appOutdated' | 'serverOutdated' | 'internalError';

/** State that belongs to this process. It is never stored. */
export type Status = {
  storage: 'loading' | 'ready' | 'storageFailed' | 'storeTooNew';
  isHistoryLoaded: boolean;
  hasSaveFailed: boolean;
  /** A new session is shown only once it is stored, so that an immediate restart keeps it. */
  isStoringSession: boolean;
  /** The account has left the state but not yet storage, so a restart would still be signed in. */
  isClearingAccount: boolean;
  /** The last read of the token failed. */
  isTokenUnreadable: boolean;
  isOnline: boolean;
  /** Why the last sync attempt failed. */
  syncFailure: SyncFailure | null;
  lastSyncedAt: Instant | null;
  /** The share of the running pull that has arrived, from 0 to 1. */
  pullProgress: number;
  /** The events last read from the device's own calendars. */
  deviceOccurrences: DeviceOccurrence[];
};

const initialState: Status = {
  storage: 'loading',
  isHistoryLoaded: true,
  hasSaveFailed: false,
  isStoringSession: false,
  isClearingAccount: false,
  isTokenUnreadable: false,
  isOnline: true,
  syncFailure: null,
  lastSyncedAt: null,
  pullProgress: 0,
  deviceOccurrences: [],
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged(status, action: PayloadAction<Partial<Status>>) {
      Object.assign(status, action.payload);
    },
  },
});

export const { statusChanged } = statusSlice.actions;
