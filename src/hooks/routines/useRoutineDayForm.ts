import { useState } from 'react';

import { useRecordForm } from '@/hooks/useRecordForm';
import { getNow } from '@/shared/clock';
import type { LocalDate } from '@domain/dates/localDate';
import { editRoutineDay, getDayDraft } from '@domain/routines/dayDraft';
import type { RoutineLog } from '@domain/routines/routineLog';

/** The form for the check, skip, amount and note of `date`. */
export function useRoutineDayForm(log: RoutineLog, date: LocalDate) {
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
