import { StyleSheet, View } from 'react-native';

import { ReminderDeliveryNotice } from '@/components/reminders/ReminderDeliveryNotice';
import { useDueDateShortcuts } from '@/hooks/todos/useDueDateShortcuts';
import { useToday } from '@/shared/clock';
import { ChoiceField } from '@/shared/components/fields/ChoiceField';
import { DateField } from '@/shared/components/fields/DateField';
import { TimeField } from '@/shared/components/fields/TimeField';
import type { ChipOption } from '@/shared/components/FilterChips';
import { spacing } from '@/theme/tokens';
import type { LocalTime } from '@domain/dates/localTime';
import { getSeriesDate, moveSeries, type TodoSchedule } from '@domain/todos/schedule';

import { ReminderField } from '../../events/ReminderField';
import { RepeatField } from '../../recurrence/RepeatField';

/** Below this width for each, the date and the time stack. */
const MIN_PICKER_WIDTH = 165;

const REPEAT_FROM_OPTIONS: ChipOption<TodoSchedule['repeat_from']>[] = [
  { value: 'due', label: 'The due date' },
  { value: 'completion', label: 'The day I complete it' },
];

type ScheduleFieldsProps = {
  schedule: TodoSchedule;
  onChange: (patch: Partial<TodoSchedule>) => void;
};

/** A time or a repeat needs a due date, so choosing either without one makes the to-do due today. */
export function ScheduleFields({ schedule, onChange }: ScheduleFieldsProps) {
  const today = useToday();
  const shortcuts = useDueDateShortcuts();
  const startDate = schedule.due_date ?? today;
  const isFromCompletion = schedule.rrule !== null && schedule.repeat_from === 'completion';

  function changeTime(time: LocalTime | null) {
    if (time === null) return onChange({ due_time: null, remind_min: null });
    const reminder = schedule.due_time === null ? 0 : schedule.remind_min;
    onChange({ due_date: startDate, due_time: time, remind_min: reminder });
  }

  return (
    <>
      <View style={styles.pickers}>
        <DateField
          isClearable
          label="Due date"
          shortcuts={shortcuts}
          value={schedule.due_date}
          onChange={(date) => onChange(moveSeries(schedule, date))}
          style={styles.date}
        />
        <TimeField
          isClearable
          label="Time"
          value={schedule.due_time}
          onChange={changeTime}
          style={styles.time}
        />
      </View>
      {schedule.due_time !== null && (
        <ReminderField
          value={schedule.remind_min}
          onChange={(minutes) => onChange({ remind_min: minutes })}
        />
      )}
      {schedule.remind_min !== null && <ReminderDeliveryNotice />}
      <RepeatField
        value={schedule.rrule}
        startDate={getSeriesDate(schedule) ?? today}
        hint={isFromCompletion ? 'The next date is set when you complete this one.' : undefined}
        onChange={(rrule) =>
          onChange(rrule ? { rrule, due_date: startDate } : { rrule, series_date: null })
        }
      />
      {schedule.rrule !== null && (
        <ChoiceField
          label="Repeat from"
          options={REPEAT_FROM_OPTIONS}
          value={schedule.repeat_from}
          onChange={(origin) => onChange({ repeat_from: origin })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  date: { flexGrow: 3, flexBasis: MIN_PICKER_WIDTH },
  time: { flexGrow: 1, flexBasis: MIN_PICKER_WIDTH },
});
