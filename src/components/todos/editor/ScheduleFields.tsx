import Eye from '@lucide/icons/icons/eye';
import Hourglass from '@lucide/icons/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import { ReminderDeliveryNotice } from '@/components/reminders/ReminderDeliveryNotice';
import { useConfirmDateRemoval } from '@/hooks/todos/useConfirmDateRemoval';
import { useDueDateShortcuts } from '@/hooks/todos/useDueDateShortcuts';
import { useToday } from '@/shared/clock';
import { ChoiceField } from '@/shared/components/fields/ChoiceField';
import { DateField } from '@/shared/components/fields/DateField';
import { TimeField } from '@/shared/components/fields/TimeField';
import type { ChipOption } from '@/shared/components/FilterChips';
import { formatDuration } from '@/shared/format';
import { useColumnStyle } from '@/shared/useColumnStyle';
import { spacing } from '@/theme/tokens';
import { getLatestDate, type LocalDate } from '@domain/dates/localDate';
import type { LocalTime } from '@domain/dates/localTime';
import { MAX_DURATION_MINUTES, MAX_LEAD_DAYS } from '@domain/records/constants';
import type { Todo } from '@domain/records/types';
import { formatCount } from '@domain/text/text';
import {
  changeRepeat,
  getSeriesDate,
  listNextDueDates,
  moveSeries,
  type TodoSchedule,
} from '@domain/todos/schedule';

import { PresetNumberField } from './PresetNumberField';
import { ReminderField } from '../../events/ReminderField';
import { RepeatField } from '../../recurrence/RepeatField';
import { BusyDayCell } from '../sheets/BusyDayCell';

/** Below this width for each, a pair of fields stacks. */
const MIN_PICKER_WIDTH = 165;

const DURATION_PRESETS = [15, 30, 45, 60, 90, 120] as const;
const LEAD_DAY_PRESETS = [1, 2, 3, 5, 7, 14] as const;

const REPEAT_FROM_OPTIONS: ChipOption<TodoSchedule['repeat_from']>[] = [
  { value: 'due', label: 'The due date' },
  { value: 'completion', label: 'The day I complete it' },
];

type ScheduleValues = TodoSchedule & Pick<Todo, 'duration_min' | 'lead_days'>;

type ScheduleFieldsProps = {
  schedule: ScheduleValues;
  onChange: (patch: Partial<ScheduleValues>) => void;
};

/** A time needs a due date, so choosing one without it makes the to-do due today. */
export function DueFields({ schedule, onChange }: ScheduleFieldsProps) {
  const columnStyle = useColumnStyle(MIN_PICKER_WIDTH);
  const today = useToday();
  const shortcuts = useDueDateShortcuts();
  const confirmDateRemoval = useConfirmDateRemoval();
  const startDate = schedule.due_date ?? today;

  async function changeDate(date: LocalDate | null) {
    if (date !== null || (await confirmDateRemoval([schedule])))
      onChange(moveSeries(schedule, date));
  }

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
          DayCell={BusyDayCell}
          onChange={changeDate}
          style={[columnStyle, styles.widePicker]}
        />
        <TimeField
          isClearable
          label="Time"
          value={schedule.due_time}
          onChange={changeTime}
          style={columnStyle}
        />
      </View>
      {schedule.due_time !== null && (
        <ReminderField
          value={schedule.remind_min}
          onChange={(minutes) => onChange({ remind_min: minutes })}
        />
      )}
      {schedule.remind_min !== null && <ReminderDeliveryNotice />}
    </>
  );
}

type PlanningFieldsProps = ScheduleFieldsProps & { doneDate?: LocalDate | null };

/** Length, lead time and repeat. Choosing a repeat without a due date makes the to-do due today. */
export function PlanningFields({ schedule, doneDate, onChange }: PlanningFieldsProps) {
  const columnStyle = useColumnStyle(MIN_PICKER_WIDTH);
  const today = useToday();
  const startDate = schedule.due_date ?? today;
  const completedOn = doneDate ?? getLatestDate(today, startDate);
  const awaitsCompletion =
    !doneDate && schedule.rrule !== null && schedule.repeat_from === 'completion';

  return (
    <>
      <View style={styles.pickers}>
        <PresetNumberField
          label="Length"
          icon={Hourglass}
          placeholder="Not set"
          presets={DURATION_PRESETS}
          unitLabel="Minutes"
          max={MAX_DURATION_MINUTES}
          formatValue={formatDuration}
          value={schedule.duration_min}
          onChange={(minutes) => onChange({ duration_min: minutes })}
          style={columnStyle}
        />
        {schedule.due_date !== null && (
          <PresetNumberField
            label="Show it early"
            icon={Eye}
            placeholder="No"
            presets={LEAD_DAY_PRESETS}
            unitLabel="Days before it is due"
            max={MAX_LEAD_DAYS}
            formatValue={(dayCount) => `${formatCount(dayCount, 'day')} before`}
            value={schedule.lead_days}
            onChange={(dayCount) => onChange({ lead_days: dayCount })}
            style={[columnStyle, styles.widePicker]}
          />
        )}
      </View>
      <RepeatField
        value={schedule.rrule}
        startDate={getSeriesDate(schedule) ?? today}
        listNextDates={(rrule, _start, limit) =>
          listNextDueDates({ ...schedule, rrule, due_date: startDate }, completedOn, limit)
        }
        hint={awaitsCompletion ? 'The next date is set when you complete this one.' : undefined}
        onChange={(rrule) => onChange(changeRepeat(schedule, rrule, today))}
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
  widePicker: { flexGrow: 3 },
});
