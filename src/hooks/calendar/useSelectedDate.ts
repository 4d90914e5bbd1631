import { router } from 'expo-router';
import { useState } from 'react';

import { useToday } from '@/shared/clock';
import { isBrowsableDate } from '@domain/calendar/pages';
import type { LocalDate } from '@domain/dates/localDate';

import { useDateParam } from './useDateParam';

/**
 * The calendar's selected date. A link sets it through the route, but a pick is local state, so
 * that it does not re-render the navigator. A selection of today follows today past midnight.
 */
export function useSelectedDate() {
  const today = useToday();
  const linkedDate = useDateParam();
  const [pickedDate, setPickedDate] = useState<LocalDate | null>(null);

  function selectDate(date: LocalDate) {
    if (!isBrowsableDate(date)) return;
    setPickedDate(date === today ? null : date);
    if (linkedDate) router.setParams({ date: undefined });
  }

  return [linkedDate ?? pickedDate ?? today, selectDate] as const;
}
