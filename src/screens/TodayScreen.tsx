import Sun from '@lucide/icons/icons/sun';

import { DayDiary } from '@/components/diary/DayDiary';
import { DaySchedule } from '@/components/events/DaySchedule';
import { TodayPrompt } from '@/components/followThrough/TodayPrompt';
import { DayRoutines } from '@/components/routines/DayRoutines';
import { DayCelebration } from '@/components/today/DayCelebration';
import { DaySummary } from '@/components/today/DaySummary';
import { DayVisions } from '@/components/today/DayVisions';
import { TodayHeader } from '@/components/today/TodayHeader';
import { WeekStrip } from '@/components/today/WeekStrip';
import { DayTodos } from '@/components/todos/DayTodos';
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
      header={<TodayHeader date={date} isLoaded={isLoaded} onSelectDate={viewDate} />}
      floating={
        date !== today && (
          <Button label="Back to today" icon={Sun} size="small" onPress={returnToToday} />
        )
      }
    >
      {isLoaded ? (
        <>
          <WeekStrip date={date} onSelect={viewDate} />
          <DaySummary date={date} />
          <DayVisions date={date} />
          <TodayPrompt isEnabled={date === today}>
            <DayRoutines date={date} />
            {date === today && <DayCelebration />}
          </TodayPrompt>
          <DaySchedule date={date} />
          <DayTodos date={date} />
          <DayDiary date={date} />
        </>
      ) : (
        <LoadingState message="Fetching your day…" />
      )}
    </Screen>
  );
}
