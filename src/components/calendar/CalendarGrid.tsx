import { StyleSheet } from 'react-native';

import { selectWeekStart } from '@/db/selectors/rows';
import { useAdjacentMonths } from '@/hooks/calendar/useAdjacentMonths';
import { useAppSelector } from '@/hooks/store';
import { Card } from '@/shared/components/Card';
import { formatMonthYear } from '@/shared/format';
import { spacing } from '@/theme/tokens';
import { countWeekRows, type CalendarView } from '@domain/calendar/pages';
import { getMonth, getWeekRange } from '@domain/dates/localDate';

import { GridContext, type GridState } from './GridContext';
import { countTitleLines, MONTH_HEIGHT } from './gridMetrics';
import { MonthGrid } from './MonthGrid';
import { SwipePager } from './SwipePager';
import { useFullMonthHeight } from './useFullMonthHeight';
import { WeekRow } from './WeekRow';

type CalendarGridProps = Omit<GridState, 'titleLineCount'> & {
  view: CalendarView;
  onTurn: (step: number) => void;
};

export function CalendarGrid({
  view,
  selectedDate,
  hiddenLayers,
  onSelect,
  onTurn,
}: CalendarGridProps) {
  const weekStart = useAppSelector(selectWeekStart);
  const fullHeight = useFullMonthHeight();
  const month = getMonth(selectedDate);
  const isFull = view === 'full';
  const titleLineCount = isFull
    ? countTitleLines(fullHeight / countWeekRows(month, weekStart))
    : null;
  useAdjacentMonths(month);

  return (
    <Card
      variant="flush"
      role="radiogroup"
      aria-label={formatMonthYear(month)}
      style={isFull ? styles.full : styles.compact}
    >
      <GridContext value={{ selectedDate, hiddenLayers, titleLineCount, onSelect }}>
        <SwipePager onTurn={onTurn}>
          {view === 'week' ? (
            <WeekRow week={getWeekRange(selectedDate, weekStart)} />
          ) : (
            <MonthGrid
              initialMonth={month}
              weekStart={weekStart}
              height={isFull ? fullHeight : MONTH_HEIGHT}
            />
          )}
        </SwipePager>
      </GridContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xxs },
  // Titles need the width of the screen's side padding too.
  full: { marginHorizontal: -spacing.ms },
});
