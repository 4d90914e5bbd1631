import Trash from '@lucide/icons/icons/trash';

import { useCommit } from '@/hooks/useCommit';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useToday } from '@/shared/clock';
import { AmountField } from '@/shared/components/fields/AmountField';
import { DateField } from '@/shared/components/fields/DateField';
import { TextField } from '@/shared/components/fields/TextField';
import { FormSheet } from '@/shared/components/sheet/FormSheet';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { formatAmount } from '@/shared/format';
import { addDays } from '@domain/dates/localDate';
import { validateEntry } from '@domain/goals/entries';
import { deleteRow } from '@domain/records/mutations';
import type { Goal, GoalEntry } from '@domain/records/types';
import { MAX_TEXT_LENGTH } from '@domain/text/text';

const AMOUNT_TEXTS = {
  total: { label: 'Amount', hint: 'It is added to your total. A minus sign takes it away.' },
  latest: { label: 'Reading', hint: 'Your latest reading is where the goal stands.' },
};

type EntrySheetProps = {
  goal: Goal;
  /** The entry to edit. Omit it to create one. */
  entry?: GoalEntry;
  onClose: () => void;
};

export function EntrySheet({ goal, entry, onClose }: EntrySheetProps) {
  const today = useToday();
  const commit = useCommit();
  const { label, hint } = AMOUNT_TEXTS[goal.measure];
  const form = useRecordForm({
    table: 'goal_entries',
    row: entry,
    draftKey: goal.id,
    initialValues: {
      goal_id: goal.id,
      date: entry?.date ?? today,
      amount: entry?.amount ?? null,
      note: entry?.note ?? '',
    },
    validate: (values) => validateEntry(goal, values, today),
    getUndoMessage: ({ amount }) =>
      entry ? 'Entry changed' : `Logged ${formatAmount(amount, goal.unit)}`,
  });

  function deleteEntry() {
    commit([deleteRow('goal_entries', form.rowId)], { undoMessage: 'Entry deleted' });
    onClose();
  }

  return (
    <FormSheet
      title={entry ? 'Edit entry' : 'Log progress'}
      form={form}
      saveLabel="Save entry"
      saveHaptic="success"
      onClose={onClose}
    >
      <Text variant="subtitle" tone="secondary">
        {goal.title}
      </Text>
      <AmountField
        label={goal.unit ? `${label} (${goal.unit})` : label}
        hint={hint}
        unit={goal.unit}
        isSigned
        autoFocus={!entry}
        selectTextOnFocus
        {...form.getFieldProps('amount')}
      />
      <DateField
        label="Date"
        maxDate={today}
        shortcuts={[
          { label: 'Today', value: today },
          { label: 'Yesterday', value: addDays(today, -1) },
        ]}
        {...form.getFieldProps('date')}
      />
      <TextField
        label="Note (optional)"
        isWrapping
        maxLength={MAX_TEXT_LENGTH}
        {...form.getFieldProps('note')}
      />
      {entry && (
        <TextButton label="Delete entry" icon={Trash} tone="danger" onPress={deleteEntry} />
      )}
    </FormSheet>
  );
}
