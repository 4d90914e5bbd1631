import Trash from '@lucide/icons/icons/trash';
import { router } from 'expo-router';

import { useDeleteGoal } from '@/hooks/goals/useDeleteGoal';
import { useGoalForm } from '@/hooks/goals/useGoalForm';
import { useToday } from '@/shared/clock';
import { EditorScreen } from '@/shared/components/EditorScreen';
import { ChoiceField } from '@/shared/components/fields/ChoiceField';
import { DateField } from '@/shared/components/fields/DateField';
import { TitleField } from '@/shared/components/fields/TitleField';
import { IconButton } from '@/shared/components/IconButton';
import { goBack } from '@/shared/navigation';
import { GOAL_STATUS_LABELS } from '@domain/goals/completedGoals';
import { describeTimeLeft } from '@domain/goals/deadline';
import { isNewlyAchieved } from '@domain/goals/statusChange';
import { GOAL_STATUSES } from '@domain/records/constants';
import type { Id } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';

import { TargetFields } from './amounts/TargetFields';
import { ClosingFields } from './ClosingFields';
import { listDeadlineShortcuts } from './deadlineShortcuts';
import { ReopenPreview } from './ReopenPreview';
import { Celebration } from '../completedGoals/Celebration';
import { VisionSelectField } from '../visions/VisionSelectField';

const STATUS_OPTIONS = GOAL_STATUSES.map((value) => ({ value, label: GOAL_STATUS_LABELS[value] }));

type GoalEditorProps = {
  /** Omit it to create a goal. */
  goal?: Goal;
  initialVisionId: Id | null;
};

export function GoalEditor({ goal, initialVisionId }: GoalEditorProps) {
  const today = useToday();
  const deleteGoal = useDeleteGoal();
  const form = useGoalForm(goal, { vision_id: initialVisionId });
  const { initialGoal, achievement } = form;
  const fallbackHref = goal ? (`/goals/${goal.id}` as const) : '/plan';
  const { status, deadline } = form.values;
  const deadlineHint =
    deadline < today
      ? 'This date has passed. Would a new one help?'
      : describeTimeLeft(deadline, today);

  function handleSaved(saved: Goal) {
    // A new goal's page is where its first routine is added.
    if (!initialGoal) router.replace(`/goals/${saved.id}`);
    else if (!isNewlyAchieved(initialGoal, saved)) goBack(fallbackHref);
  }

  async function handleDelete() {
    if (!goal || !(await deleteGoal(goal))) return;
    form.allowLeaving();
    router.dismissTo('/plan');
  }

  return (
    <EditorScreen
      title={goal ? 'Edit goal' : 'New goal'}
      form={form}
      saveLabel="Save goal"
      fallbackHref={fallbackHref}
      onSaved={handleSaved}
      trailing={
        goal && <IconButton icon={Trash} label="Delete goal" tone="danger" onPress={handleDelete} />
      }
    >
      <TitleField
        placeholder="What will you have done?"
        autoFocus={!goal}
        {...form.getFieldProps('title')}
      />
      <VisionSelectField {...form.getFieldProps('vision_id')} />
      <DateField label="Start date" {...form.getFieldProps('start_date')} />
      <DateField
        label="Deadline"
        hint={status === 'active' ? deadlineHint : undefined}
        shortcuts={listDeadlineShortcuts(today)}
        {...form.getFieldProps('deadline')}
      />
      <TargetFields
        savedGoal={initialGoal}
        value={form.values}
        errors={form.errors}
        onChange={form.setFields}
      />
      {initialGoal && (
        <>
          <ChoiceField
            label="Status"
            options={STATUS_OPTIONS}
            {...form.getFieldProps('status')}
            onChange={form.setStatus}
          />
          {status !== 'active' && <ClosingFields goal={initialGoal} outcome={status} form={form} />}
          {status === 'active' && initialGoal.status !== 'active' && (
            <ReopenPreview goal={initialGoal} />
          )}
        </>
      )}
      {achievement && (
        <Celebration achievement={achievement} onClose={() => goBack(fallbackHref)} />
      )}
    </EditorScreen>
  );
}
