import { selectWeekStart } from '@/db/selectors/rows';
import { selectIsHistoryLoaded, selectSyncPhase } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { getWeekRange, isInRange, type LocalDate } from '@domain/dates/localDate';

/**
 * False while rows that `date`'s figures depend on are still arriving. Storage loads the current
 * week first. A stalled first sync does not block the day; the sync banner reports it.
 */
export function useIsDayLoaded(date: LocalDate): boolean {
  const today = useToday();
  return useAppSelector(
    (state) =>
      selectSyncPhase(state) !== 'receiving' &&
      (selectIsHistoryLoaded(state) ||
        isInRange(date, getWeekRange(today, selectWeekStart(state)))),
  );
}
