import { useGoalForm } from '@/hooks/goals/useGoalForm';
import { FormSheet } from '@/shared/components/sheet/FormSheet';
import type { Goal } from '@domain/records/types';

import { ClosingNoteField } from './ClosingNoteField';

type ClosingNoteSheetProps = { goal: Goal; onClose: () => void };

export function ClosingNoteSheet({ goal, onClose }: ClosingNoteSheetProps) {
  const form = useGoalForm(goal);
  return (
    <FormSheet title="Closing note" form={form} saveLabel="Save note" onClose={onClose}>
      <ClosingNoteField form={form} autoFocus />
    </FormSheet>
  );
}
