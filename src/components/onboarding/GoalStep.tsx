import { listDeadlineShortcuts } from '@/components/goals/deadlineShortcuts';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useToday } from '@/shared/clock';
import { DateField } from '@/shared/components/fields/DateField';
import {
  findDefaultGoal,
  getGoalValues,
  listGoalSuggestions,
} from '@domain/onboarding/suggestions';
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
  const { title, deadline } = goal ?? getGoalValues(findDefaultGoal(vision.title), today);
  const form = useRecordForm({
    table: 'goals',
    row: goal,
    initialValues: { vision_id: vision.id, title, start_date: today, deadline },
  });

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
        {...form.getFieldProps('title')}
      />
      <DateField
        label="Deadline"
        shortcuts={listDeadlineShortcuts(today)}
        {...form.getFieldProps('deadline')}
      />
    </StepScreen>
  );
}
