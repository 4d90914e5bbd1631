import { createContext, use, useSyncExternalStore } from 'react';

import type { ReminderEngine, ReminderState } from '@/reminders/ReminderEngine';

export const ReminderEngineContext = createContext<ReminderEngine | undefined>(undefined);

/** Undefined where the platform has no notifier. */
export function useReminderEngine(): ReminderEngine | undefined {
  return use(ReminderEngineContext);
}

export function useReminderState(engine: ReminderEngine): ReminderState {
  return useSyncExternalStore(engine.subscribe, engine.getState);
}
