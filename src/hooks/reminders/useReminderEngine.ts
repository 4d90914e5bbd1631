import { createContext, use, useSyncExternalStore } from 'react';

import type { ReminderEngine, ReminderState } from '@/reminders/ReminderEngine';

const EMPTY_STATE: ReminderState = {};
const EMPTY_STORE = { subscribe: () => () => {}, getState: () => EMPTY_STATE };

export const ReminderEngineContext = createContext<ReminderEngine | undefined>(undefined);

/** Undefined where the platform has no notifier. */
export function useReminderEngine(): ReminderEngine | undefined {
  return use(ReminderEngineContext);
}

export function useReminderState(engine: ReminderEngine | undefined): ReminderState {
  const { subscribe, getState } = engine ?? EMPTY_STORE;
  return useSyncExternalStore(subscribe, getState);
}
