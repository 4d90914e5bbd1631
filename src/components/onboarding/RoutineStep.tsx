import { FrequencyFields } from '@/components/routines/FrequencyFields';
import { useRoutineForm } from '@/hooks/routines/useRoutineForm';
import { findDefaultRoutine, listRoutineSuggestions } from '@domain/onboarding/suggestions';
import type { Goal, Vision } from '@domain/records/types';
import { getVisionColor } from '@domain/visions/visionColor';

import { StepScreen } from './StepScreen';
import { SuggestedTitleField } from './SuggestedTitleField';

type RoutineStepProps = { vision: Vision; goal: Goal; onSaved: () => void; onBack: () => void };

export function RoutineStep({ vision, goal, onSaved, onBack }: RoutineStepProps) {
  const form = useRoutineForm(undefined, { goal_id: goal.id, ...findDefaultRoutine(goal.title) });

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
        {...form.getFieldProps('title')}
      />
      <FrequencyFields value={form.values} errors={form.errors} onChange={form.setFields} />
    </StepScreen>
  );
}
