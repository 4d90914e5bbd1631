import { use } from 'react';
import { View } from 'react-native';

import { formatMonthYear } from '@/shared/format';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { countWeekRows, type CalendarView } from '@domain/calendar/pages';
import { getMonth, getWeekRange, type LocalDate } from '@domain/dates/localDate';

import { GridContext, type GridState } from './GridContext';
import { countTitleLines } from './gridMetrics';
import { MonthGrid } from './MonthGrid';
import { WeekRow } from './WeekRow';

type CalendarPageProps = Omit<GridState, 'titleLineCount'> & {
  start: LocalDate;
  view: CalendarView;
  height: number;
};

/** The days of one week or month. */
export function CalendarPage({
  start,
  view,
  height,
  selectedDate,
  hiddenLayers,
  onSelect,
}: CalendarPageProps) {
  const weekStart = use(WeekStartContext);
  const titleLineCount =
    view === 'full' ? countTitleLines(height / countWeekRows(getMonth(start), weekStart)) : null;

  return (
    <View role="radiogroup" aria-label={formatMonthYear(selectedDate ?? start)}>
      <GridContext value={{ selectedDate, hiddenLayers, titleLineCount, onSelect }}>
        {view === 'week' ? (
          <WeekRow week={getWeekRange(start, weekStart)} />
        ) : (
          <MonthGrid start={start} weekStart={weekStart} height={height} />
        )}
      </GridContext>
    </View>
  );
}
