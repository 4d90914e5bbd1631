import { selectDayCompletion } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import type { LocalDate } from '@domain/dates/localDate';
import type { DayCompletion } from '@domain/routines/dueRule';

export function useDayCompletion(date: LocalDate): DayCompletion {
  const today = useToday();
  return useAppSelector((state) => selectDayCompletion(state, date, today));
}
