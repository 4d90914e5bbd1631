import { shallowEqual } from 'react-redux';

import { selectDayContents } from '@/db/selectors/calendar';
import type { RootState } from '@/db/store';
import { useLoadDeviceEvents } from '@/hooks/deviceCalendars/useLoadDeviceEvents';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import type { DayCellProps } from '@/shared/components/pickers/DayPicker';
import { PickerCell } from '@/shared/components/pickers/PickerCell';
import type { Tone } from '@/theme/theme';
import { getDayOfMonth, type LocalDate } from '@domain/dates/localDate';
import { formatCount } from '@domain/text/text';

const MAX_DOT_COUNT = 4;

function selectItemCounts(state: RootState, date: LocalDate, today: LocalDate) {
  if (date < today) return { eventCount: 0, todoCount: 0 };
  const day = selectDayContents(state, date, today);
  return {
    eventCount: day.occurrences.length + day.deviceOccurrences.length,
    todoCount: day.todos.filter((todo) => !todo.done).length + day.laterRounds.length,
  };
}

/** Reads the device's calendars for the month of `date`. Only one cell of a month renders it. */
function MonthEventLoader({ date }: { date: LocalDate }) {
  useLoadDeviceEvents(date, date);
  return null;
}

/** A day of the date picker, with a dot for each of its events and open to-dos. */
export function BusyDayCell({ date, label, ...cellProps }: DayCellProps) {
  const today = useToday();
  const { eventCount, todoCount } = useAppSelector(
    (state) => selectItemCounts(state, date, today),
    shallowEqual,
  );
  const dotTones = Array.from(
    { length: Math.min(eventCount + todoCount, MAX_DOT_COUNT) },
    (_, index): Tone => (index < eventCount ? 'event' : 'todo'),
  );
  const labelParts = [
    label,
    eventCount > 0 && formatCount(eventCount, 'event'),
    todoCount > 0 && formatCount(todoCount, 'to-do'),
  ];
  return (
    <>
      {getDayOfMonth(date) === 1 && <MonthEventLoader date={date} />}
      <PickerCell
        label={labelParts.filter(Boolean).join(', ')}
        dotTones={dotTones}
        {...cellProps}
      />
    </>
  );
}
