import Coffee from '@lucide/icons/icons/coffee';
import { useState } from 'react';

import { describeBreak } from '@/components/breaks/describeBreak';
import { useRecordForm } from '@/hooks/useRecordForm';
import { getNow, useToday } from '@/shared/clock';
import { AmountField } from '@/shared/components/fields/AmountField';
import { SwitchField } from '@/shared/components/fields/SwitchField';
import { TextField } from '@/shared/components/fields/TextField';
import { Notice } from '@/shared/components/Notice';
import { FormSheet } from '@/shared/components/sheet/FormSheet';
import { formatAmount, formatLongDate } from '@/shared/format';
import type { LocalDate } from '@domain/dates/localDate';
import { isSkip } from '@domain/routines/breaks';
import {
  editRoutineDay,
  getAmountPatch,
  getCheckPatch,
  getDayDraft,
} from '@domain/routines/dayDraft';
import { isRestDay } from '@domain/routines/expectation';
import { canCheckOn, listBreaksOn, type RoutineLog } from '@domain/routines/routineLog';
import { MAX_TEXT_LENGTH } from '@domain/text/text';

/** The form for the check, skip, amount and note of `date`. */
function useRoutineDayForm(log: RoutineLog, date: LocalDate) {
  const [before] = useState(() => getDayDraft(log, date));
  const initialValues = { ...before, routine_id: log.routine.id, date };

  return useRecordForm({
    table: 'routine_days',
    draftKey: `${log.routine.id} ${date}`,
    initialValues,
    buildMutations: ({ amount, note }, _mutation, values) =>
      editRoutineDay(log, date, { before, after: { ...values, amount, note } }, getNow()),
    getUndoMessage: () => 'Day saved',
  });
}

type RoutineDaySheetProps = {
  log: RoutineLog;
  date: LocalDate;
  focus?: 'amount' | 'note';
  onClose: () => void;
};

export function RoutineDaySheet({ log, date, focus, onClose }: RoutineDaySheetProps) {
  const today = useToday();
  const form = useRoutineDayForm(log, date);
  // The form holds a zero as no amount, but its text must stay so that "0.5" can be typed.
  const [isZeroTyped, setIsZeroTyped] = useState(false);
  const { amount, isChecked } = form.values;
  const { daily_amount: dailyAmount, unit } = log.routine;
  const storedAmount = log.dayRows.get(date)?.amount ?? null;
  const canCheck = canCheckOn(log, date, today);
  const enclosingBreak = listBreaksOn(log, date).find((row) => !isSkip(row));

  return (
    <FormSheet
      title={formatLongDate(date, today)}
      form={form}
      saveLabel="Save day"
      onClose={onClose}
    >
      {enclosingBreak && (
        <Notice icon={Coffee} message={`On a break · ${describeBreak(enclosingBreak, today)}`} />
      )}
      {canCheck && (
        <SwitchField
          label="Done"
          hint={log.routine.title}
          value={isChecked}
          onChange={(value) =>
            form.setFields(getCheckPatch(log.routine, amount ?? storedAmount, value))
          }
        />
      )}
      {!enclosingBreak && !isRestDay(log, date) && (
        <SwitchField
          label="Skip this day"
          hint="It will not count against your streak or progress."
          disabled={isChecked}
          value={form.values.isSkipped && !isChecked}
          onChange={(isSkipped) => form.setFields({ isSkipped })}
        />
      )}
      {canCheck && dailyAmount !== null && (
        <AmountField
          label="Amount"
          hint={`${formatAmount(dailyAmount, unit)} or more checks the day off.`}
          unit={unit}
          autoFocus={focus === 'amount'}
          selectTextOnFocus
          value={amount ?? (isZeroTyped ? 0 : null)}
          error={form.errors.amount}
          onChange={(value) => {
            setIsZeroTyped(value === 0);
            form.setFields(getAmountPatch(dailyAmount, value));
          }}
        />
      )}
      <TextField
        label="Note"
        placeholder="How did it go?"
        multiline
        autoFocus={focus === 'note'}
        maxLength={MAX_TEXT_LENGTH}
        {...form.getFieldProps('note')}
      />
    </FormSheet>
  );
}
