import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { listIndexingTasks } from '@/db/selectors/search';

import { useAppStore } from '../store';

/** Leaves the screen's first frames to rendering. */
const START_DELAY_MS = 200;
const TASKS_PER_TICK = 4;

/** Prepares the search caches in short ticks while the calling screen is focused. */
export function useSearchIndexing(): void {
  const store = useAppStore();

  useFocusEffect(
    useCallback(() => {
      const tasks = listIndexingTasks(store.getState().records);
      let timer = setTimeout(runTick, START_DELAY_MS);

      function runTick() {
        tasks.splice(0, TASKS_PER_TICK).forEach((runTask) => runTask());
        if (tasks.length > 0) timer = setTimeout(runTick, 0);
      }

      return () => clearTimeout(timer);
    }, [store]),
  );
}
