import Trash from '@lucide/icons/icons/trash';

import { selectBreakMoves } from '@/db/selectors/goalHistory';
import { useAppStore } from '@/hooks/store';
import { useCommit } from '@/hooks/useCommit';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useRetainedRow } from '@/hooks/useRetainedRow';
import { useToday } from '@/shared/clock';
import { ChoiceField } from '@/shared/components/fields/ChoiceField';
import { DateField } from '@/shared/components/fields/DateField';
import { TextField } from '@/shared/components/fields/TextField';
import { FormSheet } from '@/shared/components/sheet/FormSheet';
import { Text } from '@/shared/components/Text';
import { TextButton } from '@/shared/components/TextButton';
import { addDays } from '@domain/dates/localDate';
import type { Id } from '@domain/records/ids';
import { deleteRow } from '@domain/records/mutations';
import type { Break } from '@domain/records/types';
import { MAX_TITLE_LENGTH } from '@domain/text/text';

const LENGTH_SHORTCUTS = [
  { label: 'One day', dayCount: 1 },
  { label: '3 days', dayCount: 3 },
  { label: 'A week', dayCount: 7 },
  { label: '2 weeks', dayCount: 14 },
];

type BreakValues = Pick<Break, 'routine_id' | 'start_date' | 'end_date' | 'reason'>;

type BreakSheetProps = {
  /** The break to edit. Omit it to create one. */
  row?: Break;
  /** The routine of a new break. Omit it for a break from every routine. */
  routineId?: Id;
  onClose: () => void;
};

export function BreakSheet({ row, routineId, onClose }: BreakSheetProps) {
  const today = useToday();
  const store = useAppStore();
  const commit = useCommit();
  const routine = useRetainedRow('routines', row?.routine_id ?? routineId);
  const initialValues: BreakValues = row ?? {
    routine_id: routineId ?? null,
    start_date: today,
    end_date: null,
    reason: null,
  };
  const form = useRecordForm({
    table: 'breaks',
    row,
    draftKey: routineId,
    initialValues,
    buildMutations: (saved, mutation) => [mutation, ...selectBreakMoves(store.getState(), saved)],
    getUndoMessage: () => 'Break saved',
  });

  function removeBreak() {
    commit([deleteRow('breaks', form.rowId)], { undoMessage: 'Break removed' });
    onClose();
  }

  return (
    <FormSheet
      title={row ? 'Edit break' : 'Take a break'}
      form={form}
      saveLabel="Save break"
      onClose={onClose}
    >
      <Text variant="subtitle" tone="secondary">
        {form.values.routine_id === null
          ? 'No routine is due on these days. Your streaks and progress wait for you.'
          : 'It is not due on these days. Your streak and progress wait for you.'}
      </Text>
      {routine && (
        <ChoiceField
          label="A break from"
          options={[
            { value: routine.id, label: routine.title },
            { value: null, label: 'All routines' },
          ]}
          {...form.getFieldProps('routine_id')}
        />
      )}
      <DateField label="First day" {...form.getFieldProps('start_date')} />
      <DateField
        label="Last day"
        placeholder="Until I end it"
        isClearable
        shortcuts={LENGTH_SHORTCUTS.map(({ label, dayCount }) => ({
          label,
          value: addDays(form.values.start_date, dayCount - 1),
        }))}
        {...form.getFieldProps('end_date')}
      />
      <TextField
        label="Reason (optional)"
        placeholder="Flu, a holiday, a busy week"
        maxLength={MAX_TITLE_LENGTH}
        {...form.getFieldProps('reason')}
      />
      {row && <TextButton label="Remove break" icon={Trash} tone="danger" onPress={removeBreak} />}
    </FormSheet>
  );
}
