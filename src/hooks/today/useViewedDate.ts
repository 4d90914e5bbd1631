import { router } from 'expo-router';

import { useDateParam } from '@/hooks/calendar/useDateParam';
import { useToday } from '@/shared/clock';
import { type LocalDate } from '@domain/dates/localDate';

/** The route's `date` parameter. Today is stored as no parameter, so it rolls over at midnight. */
export function useViewedDate() {
  const today = useToday();
  const date = useDateParam() ?? today;

  const viewDate = (nextDate: LocalDate) =>
    router.setParams({ date: nextDate === today ? undefined : nextDate });

  return { date, viewDate };
}
