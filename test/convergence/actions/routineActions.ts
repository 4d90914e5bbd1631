import { selectRoutineEntries } from '@/db/selectors/routines';
import { canPlanOn, isPlannedOn, moveSession } from '@domain/calendar/sessions';
import { addDays } from '@domain/dates/localDate';
import { endBreak, listSkips, skipDay, startBreak, unskipDay } from '@domain/routines/breaks';
import { addAmountStep, addCheck, removeAmountStep, removeCheck } from '@domain/routines/checks';
import { editRoutineDay, getAmountPatch, getDayDraft } from '@domain/routines/dayDraft';
import { getImmediateEndDate } from '@domain/routines/endRoutine';
import { changeFrequency } from '@domain/routines/frequencyChange';
import { canCheckOn, isCheckedOn } from '@domain/routines/routineLog';
import { reorderRoutine } from '@domain/routines/routineOrder';

import { createDeleteAction, createLinkAction, createRenameAction } from './rowActions';

const FREQUENCIES = [
  { freq_type: 'weekly_n', freq_count: 2, weekdays: null },
  { freq_type: 'daily', freq_count: null, weekdays: null },
  { freq_type: 'weekdays', freq_count: null, weekdays: [1, 5] },
];

/** An action that saves the sheet of one routine day with the fields that `getPatch` returns. */
function createDayAction(getPatch) {
  return (context) =>
    context.withRoutineLog((log, date) => {
      if (!canCheckOn(log, date, context.today)) return [];
      const before = getDayDraft(log, date);
      const after = { ...before, ...getPatch(before, log.routine, context) };
      return editRoutineDay(log, date, { before, after }, context.now);
    });
}

export const ROUTINE_ACTIONS = {
  addRoutine: ({ pickItem, saveDraft, text, withRow }) =>
    withRow('goals', ({ id, start_date }) =>
      saveDraft('routines', { goal_id: id, title: text, start_date, ...pickItem(FREQUENCIES) }),
    ),
  renameRoutine: createRenameAction('routines'),
  moveRoutine: createLinkAction('routines', 'goal_id', 'goals'),
  deleteRoutine: createDeleteAction('routines'),

  changeFrequency: ({ today, pickItem, withRow }) =>
    withRow('routines', (routine) =>
      changeFrequency(routine, pickItem(FREQUENCIES), pickItem(['fromNow', 'history']), today),
    ),

  endRoutine: ({ today, saveDraft, withRoutineLog }) =>
    withRoutineLog((log) =>
      saveDraft('routines', { end_date: getImmediateEndDate(log, today) }, log.routine),
    ),

  reorderRoutine({ state, pickItem }) {
    const routines = selectRoutineEntries(state).map(({ routine }) => routine);
    return reorderRoutine(routines, pickItem([...routines.keys()]), 0);
  },

  toggleCheck: ({ today, now, withRoutineLog }) =>
    withRoutineLog((log, date) =>
      isCheckedOn(log, date) ? removeCheck(log, date) : addCheck(log, date, today, now),
    ),

  addAmountStep: ({ today, now, createId, withRoutineLog }) =>
    withRoutineLog((log, date) => addAmountStep(log, { date, stepId: createId() }, today, now)),

  removeAmountStep: ({ now, withRoutineLog }) =>
    withRoutineLog((log, date) => removeAmountStep(log, date, now)),

  typeAmount: createDayAction((_draft, { daily_amount }, { pickItem }) =>
    daily_amount === null ? {} : getAmountPatch(daily_amount, pickItem([1, 5, 0])),
  ),

  noteDay: createDayAction(({ note }, _routine, { editLines }) => ({ note: editLines(note) })),

  togglePlannedDay: ({ today, now, withRoutineLog }) =>
    withRoutineLog((log) => {
      if (isPlannedOn(log, today)) return moveSession(log, today, null, now);
      return canPlanOn(log, today, today) ? moveSession(log, null, today, now) : [];
    }),

  toggleSkip: ({ now, withRoutineLog }) =>
    withRoutineLog((log, date) =>
      listSkips(log, date).length > 0 ? unskipDay(log, date) : skipDay(log, date, now),
    ),

  startBreak({ today, now, text, createId, pickItem, pickRow }) {
    const routine_id = pickItem([pickRow('routines')?.id, null]);
    return startBreak(
      { id: createId(), routine_id, start_date: addDays(today, -1), reason: text },
      now,
    );
  },

  endBreak: ({ today, withRow }) => withRow('breaks', (row) => endBreak(row, today)),
};
