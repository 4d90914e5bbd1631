import Trash from '@lucide/icons/icons/trash';

import { GoalSelectField } from '@/components/goals/GoalSelectField';
import { ReminderDeliveryNotice } from '@/components/reminders/ReminderDeliveryNotice';
import { selectRoutineLog } from '@/db/selectors/routines';
import { selectRow } from '@/db/selectors/rows';
import { useDeleteRoutine } from '@/hooks/routines/useDeleteRoutine';
import { useRoutineForm } from '@/hooks/routines/useRoutineForm';
import { useAppSelector } from '@/hooks/store';
import { useToday } from '@/shared/clock';
import { EditorScreen } from '@/shared/components/EditorScreen';
import { TimeField } from '@/shared/components/fields/TimeField';
import { TitleField } from '@/shared/components/fields/TitleField';
import { IconButton } from '@/shared/components/IconButton';
import { Notice } from '@/shared/components/Notice';
import { goBack } from '@/shared/navigation';
import { getLatestDate } from '@domain/dates/localDate';
import type { Goal, Routine } from '@domain/records/types';
import { sumDayAmounts } from '@domain/routines/dayAmounts';

import { AmountFields } from './AmountFields';
import { FrequencyFields } from './FrequencyFields';
import { RoutineDateFields } from './RoutineDateFields';

type RoutineEditorProps = {
  /** Omit it to create a routine. */
  routine?: Routine;
  defaultGoal?: Goal;
};

export function RoutineEditor({ routine, defaultGoal }: RoutineEditorProps) {
  const today = useToday();
  const deleteRoutine = useDeleteRoutine();
  const form = useRoutineForm(
    routine,
    defaultGoal && {
      goal_id: defaultGoal.id,
      start_date: getLatestDate(today, defaultGoal.start_date),
    },
  );
  const goal = useAppSelector((state) => selectRow(state, 'goals', form.values.goal_id));
  const log = useAppSelector((state) => routine && selectRoutineLog(state, routine.id));

  async function handleDelete() {
    if (!routine || !(await deleteRoutine(routine))) return;
    form.allowLeaving();
    goBack('/routines');
  }

  return (
    <EditorScreen
      title={routine ? 'Edit routine' : 'New routine'}
      form={form}
      saveLabel="Save routine"
      fallbackHref="/routines"
      trailing={
        routine && (
          <IconButton icon={Trash} label="Delete routine" tone="danger" onPress={handleDelete} />
        )
      }
    >
      {goal && goal.status !== 'active' && (
        <Notice
          message={
            log?.isContinued
              ? 'This routine was carried on under another goal. Changes here apply only to its days before that.'
              : 'This routine ended when its goal was completed. Reopen the goal to carry on.'
          }
        />
      )}
      <TitleField
        placeholder="What will you do?"
        autoFocus={!routine}
        {...form.getFieldProps('title')}
      />
      <GoalSelectField {...form.getFieldProps('goal_id')} />
      <FrequencyFields value={form.values} errors={form.errors} onChange={form.setFields} />
      <RoutineDateFields
        value={form.values}
        errors={form.errors}
        deadline={goal?.deadline}
        onChange={form.setFields}
      />
      <TimeField
        label="Reminder"
        placeholder="No reminder"
        hint="Only on days when it is due and not yet done."
        isClearable
        {...form.getFieldProps('reminder_time')}
      />
      {form.values.reminder_time !== null && <ReminderDeliveryNotice />}
      <AmountFields
        goal={goal}
        value={form.values}
        errors={form.errors}
        logged={log && sumDayAmounts(log) > 0 ? routine : undefined}
        onChange={form.setFields}
      />
    </EditorScreen>
  );
}
