import { listDeadlineShortcuts } from '@/components/goals/deadlineShortcuts';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useToday } from '@/shared/clock';
import { DateField } from '@/shared/components/fields/DateField';
import { formatAmount } from '@/shared/format';
import {
  findDefaultGoal,
  getGoalValues,
  listGoalSuggestions,
} from '@domain/onboarding/suggestions';
import { getGoalTarget } from '@domain/progress/amountProgress';
import type { Goal, Vision } from '@domain/records/types';
import { getVisionColor } from '@domain/visions/visionColor';

import { StepScreen } from './StepScreen';
import { SuggestedTitleField } from './SuggestedTitleField';

type GoalStepProps = {
  vision: Vision;
  /** Set when the user returns to this step. */
  goal: Goal | undefined;
  onSaved: (goal: Goal) => void;
  onBack: () => void;
};

export function GoalStep({ vision, goal, onSaved, onBack }: GoalStepProps) {
  const today = useToday();
  const initialGoal = goal ?? getGoalValues(findDefaultGoal(vision.title), today);
  const form = useRecordForm({
    table: 'goals',
    row: goal,
    initialValues: {
      vision_id: vision.id,
      title: initialGoal.title,
      start_date: today,
      deadline: initialGoal.deadline,
      ...getGoalTarget(initialGoal),
    },
  });
  const { target_amount, unit } = form.values;

  return (
    <StepScreen
      stepNumber={2}
      stepName="Goal"
      question="What would bring it closer?"
      explanation={`One concrete goal, with a date, for “${vision.title}”.`}
      color={getVisionColor(vision)}
      form={form}
      onSaved={onSaved}
      onBack={onBack}
    >
      <SuggestedTitleField
        label="Goal title"
        suggestions={listGoalSuggestions(vision.title)}
        onSelect={(suggestion) => form.setFields(getGoalValues(suggestion, today))}
        hint={
          target_amount === null
            ? undefined
            : `You’ll log your way to ${formatAmount(target_amount, unit)}.`
        }
        {...form.getFieldProps('title')}
        // A suggestion's target does not apply to a typed title.
        onChange={(title) => form.setFields({ title, ...getGoalTarget() })}
      />
      <DateField
        label="Deadline"
        shortcuts={listDeadlineShortcuts(today)}
        {...form.getFieldProps('deadline')}
      />
    </StepScreen>
  );
}
