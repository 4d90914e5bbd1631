import type { GoalForm } from '@/hooks/goals/useGoalForm';
import { TextField } from '@/shared/components/fields/TextField';
import { Notice } from '@/shared/components/Notice';
import { getExcerpt } from '@domain/diary/body';
import { MAX_TEXT_LENGTH } from '@domain/text/text';

type ClosingNoteFieldProps = { form: GoalForm; autoFocus?: boolean };

export function ClosingNoteField({ form, autoFocus }: ClosingNoteFieldProps) {
  const storedNote = form.initialGoal?.closing_note;
  const isNewOutcome = form.values.status !== form.initialGoal?.status;

  return (
    <>
      <TextField
        label={form.values.status === 'achieved' ? 'What made it work?' : 'What changed?'}
        placeholder="Optional: a few words for your future self"
        maxLength={MAX_TEXT_LENGTH}
        multiline
        autoFocus={autoFocus}
        {...form.getFieldProps('closing_note')}
      />
      {isNewOutcome && storedNote && !form.values.closing_note ? (
        <Notice
          message={`Saving replaces your earlier note: “${getExcerpt(storedNote)}”`}
          action={{
            label: 'Keep that note',
            onPress: () => form.setFields({ closing_note: storedNote }),
          }}
        />
      ) : null}
    </>
  );
}
