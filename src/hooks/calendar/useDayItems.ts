import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { selectDayContents } from '@/db/selectors/calendar';
import { useToday } from '@/shared/clock';
import { listItems, type CalendarItem } from '@domain/calendar/items';
import type { LocalDate } from '@domain/dates/localDate';

import { useAppSelector } from '../store';

/** The array is stable until the day's contents change. */
export function useDayItems(date: LocalDate): CalendarItem[] {
  const today = useToday();
  const day = useAppSelector((state) => selectDayContents(state, date, today), shallowEqual);
  return useMemo(() => listItems(day), [day]);
}
