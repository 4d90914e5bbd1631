import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { getFirstWeekday, type LocalDate, type WeekStart } from '@domain/dates/localDate';

import { DayCell } from './DayCell';

/** Layout only. The library reads its theme once, so every color is drawn by the cells. */
const GRID_THEME = {
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': StyleSheet.create({
    container: {},
    monthView: { flex: 1 },
    week: { flex: 1, flexDirection: 'row' },
    dayContainer: { flex: 1 },
  }),
};

type MonthDayProps = { date?: DateData; state?: string };

function MonthDay({ date, state }: MonthDayProps) {
  return date && <DayCell date={date.dateString} isOutsideMonth={state === 'disabled'} />;
}

function EmptyHeader() {
  return null;
}

type MonthGridProps = {
  /** The first date of the month. The library reads it on mount only. */
  start: LocalDate;
  weekStart: WeekStart;
  height: number;
};

export function MonthGrid({ start, weekStart, height }: MonthGridProps) {
  return (
    <Calendar
      current={start}
      firstDay={getFirstWeekday(weekStart)}
      customHeader={EmptyHeader}
      dayComponent={MonthDay}
      theme={GRID_THEME}
      style={{ height }}
    />
  );
}
