import {
  configureStore,
  createListenerMiddleware,
  type Action,
  type Reducer,
  type ThunkAction,
} from '@reduxjs/toolkit';

import { systemClock, type Clock } from '@/services/Clock';

import { EMPTY_REPLICA, type Replica } from './replica/Replica';
import { replicaReducer } from './replica/replicaReducer';
import { settingsSlice, type DeviceSettings } from './settingsSlice';
import { statusSlice, type Status } from './statusSlice';

export type RootState = Replica & { settings: DeviceSettings; status: Status };

/** Not `combineReducers`, because one reducer owns both `records` and `sync`. */
export const rootReducer: Reducer<RootState> = (state, action) => {
  const { records, sync } = replicaReducer(state ?? EMPTY_REPLICA, action);
  return {
    records,
    sync,
    settings: settingsSlice.reducer(state?.settings, action),
    status: statusSlice.reducer(state?.status, action),
  };
};

export function createAppStore({ reducer = rootReducer, clock = systemClock } = {}) {
  return configureStore({
    reducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: clock },
        // Both development checks traverse the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Clock, Action>;
