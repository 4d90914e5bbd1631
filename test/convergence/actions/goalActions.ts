import {
  selectContinuation,
  selectDistinctRoutines,
  selectMovableLogs,
} from '@/db/selectors/goalHistory';
import { selectRow, selectRows } from '@/db/selectors/rows';
import { addDays } from '@domain/dates/localDate';
import {
  listCheckableDates,
  listPostponableGoals,
  resumeAfterAbsence,
} from '@domain/followThrough/resume';
import { continueRoutine } from '@domain/goals/continueRoutine';
import { copyGoal, getNextCopyId } from '@domain/goals/copyGoal';
import { listRoutineMoves, moveRoutines } from '@domain/goals/routineMoves';
import { listStatusEffects, toReopenedGoal } from '@domain/goals/statusChange';
import { archiveVision } from '@domain/visions/archive';
import { addReview, removeReview } from '@domain/visions/reviews';

import {
  createDeleteAction,
  createLinkAction,
  createRenameAction,
  createTextAction,
} from './rowActions';

export const GOAL_ACTIONS = {
  addVision: ({ saveDraft, text }) => saveDraft('visions', { title: text }),
  describeVision: createTextAction('visions', 'description'),
  deleteVision: createDeleteAction('visions'),

  toggleReview: ({ state, today, now, withRow }) =>
    withRow('visions', ({ id }) => {
      const addition = addReview(id, today, now);
      return [selectRow(state, 'vision_reviews', addition.id) ? removeReview(id, today) : addition];
    }),

  archiveVision: ({ state, withRow }) =>
    withRow('visions', (vision) => {
      const goals = selectRows(state, 'goals').filter(({ vision_id }) => vision_id === vision.id);
      return archiveVision(vision, goals).mutations ?? [];
    }),

  addGoal: ({ saveDraft, text, today, withRow }) =>
    withRow('visions', ({ id }) => {
      const dates = { start_date: addDays(today, -7), deadline: addDays(today, 90) };
      return saveDraft('goals', { vision_id: id, title: text, ...dates });
    }),
  renameGoal: createRenameAction('goals'),
  moveGoal: createLinkAction('goals', 'vision_id', 'visions'),
  deleteGoal: createDeleteAction('goals'),

  postponeDeadline: ({ state, today, now, pickItem, saveDraft, withRow }) =>
    withRow('goals', (goal) => {
      const deadline = addDays(goal.deadline, pickItem([30, 60]));
      const moves = listRoutineMoves(
        selectMovableLogs(state, goal.id),
        { ...goal, deadline },
        today,
      );
      return [...saveDraft('goals', { deadline }, goal), ...moveRoutines(moves, now)];
    }),

  toggleGoalStatus: ({ today, now, saveDraft, withRow }) =>
    withRow('goals', (before) => {
      const achieved = { ...before, status: 'achieved', completed_at: now, completed_on: today };
      const after = before.status === 'active' ? achieved : toReopenedGoal(before);
      return [
        ...saveDraft('goals', after, before),
        ...listStatusEffects({ before, after, openTodos: [], todoAction: 'keep' }, now),
      ];
    }),

  goAgain: ({ state, now, withRow }) =>
    withRow('goals', (source) => {
      const id = getNextCopyId(source, selectRows(state, 'goals'));
      const copy = {
        ...toReopenedGoal(source),
        id,
        title: `Copy of ${source.id}`,
        created_at: now,
      };
      return copyGoal(source, selectDistinctRoutines(state, source.id), copy);
    }),

  continueRoutine: ({ state, today, now, saveDraft, withRoutineLog, withRow }) =>
    withRoutineLog((log) => {
      if (log.goal.status !== 'active' || selectContinuation(state, log.routine)) return [];
      const closingDate = addDays(today, -2);
      const completion = { status: 'achieved', completed_at: now, completed_on: closingDate };
      const closeAndContinue = (targetGoal) => [
        ...saveDraft('goals', completion, log.goal),
        ...continueRoutine({ log, closingDate, targetGoal }, now),
      ];
      return withRow('goals', closeAndContinue, ({ id }) => id !== log.goal.id);
    }),

  resumeAfterAbsence: ({ state, today, now, pickItem, withRoutineLog }) =>
    withRoutineLog((log) => {
      const absence = { start: addDays(today, -5), end: addDays(today, -1) };
      const resumption = {
        userId: state.sync.account.userId,
        absence,
        isBreak: pickItem([true, false]),
        checks: [{ log, dates: listCheckableDates(log, absence).slice(-2) }],
        todosToSpread: selectRows(state, 'todos').filter(({ done }) => !done),
        goalsToPostpone: listPostponableGoals([log.goal], absence, today).map((goal) => ({
          goal,
          logs: selectMovableLogs(state, goal.id),
        })),
      };
      return resumeAfterAbsence(resumption, today, now);
    }),

  addGoalEntry: ({ saveDraft, text, today, withRow }) =>
    withRow('goals', ({ id }) =>
      saveDraft('goal_entries', { goal_id: id, date: today, amount: 2, note: text }),
    ),
  noteGoalEntry: createTextAction('goal_entries', 'note'),
  deleteGoalEntry: createDeleteAction('goal_entries'),
};
