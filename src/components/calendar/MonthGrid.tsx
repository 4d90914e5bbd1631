import { createContext, use, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import {
  countMonthsBetween,
  getFirstWeekday,
  type LocalDate,
  type WeekStart,
} from '@domain/dates/localDate';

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

const MonthStartContext = createContext<LocalDate | null>(null);

/** What the library passes to a custom header. `month` is an XDate. */
type HeaderProps = {
  month: { toString: (format: string) => string };
  addMonth: (count: number) => void;
};

/** Turns the grid before the next paint, which a change of `initialDate` would do only after it. */
function MonthController({ month, addMonth }: HeaderProps) {
  const start = use(MonthStartContext);
  useLayoutEffect(() => {
    if (start) addMonth(countMonthsBetween(month.toString('yyyy-MM-dd'), start));
  }, [addMonth, month, start]);
  return null;
}

type MonthGridProps = {
  /** The first date of the month. */
  start: LocalDate;
  weekStart: WeekStart;
  height: number;
};

export function MonthGrid({ start, weekStart, height }: MonthGridProps) {
  const [initialStart] = useState(start);
  return (
    <MonthStartContext value={start}>
      <Calendar
        current={initialStart}
        firstDay={getFirstWeekday(weekStart)}
        customHeader={MonthController}
        dayComponent={MonthDay}
        theme={GRID_THEME}
        style={{ height }}
      />
    </MonthStartContext>
  );
}
