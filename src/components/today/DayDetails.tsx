import { useDeferredValue } from 'react';

import { DayDiary } from '@/components/diary/DayDiary';
import { DaySchedule } from '@/components/events/DaySchedule';
import { useVisibleRowCount } from '@/components/routines/useVisibleRowCount';
import { DayTodos } from '@/components/todos/DayTodos';
import { selectDayRoutineCount } from '@/db/selectors/routines';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { CulledView } from '@/shared/components/CulledView';
import type { LocalDate } from '@domain/dates/localDate';

const ESTIMATED_HEIGHT = 700;

type DayDetailsProps = { date: LocalDate };

/** The sections under the routines. Out of view, they mount and change date in a background render. */
export function DayDetails({ date }: DayDetailsProps) {
  const today = useToday();
  const visibleRowCount = useVisibleRowCount();
  const isInView = useAppSelector(
    (state) => selectDayRoutineCount(state, date, today) < visibleRowCount,
  );
  const deferredDate = useDeferredValue<LocalDate | null>(date, isInView ? date : null);
  const shownDate = isInView ? date : deferredDate;
  if (shownDate === null) return null;

  return (
    <CulledView estimatedHeight={ESTIMATED_HEIGHT}>
      <DaySchedule date={shownDate} />
      <DayTodos date={shownDate} />
      <DayDiary date={shownDate} />
    </CulledView>
  );
}
