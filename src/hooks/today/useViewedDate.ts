import { router, useLocalSearchParams } from 'expo-router';

import { useToday } from '@/shared/clock';
import { isValidDate, type LocalDate } from '@domain/dates/localDate';

/** The route's `date` parameter. Today is stored as no parameter, so it rolls over at midnight. */
export function useViewedDate() {
  const today = useToday();
  const { date } = useLocalSearchParams();

  const viewDate = (nextDate: LocalDate) =>
    router.setParams({ date: nextDate === today ? undefined : nextDate });

  return { date: typeof date === 'string' && isValidDate(date) ? date : today, viewDate };
}
