import { use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CalendarControls } from '@/components/calendar/CalendarControls';
import { CalendarGrid } from '@/components/calendar/CalendarGrid';
import { DayPanel } from '@/components/calendar/DayPanel';
import { LayerLegend } from '@/components/calendar/LayerLegend';
import { MonthSummary } from '@/components/calendar/MonthSummary';
import { useCalendarNavigation } from '@/components/calendar/useCalendarNavigation';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { Screen } from '@/shared/components/Screen';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { spacing } from '@/theme/tokens';
import { getMonth } from '@domain/dates/localDate';

const TWO_COLUMN_MIN_WIDTH = 720;

export function CalendarScreen() {
  const { selectedDate, view, scrollRef, pickDate, jumpToDate, turnPages, changeView } =
    useCalendarNavigation();
  const [hiddenLayers, setHiddenLayers] = useDeviceSetting('hiddenCalendarLayers');
  const weekStart = use(WeekStartContext);
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH && view !== 'full';
  const isGridPinned = view === 'week' && !hasTwoColumns;

  const grid = (
    <CalendarGrid
      key={`${view}/${weekStart}`}
      view={view}
      selectedDate={selectedDate}
      hiddenLayers={hiddenLayers}
      onSelect={pickDate}
      onTurn={turnPages}
    />
  );
  const summary = <MonthSummary month={getMonth(selectedDate)} />;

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
            onSelect={jumpToDate}
            onTurn={turnPages}
            onViewChange={changeView}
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
