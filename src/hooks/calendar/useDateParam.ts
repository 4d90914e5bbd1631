import { useLocalSearchParams } from 'expo-router';

import { isBrowsableDate } from '@domain/calendar/pages';
import type { LocalDate } from '@domain/dates/localDate';

/** The route's `date` parameter, or null if it is absent, invalid or beyond the calendar's ends. */
export function useDateParam(): LocalDate | null {
  const { date } = useLocalSearchParams();
  return typeof date === 'string' && isBrowsableDate(date) ? date : null;
}
