import { useState } from 'react';

import { selectOpenGoalTodos } from '@/db/selectors/todos';
import { getNow, useToday } from '@/shared/clock';
import type { LocalDate } from '@domain/dates/localDate';
import { getDefaultDeadline } from '@domain/goals/deadline';
import { listStatusEffects, type OpenTodoAction } from '@domain/goals/statusChange';
import { getGoalTarget, type GoalTarget } from '@domain/progress/amountProgress';
import type { GoalStatus } from '@domain/records/constants';
import type { Id } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';

import { useOfferRoutineMoves } from './useOfferRoutineMoves';
import { useAppStore } from '../store';
import { useRecordForm } from '../useRecordForm';

type GoalValues = Pick<Goal, 'title' | 'start_date' | 'deadline' | 'status' | 'closing_note'> &
  GoalTarget & {
    vision_id: Id | null;
    /** The schema discards it while `status` is active. */
    completed_on: LocalDate;
  };

export type GoalForm = ReturnType<typeof useGoalForm>;

const STATUS_CHANGE_MESSAGES: Record<GoalStatus, string> = {
  active: 'Goal reopened',
  achieved: 'Goal achieved. Well done.',
  abandoned: 'Goal set aside',
};

/** The form of the goal editor and the sheets that close or reopen a goal. */
export function useGoalForm(goal: Goal | undefined, overrides?: Partial<GoalValues>) {
  const store = useAppStore();
  const today = useToday();
  const offerRoutineMoves = useOfferRoutineMoves();
  const [initialGoal] = useState(goal);
  const [todoAction, setTodoAction] = useState<OpenTodoAction>('keep');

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
    buildMutations: async (after, mutation) => {
      if (!initialGoal) return [mutation];
      const hasNewDates =
        after.start_date !== initialGoal.start_date || after.deadline !== initialGoal.deadline;
      const routineMutations =
        hasNewDates && after.status === 'active' ? await offerRoutineMoves(after.id, after) : [];
      if (routineMutations === null) return null;

      const openTodos = selectOpenGoalTodos(store.getState(), after.id);
      return [
        mutation,
        ...routineMutations,
        ...listStatusEffects({ before: initialGoal, after, openTodos, todoAction }, getNow()),
      ];
    },
    getUndoMessage: ({ status }) =>
      initialGoal && status !== initialGoal.status ? STATUS_CHANGE_MESSAGES[status] : undefined,
  });

  return { ...form, initialGoal, todoAction, setTodoAction };
}
