import { useEffect } from 'react';

import { selectDayContents } from '@/db/selectors/calendar';
import { useToday } from '@/shared/clock';
import { listNearbyDates } from '@domain/calendar/pages';
import type { Month } from '@domain/dates/localDate';

import { useAppStore } from '../store';

/** Leaves the month's first frames to rendering. */
const START_DELAY_MS = 200;
const DATES_PER_TICK = 14;

/** Fills the selector caches for the pages before and after `month`, so that a turn only renders. */
export function useAdjacentMonths(month: Month): void {
  const store = useAppStore();
  const today = useToday();

  useEffect(() => {
    const dates = listNearbyDates(month);
    let timer = setTimeout(runTick, START_DELAY_MS);

    function runTick() {
      for (const date of dates.splice(0, DATES_PER_TICK)) {
        selectDayContents(store.getState(), date, today);
      }
      if (dates.length > 0) timer = setTimeout(runTick, 0);
    }

    return () => clearTimeout(timer);
  }, [month, store, today]);
}
