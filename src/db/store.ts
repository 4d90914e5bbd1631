import { combineReducers, configureStore, type Action, type ThunkAction } from '@reduxjs/toolkit';

import { recordsReducer } from './recordsReducer';

const rootReducer = combineReducers({ records: recordsReducer });

export function createAppStore() {
  return configureStore({
    reducer: rootReducer,
    // Both development checks traverse the whole state on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, Action>;
