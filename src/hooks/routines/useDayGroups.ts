import { dequal } from 'dequal/lite';
import { useEffect, useState } from 'react';

import { selectDayGroups } from '@/db/selectors/routines';
import { useAppSelector, useAppStore } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import type { LocalDate } from '@domain/dates/localDate';
import type { DayGroups } from '@domain/routines/dayGroups';

const REGROUP_DELAY_MS = 1500;

/**
 * The routines that `date` lists. `freezeGroups` keeps the current grouping until
 * `REGROUP_DELAY_MS` after its last call, so that no row moves during a series of taps.
 */
export function useDayGroups(date: LocalDate) {
  const store = useAppStore();
  const today = useToday();
  const liveGroups = useAppSelector((state) => selectDayGroups(state, date, today), dequal);
  const [snapshot, setSnapshot] = useState<{ date: LocalDate; groups: DayGroups } | null>(null);
  const groups = snapshot?.date === date ? snapshot.groups : liveGroups;

  useEffect(() => {
    if (!snapshot) return;
    const timer = setTimeout(() => setSnapshot(null), REGROUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [snapshot]);

  // It depends on neither `date` nor `groups`, because a new function would re-render every row.
  function freezeGroups(frozenDate: LocalDate) {
    const storedGroups = selectDayGroups(store.getState(), frozenDate, today);
    setSnapshot((current) => ({
      date: frozenDate,
      groups: current?.date === frozenDate ? current.groups : storedGroups,
    }));
  }

  return { groups, freezeGroups };
}
