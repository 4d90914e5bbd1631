import Sun from '@lucide/icons/icons/sun';

import { DaySections } from '@/components/today/DaySections';
import { TodayHeader } from '@/components/today/TodayHeader';
import { selectWeekStart } from '@/db/selectors/rows';
import { selectIsHistoryLoaded, selectSyncPhase } from '@/db/selectors/sync';
import { useAppSelector } from '@/hooks/store';
import { useViewedDate } from '@/hooks/today/useViewedDate';
import { useToday } from '@/shared/clock';
import { Button } from '@/shared/components/Button';
import { LoadingState } from '@/shared/components/LoadingState';
import { Screen } from '@/shared/components/Screen';
import { useReportViewChange } from '@/shared/doubleTap/DoubleTapGuard';
import { getWeekRange, isInRange, type LocalDate } from '@domain/dates/localDate';

/**
 * False while rows that `date`'s figures depend on are still arriving. Storage loads the current
 * week first. A stalled first sync does not block the day; the sync banner reports it.
 */
function useIsDayLoaded(date: LocalDate): boolean {
  const today = useToday();
  return useAppSelector(
    (state) =>
      selectSyncPhase(state) !== 'receiving' &&
      (selectIsHistoryLoaded(state) ||
        isInRange(date, getWeekRange(today, selectWeekStart(state)))),
  );
}

export function TodayScreen() {
  const today = useToday();
  const { date, viewDate } = useViewedDate();
  const isLoaded = useIsDayLoaded(date);
  const reportViewChange = useReportViewChange();

  function returnToToday() {
    reportViewChange();
    viewDate(today);
  }

  return (
    <Screen
      title="Today"
      isScrollable={false}
      header={<TodayHeader date={date} isLoaded={isLoaded} onSelectDate={viewDate} />}
      floating={
        date !== today && (
          <Button label="Back to today" icon={Sun} size="small" onPress={returnToToday} />
        )
      }
    >
      {isLoaded ? (
        <DaySections date={date} onSelectDate={viewDate} />
      ) : (
        <LoadingState message="Fetching your day…" />
      )}
    </Screen>
  );
}
