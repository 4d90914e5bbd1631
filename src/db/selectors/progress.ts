import { weakMapMemoize } from '@reduxjs/toolkit';

import type { LocalDate, WeekStart } from '@domain/dates/localDate';
import { getPaceStatus, type PaceStatus } from '@domain/goals/pace';
import {
  buildAmountHistory,
  getAmountProgress,
  type AmountHistoryItem,
  type AmountProgress,
} from '@domain/progress/amountProgress';
import { buildPaceSeries, type PacePoint } from '@domain/progress/paceSeries';
import { getGoalProgress, type Progress } from '@domain/progress/progress';
import { getTodoProgress, type TodoProgress } from '@domain/progress/todoProgress';
import type { Id } from '@domain/records/ids';
import type { Goal } from '@domain/records/types';
import type { RoutineLog } from '@domain/routines/routineLog';
import { findLongestStreak, getCurrentStreak, type Streak } from '@domain/routines/streaks';

import { selectLinkedTodos } from './goalHistory';
import { selectGoalLogs } from './routines';
import { selectBucketRows, selectWeekStart } from './rows';
import type { RootState } from '../store';

const getMemoizedProgress = weakMapMemoize(getGoalProgress);

const getMemoizedAmountProgress = weakMapMemoize(getAmountProgress);

const getMemoizedAmountHistory = weakMapMemoize(buildAmountHistory);

const getMemoizedPaceSeries = weakMapMemoize(buildPaceSeries);

const getMemoizedPaceStatus = weakMapMemoize(getPaceStatus);

const findCurrentStreak = weakMapMemoize(
  (logs: readonly RoutineLog[], today: LocalDate, weekStart: WeekStart) =>
    findLongestStreak(
      logs
        .filter((log) => log.activeRange.end >= today)
        .map((log) => getCurrentStreak(log, today, weekStart)),
    ),
);

export function selectGoalProgress(state: RootState, goalId: Id, today: LocalDate): Progress {
  return getMemoizedProgress(selectGoalLogs(state, goalId), today);
}

/** Null for a goal without a target. */
export function selectAmountProgress(state: RootState, goal: Goal): AmountProgress | null {
  if (goal.target_amount === null) return null;
  const entries = selectBucketRows(state, 'goal_entries', goal.id);
  return getMemoizedAmountProgress(goal, entries, selectGoalLogs(state, goal.id));
}

/** Also covers a goal whose target was removed, which keeps its entries. */
export function selectAmountHistory(state: RootState, goal: Goal): readonly AmountHistoryItem[] {
  const entries = selectBucketRows(state, 'goal_entries', goal.id);
  return getMemoizedAmountHistory(goal, entries, selectGoalLogs(state, goal.id));
}

/** Null for a goal without to-dos. Subscribe with `shallowEqual`. */
export function selectTodoProgress(state: RootState, goalId: Id): TodoProgress | null {
  return getTodoProgress(selectLinkedTodos(state, goalId));
}

export function selectPaceStatus(
  state: RootState,
  goalId: Id,
  today: LocalDate,
): PaceStatus | null {
  return getMemoizedPaceStatus(selectGoalLogs(state, goalId), today, selectWeekStart(state));
}

export function selectPaceSeries(
  state: RootState,
  goal: Goal,
  today: LocalDate,
): readonly PacePoint[] {
  return getMemoizedPaceSeries(goal, selectGoalLogs(state, goal.id), today);
}

/** The longest running streak among the goal's unended routines. */
export function selectGoalStreak(state: RootState, goalId: Id, today: LocalDate): Streak | null {
  return findCurrentStreak(selectGoalLogs(state, goalId), today, selectWeekStart(state));
}
