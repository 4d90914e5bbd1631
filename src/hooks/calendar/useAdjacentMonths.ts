import { useEffect } from 'react';

import { selectDayContents } from '@/db/selectors/calendar';
import { useToday } from '@/shared/clock';
import { scheduleIdleTasks } from '@/shared/scheduleIdleTasks';
import { listNearbyDates } from '@domain/calendar/pages';
import type { Month } from '@domain/dates/localDate';

import { useAppStore } from '../store';

/** Fills the selector caches for the pages before and after `month`, so that a turn only renders. */
export function useAdjacentMonths(month: Month): void {
  const store = useAppStore();
  const today = useToday();

  useEffect(() => {
    const tasks = listNearbyDates(month).map(
      (date) => () => selectDayContents(store.getState(), date, today),
    );
    return scheduleIdleTasks(tasks);
  }, [month, store, today]);
}
