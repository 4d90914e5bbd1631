import { useLocalSearchParams } from 'expo-router';

import { isValidDate, type LocalDate } from '@domain/dates/localDate';

/** The route's `date` parameter, or null if it is absent or invalid. */
export function useDateParam(): LocalDate | null {
  const { date } = useLocalSearchParams();
  return typeof date === 'string' && isValidDate(date) ? date : null;
}
