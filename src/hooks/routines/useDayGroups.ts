import { dequal } from 'dequal/lite';
import { useEffect, useState } from 'react';

import { selectDayGroups } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import type { LocalDate } from '@domain/dates/localDate';
import type { DayGroups } from '@domain/routines/dayGroups';

const REGROUP_DELAY_MS = 1500;

/**
 * The routines that `date` lists. `freezeGroups` keeps the current grouping until
 * `REGROUP_DELAY_MS` after its last call, so that no row moves during a series of taps.
 */
export function useDayGroups(date: LocalDate) {
  const today = useToday();
  const liveGroups = useAppSelector((state) => selectDayGroups(state, date, today), dequal);
  const [snapshot, setSnapshot] = useState<{ date: LocalDate; groups: DayGroups } | null>(null);
  const groups = snapshot?.date === date ? snapshot.groups : liveGroups;

  useEffect(() => {
    if (!snapshot) return;
    const timer = setTimeout(() => setSnapshot(null), REGROUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [snapshot]);

  const freezeGroups = () => setSnapshot({ date, groups });

  return { groups, freezeGroups };
}
