import { Calendar, type DateData } from 'react-native-calendars';

import { getFirstWeekday, type Month, type WeekStart } from '@domain/dates/localDate';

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

type MonthGridProps = { month: Month; weekStart: WeekStart; height: number };

export function MonthGrid({ month, weekStart, height }: MonthGridProps) {
  return (
    <Calendar
      initialDate={`${month}-01`}
      firstDay={getFirstWeekday(weekStart)}
      customHeader={WeekdayNames}
      dayComponent={MonthDay}
      theme={GRID_THEME}
      style={{ height: WEEKDAY_ROW_HEIGHT + height }}
    />
  );
}
