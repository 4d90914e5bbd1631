import { AppState } from 'react-native';

import type { Runtime } from '@/sync/createRuntime';

import { ReminderEngine } from './ReminderEngine';

/** Returns undefined where the platform has no notifier. */
export function startReminders(runtime: Runtime): ReminderEngine | undefined {
  const { notifier, backgroundTask } = runtime.services;
  if (!notifier) return undefined;

  const engine = new ReminderEngine(runtime, notifier);
  engine.start();
  // Leaving the foreground counts too, because timers stop before a recent edit is planned.
  AppState.addEventListener('change', () => void engine.reconcile());
  void backgroundTask?.register(async () => {
    await runtime.syncNow();
    await Promise.all([runtime.flushStorage(), engine.reconcile()]);
  });
  return engine;
}
