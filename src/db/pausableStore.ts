import type { Store } from '@reduxjs/toolkit';

/**
 * A view of `store` whose subscribers can be paused. Reads and writes always reach `store`. A
 * subscriber that missed changes is notified once, on resuming.
 */
export function createPausableStore<State>(store: Store<State>) {
  const pendingListeners = new Set<() => void>();
  let isPaused = false;

  function subscribe(listener: () => void) {
    const unsubscribe = store.subscribe(() =>
      isPaused ? pendingListeners.add(listener) : listener(),
    );
    return () => {
      pendingListeners.delete(listener);
      unsubscribe();
    };
  }

  function setPaused(value: boolean) {
    isPaused = value;
    if (isPaused) return;
    for (const listener of pendingListeners) {
      pendingListeners.delete(listener);
      listener();
    }
  }

  return { ...store, subscribe, setPaused };
}
