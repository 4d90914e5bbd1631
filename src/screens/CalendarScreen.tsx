import { use, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CalendarControls } from '@/components/calendar/CalendarControls';
import { CalendarGrid, type CalendarGridProps } from '@/components/calendar/CalendarGrid';
import { DayPanel } from '@/components/calendar/DayPanel';
import { DragProvider } from '@/components/calendar/drag/DragProvider';
import { LayerLegend } from '@/components/calendar/LayerLegend';
import { MonthSummary } from '@/components/calendar/MonthSummary';
import { useCalendarNavigation } from '@/components/calendar/useCalendarNavigation';
import { WeekPlanner } from '@/components/calendar/week/WeekPlanner';
import { useLoadDeviceEvents } from '@/hooks/deviceCalendars/useLoadDeviceEvents';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { Screen } from '@/shared/components/Screen';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { spacing } from '@/theme/tokens';
import { addMonths, getMonth } from '@domain/dates/localDate';

const TWO_COLUMN_MIN_WIDTH = 720;

export function CalendarScreen() {
  const { selectedDate, view, scrollRef, pickDate, jumpToDate, openDay, turnPages, changeView } =
    useCalendarNavigation();
  const contentRef = useRef<View>(null);
  useLoadDeviceEvents(addMonths(selectedDate, -1), addMonths(selectedDate, 1));

  return (
    <DragProvider scrollRef={scrollRef} contentRef={contentRef}>
      <Screen
        title="Calendar"
        scrollRef={scrollRef}
        header={
          <CalendarControls
            selectedDate={selectedDate}
            view={view}
            onSelect={jumpToDate}
            onTurn={turnPages}
            onViewChange={changeView}
          />
        }
      >
        <View ref={contentRef} collapsable={false}>
          {view === 'week' ? (
            <WeekPlanner selectedDate={selectedDate} onOpenDay={openDay} onTurn={turnPages} />
          ) : (
            <MonthAndDay
              view={view}
              selectedDate={selectedDate}
              onSelect={pickDate}
              onTurn={turnPages}
            />
          )}
        </View>
      </Screen>
    </DragProvider>
  );
}

function MonthAndDay(gridProps: Omit<CalendarGridProps, 'hiddenLayers'>) {
  const { view, selectedDate } = gridProps;
  const [hiddenLayers, setHiddenLayers] = useDeviceSetting('hiddenCalendarLayers');
  const weekStart = use(WeekStartContext);
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_MIN_WIDTH && view === 'month';
  const summary = <MonthSummary month={getMonth(selectedDate)} />;

  return (
    <View style={hasTwoColumns && styles.columns}>
      <View style={hasTwoColumns && styles.column}>
        <CalendarGrid key={`${view}/${weekStart}`} hiddenLayers={hiddenLayers} {...gridProps} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
