import { use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { WeekdayNames } from '@/shared/components/pickers/WeekdayNames';
import { formatMonthYear } from '@/shared/format';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { spacing } from '@/theme/tokens';
import { weekColumnStyles } from '@/theme/weekColumns';
import { countWeekRows, type CalendarView } from '@domain/calendar/pages';
import { getMonth, type LocalDate } from '@domain/dates/localDate';

import { GridContext, type GridState } from './GridContext';
import {
  countTitleLines,
  getTitleLineHeight,
  MONTH_HEIGHT,
  WEEKDAY_ROW_HEIGHT,
} from './gridMetrics';
import { MonthGrid } from './MonthGrid';
import { SwipePager } from './SwipePager';
import { useFullMonthHeight } from './useFullMonthHeight';

type PageProps = Pick<GridState, 'hiddenLayers' | 'onSelect'> & {
  view: Exclude<CalendarView, 'week'>;
  selectedDate: LocalDate;
};

export type CalendarGridProps = PageProps & { onTurn: (step: number) => void };

/** Its mounted pages depend on `view` and the week start, so its `key` must include both. */
export function CalendarGrid({ onTurn, ...pageProps }: CalendarGridProps) {
  const { view, selectedDate } = pageProps;
  return (
    <Card
      variant="flush"
      style={view === 'full' ? styles.full : [weekColumnStyles.card, styles.month]}
    >
      <WeekdayNames height={WEEKDAY_ROW_HEIGHT} />
      <SwipePager
        view={view}
        selectedDate={selectedDate}
        renderPage={(start) => <MonthPage start={start} {...pageProps} />}
        onTurn={onTurn}
      />
    </Card>
  );
}

type MonthPageProps = PageProps & { start: LocalDate };

function MonthPage({ start, view, selectedDate, hiddenLayers, onSelect }: MonthPageProps) {
  const weekStart = use(WeekStartContext);
  const fullHeight = useFullMonthHeight();
  const titleLineHeight = getTitleLineHeight(useWindowDimensions().fontScale);
  const month = getMonth(start);
  const height = view === 'full' ? fullHeight : MONTH_HEIGHT;
  const cellHeight = height / countWeekRows(month, weekStart);
  const gridState: GridState = {
    selectedDate: getMonth(selectedDate) === month ? selectedDate : null,
    hiddenLayers,
    titleLineCount: view === 'full' ? countTitleLines(cellHeight, titleLineHeight) : null,
    titleLineHeight,
    onSelect,
  };

  return (
    <View role="radiogroup" aria-label={formatMonthYear(month)}>
      <GridContext value={gridState}>
        <MonthGrid start={start} weekStart={weekStart} height={height} />
      </GridContext>
    </View>
  );
}

const styles = StyleSheet.create({
  month: { paddingBottom: spacing.xxs },
  // Titles need the width of the screen's side padding too.
  full: { marginHorizontal: -spacing.ms },
});
