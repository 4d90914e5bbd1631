import { useState } from 'react';

import { selectContinuation } from '@/db/selectors/goalHistory';
import { selectActiveGoals } from '@/db/selectors/goals';
import { selectGoalLogs } from '@/db/selectors/routines';
import { selectRow, selectRows } from '@/db/selectors/rows';
import { selectOpenGoalTodos } from '@/db/selectors/todos';
import { getNow, useToday } from '@/shared/clock';
import type { LocalDate } from '@domain/dates/localDate';
import { isCompleted, type CompletedGoal } from '@domain/goals/completedGoals';
import { backdateContinuation, continueRoutine } from '@domain/goals/continueRoutine';
import { getDefaultDeadline } from '@domain/goals/deadline';
import { updateStarPosition } from '@domain/goals/starPositions';
import {
  getDefaultNote,
  isNewlyAchieved,
  listStatusEffects,
  validateStartDate,
  type OpenTodoAction,
} from '@domain/goals/statusChange';
import { getGoalTarget, type GoalTarget } from '@domain/progress/amountProgress';
import type { GoalStatus } from '@domain/records/constants';
import type { Id } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';
import { getOrderedCreationInstant } from '@domain/routines/routineOrder';

import { useOfferRoutineMoves } from './useOfferRoutineMoves';
import { useAppSelector, useAppStore } from '../store';
import { useRecordForm } from '../useRecordForm';

type GoalValues = Pick<Goal, 'title' | 'start_date' | 'deadline' | 'status' | 'closing_note'> &
  GoalTarget & {
    vision_id: Id | null;
    /** The schema discards it while `status` is active. */
    completed_on: LocalDate;
  };

export type GoalForm = ReturnType<typeof useGoalForm>;

/** A save that made `goal` achieved. */
export type Achievement = { goal: CompletedGoal; undo: () => void };

/** An achievement has no toast, because its celebration offers Undo. */
const STATUS_CHANGE_MESSAGES: Partial<Record<GoalStatus, string>> = {
  active: 'Goal reopened',
  abandoned: 'Goal set aside',
};

/** The form of the goal editor and the sheets that close or reopen a goal. */
export function useGoalForm(goal: Goal | undefined, overrides?: Partial<GoalValues>) {
  const store = useAppStore();
  const today = useToday();
  const offerRoutineMoves = useOfferRoutineMoves();
  const [initialGoal] = useState(goal);
  const [todoAction, setTodoAction] = useState<OpenTodoAction>('keep');
  const [chosenGoalIds, setChosenGoalIds] = useState<Record<Id, Id | null>>({});
  const activeGoals = useAppSelector(selectActiveGoals);
  /** By routine id, the goal under which it continues. A pull can close or delete a chosen goal. */
  const continuationGoalIds = Object.fromEntries(
    Object.entries(chosenGoalIds).filter(([, goalId]) =>
      activeGoals.some(({ id }) => id === goalId),
    ),
  );
  const [achievement, setAchievement] = useState<Achievement | null>(null);

  function listContinuationMutations({ id, completed_on: closingDate }: CompletedGoal) {
    const state = store.getState();
    return selectGoalLogs(state, id).flatMap((log, index) => {
      const now = getOrderedCreationInstant(getNow(), index);
      const continuation = selectContinuation(state, log.routine);
      if (continuation) return backdateContinuation(log, continuation, closingDate, now);
      const targetGoal = selectRow(state, 'goals', continuationGoalIds[log.routine.id]);
      return targetGoal ? continueRoutine({ log, closingDate, targetGoal }, now) : [];
    });
  }

  const form = useRecordForm<'goals', GoalValues>({
    table: 'goals',
    row: goal,
    initialValues: {
      vision_id: goal?.vision_id ?? null,
      title: goal?.title ?? '',
      start_date: goal?.start_date ?? today,
      deadline: goal?.deadline ?? getDefaultDeadline(today),
      status: goal?.status ?? 'active',
      completed_on: goal?.completed_on ?? today,
      closing_note: goal?.closing_note ?? '',
      ...getGoalTarget(goal),
      ...overrides,
    },
    validate: (values) => (initialGoal ? validateStartDate(initialGoal, values) : {}),
    buildMutations: async (after, mutation) => {
      if (!initialGoal) return [mutation];
      const hasNewDates =
        after.start_date !== initialGoal.start_date || after.deadline !== initialGoal.deadline;
      const routineMutations =
        hasNewDates && after.status === 'active' ? await offerRoutineMoves(after.id, after) : [];
      if (routineMutations === null) return null;

      const openTodos = selectOpenGoalTodos(store.getState(), after.id);
      const goals = selectRows(store.getState(), 'goals');
      return [
        mutation,
        ...routineMutations,
        ...listStatusEffects({ before: initialGoal, after, openTodos, todoAction }, getNow()),
        ...(isCompleted(after) ? listContinuationMutations(after) : []),
        ...updateStarPosition(initialGoal, after, goals),
      ];
    },
    getUndoMessage: ({ status }) =>
      initialGoal && status !== initialGoal.status ? STATUS_CHANGE_MESSAGES[status] : undefined,
    onCommitted: (saved, undo) => {
      if (initialGoal && isNewlyAchieved(initialGoal, saved)) setAchievement({ goal: saved, undo });
    },
  });

  function setStatus(status: GoalStatus) {
    const storedNote = initialGoal?.closing_note ?? '';
    const { closing_note: note } = form.values;
    const isNoteEdited = note !== '' && note !== storedNote;
    const defaultNote = initialGoal ? getDefaultNote(initialGoal, status) : '';
    form.setFields({ status, closing_note: isNoteEdited ? note : defaultNote });
  }

  function setContinuationGoalId(routineId: Id, goalId: Id | null) {
    setChosenGoalIds((current) => ({ ...current, [routineId]: goalId }));
  }

  return {
    ...form,
    initialGoal,
    setStatus,
    todoAction,
    setTodoAction,
    continuationGoalIds,
    setContinuationGoalId,
    achievement,
  };
}
