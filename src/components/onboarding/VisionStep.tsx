import { VisionColorField } from '@/components/visions/VisionColorField';
import { useRecordForm } from '@/hooks/useRecordForm';
import { VISION_SUGGESTIONS } from '@domain/onboarding/suggestions';
import type { Vision } from '@domain/records/types';
import { getVisionColor } from '@domain/visions/visionColor';

import { StepScreen } from './StepScreen';
import { SuggestedTitleField } from './SuggestedTitleField';

type VisionStepProps = {
  /** Set when the user returns to this step. */
  vision: Vision | undefined;
  onSaved: (vision: Vision) => void;
};

export function VisionStep({ vision, onSaved }: VisionStepProps) {
  const form = useRecordForm({
    table: 'visions',
    row: vision,
    initialValues: { title: vision?.title ?? '', color: getVisionColor(vision) },
  });

  return (
    <StepScreen
      stepNumber={1}
      stepName="Vision"
      question="What do you dream of?"
      explanation="A vision is the life you are heading for. You will see it every day."
      color={form.values.color}
      form={form}
      onSaved={onSaved}
    >
      <SuggestedTitleField
        label="Vision title"
        suggestions={VISION_SUGGESTIONS}
        onSelect={({ title, color }) => form.setFields({ title, color })}
        {...form.getFieldProps('title')}
      />
      <VisionColorField {...form.getFieldProps('color')} />
    </StepScreen>
  );
}
