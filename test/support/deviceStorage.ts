import { MANIFEST_KEY } from '@/db/persistence/manifest';
import { settingsChanged } from '@/db/settingsSlice';

const MAX_SAVE_COUNT = 1000;

/** Saves small changes until the log of `device` is full and gets compacted. */
export async function compactLog({ runtime, storage }) {
  await runtime.flushStorage();
  const manifestJson = storage.values.get(MANIFEST_KEY);
  for (let count = 0; count < MAX_SAVE_COUNT; count += 1) {
    runtime.store.dispatch(settingsChanged({ themePreference: count % 2 ? 'dark' : 'light' }));
    await runtime.flushStorage();
    if (storage.values.get(MANIFEST_KEY) !== manifestJson) return;
  }
  throw new Error(`No compaction in ${MAX_SAVE_COUNT} saves`);
}

/** Delivers no notifications, so a tab sees the other's work only when it next saves. */
export function createSilentCoordinator() {
  let lastTask = Promise.resolve();
  return {
    runExclusive: (task) => (lastTask = lastTask.then(task, task)),
    notifyOtherTabs: () => {},
    onNotification: () => {},
  };
}
