import { selectActiveGoals, selectEventColor } from '@/db/selectors/goals';
import { useAppSelector } from '@/hooks/store';
import type { RecordForm } from '@/hooks/useRecordForm';
import { formatTime } from '@/shared/format';
import { setGoal, setReminders, type EventFields } from '@domain/events/eventFields';
import { ALL_DAY_START } from '@domain/events/timing';

import { ReminderField } from './ReminderField';
import { GoalSelectField } from '../goals/GoalSelectField';
import { ReminderDeliveryNotice } from '../reminders/ReminderDeliveryNotice';
import { VisionColorField } from '../visions/VisionColorField';

type FieldsProps = { form: RecordForm<EventFields> };

/** The second reminder is offered once there is a first. */
export function ReminderFields({ form }: FieldsProps) {
  const { values } = form;
  const { all_day, remind_min, second_remind_min } = values;
  return (
    <>
      <ReminderField
        isAllDay={all_day}
        hint={all_day ? `Counted back from ${formatTime(ALL_DAY_START)}.` : undefined}
        {...form.getFieldProps('remind_min')}
        onChange={(minutes) => form.setFields(setReminders(values, minutes, second_remind_min))}
      />
      {(remind_min !== null || second_remind_min !== null) && (
        <>
          <ReminderField
            label="Second reminder"
            isAllDay={all_day}
            {...form.getFieldProps('second_remind_min')}
            onChange={(minutes) => form.setFields(setReminders(values, remind_min, minutes))}
          />
          <ReminderDeliveryNotice />
        </>
      )}
    </>
  );
}

/** Choosing the color that the event would have anyway stores none, so that it follows the goal. */
export function GoalAndColorFields({ form }: FieldsProps) {
  const { values } = form;
  const hasGoals = useAppSelector((state) => selectActiveGoals(state).length > 0);
  const color = useAppSelector((state) => selectEventColor(state, values));
  const defaultColor = useAppSelector((state) =>
    selectEventColor(state, { ...values, color: null }),
  );
  return (
    <>
      {(hasGoals || values.goal_id !== null) && (
        <GoalSelectField
          isOptional
          {...form.getFieldProps('goal_id')}
          onChange={(goalId) => form.setFields(setGoal(values, goalId))}
        />
      )}
      <VisionColorField
        value={color}
        onChange={(chosen) => form.setFields({ color: chosen === defaultColor ? null : chosen })}
      />
    </>
  );
}
