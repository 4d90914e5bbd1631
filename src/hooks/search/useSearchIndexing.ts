import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { listIndexingTasks, type ListedTable } from '@/db/selectors/search';

import { useAppStore } from '../store';

/** Leaves the screen's first frames to rendering. */
const START_DELAY_MS = 200;
const TICK_DURATION_MS = 8;

/** Prepares the search caches in short ticks while the calling screen is focused. */
export function useSearchIndexing(onlyTable?: ListedTable): void {
  const store = useAppStore();

  useFocusEffect(
    useCallback(() => {
      const tasks = listIndexingTasks(store.getState().records, onlyTable);
      let timer = setTimeout(runTick, START_DELAY_MS);

      function runTick() {
        const deadline = performance.now() + TICK_DURATION_MS;
        while (tasks.length > 0 && performance.now() < deadline) tasks.shift()?.();
        if (tasks.length > 0) timer = setTimeout(runTick, 0);
      }

      return () => clearTimeout(timer);
    }, [store, onlyTable]),
  );
}
