import { useLayoutEffect } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';

import { countMonthsBetween } from '@domain/calendar/pages';
import {
  getFirstWeekday,
  type LocalDate,
  type Month,
  type WeekStart,
} from '@domain/dates/localDate';

import { DayCell } from './DayCell';
import { WEEKDAY_ROW_HEIGHT } from './gridMetrics';
import { WeekdayNames } from './WeekdayNames';

/** Layout only. The library reads its theme once, so every color is drawn by the cells. */
const GRID_THEME = {
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': {
    container: {},
    monthView: { flex: 1 },
    week: { flex: 1, flexDirection: 'row' },
    dayContainer: { flex: 1 },
  },
};

type MonthDayProps = { date?: DateData; state?: string };

function MonthDay({ date, state }: MonthDayProps) {
  return date && <DayCell date={date.dateString} isOutsideMonth={state === 'disabled'} />;
}

type MonthHeaderProps = {
  /** The `current` prop of the calendar. */
  current: LocalDate;
  /** The month that the calendar shows. */
  month: { toString: (format: string) => string };
  addMonth: (monthCount: number) => void;
};

/** Turns the grid before the paint. With `initialDate`, it would lag a frame behind the title. */
function MonthHeader({ current, month, addMonth }: MonthHeaderProps) {
  const monthCount = countMonthsBetween(month.toString('yyyy-MM-dd'), current);
  useLayoutEffect(() => {
    if (monthCount !== 0) addMonth(monthCount);
  }, [addMonth, monthCount]);
  return <WeekdayNames />;
}

type MonthGridProps = { month: Month; weekStart: WeekStart; height: number };

export function MonthGrid({ month, weekStart, height }: MonthGridProps) {
  return (
    <Calendar
      current={`${month}-01`}
      firstDay={getFirstWeekday(weekStart)}
      customHeader={MonthHeader}
      dayComponent={MonthDay}
      theme={GRID_THEME}
      style={{ height: WEEKDAY_ROW_HEIGHT + height }}
    />
  );
}
