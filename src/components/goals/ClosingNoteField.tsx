import type { GoalForm } from '@/hooks/goals/useGoalForm';
import { TextField } from '@/shared/components/fields/TextField';
import { MAX_TEXT_LENGTH } from '@domain/text/text';

type ClosingNoteFieldProps = { form: GoalForm; autoFocus?: boolean };

export function ClosingNoteField({ form, autoFocus }: ClosingNoteFieldProps) {
  return (
    <TextField
      label={form.values.status === 'achieved' ? 'What made it work?' : 'What changed?'}
      placeholder="Optional: a few words for your future self"
      maxLength={MAX_TEXT_LENGTH}
      multiline
      autoFocus={autoFocus}
      {...form.getFieldProps('closing_note')}
    />
  );
}
