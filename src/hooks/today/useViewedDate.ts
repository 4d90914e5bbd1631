import { router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useDateParam } from '@/hooks/calendar/useDateParam';
import { useToday } from '@/shared/clock';
import { isInRange, type LocalDate } from '@domain/dates/localDate';

type DateNavigation = { setParams: (params: { date: LocalDate | undefined }) => void };

/** The route's `date` parameter. Today is stored as no parameter, so it rolls over at midnight. */
export function useViewedDate() {
  // Unlike `router`, it addresses this route also while another has the focus.
  const navigation = useNavigation<DateNavigation>();
  const today = useToday();
  const dateParam = useDateParam();
  const previousTodayRef = useRef(today);

  // Drops a future date once the clock has reached it.
  useEffect(() => {
    const elapsedDates = { start: previousTodayRef.current, end: today };
    previousTodayRef.current = today;
    if (dateParam && isInRange(dateParam, elapsedDates)) navigation.setParams({ date: undefined });
  }, [dateParam, navigation, today]);

  const viewDate = (date: LocalDate) =>
    router.setParams({ date: date === today ? undefined : date });

  return { date: dateParam ?? today, viewDate };
}
