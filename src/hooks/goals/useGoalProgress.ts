import { shallowEqual } from 'react-redux';

import {
  selectAmountProgress,
  selectGoalProgress,
  selectTodoProgress,
} from '@/db/selectors/progress';
import { selectGoalRoutines } from '@/db/selectors/routines';
import { useToday } from '@/shared/clock';
import type { AmountProgress } from '@domain/progress/amountProgress';
import type { Progress } from '@domain/progress/progress';
import type { TodoProgress } from '@domain/progress/todoProgress';
import type { Id } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';

import { useAppSelector } from '../store';

export function useGoalProgress(goalId: Id): Progress {
  const today = useToday();
  return useAppSelector((state) => selectGoalProgress(state, goalId, today));
}

export function useHasRoutines(goalId: Id): boolean {
  return useAppSelector((state) => selectGoalRoutines(state, goalId).length > 0);
}

/** Null for a goal without a target. */
export function useAmountProgress(goal: Goal): AmountProgress | null {
  return useAppSelector((state) => selectAmountProgress(state, goal));
}

/** Null for a goal without to-dos. */
export function useTodoProgress(goalId: Id): TodoProgress | null {
  return useAppSelector((state) => selectTodoProgress(state, goalId), shallowEqual);
}
