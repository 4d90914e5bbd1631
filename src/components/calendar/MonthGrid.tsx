import { useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { WeekdayNames } from '@/shared/components/pickers/WeekdayNames';
import {
  countMonthsBetween,
  getFirstWeekday,
  type Month,
  type WeekStart,
} from '@domain/dates/localDate';

import { DayCell } from './DayCell';
import { useGridState } from './GridContext';
import { WEEKDAY_ROW_HEIGHT } from './gridMetrics';

/** Layout only. The library reads its theme once, so every color is drawn by the cells. */
const GRID_THEME = {
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': StyleSheet.create({
    container: {},
    monthView: { flex: 1 },
    week: { flex: 1, flexDirection: 'row' },
    // A phone flattens this wrapper by itself.
    dayContainer: Platform.OS === 'web' ? { display: 'contents' } : { flex: 1 },
  }),
};

type MonthDayProps = { date?: DateData; state?: string };

function MonthDay({ date, state }: MonthDayProps) {
  return date && <DayCell date={date.dateString} isOutsideMonth={state === 'disabled'} />;
}

type MonthHeaderProps = {
  /** The month that the calendar shows. */
  month: { toString: (format: string) => string };
  addMonth: (monthCount: number) => void;
};

/** Turns the grid before the paint. With `initialDate`, it would lag a frame behind the title. */
function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  const { selectedDate } = useGridState();
  const monthCount = countMonthsBetween(month.toString('yyyy-MM-dd'), selectedDate);
  useLayoutEffect(() => {
    if (monthCount !== 0) addMonth(monthCount);
  }, [addMonth, monthCount]);
  return <WeekdayNames height={WEEKDAY_ROW_HEIGHT} />;
}

type MonthGridProps = { initialMonth: Month; weekStart: WeekStart; height: number };

export function MonthGrid({ initialMonth, weekStart, height }: MonthGridProps) {
  // The library reads `current` once. A new value would only render the old month again.
  const [initialDate] = useState(`${initialMonth}-01`);
  return (
    <Calendar
      current={initialDate}
      firstDay={getFirstWeekday(weekStart)}
      customHeader={MonthHeader}
      dayComponent={MonthDay}
      theme={GRID_THEME}
      style={{ height: WEEKDAY_ROW_HEIGHT + height }}
    />
  );
}
