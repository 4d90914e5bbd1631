import { FrequencyFields } from '@/components/routines/FrequencyFields';
import { useRoutineForm } from '@/hooks/routines/useRoutineForm';
import { formatAmount } from '@/shared/format';
import { findDefaultRoutine, listRoutineSuggestions } from '@domain/onboarding/suggestions';
import type { Goal, Vision } from '@domain/records/types';
import { getVisionColor } from '@domain/visions/visionColor';

import { StepScreen } from './StepScreen';
import { SuggestedTitleField } from './SuggestedTitleField';

type RoutineStepProps = { vision: Vision; goal: Goal; onSaved: () => void; onBack: () => void };

export function RoutineStep({ vision, goal, onSaved, onBack }: RoutineStepProps) {
  const form = useRoutineForm(undefined, { goal_id: goal.id, ...findDefaultRoutine(goal.title) });
  const { daily_amount, unit } = form.values;

  return (
    <StepScreen
      stepNumber={3}
      stepName="Routine"
      question="What will you keep doing?"
      explanation={`A small step to repeat on the way to “${goal.title}”.`}
      color={getVisionColor(vision)}
      form={form}
      onSaved={onSaved}
      onBack={onBack}
    >
      <SuggestedTitleField
        label="Routine title"
        suggestions={listRoutineSuggestions(goal.title)}
        onSelect={form.setFields}
        hint={
          daily_amount === null
            ? undefined
            : `A check-off counts as ${formatAmount(daily_amount, unit)}.`
        }
        {...form.getFieldProps('title')}
        // A suggestion's amount does not apply to a typed title.
        onChange={(title) => form.setFields({ title, daily_amount: null, unit: null })}
      />
      <FrequencyFields value={form.values} errors={form.errors} onChange={form.setFields} />
    </StepScreen>
  );
}
