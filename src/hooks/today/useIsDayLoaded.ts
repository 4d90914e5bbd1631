import { selectWeekStart } from '@/db/selectors/rows';
import { selectIsFirstSyncPending, selectIsHistoryLoaded } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { getWeekRange, isInRange, type LocalDate } from '@domain/dates/localDate';

/** Whether every row that `date`'s figures depend on is in the store. The current week loads first. */
export function useIsDayLoaded(date: LocalDate): boolean {
  const today = useToday();
  return useAppSelector(
    (state) =>
      !selectIsFirstSyncPending(state) &&
      (selectIsHistoryLoaded(state) ||
        isInRange(date, getWeekRange(today, selectWeekStart(state)))),
  );
}
