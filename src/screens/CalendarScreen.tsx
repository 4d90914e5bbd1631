import { useDeferredValue, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';

import { CalendarControls } from '@/components/calendar/CalendarControls';
import { CalendarGrid } from '@/components/calendar/CalendarGrid';
import { DayPanel } from '@/components/calendar/DayPanel';
import { LayerLegend } from '@/components/calendar/LayerLegend';
import { MonthSummary } from '@/components/calendar/MonthSummary';
import { useFullMonthHeight } from '@/components/calendar/useFullMonthHeight';
import { useSelectedDate } from '@/hooks/calendar/useSelectedDate';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { useToday } from '@/shared/clock';
import { Screen } from '@/shared/components/Screen';
import { useReducedMotion } from '@/shared/useReducedMotion';
import { spacing } from '@/theme/tokens';
import { turnPage } from '@domain/calendar/pages';
import { getMonth, type LocalDate, type Month } from '@domain/dates/localDate';

const TWO_COLUMN_MIN_WIDTH = 720;

export function CalendarScreen() {
  const today = useToday();
  const [selectedDate, selectDate] = useSelectedDate();
  const [view, setView] = useDeviceSetting('calendarView');
  const [hiddenLayers, setHiddenLayers] = useDeviceSetting('hiddenCalendarLayers');
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH && view !== 'full';
  const isGridPinned = view === 'week' && !hasTwoColumns;
  const summaryMonth = useDeferredValue<Month | null>(getMonth(selectedDate), null);
  const scrollRef = useRef<ScrollView>(null);
  const fullHeight = useFullMonthHeight();
  const isMotionReduced = useReducedMotion();

  const turnBy = (step: number) => selectDate(turnPage(selectedDate, view, step, today));

  /** The full-height month hides the day's list, so a pick scrolls it into view. */
  function revealDate(date: LocalDate) {
    selectDate(date);
    scrollRef.current?.scrollTo({ y: fullHeight * 0.6, animated: !isMotionReduced });
  }

  const grid = (
    <CalendarGrid
      view={view}
      selectedDate={selectedDate}
      hiddenLayers={hiddenLayers}
      onSelect={view === 'full' ? revealDate : selectDate}
      onTurn={turnBy}
    />
  );
  const summary = summaryMonth !== null && <MonthSummary month={summaryMonth} />;

  return (
    <Screen
      title="Calendar"
      scrollRef={scrollRef}
      contentStyle={hasTwoColumns && styles.columns}
      header={
        <>
          <CalendarControls
            selectedDate={selectedDate}
            view={view}
            onSelect={selectDate}
            onTurn={turnBy}
            onViewChange={setView}
          />
          {isGridPinned && grid}
        </>
      }
    >
      <View style={hasTwoColumns && styles.column}>
        {!isGridPinned && grid}
        <LayerLegend
          layout={hasTwoColumns ? 'wrap' : 'scroll'}
          hiddenLayers={hiddenLayers}
          onChange={setHiddenLayers}
        />
        {hasTwoColumns && summary}
      </View>
      <View style={hasTwoColumns && styles.column}>
        <DayPanel date={selectedDate} />
        {!hasTwoColumns && summary}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
