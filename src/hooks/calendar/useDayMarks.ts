import { dequal } from 'dequal/lite';

import { createDayMarksSelector } from '@/db/selectors/calendar';
import { useToday } from '@/shared/clock';
import { formatLongDate } from '@/shared/format';
import type { CalendarLayer } from '@domain/calendar/dayContents';
import type { LocalDate } from '@domain/dates/localDate';

import { useAppSelector } from '../store';

/** The marks of `date`, and the accessible name that describes them. */
export function useDayMarks(date: LocalDate, hiddenLayers: readonly CalendarLayer[] = []) {
  const today = useToday();
  const marks = useAppSelector(createDayMarksSelector(date, today, hiddenLayers), dequal);
  return { marks, label: [formatLongDate(date, today), ...marks.descriptions].join(', ') };
}
