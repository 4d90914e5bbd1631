import { use } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { WeekdayNames } from '@/shared/components/pickers/WeekdayNames';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { spacing } from '@/theme/tokens';
import {
  countPagesBetween,
  getPageStart,
  listSurroundingPages,
  type CalendarView,
} from '@domain/calendar/pages';
import type { LocalDate } from '@domain/dates/localDate';

import { CalendarPage } from './CalendarPage';
import type { GridState } from './GridContext';
import { MONTH_HEIGHT, WEEK_HEIGHT, WEEKDAY_ROW_HEIGHT } from './gridMetrics';
import { SwipePager } from './SwipePager';
import { useFullMonthHeight } from './useFullMonthHeight';

type CalendarGridProps = Pick<GridState, 'hiddenLayers' | 'onSelect'> & {
  view: CalendarView;
  selectedDate: LocalDate;
  onTurn: (step: number) => void;
};

/** Its mounted pages depend on `view` and the week start, so its `key` must include both. */
export function CalendarGrid({
  view,
  selectedDate,
  hiddenLayers,
  onSelect,
  onTurn,
}: CalendarGridProps) {
  const weekStart = use(WeekStartContext);
  const fullHeight = useFullMonthHeight();
  const height = { week: WEEK_HEIGHT, month: MONTH_HEIGHT, full: fullHeight }[view];
  const currentStart = getPageStart(selectedDate, view, weekStart);

  const pages = listSurroundingPages(currentStart, view).map((start) => ({
    key: start,
    offset: countPagesBetween(currentStart, start, view),
    content: (
      <CalendarPage
        start={start}
        view={view}
        height={height}
        selectedDate={start === currentStart ? selectedDate : null}
        hiddenLayers={hiddenLayers}
        onSelect={onSelect}
      />
    ),
  }));

  return (
    <Card variant="flush" style={view === 'full' ? styles.full : styles.compact}>
      <WeekdayNames height={WEEKDAY_ROW_HEIGHT} />
      <SwipePager pages={pages} height={height} onTurn={onTurn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xxs },
  // Titles need the width of the screen's side padding too.
  full: { marginHorizontal: -spacing.ms },
});
