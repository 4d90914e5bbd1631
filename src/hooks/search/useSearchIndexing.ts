import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { listIndexingTasks, type ListedTable } from '@/db/selectors/search';
import { scheduleIdleTasks } from '@/shared/scheduleIdleTasks';

import { useAppStore } from '../store';

/** Prepares the search caches in short ticks while the calling screen is focused. */
export function useSearchIndexing(onlyTable?: ListedTable): void {
  const store = useAppStore();

  useFocusEffect(
    useCallback(() => {
      const tasks = listIndexingTasks(store.getState().records, onlyTable);
      return scheduleIdleTasks(tasks);
    }, [store, onlyTable]),
  );
}
